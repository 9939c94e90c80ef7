package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/dev/fakeimport"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/testdb"
)

func TestGetWishlistHasNoProfileBeforeFirstImport(t *testing.T) {
	server := newImportServer(t)

	response := server.sendJSON(http.MethodGet, "/wishlist", server.token, nil)

	require.JSONEq(t, `{"isDailySyncEnabled":false,"gameCount":0}`, response.Body.String())
}

func TestSaveWishlistSettingsKeepsSavedProfile(t *testing.T) {
	server := newImportServer(t)
	server.runImport(buildWishlistRequest("https://steamcommunity.com/id/sample/"))

	response := server.sendJSON(http.MethodPut, "/wishlist", server.token, openapi.WishlistSettings{IsDailySyncEnabled: true})

	expected := openapi.Wishlist{ProfileID: fakeimport.SampleSteamID, IsDailySyncEnabled: true, GameCount: 12, SyncedAt: new(server.clock.Now())}
	require.Equal(t, expected, decodeResponse[openapi.Wishlist](t, response, http.StatusOK))
}

func TestGetWishlistOmitsProfileOfAnotherUser(t *testing.T) {
	server := newImportServer(t)
	server.runImport(buildWishlistRequest(fakeimport.SampleSteamID))
	otherToken := server.createSessionToken(testdb.CreatePremiumUser(t, server.db))

	response := server.sendJSON(http.MethodGet, "/wishlist", otherToken, nil)

	require.Zero(t, decodeResponse[openapi.Wishlist](t, response, http.StatusOK))
}

func TestStartWishlistSyncFollowsGamesAddedToCatalogSinceImport(t *testing.T) {
	server := newImportServer(t)
	server.sendJSON(http.MethodPut, "/wishlist", server.token, openapi.WishlistSettings{IsDailySyncEnabled: true})
	server.runImport(buildWishlistRequest(fakeimport.SampleSteamID))
	server.loadSampleCatalog()
	server.clock.Advance(24 * time.Hour)

	response := server.sendJSON(http.MethodPost, "/wishlist/sync", server.token, nil)

	require.Equal(t, http.StatusNoContent, response.Code)
	require.Eventually(t, func() bool {
		var followCount int64
		server.db.Model(&model.Follow{}).Where("origin = ?", model.OriginImportWishlist).Count(&followCount)
		return followCount == 10
	}, 30*time.Second, 5*time.Millisecond)
}
