package httpapi_test

import (
	"bytes"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/app"
	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/testclock"
	"dueout.app/server/internal/testdb"
)

const guestToken = ""

func TestMain(m *testing.M) {
	slog.SetDefault(slog.New(slog.DiscardHandler))
	testdb.RunTests(m)
}

// testServer is the real router on the real database.
type testServer struct {
	*app.App
	t     *testing.T
	db    *gorm.DB
	clock *testclock.Clock
}

type serverOption func(*config.Server, *app.Dependencies)

func newTestServer(t *testing.T, options ...serverOption) *testServer {
	t.Helper()
	db, clock := testdb.Open(t), testclock.New()
	settings := config.Server{PublicURL: "https://api.example.com", RateLimitPerMinute: 10_000, SignInRateLimitPerHour: 10_000}
	dependencies := app.Dependencies{DB: db, Now: clock.Now}
	for _, applyOption := range options {
		applyOption(&settings, &dependencies)
	}
	application, err := app.New(settings, dependencies)
	require.NoError(t, err)
	return &testServer{App: application, t: t, db: db, clock: clock}
}

func (s *testServer) createSessionToken(userID string) string {
	s.t.Helper()
	token, err := s.Services.Auth.CreateSession(s.t.Context(), userID)
	require.NoError(s.t, err)
	return token
}

// sendJSON sends body as JSON, or no body when it is nil.
func (s *testServer) sendJSON(method, target, token string, body any) *httptest.ResponseRecorder {
	s.t.Helper()
	if body == nil {
		return s.sendBody(method, target, token, http.NoBody)
	}
	encoded, err := json.Marshal(body)
	require.NoError(s.t, err)
	return s.sendBody(method, target, token, bytes.NewReader(encoded))
}

func (s *testServer) sendBody(method, target, token string, body io.Reader) *httptest.ResponseRecorder {
	request := httptest.NewRequestWithContext(s.t.Context(), method, target, body)
	request.Header.Set("Content-Type", "application/json")
	if token != guestToken {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	return s.sendRequest(request)
}

func (s *testServer) sendRequest(request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	s.Router.ServeHTTP(response, request)
	return response
}

func decodeResponse[Body any](t *testing.T, response *httptest.ResponseRecorder, expectedStatus int) Body {
	t.Helper()
	require.Equal(t, expectedStatus, response.Code, response.Body.String())
	var body Body
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

func requireErrorResponse(t *testing.T, response *httptest.ResponseRecorder, expectedStatus int, expectedCode apperror.Code) {
	t.Helper()
	require.Equal(t, expectedCode, decodeResponse[openapi.Error](t, response, expectedStatus).Code)
}
