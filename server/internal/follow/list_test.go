package follow_test

import (
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
)

func TestFullSyncIncludesDeletedFollows(t *testing.T) {
	for name, since := range map[string]int64{"no cursor": 0, "cursor ahead of the server": 1000} {
		t.Run(name, func(t *testing.T) {
			f := newFreeUserFixture(t)
			live := f.followTarget(buildMovieTarget(1))
			deleted := f.deleteFollowNow(f.followTarget(buildMovieTarget(2)))

			delta := f.loadDeltaSince(since)

			require.True(t, delta.IsFullSync)
			require.ElementsMatch(t, []model.Follow{live, deleted}, delta.Follows)
		})
	}
}

func TestUserWithoutFollowsGetsOneFullSync(t *testing.T) {
	f := newFreeUserFixture(t)
	cursor := f.loadDeltaSince(0).Cursor

	actual := f.loadDeltaSince(cursor)

	require.Equal(t, follow.Delta{Cursor: cursor, IsFullSync: false}, actual)
}

func TestDeltaHoldsOnlyChangesSinceCursor(t *testing.T) {
	f := newFreeUserFixture(t)
	stored := f.followTarget(buildMovieTarget(1))
	f.followTarget(buildMovieTarget(2))
	cursor := f.loadDeltaSince(0).Cursor
	expected := []model.Follow{f.deleteFollowNow(stored), f.followTarget(buildMovieTarget(3))}

	delta := f.loadDeltaSince(cursor)

	require.False(t, delta.IsFullSync)
	require.ElementsMatch(t, expected, delta.Follows)
}

func TestPollingDuringConcurrentWritesMissesNoFollow(t *testing.T) {
	f := newPremiumUserFixture(t)
	cursor, receivedIDs := f.loadDeltaSince(0).Cursor, map[string]bool{}
	var finishedCount atomic.Int32
	for _, target := range buildMovieTargets(catalogMovieCount) {
		go func() {
			_, err := f.saveChange(f.buildChange(target))
			assert.NoError(t, err)
			finishedCount.Add(1)
		}()
	}

	for isLastPoll := false; !isLastPoll; {
		isLastPoll = finishedCount.Load() == catalogMovieCount
		delta := f.loadDeltaSince(cursor)
		cursor = delta.Cursor
		for _, received := range delta.Follows {
			receivedIDs[received.ID] = true
		}
	}

	require.Len(t, receivedIDs, catalogMovieCount)
}

func TestListTitledFollowsNamesLiveTitlesAndPeopleOldestFirst(t *testing.T) {
	f := newFreeUserFixture(t)
	author := f.followTarget(buildPersonTarget(model.RoleAuthor, model.CategoryBook))
	movie := f.followTarget(buildMovieTarget(1))
	f.deleteFollowNow(f.followTarget(buildMovieTarget(2)))

	actual, err := f.ListTitledFollows(t.Context(), f.userID)

	require.NoError(t, err)
	require.Equal(t, []follow.TitledFollow{{Follow: author, Title: "Name of author"}, {Follow: movie, Title: "Title of film:1"}}, actual)
}
