package follow

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/account"
	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/sliceutil"
)

// userTransaction holds the lock on a user's row. Every follow write runs in one, which keeps
// the follow counts exact and makes revisions commit in order.
type userTransaction struct {
	db   *gorm.DB
	user model.User
	now  time.Time
	// revision goes on every follow that this transaction changes.
	revision int64
}

func (s *Service) runUserTransaction(ctx context.Context, userID string, operation func(userTransaction) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		return operation(userTransaction{db: tx, user: user, now: s.now(), revision: user.FollowRevision + 1})
	})
}

func (tx userTransaction) isPremium() bool {
	return tx.user.GetTier(tx.now) == model.TierPremium
}

// loadFollows returns the user's follows by id, including deleted ones.
func (tx userTransaction) loadFollows(followIDs ...string) (map[string]model.Follow, error) {
	var follows []model.Follow
	if err := tx.db.Find(&follows, "user_id = ? AND id IN ?", tx.user.ID, followIDs).Error; err != nil {
		return nil, fmt.Errorf("load follows: %w", err)
	}
	return sliceutil.IndexBy(follows, func(follow model.Follow) string { return follow.ID }), nil
}

func (tx userTransaction) countLiveFollows() (map[model.Category]int, error) {
	var categories []model.Category
	err := tx.db.Model(&model.Follow{}).Where("user_id = ? AND deleted_at IS NULL", tx.user.ID).Pluck("category", &categories).Error
	if err != nil {
		return nil, fmt.Errorf("count follows: %w", err)
	}
	followCounts := map[model.Category]int{}
	for _, category := range categories {
		followCounts[category]++
	}
	return followCounts, nil
}

// storeFollows inserts or replaces follows and advances the user's revision.
func (tx userTransaction) storeFollows(follows ...model.Follow) error {
	if len(follows) == 0 {
		return nil
	}
	if err := tx.db.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(follows, database.BatchSize).Error; err != nil {
		return fmt.Errorf("store follows: %w", err)
	}
	if err := tx.db.Model(&model.User{ID: tx.user.ID}).Update("follow_revision", tx.revision).Error; err != nil {
		return fmt.Errorf("store follow revision: %w", err)
	}
	return nil
}
