package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/testdb"
)

func (s *testServer) putDeviceToken(sessionToken, deviceToken, timeZone string) *httptest.ResponseRecorder {
	s.t.Helper()
	registration := openapi.DeviceRegistration{Token: deviceToken, Platform: "ios", TimeZone: timeZone}
	return s.sendJSON(http.MethodPut, "/device-token", sessionToken, registration)
}

func (s *testServer) listDeviceTokens() []string {
	s.t.Helper()
	var tokens []string
	require.NoError(s.t, s.db.Model(&model.DeviceToken{}).Pluck("token", &tokens).Error)
	return tokens
}

func TestSaveDeviceTokenStoresTokenOfMaximumLength(t *testing.T) {
	server, deviceToken := newTestServer(t), strings.Repeat("é", 512)

	response := server.putDeviceToken(server.createSessionToken(testdb.CreateFreeUser(t, server.db)), deviceToken, "Asia/Kathmandu")

	require.Equal(t, http.StatusNoContent, response.Code)
	require.Equal(t, []string{deviceToken}, server.listDeviceTokens())
}

func TestSaveDeviceTokenRejectsUnknownTimeZone(t *testing.T) {
	server := newTestServer(t)

	response := server.putDeviceToken(server.createSessionToken(testdb.CreateFreeUser(t, server.db)), "phone", "Mars/Olympus")

	requireErrorResponse(t, response, http.StatusBadRequest, apperror.InvalidTimeZone)
	require.Empty(t, server.listDeviceTokens())
}

func TestDeleteDeviceTokenKeepsOtherUsersToken(t *testing.T) {
	server := newTestServer(t)
	sessionToken := server.createSessionToken(testdb.CreateFreeUser(t, server.db))
	server.putDeviceToken(sessionToken, "phone", "UTC")
	server.putDeviceToken(server.createSessionToken(testdb.CreateFreeUser(t, server.db)), "other-phone", "UTC")

	response := server.sendJSON(http.MethodDelete, "/device-token", sessionToken, nil)

	require.Equal(t, http.StatusNoContent, response.Code)
	require.Equal(t, []string{"other-phone"}, server.listDeviceTokens())
}

func TestDeviceTokenRoutesRequireSession(t *testing.T) {
	server := newTestServer(t)

	for _, method := range []string{http.MethodPut, http.MethodDelete} {
		requireErrorResponse(t, server.sendJSON(method, "/device-token", guestToken, nil), http.StatusUnauthorized, apperror.Unauthorized)
	}
}
