package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
)

func (f *memberFixture) saveMovieFollow() openapi.Follow {
	f.t.Helper()
	return decodeResponse[openapi.Follow](f.t, f.sendJSON(http.MethodPost, "/follows", f.token, f.buildFollowInput()), http.StatusOK)
}

func (f *memberFixture) followTenMovies() {
	f.t.Helper()
	for number := range 10 {
		input := f.buildFollowInput()
		input.TargetID = fmt.Sprintf("film:%d", number)
		catalogtest.Import(f.t, f.db, catalogtest.BuildMovie(input.TargetID, "Movie", ""))
		f.requireSuccess(http.MethodPost, "/follows", input)
	}
}

func TestEleventhMovieFollowIsPaymentRequired(t *testing.T) {
	f := newFreeMemberFixture(t)
	f.followTenMovies()

	response := f.sendJSON(http.MethodPost, "/follows", f.token, f.buildFollowInput())

	requireErrorResponse(t, response, http.StatusPaymentRequired, apperror.FollowLimitReached)
}

func TestRefusedFollowHasStatusOfItsCause(t *testing.T) {
	testCases := map[apperror.Code]struct {
		editInput      func(*openapi.FollowInput)
		expectedStatus int
	}{
		apperror.PremiumRequired: {func(input *openapi.FollowInput) { input.State = model.FollowStateHidden }, http.StatusPaymentRequired},
		apperror.InvalidCategory: {func(input *openapi.FollowInput) { input.Category = model.CategoryBook }, http.StatusUnprocessableEntity},
		apperror.UnknownTarget:   {func(input *openapi.FollowInput) { input.TargetID = "film:absent" }, http.StatusNotFound},
	}
	f := newFreeMemberFixture(t)
	for expectedCode, testCase := range testCases {
		t.Run(string(expectedCode), func(t *testing.T) {
			input := f.buildFollowInput()
			testCase.editInput(&input)

			requireErrorResponse(t, f.sendJSON(http.MethodPost, "/follows", f.token, input), testCase.expectedStatus, expectedCode)
		})
	}
}

func TestDeleteFollowDefaultsToServerTime(t *testing.T) {
	f := newFreeMemberFixture(t)
	stored := f.saveMovieFollow()
	f.clock.Advance(time.Hour)

	response := f.sendJSON(http.MethodDelete, "/follows/"+stored.ID, f.token, nil)

	require.Equal(t, new(f.clock.Now()), decodeResponse[openapi.Follow](t, response, http.StatusOK).DeletedAt)
}

func TestDeleteFollowWithEarlierUpdatedAtReturnsStoredFollow(t *testing.T) {
	f := newFreeMemberFixture(t)
	expected := f.saveMovieFollow()
	f.clock.Advance(time.Hour)

	response := f.sendJSON(http.MethodDelete, "/follows/"+expected.ID+"?updatedAt=2027-01-08T12:30:00.000%2B01:00", f.token, nil)

	require.Equal(t, expected, decodeResponse[openapi.Follow](t, response, http.StatusOK))
}

func TestMergeReturnsFollowsOverLimitAsSubmitted(t *testing.T) {
	f := newFreeMemberFixture(t)
	f.followTenMovies()
	inputs := []openapi.FollowInput{f.buildFollowInput()}

	response := f.sendJSON(http.MethodPost, "/follows/merge", f.token, openapi.MergeRequest{Follows: inputs})

	expected := openapi.MergeResult{Follows: []openapi.Follow{}, RejectedFollows: inputs}
	require.Equal(t, expected, decodeResponse[openapi.MergeResult](t, response, http.StatusOK))
}
