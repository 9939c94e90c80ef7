package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/testdb"
)

var syncDeviceRegistration = openapi.DeviceRegistration{Token: "device", Platform: "ios", TimeZone: "UTC"}

func (s *testServer) getSyncResult(token string, since int64) openapi.SyncResult {
	s.t.Helper()
	return decodeResponse[openapi.SyncResult](s.t, s.sendJSON(http.MethodGet, fmt.Sprintf("/sync?since=%d", since), token, nil), http.StatusOK)
}

func TestSyncWithoutCursorIsFullSync(t *testing.T) {
	f := newFreeMemberFixture(t)
	stored := f.saveMovieFollow()

	actual := decodeResponse[openapi.SyncResult](t, f.sendJSON(http.MethodGet, "/sync", f.token, nil), http.StatusOK)

	require.True(t, actual.IsFullSync)
	require.Equal(t, []openapi.Follow{stored}, actual.Follows)
	require.Equal(t, f.clock.Now(), actual.ServerTime)
}

func TestFollowReachesOtherDeviceOnNextPoll(t *testing.T) {
	f := newFreeMemberFixture(t)
	otherDeviceToken := f.createSessionToken(f.userID)
	cursor := f.getSyncResult(otherDeviceToken, 0).Cursor
	stored := f.saveMovieFollow()

	actual := f.getSyncResult(otherDeviceToken, cursor)

	require.False(t, actual.IsFullSync)
	require.Equal(t, []openapi.Follow{stored}, actual.Follows)
}

func TestSyncDerivesTierFromExpiryAtRequestTime(t *testing.T) {
	f := newFreeMemberFixture(t)
	require.NoError(t, f.Services.Accounts.SetPremiumExpiry(t.Context(), f.userID, f.clock.Now().Add(time.Hour)))
	require.Equal(t, model.TierPremium, f.getSyncResult(f.token, 0).User.Tier)

	f.clock.Advance(time.Hour)

	require.Equal(t, model.TierFree, f.getSyncResult(f.token, 0).User.Tier)
}

func TestRemotePushIsActiveOnlyForSessionWithDeviceToken(t *testing.T) {
	f := newFreeMemberFixture(t)

	f.requireSuccess(http.MethodPut, "/device-token", syncDeviceRegistration)

	require.True(t, f.getSyncResult(f.token, 0).IsRemotePushActive)
	require.False(t, f.getSyncResult(f.createSessionToken(f.userID), 0).IsRemotePushActive)
}

func TestRemotePushIsInactiveWithoutSender(t *testing.T) {
	server := newTestServer(t)
	token := server.createSessionToken(testdb.CreateFreeUser(t, server.db))

	require.Equal(t, http.StatusNoContent, server.sendJSON(http.MethodPut, "/device-token", token, syncDeviceRegistration).Code)

	require.False(t, server.getSyncResult(token, 0).IsRemotePushActive)
}

func TestEmptyListsAndHourZeroRoundTripOnFreeTier(t *testing.T) {
	f := newFreeMemberFixture(t)
	expected := openapi.Preferences{Region: "GB", FeedTypes: []model.MediaType{}, NotifyTypes: []model.MediaType{}, UpdatedAt: f.clock.Now()}

	response := f.sendJSON(http.MethodPut, "/preferences", f.token, expected)

	require.Equal(t, expected, decodeResponse[openapi.Preferences](t, response, http.StatusOK))
	require.Equal(t, expected, f.getSyncResult(f.token, 0).Preferences)
}

func TestPreferencesCannotSetTier(t *testing.T) {
	f := newFreeMemberFixture(t)
	body := `{"region":"GB","feedTypes":[],"notifyTypes":[],"notifyHourLocal":9,"updatedAt":"2027-01-08T12:00:00Z",
		"tier":"premium","premiumExpiresAt":"2100-01-01T00:00:00Z"}`

	response := f.sendBody(http.MethodPut, "/preferences", f.token, strings.NewReader(body))

	require.Equal(t, http.StatusOK, response.Code)
	require.Equal(t, model.TierFree, f.getSyncResult(f.token, 0).User.Tier)
}
