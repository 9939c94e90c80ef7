package follow_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
)

func TestSaveFollowCreatesManualFollow(t *testing.T) {
	f := newFreeUserFixture(t)
	updatedAt := f.clock.Now().Add(-time.Hour)

	actual := f.followTarget(buildMovieTarget(1), withUpdatedAt(updatedAt))

	expected := model.Follow{
		UserID: f.userID, ID: buildMovieTarget(1).BuildFollowID(),
		TargetKind: model.TargetKindItem, TargetID: "film:1", Category: model.CategoryMovie,
		State: model.FollowStateActive, Origin: model.OriginManual, Notify: true,
		Revision: 1, CreatedAt: updatedAt, UpdatedAt: updatedAt,
	}
	require.Equal(t, expected, actual)
	require.Equal(t, []model.Follow{expected}, f.listStoredFollows())
}

func TestSaveFollowClampsFutureTimestampsToNow(t *testing.T) {
	f := newFreeUserFixture(t)
	nextYear := f.clock.Now().AddDate(1, 0, 0)

	actual := f.followTarget(buildMovieTarget(1), withCreatedAt(nextYear), withUpdatedAt(nextYear))

	require.Equal(t, f.clock.Now(), actual.CreatedAt)
	require.Equal(t, f.clock.Now(), actual.UpdatedAt)
}

func TestFollowFromFastClockDoesNotBlockLaterUnfollow(t *testing.T) {
	f := newFreeUserFixture(t)
	stored := f.followTarget(buildMovieTarget(1), withUpdatedAt(f.clock.Now().AddDate(1, 0, 0)))

	f.deleteFollowNow(stored)

	require.Empty(t, f.listLiveFollows())
}

func TestReplayedSaveReturnsSameFollowWithoutNewRevision(t *testing.T) {
	f := newFreeUserFixture(t)
	updatedAt := f.clock.Now().Add(700 * time.Microsecond)
	expected := f.followTarget(buildMovieTarget(1), withUpdatedAt(updatedAt))

	actual := f.followTarget(buildMovieTarget(1), withUpdatedAt(updatedAt))

	require.Equal(t, expected, actual)
	require.Equal(t, expected.Revision, f.loadUser().FollowRevision)
}

func TestOfflineFollowLosesToLaterUnfollow(t *testing.T) {
	f := newFreeUserFixture(t)
	stored := f.followTarget(buildMovieTarget(1))
	offlineChange := f.buildChange(buildMovieTarget(1))
	deleted := f.deleteFollowNow(stored)

	actual, err := f.saveChange(offlineChange)

	require.NoError(t, err)
	require.Equal(t, deleted, actual)
	require.Empty(t, f.listLiveFollows())
}

func TestEditKeepsCreatedAtAndOrigin(t *testing.T) {
	f := newPremiumUserFixture(t)
	imported := f.importMovie()

	actual := f.followTarget(buildMovieTarget(1), markMuted, withCreatedAt(f.clock.Now().AddDate(-1, 0, 0)))

	require.Equal(t, imported.CreatedAt, actual.CreatedAt)
	require.Equal(t, imported.Origin, actual.Origin)
	require.Equal(t, []model.Follow{actual}, f.listLiveFollows())
}

func TestRefollowResetsCreatedAtAndOrigin(t *testing.T) {
	f := newPremiumUserFixture(t)
	f.deleteFollowNow(f.importMovie())

	actual := f.followTarget(buildMovieTarget(1))

	require.Equal(t, f.clock.Now(), actual.CreatedAt)
	require.Equal(t, model.OriginManual, actual.Origin)
	require.Equal(t, []model.Follow{actual}, f.listLiveFollows())
}

func TestUndoOfUnfollowKeepsCreatedAtAndOrigin(t *testing.T) {
	f := newPremiumUserFixture(t)
	imported := f.importMovie()
	f.deleteFollowNow(imported)

	actual := f.followTarget(buildMovieTarget(1), withCreatedAt(imported.CreatedAt))

	require.Equal(t, imported.CreatedAt, actual.CreatedAt)
	require.Equal(t, imported.Origin, actual.Origin)
	require.Equal(t, []model.Follow{actual}, f.listLiveFollows())
}

func TestDeleteFollowKeepsRowWithDeletedAt(t *testing.T) {
	f := newFreeUserFixture(t)

	actual := f.deleteFollowNow(f.followTarget(buildMovieTarget(1)))

	require.Equal(t, new(f.clock.Now()), actual.DeletedAt)
	require.Equal(t, []model.Follow{actual}, f.listStoredFollows())
}

func TestOfflineUnfollowLosesToLaterFollow(t *testing.T) {
	f := newFreeUserFixture(t)
	expected := f.followTarget(buildMovieTarget(1))

	actual, err := f.DeleteFollow(t.Context(), f.userID, expected.ID, expected.UpdatedAt.Add(-time.Hour))

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestReplayedDeleteReturnsSameFollowWithoutNewRevision(t *testing.T) {
	f := newFreeUserFixture(t)
	expected := f.deleteFollowNow(f.followTarget(buildMovieTarget(1)))
	f.advanceClock()

	actual, err := f.DeleteFollow(t.Context(), f.userID, expected.ID, expected.UpdatedAt)

	require.NoError(t, err)
	require.Equal(t, expected, actual)
	require.Equal(t, expected.Revision, f.loadUser().FollowRevision)
}

func TestDeleteFollowRejectsUnknownID(t *testing.T) {
	f := newFreeUserFixture(t)

	_, err := f.DeleteFollow(t.Context(), f.userID, buildMovieTarget(1).BuildFollowID(), f.clock.Now())

	require.ErrorIs(t, err, follow.ErrNotFound)
}
