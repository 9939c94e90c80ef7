package catalog

import (
	"slices"

	"gorm.io/gorm"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
	"dueout.app/server/internal/sliceutil"
)

// historyDayCount is how long responses keep past episodes and a person's past works.
const historyDayCount = 90

// loadReleases returns the releases of each title as region sees them, without the episodes before minEpisodeDate.
func loadReleases(db *gorm.DB, itemIDs []string, region string, minEpisodeDate model.Date) (map[string][]model.Release, error) {
	rows, err := database.QueryByIDs[model.Release](db, `
		SELECT media_item_id, kind, season, episode, region, title, date, date_precision, previous_date, date_changed_on
		FROM releases WHERE media_item_id IN ? AND (latest_episode_date IS NULL OR latest_episode_date >= ?)
		ORDER BY media_item_id, position`, itemIDs, minEpisodeDate)
	if err != nil {
		return nil, err
	}
	releasesByItemID := sliceutil.GroupBy(rows, getReleaseItemID)
	for itemID, releases := range releasesByItemID {
		releasesByItemID[itemID] = slices.DeleteFunc(release.ResolveForRegion(releases, region), func(row model.Release) bool {
			return row.Kind == model.ReleaseKindEpisode && row.GetPeriodEnd() < minEpisodeDate
		})
	}
	return releasesByItemID, nil
}

func getReleaseItemID(row model.Release) string { return row.MediaItemID }
