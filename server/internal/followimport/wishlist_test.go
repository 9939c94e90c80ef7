package followimport

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/steam"
)

func (f *fixture) getWishlist() model.Wishlist {
	f.t.Helper()
	wishlist, err := f.service.GetWishlist(f.t.Context(), f.userID)
	require.NoError(f.t, err)
	return wishlist
}

func TestSecondWishlistImportReportsEachStatus(t *testing.T) {
	f := newFixture(t, buildGame("1"), buildGame("2"), buildGame("3"), buildGame("4"))
	f.followSelection(f.importWishlist("1", "2", "3"), "game:1", "game:2")
	f.deleteFollow("game:2")

	job := f.importWishlist("1", "2", "3", "4", "4", "5")

	require.Equal(t, []string{"Game 1: followed", "Game 2: unfollowed", "Game 3: declined", "Game 4: new", "5: unmatched"}, formatCandidates(job))
	require.Equal(t, 5, job.Found)
}

func TestWishlistGameStaysNewWhenNoSelectionWasSubmitted(t *testing.T) {
	f := newFixture(t, buildGame("1"))
	f.importWishlist("1")

	job := f.importWishlist("1")

	require.Equal(t, []string{"Game 1: new"}, formatCandidates(job))
}

func TestUnmatchedWishlistGameIsNewOnceInCatalog(t *testing.T) {
	f := newFixture(t)
	f.followSelection(f.importWishlist("1"))
	catalogtest.Import(t, f.db, buildGame("1"))

	job := f.importWishlist("1")

	require.Equal(t, []string{"Game 1: new"}, formatCandidates(job))
}

func TestWishlistMatchHasReleaseDateOfUserRegion(t *testing.T) {
	game := buildGame("1")
	game.Releases = []catalogfile.Release{{Kind: "game", Date: "2027-02-01"}, {Kind: "game", Date: "2027-03-01", Region: "US"}}
	f := newFixture(t, game)

	job := f.importWishlist("1")

	expected := model.ImportMatch{ID: "game:1", Title: "Game 1", ReleaseDate: "2027-03-01", ReleaseDatePrecision: model.PrecisionDay}
	require.Equal(t, []model.ImportMatch{expected}, job.Candidates[0].Matches)
}

func TestWishlistMatchPrefersFollowedGameOfSharedAppID(t *testing.T) {
	popularDuplicate := buildGame("1")
	popularDuplicate.ID, popularDuplicate.Title, popularDuplicate.Popularity = "game:remaster", "Remaster", 90
	f := newFixture(t, buildGame("1"), popularDuplicate)
	f.createFollow(model.ImportKindWishlist, "game:1")

	job := f.importWishlist("1")

	require.Equal(t, []string{"Game 1: followed"}, formatCandidates(job))
}

func TestWishlistImportSavesResolvedProfile(t *testing.T) {
	f := newFixture(t, buildGame("1"))

	f.importWishlist("1", "2")

	wishlist := f.getWishlist()
	require.Equal(t, testSteamID, wishlist.SteamID)
	require.Equal(t, 2, wishlist.GameCount)
	require.Equal(t, new(f.clock.Now()), wishlist.SyncedAt)
	require.False(t, wishlist.IsDailySyncEnabled)
}

func TestFailedWishlistImportKeepsProfileAndFollows(t *testing.T) {
	for _, sourceError := range []*apperror.Error{steam.ErrPrivate, steam.ErrProfileNotFound, steam.ErrUnavailable} {
		t.Run(string(sourceError.Code), func(t *testing.T) {
			f := newFixture(t, buildGame("1"))
			f.followSelection(f.importWishlist("1"), "game:1")
			expectedWishlist := f.getWishlist()
			f.store.err = sourceError

			job := f.importWishlist()

			require.EqualValues(t, sourceError.Code, job.Error)
			require.Equal(t, expectedWishlist, f.getWishlist())
			require.Equal(t, []string{"game:1"}, f.listLiveTargetIDs())
		})
	}
}

func TestEmptyWishlistImportFailsButSavesProfileAndKeepsFollows(t *testing.T) {
	f := newFixture(t, buildGame("1"))
	f.createFollow(model.ImportKindWishlist, "game:1")

	job := f.importWishlist()

	require.EqualValues(t, apperror.WishlistEmpty, job.Error)
	require.Equal(t, testSteamID, f.getWishlist().SteamID)
	require.Equal(t, []string{"game:1"}, f.listLiveTargetIDs())
}
