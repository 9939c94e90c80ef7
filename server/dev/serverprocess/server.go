package serverprocess

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"os"
	"time"
)

const (
	startTimeout       = 30 * time.Second
	healthPollInterval = 2 * time.Millisecond
)

// Server is a running `dueout serve`. Nothing listens at its SMTP_URL.
type Server struct {
	URL     string
	Process *os.Process

	exited    chan struct{}
	exitError error
}

// StartServer starts a server on loopback and waits until it is healthy. A nil logOutput discards its logs.
func (b Binary) StartServer(ctx context.Context, databaseURL string, logOutput io.Writer) (*Server, error) {
	httpAddress, err := FindUnusedAddress(ctx)
	if err != nil {
		return nil, err
	}
	smtpAddress, err := FindUnusedAddress(ctx)
	if err != nil {
		return nil, err
	}
	command := b.NewCommand(ctx, databaseURL, "serve")
	command.Stderr = logOutput
	command.Env = append(command.Env,
		"HTTP_ADDR="+httpAddress,
		"PUBLIC_URL=http://"+httpAddress,
		"SMTP_URL=smtp://"+smtpAddress,
		"MAIL_FROM=sign-in@dueout.test",
		"RATE_LIMIT_PER_MINUTE=1000000000",
	)
	if err := command.Start(); err != nil {
		return nil, err
	}

	server := &Server{URL: "http://" + httpAddress, Process: command.Process, exited: make(chan struct{})}
	go func() {
		server.exitError = command.Wait()
		close(server.exited)
	}()
	if err := server.waitUntilHealthy(ctx); err != nil {
		server.Kill()
		return nil, err
	}
	return server, nil
}

// CheckHealth returns an error unless GET /healthz succeeds.
func (s *Server) CheckHealth(ctx context.Context) error {
	_, err := s.SendRequest(ctx, Request{Method: http.MethodGet, Path: "/healthz"})
	return err
}

// WaitForExit blocks until the process ends, and returns an error unless its exit status is 0.
func (s *Server) WaitForExit() error {
	<-s.exited
	return s.exitError
}

// Kill sends SIGKILL, unless the process has ended, and waits for its exit.
func (s *Server) Kill() {
	_ = s.Process.Kill()
	<-s.exited
}

func (s *Server) waitUntilHealthy(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	for s.CheckHealth(ctx) != nil {
		select {
		case <-s.exited:
			return fmt.Errorf("dueout serve ended before it was healthy: %w", s.exitError)
		case <-ctx.Done():
			return fmt.Errorf("wait for %s/healthz: %w", s.URL, ctx.Err())
		case <-time.After(healthPollInterval):
		}
	}
	return nil
}
