package followimport

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
)

const (
	maxConcurrentJobs = 4
	// jobTimeout allows for the 100 pages of the largest playlist.
	jobTimeout          = 2 * time.Minute
	failureWriteTimeout = 5 * time.Second
	maintenanceInterval = 5 * time.Second
)

// RunWorker processes import jobs until ctx ends, and then fails its running jobs with
// import_interrupted. Any number of instances may run it on one database.
func (s *Service) RunWorker(ctx context.Context) {
	var goroutines sync.WaitGroup
	defer goroutines.Wait()
	for range maxConcurrentJobs {
		goroutines.Go(func() { s.processJobs(ctx) })
	}
	for {
		if err := s.maintainQueue(ctx); err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "import queue maintenance failed", "error", err)
		}
		// No signal announces a job that was stored before a restart or by another instance.
		s.wakeWorker()
		select {
		case <-ctx.Done():
			return
		case <-time.After(maintenanceInterval):
		}
	}
}

func (s *Service) wakeWorker() {
	select {
	case s.wakeSignals <- struct{}{}:
	default:
	}
}

func (s *Service) processJobs(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-s.wakeSignals:
		}
		job, isClaimed, err := s.claimJob(ctx)
		if err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "import job claim failed", "error", err)
		}
		if isClaimed {
			// Signals coalesce, so each claim signals again until the queue is empty.
			s.wakeWorker()
			s.runningJobIDs.Store(job.ID, struct{}{})
			s.runJob(ctx, job)
			s.runningJobIDs.Delete(job.ID)
		}
	}
}

func (s *Service) runJob(workerCtx context.Context, job model.ImportJob) {
	jobCtx, cancelJob := context.WithTimeout(workerCtx, jobTimeout)
	defer cancelJob()
	err := s.executeJob(jobCtx, job)
	if err == nil {
		return
	}

	code := apperror.GetCode(err)
	if workerCtx.Err() != nil {
		code = apperror.ImportInterrupted
	}
	slog.Log(workerCtx, getLogLevel(code), "import job failed", "kind", job.Kind, "code", code, "error", err)

	writeCtx, cancelWrite := context.WithTimeout(context.WithoutCancel(workerCtx), failureWriteTimeout)
	defer cancelWrite()
	if err := failJob(s.db.WithContext(writeCtx), job.ID, code); err != nil {
		slog.ErrorContext(writeCtx, "import job failure was not stored", "error", err)
	}
}

func getLogLevel(code apperror.Code) slog.Level {
	switch code {
	case apperror.InternalError:
		return slog.LevelError
	case apperror.PlaylistServiceUnavailable, apperror.WishlistStoreUnavailable:
		return slog.LevelWarn
	default:
		return slog.LevelInfo
	}
}
