package app_test

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/app"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/testclock"
	"dueout.app/server/internal/testdb"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 5 * time.Millisecond
)

func TestMain(m *testing.M) {
	slog.SetDefault(slog.New(slog.DiscardHandler))
	testdb.RunTests(m)
}

func newApp(t *testing.T) *app.App {
	t.Helper()
	settings := config.Server{RateLimitPerMinute: 100, SignInRateLimitPerHour: 100}
	application, err := app.New(settings, app.Dependencies{DB: testdb.Open(t), Now: testclock.New().Now})
	require.NoError(t, err)
	return application
}

func openListener(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func isListening(ctx context.Context, address string) bool {
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", address)
	return err == nil && connection.Close() == nil
}

func TestShutdownClosesListenerAndWaitsForRequestInProgress(t *testing.T) {
	listener := openListener(t)
	require.NoError(t, listener.Close())
	application, address := newApp(t), listener.Addr().String()
	finishResponse := make(chan struct{})
	application.Router = http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.(http.Flusher).Flush()
		<-finishResponse
		_, _ = io.WriteString(writer, "complete")
	})
	serveCtx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	serveResult := make(chan error, 1)
	go func() { serveResult <- application.Serve(serveCtx, address) }()
	require.Eventually(t, func() bool { return isListening(t.Context(), address) }, waitTimeout, pollInterval)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+address, http.NoBody)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()

	startShutdown()

	require.Eventually(t, func() bool { return !isListening(t.Context(), address) }, waitTimeout, pollInterval)
	require.Empty(t, serveResult, "Serve returned with a request in progress")
	close(finishResponse)
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.Equal(t, "complete", string(body))
	require.NoError(t, <-serveResult)
}

func TestServeNamesVariableWhenAddressIsInUse(t *testing.T) {
	listener := openListener(t)
	defer listener.Close()

	err := newApp(t).Serve(t.Context(), listener.Addr().String())

	require.ErrorContains(t, err, "listen on HTTP_ADDR "+listener.Addr().String())
}
