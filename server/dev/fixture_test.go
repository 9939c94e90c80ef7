package main

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/app"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/testdb"
)

func TestMain(m *testing.M) {
	slog.SetDefault(slog.New(slog.DiscardHandler))
	testdb.RunTests(m)
}

// fixture is the dev server on an empty database.
type fixture struct {
	*app.App
	t  *testing.T
	db *gorm.DB
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	settings, err := loadSettings()
	require.NoError(t, err)
	db := testdb.Open(t)
	application, err := newApp(settings, db)
	require.NoError(t, err)
	return fixture{App: application, t: t, db: db}
}

func (f fixture) seedAt(now time.Time) {
	f.t.Helper()
	require.NoError(f.t, seedOnce(f.t.Context(), f.db, f.Services, now))
}

func (f fixture) createSessionToken(email string) string {
	f.t.Helper()
	user, err := f.Services.Auth.FindOrCreateUser(f.t.Context(), email, nil)
	require.NoError(f.t, err)
	token, err := f.Services.Auth.CreateSession(f.t.Context(), user.ID)
	require.NoError(f.t, err)
	return token
}

// sendRequest sends a request from the origin of the browser preview.
func (f fixture) sendRequest(method, path, token, body string) *httptest.ResponseRecorder {
	request := httptest.NewRequestWithContext(f.t.Context(), method, path, strings.NewReader(body))
	request.Header.Set("Origin", "http://localhost:8081")
	request.Header.Set("Content-Type", "application/json")
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	response := httptest.NewRecorder()
	f.Router.ServeHTTP(response, request)
	return response
}

func (f fixture) syncAccount(email string) openapi.SyncResult {
	f.t.Helper()
	return decodeResponse[openapi.SyncResult](f.t, f.sendRequest(http.MethodGet, "/sync", f.createSessionToken(email), ""))
}

func decodeResponse[Body any](t *testing.T, response *httptest.ResponseRecorder) Body {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Code, response.Body.String())
	var body Body
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}
