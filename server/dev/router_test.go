package main

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/notification"
	"dueout.app/server/internal/openapi"
)

func TestEmailCodeRouteReturnsCodeThatSignsIn(t *testing.T) {
	f := newFixture(t)
	f.sendRequest(http.MethodPost, "/auth/email/code", "", `{"email":"sam@example.com"}`)

	response := f.sendRequest(http.MethodGet, "/dev/email-code?email=Sam@Example.COM", "", "")

	body := fmt.Sprintf(`{"email":"sam@example.com","code":%q}`, decodeResponse[map[string]string](t, response)["code"])
	require.Equal(t, http.StatusOK, f.sendRequest(http.MethodPost, "/auth/email/session", "", body).Code)
}

func TestPremiumRouteSetsTierOfSessionUser(t *testing.T) {
	f := newFixture(t)

	response := f.sendRequest(http.MethodPut, "/dev/premium", f.createSessionToken("sam@example.com"), `{"expiresAt":"2100-01-01T00:00:00Z"}`)

	require.Equal(t, http.StatusNoContent, response.Code)
	require.Equal(t, model.TierPremium, f.syncAccount("sam@example.com").User.Tier)
}

func TestNotificationPassRecordsMessagesOfGivenDay(t *testing.T) {
	f, now := newFixture(t), time.Now().UTC()
	f.seedAt(now)
	f.sendRequest(http.MethodPut, "/device-token", f.createSessionToken("free@dueout.test"), `{"token":"device-1","platform":"ios","timeZone":"UTC"}`)

	response := f.sendRequest(http.MethodPost, "/dev/notification-pass", "", fmt.Sprintf(`{"at":"%sT09:00:00Z"}`, model.NewDate(now).AddDays(1)))

	require.Equal(t, 1, decodeResponse[map[string]int](t, response)["sentCount"])
	taken := decodeResponse[map[string][]notification.Message](t, f.sendRequest(http.MethodPost, "/dev/push-messages/take", "", `{"token":"device-1"}`))
	require.Len(t, taken["messages"], 1)
	require.Equal(t, "Out today: Emberwake", taken["messages"][0].Title)
}

func TestCatalogRouteMakesTitleSearchable(t *testing.T) {
	f := newFixture(t)

	response := f.sendRequest(http.MethodPost, "/dev/catalog", "", `{"id":"film:1","type":"movie","title":"Okafor Rising"}`)

	require.Equal(t, 1, decodeResponse[struct{ AddedCount int }](t, response).AddedCount)
	require.Len(t, decodeResponse[openapi.EntrySummaryList](t, f.sendRequest(http.MethodGet, "/search?q=okafor", "", "")).Results, 1)
}

func TestDevRoutesNameCauseOfRejection(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct {
		method, path, body string
		expectedStatus     int
		expectedCause      string
	}{
		{http.MethodGet, "/dev/email-code?email=sam@example.com", "", http.StatusNotFound, "no code"},
		{http.MethodPut, "/dev/premium", `{"expiresAt":"2100-01-01T00:00:00Z"}`, http.StatusUnauthorized, "session token"},
		{http.MethodPost, "/dev/notification-pass", `{"at":"tomorrow"}`, http.StatusBadRequest, "tomorrow"},
		{http.MethodPost, "/dev/catalog", `{"id":1}`, http.StatusUnprocessableEntity, "line 1: invalid id"},
	} {
		t.Run(testCase.path, func(t *testing.T) {
			response := f.sendRequest(testCase.method, testCase.path, "", testCase.body)

			require.Equal(t, testCase.expectedStatus, response.Code)
			require.Contains(t, response.Body.String(), testCase.expectedCause)
		})
	}
}

func TestRouterServesEachMountToOtherOrigins(t *testing.T) {
	f := newFixture(t)
	for _, path := range []string{"/healthz", "/artwork/salt-meridian.webp", "/dev/issuer/.well-known/openid-configuration"} {
		t.Run(path, func(t *testing.T) {
			response := f.sendRequest(http.MethodGet, path, "", "")

			require.Equal(t, http.StatusOK, response.Code)
			require.Equal(t, "*", response.Header().Get("Access-Control-Allow-Origin"))
		})
	}
}

func TestPreflightAllowsAuthorizationHeader(t *testing.T) {
	response := newFixture(t).sendRequest(http.MethodOptions, "/sync", "", "")

	require.Contains(t, response.Header().Get("Access-Control-Allow-Headers"), "Authorization")
}
