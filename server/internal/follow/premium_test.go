package follow_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
)

func runForEachPremiumAction(t *testing.T, runTest func(t *testing.T, premiumAction changeOption)) {
	t.Helper()
	for name, premiumAction := range map[string]changeOption{"complete": markCompleted, "hide": markHidden, "mute": markMuted} {
		t.Run(name, func(t *testing.T) { runTest(t, premiumAction) })
	}
}

func TestFreeTierRejectsPremiumActionOnExistingFollow(t *testing.T) {
	runForEachPremiumAction(t, func(t *testing.T, premiumAction changeOption) {
		f := newFreeUserFixture(t)
		stored := f.followTarget(buildMovieTarget(1))

		_, err := f.saveChange(f.buildChange(buildMovieTarget(1), premiumAction))

		require.ErrorIs(t, err, follow.ErrPremiumRequired)
		require.Equal(t, []model.Follow{stored}, f.listStoredFollows())
	})
}

func TestPremiumActionOnNewFollowIsCheckedBeforeLimit(t *testing.T) {
	runForEachPremiumAction(t, func(t *testing.T, premiumAction changeOption) {
		f := newFreeUserFixture(t)
		f.followMovies(10)

		_, err := f.saveChange(f.buildChange(buildMovieTarget(11), premiumAction))

		require.ErrorIs(t, err, follow.ErrPremiumRequired)
	})
}

func TestPremiumTierCreatesFollowInPremiumState(t *testing.T) {
	f := newPremiumUserFixture(t)

	f.followTarget(buildMovieTarget(1), markHidden, markMuted)

	actual := f.listLiveFollows()[0]
	require.Equal(t, model.FollowStateHidden, actual.State)
	require.False(t, actual.Notify)
}

func TestDowngradedUserOverLimitRestoresAndUnmutes(t *testing.T) {
	runForEachPremiumAction(t, func(t *testing.T, premiumAction changeOption) {
		f := newPremiumUserFixture(t)
		f.followMovies(10)
		f.followTarget(buildMovieTarget(11), premiumAction)
		f.downgradeUser()

		actual := f.followTarget(buildMovieTarget(11))

		require.Equal(t, model.FollowStateActive, actual.State)
		require.True(t, actual.Notify)
	})
}

func TestDowngradedUserEditsFollowThatKeepsPremiumValue(t *testing.T) {
	runForEachPremiumAction(t, func(t *testing.T, premiumAction changeOption) {
		f := newPremiumUserFixture(t)
		f.followTarget(buildPersonTarget(model.RoleActor, model.CategoryMovie), premiumAction)
		f.downgradeUser()

		actual := f.followTarget(buildPersonTarget(model.RoleActor, model.CategoryTV), premiumAction)

		require.Equal(t, model.CategoryTV, actual.Category)
	})
}

func TestDowngradedUserCannotHideCompletedFollow(t *testing.T) {
	f := newPremiumUserFixture(t)
	f.followTarget(buildMovieTarget(1), markCompleted)
	f.downgradeUser()

	_, err := f.saveChange(f.buildChange(buildMovieTarget(1), markHidden))

	require.ErrorIs(t, err, follow.ErrPremiumRequired)
}

func TestDowngradedUserUndoesUnfollowWithPremiumValue(t *testing.T) {
	runForEachPremiumAction(t, func(t *testing.T, premiumAction changeOption) {
		f := newPremiumUserFixture(t)
		stored := f.followTarget(buildMovieTarget(1), premiumAction)
		f.downgradeUser()
		f.deleteFollowNow(stored)

		actual := f.followTarget(buildMovieTarget(1), premiumAction, withCreatedAt(stored.CreatedAt))

		require.True(t, actual.IsLive())
	})
}

func TestDowngradedUserCannotRefollowWithPremiumValue(t *testing.T) {
	runForEachPremiumAction(t, func(t *testing.T, premiumAction changeOption) {
		f := newPremiumUserFixture(t)
		f.deleteFollowNow(f.followTarget(buildMovieTarget(1), premiumAction))
		f.downgradeUser()

		_, err := f.saveChange(f.buildChange(buildMovieTarget(1), premiumAction))

		require.ErrorIs(t, err, follow.ErrPremiumRequired)
	})
}

func TestUndoOfUnfollowCannotAddPremiumValue(t *testing.T) {
	runForEachPremiumAction(t, func(t *testing.T, premiumAction changeOption) {
		f := newFreeUserFixture(t)
		deleted := f.deleteFollowNow(f.followTarget(buildMovieTarget(1)))

		_, err := f.saveChange(f.buildChange(buildMovieTarget(1), premiumAction, withCreatedAt(deleted.CreatedAt)))

		require.ErrorIs(t, err, follow.ErrPremiumRequired)
	})
}
