package followimport

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/model"
)

const (
	// syncInterval is under 24 hours so that a user who opens the app each morning syncs each morning.
	syncInterval = 20 * time.Hour
	// syncRetryInterval applies after a daily sync that fails.
	syncRetryInterval = time.Hour
)

// GetWishlist returns the user's saved wishlist, which has no SteamID before the first import.
func (s *Service) GetWishlist(ctx context.Context, userID string) (model.Wishlist, error) {
	if err := s.requirePremium(ctx, userID); err != nil {
		return model.Wishlist{}, err
	}
	return loadWishlist(s.db.WithContext(ctx), userID)
}

// SetDailySync turns the daily sync on or off and returns the saved wishlist.
func (s *Service) SetDailySync(ctx context.Context, userID string, isEnabled bool) (model.Wishlist, error) {
	if err := s.requirePremium(ctx, userID); err != nil {
		return model.Wishlist{}, err
	}
	err := s.runUserTransaction(ctx, userID, func(tx *gorm.DB) error {
		return storeWishlist(tx, model.Wishlist{UserID: userID, IsDailySyncEnabled: isEnabled}, "is_daily_sync_enabled")
	})
	if err != nil {
		return model.Wishlist{}, err
	}
	return loadWishlist(s.db.WithContext(ctx), userID)
}

// StartDailySync stores a job that follows the wishlist's never-offered games.
// It does nothing unless the daily sync is on and due.
func (s *Service) StartDailySync(ctx context.Context, userID string) error {
	if err := s.requirePremium(ctx, userID); err != nil {
		return err
	}
	isStarted := false
	err := s.runUserTransaction(ctx, userID, func(tx *gorm.DB) error {
		wishlist, err := loadWishlist(tx, userID)
		if err != nil || !isDailySyncDue(wishlist, s.now()) {
			return err
		}
		wishlist.NextSyncAt = new(s.now().Add(syncRetryInterval))
		if err := storeWishlist(tx, wishlist, "next_sync_at"); err != nil {
			return err
		}
		job := s.buildPendingJob(userID, model.ImportKindWishlist, model.ImportInput{ProfileID: wishlist.SteamID})
		job.IsDailySync, isStarted = true, true
		return insertJob(tx, job)
	})
	if isStarted {
		s.wakeWorker()
	}
	return err
}

func isDailySyncDue(wishlist model.Wishlist, now time.Time) bool {
	return wishlist.IsDailySyncEnabled && wishlist.NextSyncAt != nil && !wishlist.NextSyncAt.After(now)
}

func loadWishlist(db *gorm.DB, userID string) (model.Wishlist, error) {
	var wishlist model.Wishlist
	if err := db.Find(&wishlist, "user_id = ?", userID).Error; err != nil {
		return model.Wishlist{}, fmt.Errorf("load wishlist: %w", err)
	}
	return wishlist, nil
}

// storeWishlist inserts wishlist, or updates only the given columns of the user's existing row.
func storeWishlist(tx *gorm.DB, wishlist model.Wishlist, columns ...string) error {
	if err := tx.Clauses(clause.OnConflict{DoUpdates: clause.AssignmentColumns(columns)}).Create(&wishlist).Error; err != nil {
		return fmt.Errorf("store wishlist: %w", err)
	}
	return nil
}
