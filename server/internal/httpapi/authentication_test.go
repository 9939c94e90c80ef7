package httpapi_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/dev/fakeimport"
	"dueout.app/server/internal/apperror"
)

func TestEveryMemberRouteRejectsMissingToken(t *testing.T) {
	f := newPopulatedMemberFixture(t)
	f.runForEachOperation(isMemberOperation, func(t *testing.T, example exampleRequest) {
		response := f.sendExample(example, guestToken)

		requireErrorResponse(t, response, http.StatusUnauthorized, apperror.Unauthorized)
	})
}

func TestEveryMemberRouteRejectsUnknownToken(t *testing.T) {
	f := newPopulatedMemberFixture(t)
	f.runForEachOperation(isMemberOperation, func(t *testing.T, example exampleRequest) {
		response := f.sendExample(example, "unknown-token")

		requireErrorResponse(t, response, http.StatusUnauthorized, apperror.Unauthorized)
	})
}

func TestNoMemberRouteRevealsAnotherUsersData(t *testing.T) {
	f := newPopulatedMemberFixture(t)
	privateValues := []string{f.userID, signInEmail, strconv.Quote(memberRegion), "game:1", fakeimport.SampleSteamID, f.calendarSecret}
	f.runForEachOperation(isMemberOperation, func(t *testing.T, example exampleRequest) {
		response := f.sendExample(example, f.createOtherUserToken())

		for _, privateValue := range privateValues {
			require.NotContains(t, response.Body.String(), privateValue)
		}
	})
}

func TestNoMemberRouteChangesAnotherUsersData(t *testing.T) {
	f := newPopulatedMemberFixture(t)
	expected := f.listMemberRows()
	f.runForEachOperation(isMemberOperation, func(t *testing.T, example exampleRequest) {
		f.sendExample(example, f.createOtherUserToken())

		require.Equal(t, expected, f.listMemberRows())
	})
}

func TestPublicRouteIgnoresUnknownToken(t *testing.T) {
	response := newTestServer(t).sendJSON(http.MethodGet, "/config", "unknown-token", nil)

	require.Equal(t, http.StatusOK, response.Code)
}

func TestMemberResponseForbidsCaching(t *testing.T) {
	f := newFreeMemberFixture(t)

	response := f.sendJSON(http.MethodGet, "/account/export", f.token, nil)

	require.Equal(t, "no-store", response.Header().Get("Cache-Control"))
}
