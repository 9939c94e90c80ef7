package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
)

func TestDeleteAccountLeavesNoRowOfUserInAnyTable(t *testing.T) {
	f := newPopulatedMemberFixture(t)
	var userTableNames []string
	require.NoError(t, f.db.Raw(`
		SELECT table_name FROM information_schema.columns WHERE table_schema = DATABASE() AND column_name IN ('user_id', 'email')
		UNION
		SELECT table_name FROM information_schema.key_column_usage WHERE table_schema = DATABASE() AND referenced_table_name = 'users'`,
	).Scan(&userTableNames).Error)
	require.ElementsMatch(t, userTableNames, slices.Collect(maps.Keys(f.listMemberRows())), "the fixture must fill every table of user data")

	response := f.sendJSON(http.MethodDelete, "/account", f.token, nil)

	require.Equal(t, http.StatusNoContent, response.Code)
	require.Empty(t, f.listMemberRows())
}

func TestEveryUserIDColumnCascadesFromUsers(t *testing.T) {
	db := newTestServer(t).db
	var expectedTableNames, actualTableNames []string
	require.NoError(t, db.Raw(`
		SELECT table_name FROM information_schema.columns
		WHERE table_schema = DATABASE() AND column_name = 'user_id'`).Scan(&expectedTableNames).Error)

	require.NoError(t, db.Raw(`
		SELECT table_name FROM information_schema.referential_constraints AS foreign_keys
		JOIN information_schema.key_column_usage USING (constraint_schema, constraint_name, table_name)
		WHERE constraint_schema = DATABASE() AND table_schema = DATABASE() AND column_name = 'user_id'
			AND foreign_keys.referenced_table_name = 'users' AND delete_rule = 'CASCADE'`).Scan(&actualTableNames).Error)

	require.Contains(t, actualTableNames, "follows")
	require.ElementsMatch(t, expectedTableNames, actualTableNames)
}

func TestDeleteAccountEndsSessionsOnOtherDevices(t *testing.T) {
	f := newFreeMemberFixture(t)
	otherDeviceToken := f.createSessionToken(f.userID)

	f.requireSuccess(http.MethodDelete, "/account", nil)

	requireErrorResponse(t, f.sendJSON(http.MethodGet, "/sync", otherDeviceToken, nil), http.StatusUnauthorized, apperror.Unauthorized)
}

func TestExportHoldsAccountPreferencesAndTitledFollows(t *testing.T) {
	f := newFreeMemberFixture(t)
	stored := f.saveMovieFollow()

	response := f.sendJSON(http.MethodGet, "/account/export", f.token, nil)

	require.JSONEq(t, `{
		"exportedAt": "2027-01-08T12:00:00Z",
		"account": {"id": "`+f.userID+`", "email": "sam@example.com", "createdAt": "2027-01-08T12:00:00Z", "region": "US", "tier": "free"},
		"preferences": {
			"region": "US", "notifyHourLocal": 9, "updatedAt": "1970-01-01T00:00:00Z",
			"feedTypes": ["movie", "tv", "album", "game", "book"], "notifyTypes": ["movie", "tv", "album", "game", "book"]
		},
		"follows": [{
			"id": "`+stored.ID+`", "title": "Dune", "targetKind": "item", "targetId": "film:438631", "category": "movie",
			"state": "active", "origin": "manual", "notify": true, "createdAt": "2027-01-08T12:00:00Z", "updatedAt": "2027-01-08T12:00:00Z"
		}]
	}`, response.Body.String())
}
