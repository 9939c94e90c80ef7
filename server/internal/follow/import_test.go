package follow_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testdb"
)

func (f *fixture) importTargets(targets ...follow.Target) (addedCount int, err error) {
	err = f.AddImportedFollows(f.t.Context(), f.userID, model.OriginImportPlaylist, targets, func(_ *gorm.DB, count int) error {
		addedCount = count
		return nil
	})
	return addedCount, err
}

// importMovie imports film:1 as the user's only follow.
func (f *fixture) importMovie() model.Follow {
	f.t.Helper()
	_, err := f.importTargets(buildMovieTarget(1))
	require.NoError(f.t, err)
	return f.listStoredFollows()[0]
}

func TestImportCreatesActiveFollowWithOrigin(t *testing.T) {
	f := newPremiumUserFixture(t)

	actual := f.importMovie()

	require.Equal(t, model.OriginImportPlaylist, actual.Origin)
	require.Equal(t, model.FollowStateActive, actual.State)
	require.True(t, actual.Notify)
	require.Equal(t, f.clock.Now(), actual.CreatedAt)
}

func TestImportSkipsLiveFollowsAndDuplicateTargets(t *testing.T) {
	f := newPremiumUserFixture(t)
	hidden := f.followTarget(buildMovieTarget(1), markHidden)

	addedCount, err := f.importTargets(buildMovieTarget(1), buildMovieTarget(2), buildMovieTarget(2))

	require.NoError(t, err)
	require.Equal(t, 1, addedCount)
	require.Contains(t, f.listLiveFollows(), hidden)
}

func TestImportRevivesFollowDeletedInSameMillisecond(t *testing.T) {
	f := newPremiumUserFixture(t)
	deleted := f.deleteFollowNow(f.followTarget(buildMovieTarget(1)))

	actual := f.importMovie()

	require.True(t, actual.IsLive())
	require.Greater(t, actual.UpdatedAt, deleted.UpdatedAt)
}

func TestImportRequiresPremium(t *testing.T) {
	f := newFreeUserFixture(t)

	_, err := f.importTargets(buildMovieTarget(1))

	require.ErrorIs(t, err, follow.ErrPremiumRequired)
	require.Empty(t, f.listStoredFollows())
}

func TestImportStoresSeveralBatches(t *testing.T) {
	f := newPremiumUserFixture(t)

	addedCount, err := f.importTargets(buildMovieTargets(2500)...)

	require.NoError(t, err)
	require.Equal(t, 2500, addedCount)
	require.Len(t, f.listLiveFollows(), 2500)
}

func TestImportRollsBackEveryBatchWhenAfterWriteFails(t *testing.T) {
	f := newPremiumUserFixture(t)

	err := f.AddImportedFollows(t.Context(), f.userID, model.OriginImportLibrary, buildMovieTargets(1500),
		func(*gorm.DB, int) error { return assert.AnError })

	require.ErrorIs(t, err, assert.AnError)
	require.Empty(t, f.listStoredFollows())
	require.Zero(t, f.loadUser().FollowRevision)
}

func BenchmarkImport2000Follows(b *testing.B) {
	f, targets := newPremiumUserFixture(b), buildMovieTargets(2000)
	for b.Loop() {
		f.userID = testdb.CreatePremiumUser(b, f.db)
		_, err := f.importTargets(targets...)
		require.NoError(b, err)
	}
}
