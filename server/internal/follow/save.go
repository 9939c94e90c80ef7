package follow

import (
	"context"
	"time"

	"dueout.app/server/internal/model"
)

// SaveFollow applies change unless the stored follow is at least as recent, and returns the stored follow.
func (s *Service) SaveFollow(ctx context.Context, userID string, change Change) (model.Follow, error) {
	var stored model.Follow
	followID := change.Target.BuildFollowID()
	err := s.runUserTransaction(ctx, userID, func(tx userTransaction) error {
		followsByID, err := tx.loadFollows(followID)
		if err != nil {
			return err
		}
		stored = followsByID[followID]
		if err := tx.checkTarget(stored, change); err != nil {
			return err
		}
		changed, isLater := tx.applyChange(stored, change)
		if !isLater {
			return nil
		}
		if err := tx.checkTier(stored, change); err != nil {
			return err
		}
		stored = changed
		return tx.storeFollows(stored)
	})
	return stored, err
}

func (tx userTransaction) checkTarget(stored model.Follow, change Change) error {
	// A catalog import can change a person's role. Their existing follows must stay editable.
	if continuesFollow(stored, change) && stored.Category == change.Target.Category {
		return nil
	}
	categories, err := loadCategoryIndex(tx.db, change)
	if err != nil {
		return err
	}
	return categories.validateTarget(change.Target)
}

func (tx userTransaction) checkTier(stored model.Follow, change Change) error {
	if tx.isPremium() {
		return nil
	}
	if requiresPremium(stored, change) {
		return ErrPremiumRequired
	}
	if stored.IsLive() && stored.Category == change.Target.Category {
		return nil
	}
	followCounts, err := tx.countLiveFollows()
	if err != nil {
		return err
	}
	if followCounts[change.Target.Category] >= FreeLimit {
		return ErrLimitReached
	}
	return nil
}

// DeleteFollow sets DeletedAt unless the stored follow is at least as recent as updatedAt, and returns the stored follow.
func (s *Service) DeleteFollow(ctx context.Context, userID, followID string, updatedAt time.Time) (model.Follow, error) {
	var stored model.Follow
	err := s.runUserTransaction(ctx, userID, func(tx userTransaction) error {
		followsByID, err := tx.loadFollows(followID)
		if err != nil {
			return err
		}
		if len(followsByID) == 0 {
			return ErrNotFound
		}
		stored = followsByID[followID]
		deletedAt, isLater := model.ResolveUpdatedAt(updatedAt, stored.UpdatedAt, tx.now)
		if !isLater {
			return nil
		}
		stored.UpdatedAt, stored.DeletedAt, stored.Revision = deletedAt, &deletedAt, tx.revision
		return tx.storeFollows(stored)
	})
	return stored, err
}
