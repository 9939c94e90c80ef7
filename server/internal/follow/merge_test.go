package follow_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
)

func (f *fixture) mergeChanges(changes ...follow.Change) follow.MergeResult {
	f.t.Helper()
	result, err := f.MergeFollows(f.t.Context(), f.userID, changes)
	require.NoError(f.t, err)
	return result
}

// buildGuestChanges returns follows of film:9 to film:15. They were created in that order, and updated in the reverse order.
func (f *fixture) buildGuestChanges() []follow.Change {
	var changes []follow.Change
	for number := 15; number >= 9; number-- {
		changes = append(changes, f.buildChange(buildMovieTarget(number), withCreatedAt(f.clock.Now().AddDate(0, -1, number))))
	}
	return changes
}

func TestMergeOverLimitAddsOldestAndRejectsRest(t *testing.T) {
	f := newFreeUserFixture(t)
	f.followMovies(8)
	changes := f.buildGuestChanges()

	result := f.mergeChanges(changes...)

	slices.Reverse(changes)
	require.Equal(t, changes[2:], result.RejectedChanges)
	require.Len(t, result.Follows, 2)
	require.Subset(t, f.listLiveFollows(), result.Follows)
	require.Len(t, f.listLiveFollows(), 10)
}

func TestReplayedMergeReturnsSameResultWithoutNewRevision(t *testing.T) {
	f := newFreeUserFixture(t)
	f.followMovies(8)
	changes := f.buildGuestChanges()
	expected := f.mergeChanges(changes...)
	expectedRevision := f.loadUser().FollowRevision
	f.advanceClock()

	actual := f.mergeChanges(changes...)

	require.Equal(t, expected, actual)
	require.Equal(t, expectedRevision, f.loadUser().FollowRevision)
}

func TestMergeHasNoLimitOnPremiumTier(t *testing.T) {
	f := newPremiumUserFixture(t)
	f.followMovies(8)

	result := f.mergeChanges(f.buildGuestChanges()...)

	require.Empty(t, result.RejectedChanges)
	require.Len(t, f.listLiveFollows(), 15)
}

func TestMergeLeavesLiveFollowUnchanged(t *testing.T) {
	f := newPremiumUserFixture(t)
	expected := []model.Follow{f.followTarget(buildMovieTarget(1), markHidden)}

	result := f.mergeChanges(f.buildChange(buildMovieTarget(1)))

	require.Equal(t, expected, result.Follows)
	require.Equal(t, expected, f.listStoredFollows())
}

func TestMergeRevivesFollowDeletedEarlier(t *testing.T) {
	f := newFreeUserFixture(t)
	f.deleteFollowNow(f.followTarget(buildMovieTarget(1)))

	f.mergeChanges(f.buildChange(buildMovieTarget(1)))

	require.Len(t, f.listLiveFollows(), 1)
}

func TestMergeDoesNotReviveFollowDeletedLater(t *testing.T) {
	f := newFreeUserFixture(t)
	guestChange := f.buildChange(buildMovieTarget(1))
	deleted := f.deleteFollowNow(f.followTarget(buildMovieTarget(1)))

	result := f.mergeChanges(guestChange)

	require.Equal(t, follow.MergeResult{Follows: []model.Follow{deleted}}, result)
	require.Empty(t, f.listLiveFollows())
}

func TestMergeAddsFollowsActiveAndUnmutedOnFreeTier(t *testing.T) {
	f := newFreeUserFixture(t)

	f.mergeChanges(f.buildChange(buildMovieTarget(1), markHidden, markMuted))

	actual := f.listLiveFollows()[0]
	require.Equal(t, model.FollowStateActive, actual.State)
	require.True(t, actual.Notify)
}

func TestMergeSkipsUnknownTargetAndInvalidCategory(t *testing.T) {
	f := newFreeUserFixture(t)

	result := f.mergeChanges(
		f.buildChange(buildMovieTarget(999)),
		f.buildChange(buildTitleTarget(model.MediaTypeBook, model.CategoryGame)),
		f.buildChange(buildMovieTarget(1)),
	)

	require.Empty(t, result.RejectedChanges)
	require.Len(t, result.Follows, 1)
	require.Equal(t, "film:1", result.Follows[0].TargetID)
}

func TestMergeCountsDuplicateTargetOnce(t *testing.T) {
	f := newFreeUserFixture(t)
	f.followMovies(9)

	result := f.mergeChanges(f.buildChange(buildMovieTarget(10)), f.buildChange(buildMovieTarget(10)))

	require.Empty(t, result.RejectedChanges)
	require.Len(t, result.Follows, 1)
}

func TestMergeOfNoFollowsChangesNothing(t *testing.T) {
	f := newFreeUserFixture(t)

	result := f.mergeChanges()

	require.Zero(t, result)
	require.Zero(t, f.loadUser().FollowRevision)
}
