package follow

import (
	"context"

	"gorm.io/gorm"

	"dueout.app/server/internal/model"
)

// AddImportedFollows follows targets for a premium user. It skips live follows and revives deleted ones.
// The caller has matched targets to the catalog. afterWrite runs in the same transaction, and its error rolls it back.
func (s *Service) AddImportedFollows(
	ctx context.Context, userID string, origin model.Origin, targets []Target, afterWrite func(tx *gorm.DB, addedCount int) error,
) error {
	return s.runUserTransaction(ctx, userID, func(tx userTransaction) error {
		if !tx.isPremium() {
			return ErrPremiumRequired
		}
		changes := make([]Change, len(targets))
		for index, target := range targets {
			changes[index] = Change{Target: target, State: model.FollowStateActive, Notify: true, UpdatedAt: tx.now}
		}
		followIDs, changesByID := indexChanges(changes)
		followsByID, err := tx.loadFollows(followIDs...)
		if err != nil {
			return err
		}

		var addedFollows []model.Follow
		for _, followID := range followIDs {
			if stored := followsByID[followID]; !stored.IsLive() {
				// An import happens now, so it never loses a conflict.
				added, _ := tx.applyChange(stored, changesByID[followID])
				added.Origin = origin
				addedFollows = append(addedFollows, added)
			}
		}
		if err := tx.storeFollows(addedFollows...); err != nil {
			return err
		}
		return afterWrite(tx.db, len(addedFollows))
	})
}
