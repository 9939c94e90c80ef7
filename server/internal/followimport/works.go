package followimport

import (
	"cmp"
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/sliceutil"
)

type creditedWork struct {
	PersonID    string
	MediaItemID string
	Title       string
}

// attachWorks sets the next work of each matched musician, or else the best-known work.
func attachWorks(db *gorm.DB, userID string, today model.Date, candidates []model.ImportCandidate) error {
	matchesByPersonID := indexMatches(candidates)
	if err := attachNextWorks(db, userID, today, matchesByPersonID); err != nil {
		return err
	}
	maps.DeleteFunc(matchesByPersonID, func(_ string, match *model.ImportMatch) bool { return match.WorkTitle != "" })
	return attachBestKnownWorks(db, matchesByPersonID)
}

func attachNextWorks(db *gorm.DB, userID string, today model.Date, matchesByPersonID map[string]*model.ImportMatch) error {
	var works []creditedWork
	err := db.Raw(`
		SELECT credits.person_id, credits.media_item_id, media_items.title
		FROM credits
		JOIN media_items ON media_items.id = credits.media_item_id
		WHERE credits.person_id IN ? AND credits.latest_release_date >= ?
		ORDER BY media_items.popularity DESC, media_items.id`, slices.Collect(maps.Keys(matchesByPersonID)), today).Scan(&works).Error
	if err != nil {
		return fmt.Errorf("load upcoming works: %w", err)
	}
	itemIDs := sliceutil.Map(works, func(work creditedWork) string { return work.MediaItemID })
	releasesByItemID, err := loadRegionalReleases(db, userID, itemIDs)
	if err != nil {
		return err
	}

	nextPeriodEndByPersonID := map[string]model.Date{}
	for _, work := range works {
		for _, release := range releasesByItemID[work.MediaItemID] {
			// An undated release ends on MaxDate, so it is never the next work.
			periodEnd := release.GetPeriodEnd()
			if today <= periodEnd && periodEnd < cmp.Or(nextPeriodEndByPersonID[work.PersonID], model.MaxDate) {
				nextPeriodEndByPersonID[work.PersonID] = periodEnd
				match := matchesByPersonID[work.PersonID]
				match.WorkTitle, match.ReleaseDate, match.ReleaseDatePrecision = work.Title, release.Date, release.DatePrecision
			}
		}
	}
	return nil
}

func attachBestKnownWorks(db *gorm.DB, matchesByPersonID map[string]*model.ImportMatch) error {
	var works []creditedWork
	err := db.Raw(`
		SELECT person_id, title
		FROM (
			SELECT credits.person_id, media_items.title,
				ROW_NUMBER() OVER (PARTITION BY credits.person_id ORDER BY media_items.popularity DESC, media_items.id) AS popularity_rank
			FROM credits
			JOIN media_items ON media_items.id = credits.media_item_id
			WHERE credits.person_id IN ?
		) AS ranked_works
		WHERE popularity_rank = 1`, slices.Collect(maps.Keys(matchesByPersonID))).Scan(&works).Error
	if err != nil {
		return fmt.Errorf("load best-known works: %w", err)
	}
	for _, work := range works {
		matchesByPersonID[work.PersonID].WorkTitle = work.Title
	}
	return nil
}

// indexMatches returns pointers into candidates, by match id.
func indexMatches(candidates []model.ImportCandidate) map[string]*model.ImportMatch {
	matchesByID := make(map[string]*model.ImportMatch, len(candidates))
	for _, candidate := range candidates {
		for index, match := range candidate.Matches {
			matchesByID[match.ID] = &candidate.Matches[index]
		}
	}
	return matchesByID
}
