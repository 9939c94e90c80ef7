package followimport

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/steam"
)

// newDueSyncFixture has games 1 to 3 in the catalog. A day ago, the user imported games 1, 2
// and 4, followed game 1, and turned the daily sync on.
func newDueSyncFixture(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t, buildGame("1"), buildGame("2"), buildGame("3"))
	f.followSelection(f.importWishlist("1", "2", "4"), "game:1")
	f.setDailySync(true)
	f.clock.Advance(24 * time.Hour)
	return f
}

func (f *fixture) setDailySync(isEnabled bool) {
	f.t.Helper()
	_, err := f.service.SetDailySync(f.t.Context(), f.userID, isEnabled)
	require.NoError(f.t, err)
}

func (f *fixture) startDailySync(appIDs ...string) {
	f.t.Helper()
	f.store.wishlist.AppIDs = appIDs
	require.NoError(f.t, f.service.StartDailySync(f.t.Context(), f.userID))
}

func (f *fixture) runDailySync(appIDs ...string) model.ImportJob {
	f.t.Helper()
	f.startDailySync(appIDs...)
	return f.runPendingJob()
}

func TestDailySyncFollowsOnlyNeverOfferedGames(t *testing.T) {
	f := newDueSyncFixture(t)

	f.runDailySync("1", "2", "3", "4")

	require.Equal(t, []string{"game:1", "game:3"}, f.listLiveTargetIDs())
}

func TestDailySyncFollowsGameOnceInCatalog(t *testing.T) {
	f := newDueSyncFixture(t)
	catalogtest.Import(t, f.db, buildGame("4"))

	f.runDailySync("1", "2", "4")

	require.Equal(t, []string{"game:1", "game:4"}, f.listLiveTargetIDs())
}

func TestDailySyncSkipsUnfollowedGames(t *testing.T) {
	f := newDueSyncFixture(t)
	f.createFollow(model.ImportKindWishlist, "game:3")
	f.deleteFollow("game:3")
	f.deleteFollow("game:1")

	job := f.runDailySync("1", "3")

	require.Equal(t, model.ImportStatusDone, job.Status)
	require.Empty(t, f.listLiveTargetIDs())
}

func TestDailySyncSkipsGameListedWithoutSelection(t *testing.T) {
	f := newDueSyncFixture(t)
	f.importWishlist("3")
	f.clock.Advance(24 * time.Hour)

	job := f.runDailySync("3")

	require.Equal(t, model.ImportStatusDone, job.Status)
	require.Equal(t, []string{"game:1"}, f.listLiveTargetIDs())
}

func TestDailySyncKeepsFollowOfGameRemovedFromWishlist(t *testing.T) {
	f := newDueSyncFixture(t)

	f.runDailySync()

	require.Zero(t, f.getWishlist().GameCount)
	require.Equal(t, []string{"game:1"}, f.listLiveTargetIDs())
}

func TestDailySyncDoesNotStartWhenOff(t *testing.T) {
	f := newDueSyncFixture(t)
	f.setDailySync(false)

	f.startDailySync()

	require.Zero(t, f.countJobs(model.ImportStatusPending))
}

func TestDailySyncDoesNotStartWithoutProfile(t *testing.T) {
	f := newFixture(t)
	f.setDailySync(true)

	f.startDailySync()

	require.Zero(t, f.countJobs(model.ImportStatusPending))
}

func TestDailySyncStartsOnlyAfterInterval(t *testing.T) {
	cases := map[string]struct {
		sourceError      error
		elapsedTime      time.Duration
		expectedJobCount int
	}{
		"19 h after a success":   {nil, 19 * time.Hour, 0},
		"20 h after a success":   {nil, 20 * time.Hour, 1},
		"59 min after a failure": {steam.ErrUnavailable, 59 * time.Minute, 0},
		"1 h after a failure":    {steam.ErrUnavailable, time.Hour, 1},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newDueSyncFixture(t)
			f.store.err = testCase.sourceError
			f.runDailySync()
			f.clock.Advance(testCase.elapsedTime)

			f.startDailySync()

			require.Equal(t, testCase.expectedJobCount, f.countJobs(model.ImportStatusPending))
		})
	}
}

func TestDailySyncStartsOneJobUnderConcurrentCalls(t *testing.T) {
	f := newDueSyncFixture(t)

	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() { assert.NoError(t, f.service.StartDailySync(t.Context(), f.userID)) })
	}
	requests.Wait()

	require.Equal(t, 1, f.countJobs(model.ImportStatusPending))
}

func TestDailySyncFollowsNothingWhenTurnedOffBeforeItEnds(t *testing.T) {
	f := newDueSyncFixture(t)
	f.startDailySync("3")
	f.setDailySync(false)

	f.runPendingJob()

	require.Equal(t, []string{"game:1"}, f.listLiveTargetIDs())
}

func TestDailySyncKeepsProfileSavedWhileItRan(t *testing.T) {
	const otherSteamID = "76561190000000009"
	f := newDueSyncFixture(t)
	f.startDailySync("3")
	require.NoError(t, f.db.Model(&model.Wishlist{UserID: f.userID}).Update("steam_id", otherSteamID).Error)

	f.runPendingJob()

	require.Equal(t, otherSteamID, f.getWishlist().SteamID)
}
