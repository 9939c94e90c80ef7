package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
)

func (f fixture) getReleaseDate(itemID string) model.Date {
	f.t.Helper()
	var item model.MediaItem
	require.NoError(f.t, f.db.Take(&item, "id = ?", itemID).Error)
	return item.ReleaseDate
}

func countFollows[Key comparable](follows []openapi.Follow, getKey func(openapi.Follow) Key) map[Key]int {
	counts := map[Key]int{}
	for _, stored := range follows {
		counts[getKey(stored)]++
	}
	return counts
}

func TestSeedFillsEveryCategoryOfFreeLogin(t *testing.T) {
	f := newFixture(t)

	f.seedAt(time.Now())

	account := f.syncAccount("free@dueout.test")
	require.Equal(t, model.TierFree, account.User.Tier)
	expected := map[model.Category]int{"movie": 8, "tv": 5, "music": 10, "game": 4, "book": 3}
	require.Equal(t, expected, countFollows(account.Follows, func(stored openapi.Follow) model.Category { return stored.Category }))
}

func TestSeedGivesPremiumLoginCompletedHiddenAndMutedFollows(t *testing.T) {
	f := newFixture(t)

	f.seedAt(time.Now())

	account := f.syncAccount("premium@dueout.test")
	require.Equal(t, model.TierPremium, account.User.Tier)
	countsByState := countFollows(account.Follows, func(stored openapi.Follow) model.FollowState { return stored.State })
	require.Equal(t, 3, countsByState[model.FollowStateCompleted])
	require.Equal(t, 1, countsByState[model.FollowStateHidden])
	require.Equal(t, 2, countFollows(account.Follows, func(stored openapi.Follow) bool { return stored.Notify })[false])
}

func TestSeedCreatesFollowsBeforeStartOfRecent(t *testing.T) {
	f, now := newFixture(t), time.Now()

	f.seedAt(now)

	var latest model.Follow
	require.NoError(t, f.db.Order("created_at DESC").Take(&latest).Error)
	require.Less(t, latest.CreatedAt, now.AddDate(0, 0, -30))
}

func TestSeedLeavesSeededDatabaseUnchanged(t *testing.T) {
	f, firstTime := newFixture(t), time.Now().AddDate(0, 0, -3)
	f.seedAt(firstTime)

	f.seedAt(time.Now())

	require.Equal(t, model.NewDate(firstTime), f.getReleaseDate("sample:salt-meridian"))
}

func TestSeedCompletesInterruptedSeed(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.db.Exec("ALTER TABLE follows ADD CONSTRAINT seed_failure CHECK (state <> 'hidden')").Error)
	seedError := seedOnce(t.Context(), f.db, f.Services, time.Now())
	require.NoError(t, f.db.Exec("ALTER TABLE follows DROP CONSTRAINT seed_failure").Error)
	require.ErrorContains(t, seedError, "seed_failure")

	f.seedAt(time.Now())

	require.Len(t, f.syncAccount("premium@dueout.test").Follows, 44)
}
