package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/app"
	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/database"
	"dueout.app/server/internal/testdb"
)

func TestHealthSucceedsWhenDatabaseAnswers(t *testing.T) {
	server := newTestServer(t)

	response := server.sendJSON(http.MethodGet, "/healthz", guestToken, nil)

	require.Equal(t, http.StatusOK, response.Code)
}

func TestHealthFailsWhenDatabaseIsUnreachable(t *testing.T) {
	closedDB, err := database.Open(t.Context(), testdb.GetURL())
	require.NoError(t, err)
	database.Close(closedDB)
	server := newTestServer(t, func(_ *config.Server, dependencies *app.Dependencies) { dependencies.DB = closedDB })

	response := server.sendJSON(http.MethodGet, "/healthz", guestToken, nil)

	requireErrorResponse(t, response, http.StatusServiceUnavailable, apperror.ServiceUnavailable)
}
