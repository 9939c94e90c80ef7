package upstream

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

var testTiming = Timing{AttemptTimeout: time.Minute, RetryDelay: time.Millisecond}

type countingServer struct {
	*httptest.Server
	requestCount atomic.Int64
}

func startServer(t *testing.T, handleRequest http.HandlerFunc) *countingServer {
	t.Helper()
	server := &countingServer{}
	server.Server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		server.requestCount.Add(1)
		handleRequest(writer, request)
	}))
	t.Cleanup(server.Close)
	return server
}

func getResponse(t *testing.T, client *Client, requestURL string) (Response, error) {
	t.Helper()
	return Get(t.Context(), client, requestURL, func(response Response) (Response, error) { return response, nil })
}

func TestGetRetriesTransientFailure(t *testing.T) {
	failures := map[string]func(http.ResponseWriter){
		"status 429":        func(writer http.ResponseWriter) { writer.WriteHeader(http.StatusTooManyRequests) },
		"status 503":        func(writer http.ResponseWriter) { writer.WriteHeader(http.StatusServiceUnavailable) },
		"closed connection": func(http.ResponseWriter) { panic(http.ErrAbortHandler) },
		"truncated body":    func(writer http.ResponseWriter) { writer.Header().Set("Content-Length", "10") },
	}
	for name, writeFailure := range failures {
		t.Run(name, func(t *testing.T) {
			var hasFailed atomic.Bool
			server := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
				if !hasFailed.Swap(true) {
					writeFailure(writer)
					return
				}
				_, _ = io.WriteString(writer, "body")
			})

			response, err := getResponse(t, NewClient(testTiming, server.URL), server.URL)

			require.NoError(t, err)
			require.Equal(t, "body", string(response.Body))
		})
	}
}

func TestGetStopsAfterFourAttempts(t *testing.T) {
	server := startServer(t, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusBadGateway) })

	_, err := getResponse(t, NewClient(testTiming, server.URL), server.URL)

	require.ErrorContains(t, err, "status 502")
	require.EqualValues(t, 4, server.requestCount.Load())
}

func TestGetDoesNotRetryClientError(t *testing.T) {
	server := startServer(t, http.NotFound)

	response, err := getResponse(t, NewClient(testTiming, server.URL), server.URL)

	require.NoError(t, err)
	require.Equal(t, http.StatusNotFound, response.StatusCode)
	require.EqualValues(t, 1, server.requestCount.Load())
}

func TestGetTimesOutWhenServerNeverResponds(t *testing.T) {
	server := startServer(t, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	client := NewClient(Timing{AttemptTimeout: 20 * time.Millisecond, RetryDelay: time.Millisecond}, server.URL)

	_, err := getResponse(t, client, server.URL)

	require.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestGetOmitsRequestURLFromError(t *testing.T) {
	server := startServer(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	_, err := getResponse(t, NewClient(testTiming, server.URL), server.URL+"/id/profile-name")

	require.Error(t, err)
	require.NotContains(t, err.Error(), "profile-name")
}

func TestGetRejectsOversizedBody(t *testing.T) {
	server := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = writer.Write(make([]byte, maxResponseBytes+1))
	})

	_, err := getResponse(t, NewClient(testTiming, server.URL), server.URL)

	require.ErrorIs(t, err, ErrResponseTooLarge)
}

func TestGetSendsNoRequestOutsideAllowlist(t *testing.T) {
	allowedServer, otherServer := startServer(t, http.NotFound), startServer(t, http.NotFound)

	_, err := getResponse(t, NewClient(testTiming, allowedServer.URL), otherServer.URL)

	require.ErrorContains(t, err, "allowlist")
	require.Zero(t, otherServer.requestCount.Load())
}

func TestGetDoesNotFollowRedirectOutsideAllowlist(t *testing.T) {
	otherServer := startServer(t, http.NotFound)
	routes := http.NewServeMux()
	routes.Handle("/first", http.RedirectHandler("/second", http.StatusFound))
	routes.Handle("/second", http.RedirectHandler(otherServer.URL, http.StatusFound))
	allowedServer := startServer(t, routes.ServeHTTP)

	response, err := getResponse(t, NewClient(testTiming, allowedServer.URL), allowedServer.URL+"/first")

	require.NoError(t, err)
	require.Equal(t, otherServer.URL, response.Header.Get("Location"))
	require.Zero(t, otherServer.requestCount.Load())
}

func TestGetFollowsAtMostFiveRedirects(t *testing.T) {
	server := startServer(t, http.RedirectHandler("/", http.StatusFound).ServeHTTP)

	response, err := getResponse(t, NewClient(testTiming, server.URL), server.URL)

	require.NoError(t, err)
	require.Equal(t, http.StatusFound, response.StatusCode)
	require.EqualValues(t, 6, server.requestCount.Load())
}
