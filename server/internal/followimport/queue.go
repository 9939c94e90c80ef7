package followimport

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
)

const (
	leaseDuration = 6 * maintenanceInterval
	jobRetention  = 24 * time.Hour
	// maintenanceBatchSize keeps a backlog of old jobs from delaying the next lease renewal.
	maintenanceBatchSize = 200
)

var errJobNotRunning = apperror.New(apperror.ImportInterrupted, "the import job is no longer running")

// claimJob marks the oldest pending job as running and returns it.
func (s *Service) claimJob(ctx context.Context) (job model.ImportJob, isClaimed bool, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		locking := clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}
		if err := tx.Clauses(locking).Order("created_at").Take(&job, "status = ?", model.ImportStatusPending).Error; err != nil {
			return err
		}
		return tx.Model(&job).Updates(model.ImportJob{Status: model.ImportStatusRunning, LeaseExpiresAt: new(s.now().Add(leaseDuration))}).Error
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.ImportJob{}, false, nil
	}
	return job, err == nil, err
}

// finishJob stores outcome and clears the input. It returns errJobNotRunning for a job that already has an outcome.
func finishJob(db *gorm.DB, jobID string, outcome model.ImportJob) error {
	result := db.Model(&model.ImportJob{ID: jobID}).Where("status = ?", model.ImportStatusRunning).
		Select("status", "input", "candidates", "found", "added", "skipped", "error", "lease_expires_at").Updates(outcome)
	if result.Error != nil {
		return fmt.Errorf("finish import job: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return errJobNotRunning
	}
	return nil
}

// failJob leaves a job that already has an outcome unchanged.
func failJob(db *gorm.DB, jobID string, code apperror.Code) error {
	err := finishJob(db, jobID, model.ImportJob{Status: model.ImportStatusFailed, Error: string(code)})
	if errors.Is(err, errJobNotRunning) {
		return nil
	}
	return err
}

func (s *Service) maintainQueue(ctx context.Context) error {
	return errors.Join(s.renewLeases(ctx), s.failExpiredJobs(ctx), s.deleteOldJobs(ctx))
}

func (s *Service) renewLeases(ctx context.Context) error {
	for jobID := range s.runningJobIDs.Range {
		err := s.db.WithContext(ctx).Model(&model.ImportJob{}).Where("id = ? AND status = ?", jobID, model.ImportStatusRunning).
			Update("lease_expires_at", s.now().Add(leaseDuration)).Error
		if err != nil {
			return fmt.Errorf("renew import job lease: %w", err)
		}
	}
	return nil
}

// failExpiredJobs fails the running jobs of an instance that crashed or lost its database connection.
func (s *Service) failExpiredJobs(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	expiredJobs := db.Where("status = ? AND lease_expires_at < ?", model.ImportStatusRunning, s.now())
	return writeEachJob(expiredJobs, func(jobID string) error { return failJob(db, jobID, apperror.ImportInterrupted) })
}

func (s *Service) deleteOldJobs(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	oldJobs := db.Where("status IN (?, ?) AND created_at < ?", model.ImportStatusDone, model.ImportStatusFailed, s.now().Add(-jobRetention))
	return writeEachJob(oldJobs, func(jobID string) error { return db.Delete(&model.ImportJob{ID: jobID}).Error })
}

// writeEachJob reads ids without a lock and calls writeJob for each. A range write would lock
// the queue index before the row, and could deadlock with a write by id.
func writeEachJob(query *gorm.DB, writeJob func(jobID string) error) error {
	var jobIDs []string
	if err := query.Model(&model.ImportJob{}).Limit(maintenanceBatchSize).Pluck("id", &jobIDs).Error; err != nil {
		return fmt.Errorf("list import job ids: %w", err)
	}
	for _, jobID := range jobIDs {
		if err := writeJob(jobID); err != nil {
			return err
		}
	}
	return nil
}
