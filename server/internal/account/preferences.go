package account

import (
	"context"

	"gorm.io/gorm"

	"dueout.app/server/internal/model"
)

// SavePreferences stores the synced fields of requested unless the stored preferences are at least as recent.
// It returns the stored preferences.
func (s *Service) SavePreferences(ctx context.Context, userID string, requested model.Preferences) (model.Preferences, error) {
	var stored model.Preferences
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := LockUser(tx, userID); err != nil {
			return err
		}
		if err := tx.Take(&stored, "user_id = ?", userID).Error; err != nil {
			return convertLoadError(err)
		}
		now := s.now()
		updatedAt, isLater := model.ResolveUpdatedAt(requested.UpdatedAt, stored.UpdatedAt, now)
		if !isLater {
			return nil
		}
		if stored.NextNotifyAt != nil && requested.NotifyHourLocal != stored.NotifyHourLocal {
			// The next pass of the notification job then schedules the new hour.
			stored.NextNotifyAt = &now
		}
		stored.Region = requested.Region
		stored.FeedTypes = requested.FeedTypes
		stored.NotifyTypes = requested.NotifyTypes
		stored.NotifyHourLocal = requested.NotifyHourLocal
		stored.UpdatedAt = updatedAt
		return tx.Save(&stored).Error
	})
	return stored, err
}
