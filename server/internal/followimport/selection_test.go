package followimport

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
)

func newSelectionFixture(t *testing.T) *fixture {
	t.Helper()
	return newFixture(t, buildMusician("person:a", "Ada"), buildMusician("person:b", "Bea"), buildMusician("person:c", "Cy"))
}

func TestFollowSelectionSkipsFollowedCandidateWhetherOrNotSelected(t *testing.T) {
	for name, targetIDs := range map[string][]string{
		"selected":      {"person:a", "person:b"},
		"not selected":  {"person:a"},
		"duplicate ids": {"person:a", "person:a", "person:b", "person:b"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newSelectionFixture(t)
			f.createFollow(model.ImportKindLibrary, "person:b")
			job := f.importArtists("Ada", "Bea", "Cy", "Nobody")

			summary := f.followSelection(job, targetIDs...)

			require.Equal(t, Summary{Added: 1, Skipped: 1}, summary)
			require.Equal(t, []string{"person:a", "person:b"}, f.listLiveTargetIDs())
		})
	}
}

func TestFollowSelectionSkipsTargetFollowedAfterListing(t *testing.T) {
	f := newSelectionFixture(t)
	job := f.importArtists("Ada", "Bea")
	f.createFollow(model.ImportKindLibrary, "person:b")

	summary := f.followSelection(job, "person:a", "person:b")

	require.Equal(t, Summary{Added: 1, Skipped: 1}, summary)
}

func TestFollowSelectionRestoresUnfollowedTarget(t *testing.T) {
	f := newSelectionFixture(t)
	f.createFollow(model.ImportKindLibrary, "person:a")
	f.deleteFollow("person:a")

	summary := f.followSelection(f.importArtists("Ada"), "person:a")

	require.Equal(t, Summary{Added: 1}, summary)
	require.Equal(t, []string{"person:a"}, f.listLiveTargetIDs())
}

func TestFollowSelectionReplayReturnsSameCountsAndKeepsLaterUnfollow(t *testing.T) {
	f := newSelectionFixture(t)
	job := f.importArtists("Ada", "Bea")
	f.followSelection(job, "person:a", "person:b")
	f.deleteFollow("person:b")

	summary := f.followSelection(job, "person:a", "person:b")

	require.Equal(t, Summary{Added: 2}, summary)
	require.Equal(t, []string{"person:a"}, f.listLiveTargetIDs())
}

func TestFollowSelectionReturnsSameCountsToConcurrentReplays(t *testing.T) {
	f := newSelectionFixture(t)
	job := f.importArtists("Ada", "Bea")

	summaries := make([]Summary, 10)
	var requests errgroup.Group
	for index := range summaries {
		requests.Go(func() (err error) {
			summaries[index], err = f.service.FollowSelection(t.Context(), f.userID, job.ID, []string{"person:a", "person:b"})
			return err
		})
	}

	require.NoError(t, requests.Wait())
	require.Equal(t, slices.Repeat([]Summary{{Added: 2}}, len(summaries)), summaries)
}

func TestFollowSelectionAccumulatesCountsOverSelections(t *testing.T) {
	f := newSelectionFixture(t)
	job := f.importArtists("Ada", "Bea")
	f.followSelection(job, "person:a")

	summary := f.followSelection(job, "person:a", "person:b")

	require.Equal(t, Summary{Added: 2}, summary)
	require.Equal(t, 2, f.reloadJob(job).Added)
}

func TestFollowSelectionFollowsNothingWhenOneIDIsNotAMatch(t *testing.T) {
	f := newSelectionFixture(t)
	job := f.importArtists("Ada")

	_, err := f.service.FollowSelection(t.Context(), f.userID, job.ID, []string{"person:a", "person:b"})

	require.Equal(t, apperror.InvalidRequest, apperror.GetCode(err))
	require.Empty(t, f.listLiveTargetIDs())
}

func TestFollowSelectionRejectsPendingJob(t *testing.T) {
	f := newSelectionFixture(t)
	job := f.startJob(model.ImportKindLibrary, model.ImportInput{ArtistNames: []string{"Ada"}})

	_, err := f.service.FollowSelection(t.Context(), f.userID, job.ID, []string{"person:a"})

	require.Equal(t, apperror.ImportNotReady, apperror.GetCode(err))
}
