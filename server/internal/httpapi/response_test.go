package httpapi_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/app"
	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/database"
	"dueout.app/server/internal/testdb"
)

// The app ends its session on a 401, so a failed session lookup must not produce one.
func TestDatabaseFailureOnMemberRouteIsInternalError(t *testing.T) {
	db, err := database.Open(t.Context(), testdb.GetURL())
	require.NoError(t, err)
	server := newTestServer(t, func(_ *config.Server, dependencies *app.Dependencies) { dependencies.DB = db })
	token := server.createSessionToken(testdb.CreateFreeUser(t, db))
	database.Close(db)

	response := server.sendJSON(http.MethodGet, "/sync", token, nil)

	requireErrorResponse(t, response, http.StatusInternalServerError, apperror.InternalError)
}

func TestTimedOutRequestIsServiceUnavailable(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	response := newTestServer(t).sendRequest(httptest.NewRequestWithContext(ctx, http.MethodGet, "/search?q=dune", http.NoBody))

	requireErrorResponse(t, response, http.StatusServiceUnavailable, apperror.ServiceUnavailable)
}

func TestCanceledRequestIsNotLoggedAsError(t *testing.T) {
	logOutput := recordLogOutput(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	newTestServer(t).sendRequest(httptest.NewRequestWithContext(ctx, http.MethodGet, "/search?q=dune", http.NoBody))

	require.Contains(t, logOutput.String(), "level=INFO msg=request method=GET route=/search status=499")
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	response := newTestServer(t).sendJSON(http.MethodGet, "/unknown", guestToken, nil)

	requireErrorResponse(t, response, http.StatusNotFound, apperror.NotFound)
}
