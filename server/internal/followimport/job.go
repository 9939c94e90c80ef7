package followimport

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
)

const (
	maxActiveJobsPerUser   = 3
	maxFinishedJobsPerUser = 10
)

var (
	errJobNotFound       = apperror.New(apperror.NotFound, "the user has no import job with this id")
	errTooManyActiveJobs = apperror.New(apperror.RateLimited, "the user already has %d unfinished import jobs", maxActiveJobsPerUser)
)

// StartJob validates input and stores a pending job.
func (s *Service) StartJob(ctx context.Context, userID string, kind model.ImportKind, input model.ImportInput) (model.ImportJob, error) {
	if err := s.requirePremium(ctx, userID); err != nil {
		return model.ImportJob{}, err
	}
	input, err := validateInput(kind, input)
	if err != nil {
		return model.ImportJob{}, err
	}
	job := s.buildPendingJob(userID, kind, input)
	if err := s.runUserTransaction(ctx, userID, func(tx *gorm.DB) error { return insertJob(tx, job) }); err != nil {
		return model.ImportJob{}, err
	}
	s.wakeWorker()
	return job, nil
}

// GetJob returns one of the user's jobs, without its input.
func (s *Service) GetJob(ctx context.Context, userID, jobID string) (model.ImportJob, error) {
	if err := s.requirePremium(ctx, userID); err != nil {
		return model.ImportJob{}, err
	}
	return loadJob(s.db.WithContext(ctx).Omit("input"), userID, jobID)
}

func (s *Service) buildPendingJob(userID string, kind model.ImportKind, input model.ImportInput) model.ImportJob {
	return model.ImportJob{ID: uuid.NewString(), UserID: userID, Kind: kind, Status: model.ImportStatusPending, Input: input, CreatedAt: s.now()}
}

func loadJob(query *gorm.DB, userID, jobID string) (model.ImportJob, error) {
	var job model.ImportJob
	err := query.Take(&job, "id = ? AND user_id = ?", jobID, userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.ImportJob{}, errJobNotFound
	}
	if err != nil {
		return model.ImportJob{}, fmt.Errorf("load import job: %w", err)
	}
	return job, nil
}

// insertJob enforces the per-user job limits. tx must hold the lock on the user's row.
func insertJob(tx *gorm.DB, job model.ImportJob) error {
	var storedJobs []model.ImportJob
	if err := tx.Select("id", "status").Order("created_at DESC").Find(&storedJobs, "user_id = ?", job.UserID).Error; err != nil {
		return fmt.Errorf("list import jobs: %w", err)
	}
	var finishedJobIDs []string
	for _, storedJob := range storedJobs {
		if storedJob.Status == model.ImportStatusDone || storedJob.Status == model.ImportStatusFailed {
			finishedJobIDs = append(finishedJobIDs, storedJob.ID)
		}
	}
	if len(storedJobs)-len(finishedJobIDs) >= maxActiveJobsPerUser {
		return errTooManyActiveJobs
	}
	if len(finishedJobIDs) > maxFinishedJobsPerUser {
		if err := tx.Delete(&model.ImportJob{}, "id IN ?", finishedJobIDs[maxFinishedJobsPerUser:]).Error; err != nil {
			return fmt.Errorf("delete oldest import jobs: %w", err)
		}
	}
	if err := tx.Create(&job).Error; err != nil {
		return fmt.Errorf("insert import job: %w", err)
	}
	return nil
}
