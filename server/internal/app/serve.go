package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 15 * time.Second
	writeTimeout      = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
	maxHeaderBytes    = 16 << 10

	notificationInterval = time.Minute
	cleanupInterval      = time.Hour
)

// Serve answers requests on address and runs the background jobs until ctx ends.
// It then waits for the requests and jobs in progress.
func (a *App) Serve(ctx context.Context, address string) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR %s: %w", address, err)
	}
	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}

	ctx, cancel := context.WithCancel(ctx)
	jobs := a.startJobs(ctx)
	defer jobs.Wait()
	defer cancel()

	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		shutdownCtx, cancelShutdown := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancelShutdown()
		return server.Shutdown(shutdownCtx)
	}
}

func (a *App) startJobs(ctx context.Context) *sync.WaitGroup {
	var jobs sync.WaitGroup
	jobs.Go(func() { a.Services.Imports.RunWorker(ctx) })
	jobs.Go(func() { repeatJob(ctx, "cleanup", cleanupInterval, a.Services.Auth.DeleteExpiredRows) })
	if a.Services.Notifications.HasSender() {
		jobs.Go(func() {
			repeatJob(ctx, "notifications", notificationInterval, a.Services.Notifications.SendDueNotifications)
		})
	}
	return &jobs
}

// repeatJob calls runJob at once, then at each multiple of interval on the wall clock, until ctx ends.
func repeatJob(ctx context.Context, name string, interval time.Duration, runJob func(context.Context) error) {
	for {
		if err := runJob(ctx); err != nil && !errors.Is(err, context.Canceled) {
			slog.ErrorContext(ctx, "job failed", "job", name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(time.Until(time.Now().Truncate(interval).Add(interval))):
		}
	}
}
