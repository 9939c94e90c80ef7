package followimport

import (
	"context"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testdb"
)

func startWorker(t testing.TB, service *Service) (stopWorker func()) {
	ctx, cancel := context.WithCancel(t.Context())
	var worker sync.WaitGroup
	worker.Go(func() { service.RunWorker(ctx) })
	stopWorker = func() {
		cancel()
		worker.Wait()
	}
	t.Cleanup(stopWorker)
	return stopWorker
}

func (f *fixture) waitForJobCount(status model.ImportStatus, expectedCount int) {
	f.t.Helper()
	require.Eventually(f.t, func() bool { return f.countJobs(status) == expectedCount }, 30*time.Second, 5*time.Millisecond)
}

func (f *fixture) startPlaylistJobsOfDistinctUsers(jobCount int) {
	f.t.Helper()
	for range jobCount {
		f.userID = testdb.CreatePremiumUser(f.t, f.db)
		f.startJob(model.ImportKindPlaylist, playlistInput)
	}
}

func blockUntilCanceled(ctx context.Context) ([]string, error) {
	<-ctx.Done()
	return nil, ctx.Err()
}

func TestStartJobWakesWorker(t *testing.T) {
	f := newFixture(t)
	// Without RunWorker's maintenance loop, only StartJob can send the wake signal.
	var worker sync.WaitGroup
	worker.Go(func() { f.service.processJobs(t.Context()) })
	t.Cleanup(worker.Wait)

	f.startJob(model.ImportKindLibrary, model.ImportInput{})

	f.waitForJobCount(model.ImportStatusDone, 1)
}

func TestTwoInstancesRunEachStoredJobOnce(t *testing.T) {
	const jobCount = 30
	f := newFixture(t)
	f.startPlaylistJobsOfDistinctUsers(jobCount)
	var readCount atomic.Int64
	countRead := func(context.Context) ([]string, error) {
		readCount.Add(1)
		return []string{"Ada"}, nil
	}

	startWorker(t, f.newService(countRead))
	startWorker(t, f.newService(countRead))

	f.waitForJobCount(model.ImportStatusDone, jobCount)
	require.EqualValues(t, jobCount, readCount.Load())
}

func TestWorkerLeavesJobsAboveConcurrencyLimitPending(t *testing.T) {
	f := newFixture(t)
	f.startPlaylistJobsOfDistinctUsers(maxConcurrentJobs + 2)

	stopWorker := startWorker(t, f.newService(blockUntilCanceled))
	f.waitForJobCount(model.ImportStatusRunning, maxConcurrentJobs)
	stopWorker()

	require.Equal(t, 2, f.countJobs(model.ImportStatusPending))
}

// startBlockedJob returns once a worker of f.service is reading the playlist of the job.
func (f *fixture) startBlockedJob() (job model.ImportJob, stopWorker func()) {
	f.t.Helper()
	readStarted := make(chan struct{})
	f.service = f.newService(func(ctx context.Context) ([]string, error) {
		close(readStarted)
		return blockUntilCanceled(ctx)
	})
	job, stopWorker = f.startJob(model.ImportKindPlaylist, playlistInput), startWorker(f.t, f.service)
	<-readStarted
	return job, stopWorker
}

func TestShutdownFailsRunningJobAsInterrupted(t *testing.T) {
	f := newFixture(t)
	job, stopWorker := f.startBlockedJob()

	stopWorker()

	job = f.reloadJob(job)
	require.Equal(t, model.ImportStatusFailed, job.Status)
	require.EqualValues(t, apperror.ImportInterrupted, job.Error)
}

func TestMaintainQueueRenewsLeaseOfOwnRunningJob(t *testing.T) {
	f := newFixture(t)
	job, _ := f.startBlockedJob()

	for range 3 {
		f.clock.Advance(leaseDuration / 2)
		require.NoError(t, f.service.maintainQueue(t.Context()))
	}

	require.Equal(t, model.ImportStatusRunning, f.reloadJob(job).Status)
}

func TestPanicFailsJobWithInternalError(t *testing.T) {
	f := newFixture(t)
	f.service = f.newService(func(context.Context) ([]string, error) { panic("defect") })
	f.startJob(model.ImportKindPlaylist, playlistInput)

	job := f.runPendingJob()

	require.EqualValues(t, apperror.InternalError, job.Error)
}
