package catalog

import (
	"context"

	"gorm.io/gorm"

	"dueout.app/server/internal/model"
)

// upcomingRelease is a recent or future release period of a title in any region.
// Its table lets ListUpcoming read candidates in order of preference instead of sorting all releases.
type upcomingRelease struct {
	Type        model.MediaType
	IsExact     bool
	Popularity  float32
	PeriodEnd   model.Date
	MediaItemID string
}

func (row upcomingRelease) describesRelease(release model.Release) bool {
	return release.Date != "" && row.PeriodEnd == release.GetPeriodEnd() && row.IsExact == (release.DatePrecision == model.PrecisionDay)
}

func buildUpcomingReleases(item model.MediaItem, releases []model.Release, today model.Date) []upcomingRelease {
	minDate := today.AddDays(-historyDayCount)
	var rows []upcomingRelease
	isListed := map[upcomingRelease]bool{}
	for _, release := range releases {
		row := upcomingRelease{
			Type:        item.Type,
			IsExact:     release.DatePrecision == model.PrecisionDay,
			Popularity:  item.Popularity,
			PeriodEnd:   release.GetPeriodEnd(),
			MediaItemID: item.ID,
		}
		if release.Date != "" && row.PeriodEnd >= minDate && !isListed[row] {
			isListed[row] = true
			rows = append(rows, row)
		}
	}
	return rows
}

func deleteExpiredUpcomingReleases(ctx context.Context, db *gorm.DB, today model.Date) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockRevision(tx); err != nil {
			return err
		}
		return tx.Where("period_end < ?", today.AddDays(-historyDayCount)).Delete(&upcomingRelease{}).Error
	})
}
