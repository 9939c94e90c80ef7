package followimport

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
)

func TestStartJobLimitsUnfinishedJobsUnderConcurrentCalls(t *testing.T) {
	f := newFixture(t)

	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() {
			if _, err := f.service.StartJob(t.Context(), f.userID, model.ImportKindPlaylist, playlistInput); err != nil {
				assert.Equal(t, apperror.RateLimited, apperror.GetCode(err))
			}
		})
	}
	requests.Wait()

	require.Equal(t, maxActiveJobsPerUser, f.countJobs(model.ImportStatusPending))
}

func TestStartJobDeletesOldestFinishedJobAboveLimit(t *testing.T) {
	f := newFixture(t)
	oldestJob := f.importArtists()
	f.clock.Advance(time.Second)
	for range maxFinishedJobsPerUser {
		f.importArtists()
	}

	f.startJob(model.ImportKindPlaylist, playlistInput)

	_, err := f.service.GetJob(t.Context(), f.userID, oldestJob.ID)
	require.ErrorIs(t, err, errJobNotFound)
	require.Equal(t, maxFinishedJobsPerUser, f.countJobs(model.ImportStatusDone))
}

func TestFinishedJobKeepsNoInput(t *testing.T) {
	f := newFixture(t)

	f.importWishlist("1")

	var storedJob model.ImportJob
	require.NoError(t, f.db.Take(&storedJob).Error)
	require.Zero(t, storedJob.Input)
}

func TestMaintainQueueDeletesOnlyJobsPastRetention(t *testing.T) {
	f := newFixture(t)
	f.importArtists()
	f.clock.Advance(time.Second)
	recentJob := f.importArtists()
	f.clock.Advance(jobRetention)

	require.NoError(t, f.service.maintainQueue(t.Context()))

	require.Equal(t, 1, f.countJobs(model.ImportStatusDone))
	require.Equal(t, recentJob, f.reloadJob(recentJob))
}

func TestMaintainQueueFailsOnlyJobsWithExpiredLease(t *testing.T) {
	f := newFixture(t)
	f.startJob(model.ImportKindPlaylist, playlistInput)
	expiredJob := f.claimJob()
	f.clock.Advance(time.Second)
	f.startJob(model.ImportKindPlaylist, playlistInput)
	leasedJob := f.claimJob()
	f.clock.Advance(leaseDuration)

	require.NoError(t, f.newService(nil).maintainQueue(t.Context()))

	require.EqualValues(t, apperror.ImportInterrupted, f.reloadJob(expiredJob).Error)
	require.Equal(t, model.ImportStatusRunning, f.reloadJob(leasedJob).Status)
}

func TestLateResultOfInterruptedJobIsDiscarded(t *testing.T) {
	f := newFixture(t)
	f.store.wishlist.AppIDs = []string{"1"}
	f.startJob(model.ImportKindWishlist, wishlistInput)
	job := f.claimJob()
	f.clock.Advance(leaseDuration + time.Second)
	require.NoError(t, f.newService(nil).maintainQueue(t.Context()))

	f.service.runJob(t.Context(), job)

	require.EqualValues(t, apperror.ImportInterrupted, f.reloadJob(job).Error)
	require.Zero(t, f.getWishlist())
}
