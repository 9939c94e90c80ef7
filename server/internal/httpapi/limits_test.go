package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/app"
	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/config"
)

// newSingleRequestServer allows each client one request in each rate limit, and trusts the proxy 192.0.2.100.
func newSingleRequestServer(t *testing.T) *testServer {
	t.Helper()
	return newTestServer(t, func(settings *config.Server, _ *app.Dependencies) {
		settings.RateLimitPerMinute, settings.SignInRateLimitPerHour = 1, 1
		settings.TrustedProxies = []string{"192.0.2.100"}
	})
}

func TestEveryRouteRejectsOversizedBody(t *testing.T) {
	f := newPopulatedMemberFixture(t)
	f.runForEachOperation(isAnyOperation, func(t *testing.T, example exampleRequest) {
		example.body += strings.Repeat(" ", 3<<20)

		requireErrorResponse(t, f.sendExample(example, f.token), http.StatusRequestEntityTooLarge, apperror.RequestTooLarge)
	})
}

func TestEveryRouteRejectsOversizedBodyOfUnknownLength(t *testing.T) {
	f := newPopulatedMemberFixture(t)
	f.runForEachOperation(hasRequestBody, func(t *testing.T, example exampleRequest) {
		example.body += strings.Repeat(" ", 3<<20)
		request := f.buildHTTPRequest(example, f.token)
		request.ContentLength = -1

		requireErrorResponse(t, f.sendRequest(request), http.StatusRequestEntityTooLarge, apperror.RequestTooLarge)
	})
}

func TestRateLimitRejectsExcessRequestWithRetryAfter(t *testing.T) {
	expectedWindowSeconds := map[string]int{"/catalog/lookup": 60, "/feedback": 3600, "/auth/email/code": 3600, "/auth/email/session": 3600}
	server := newSingleRequestServer(t)
	for path, windowSeconds := range expectedWindowSeconds {
		t.Run(path, func(t *testing.T) {
			require.NotEqual(t, http.StatusTooManyRequests, server.sendJSON(http.MethodPost, path, guestToken, nil).Code)

			response := server.sendJSON(http.MethodPost, path, guestToken, nil)

			requireErrorResponse(t, response, http.StatusTooManyRequests, apperror.RateLimited)
			retrySeconds, err := strconv.Atoi(response.Header().Get("Retry-After"))
			require.NoError(t, err)
			require.InEpsilon(t, windowSeconds, retrySeconds, 0.5)
		})
	}
}

func TestRateLimitIdentifiesClient(t *testing.T) {
	type client struct{ remoteAddress, forwardedFor string }
	testCases := map[string]struct {
		first, second  client
		expectedStatus int
	}{
		"same address, other port":            {client{"192.0.2.1:1", ""}, client{"192.0.2.1:2", ""}, http.StatusTooManyRequests},
		"other address":                       {client{"192.0.2.1:1", ""}, client{"192.0.2.2:1", ""}, http.StatusOK},
		"same IPv6 prefix":                    {client{"[2001:db8::1]:1", ""}, client{"[2001:db8::2]:1", ""}, http.StatusTooManyRequests},
		"other IPv6 prefix":                   {client{"[2001:db8::1]:1", ""}, client{"[2001:db8:0:1::1]:1", ""}, http.StatusOK},
		"header from an untrusted address":    {client{"192.0.2.1:1", "203.0.113.1"}, client{"192.0.2.1:1", "203.0.113.2"}, http.StatusTooManyRequests},
		"header from a trusted proxy":         {client{"192.0.2.100:1", "203.0.113.1"}, client{"192.0.2.100:1", "203.0.113.2"}, http.StatusOK},
		"client's own entry before a proxy's": {client{"192.0.2.100:1", "203.0.113.1"}, client{"192.0.2.100:1", "203.0.113.2, 203.0.113.1"}, http.StatusTooManyRequests},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			server := newSingleRequestServer(t)
			sendFrom := func(sender client) int {
				request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/config", http.NoBody)
				request.RemoteAddr = sender.remoteAddress
				request.Header.Set("X-Forwarded-For", sender.forwardedFor)
				return server.sendRequest(request).Code
			}
			require.Equal(t, http.StatusOK, sendFrom(testCase.first))

			require.Equal(t, testCase.expectedStatus, sendFrom(testCase.second))
		})
	}
}
