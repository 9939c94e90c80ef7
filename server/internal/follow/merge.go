package follow

import (
	"context"
	"slices"

	"dueout.app/server/internal/model"
)

// MergeResult is the outcome of MergeFollows.
type MergeResult struct {
	// Follows are the account's follows for the submitted targets, including those that stay deleted.
	Follows []model.Follow
	// RejectedChanges exceed the free limit.
	RejectedChanges []Change
}

// MergeFollows adds a guest's follows to the account, oldest first, and leaves its live follows unchanged.
// It skips a change with an unknown target or an invalid category, which no retry could apply.
func (s *Service) MergeFollows(ctx context.Context, userID string, changes []Change) (MergeResult, error) {
	categories, err := loadCategoryIndex(s.db.WithContext(ctx), changes...)
	if err != nil {
		return MergeResult{}, err
	}
	validChanges := slices.DeleteFunc(slices.Clone(changes), func(change Change) bool {
		return categories.validateTarget(change.Target) != nil
	})
	slices.SortStableFunc(validChanges, func(left, right Change) int {
		return left.getCreatedAt().Compare(right.getCreatedAt())
	})

	var result MergeResult
	err = s.runUserTransaction(ctx, userID, func(tx userTransaction) (err error) {
		result, err = tx.mergeChanges(validChanges)
		return err
	})
	return result, err
}

func (tx userTransaction) mergeChanges(changes []Change) (MergeResult, error) {
	followIDs, changesByID := indexChanges(changes)
	followsByID, err := tx.loadFollows(followIDs...)
	if err != nil {
		return MergeResult{}, err
	}
	followCounts, err := tx.countLiveFollows()
	if err != nil {
		return MergeResult{}, err
	}

	var result MergeResult
	var addedFollows []model.Follow
	for _, followID := range followIDs {
		stored, change := followsByID[followID], changesByID[followID]
		added, isLater := tx.applyChange(stored, change)
		if stored.IsLive() || !isLater {
			result.Follows = append(result.Follows, stored)
			continue
		}
		if !tx.isPremium() {
			if followCounts[added.Category] >= FreeLimit {
				result.RejectedChanges = append(result.RejectedChanges, change)
				continue
			}
			added.State, added.Notify = model.FollowStateActive, true
		}
		followCounts[added.Category]++
		addedFollows = append(addedFollows, added)
		result.Follows = append(result.Follows, added)
	}
	return result, tx.storeFollows(addedFollows...)
}
