package followimport

import (
	"fmt"

	"gorm.io/gorm"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
)

// loadFollowStatuses returns followed or unfollowed for each target that the user has ever followed.
func loadFollowStatuses(db *gorm.DB, userID string, kind model.TargetKind) (map[string]model.CandidateStatus, error) {
	var follows []model.Follow
	if err := db.Select("target_id", "deleted_at").Find(&follows, "user_id = ? AND target_kind = ?", userID, kind).Error; err != nil {
		return nil, fmt.Errorf("load follows: %w", err)
	}
	statusByTargetID := make(map[string]model.CandidateStatus, len(follows))
	for _, follow := range follows {
		statusByTargetID[follow.TargetID] = model.CandidateStatusFollowed
		if follow.DeletedAt != nil {
			statusByTargetID[follow.TargetID] = model.CandidateStatusUnfollowed
		}
	}
	return statusByTargetID, nil
}

// loadRegionalReleases returns the releases of each title in the user's region, in date order.
func loadRegionalReleases(db *gorm.DB, userID string, itemIDs []string) (map[string][]model.Release, error) {
	var preferences model.Preferences
	if err := db.Select("region").Take(&preferences, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("load region: %w", err)
	}
	releasesByItemID, err := release.LoadByItemID(db, itemIDs)
	if err != nil {
		return nil, err
	}
	for itemID, itemReleases := range releasesByItemID {
		releasesByItemID[itemID] = release.ResolveForRegion(itemReleases, preferences.Region)
	}
	return releasesByItemID, nil
}
