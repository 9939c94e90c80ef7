package catalog

import (
	"context"
	"fmt"
	"slices"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/sliceutil"
)

// LookupRequest names the titles and people to load.
type LookupRequest struct {
	IDs    []string
	Region string
	// SinceRevision is the Revision of an earlier result. With 0, or a revision that the
	// catalog has not reached, the result is complete.
	SinceRevision int64
}

// LookupResult holds the requested entries that changed, and all works of its people.
type LookupResult struct {
	Revision int64
	Items    []Item
	People   []Person
}

// Item is a title with its releases in one region and its credits.
type Item struct {
	model.MediaItem
	Releases []model.Release
	Credits  []Credit
}

// Person is a person with their recent, upcoming and undated works.
type Person struct {
	model.Person
	WorkIDs []string
}

// LookUp loads titles and people by id. Unknown ids are ignored.
func (s *Service) LookUp(ctx context.Context, request LookupRequest) (LookupResult, error) {
	db := s.db.WithContext(ctx)
	minDate := model.NewDate(s.now()).AddDays(-historyDayCount)

	// The revision is read first and without a snapshot: whatever an import commits
	// during the later queries has a higher revision, so the next lookup returns it again.
	revision, err := getRevision(db)
	if err != nil {
		return LookupResult{}, fmt.Errorf("read the catalog revision: %w", err)
	}
	var minRevision int64
	if request.SinceRevision > 0 && request.SinceRevision <= revision {
		minRevision = request.SinceRevision + 1
	}
	if minRevision > revision {
		return LookupResult{Revision: revision}, nil
	}

	mediaItems, err := loadMediaItems(db, request.IDs, minRevision)
	if err != nil {
		return LookupResult{}, fmt.Errorf("load titles: %w", err)
	}
	people, err := loadPeople(db, excludeItemIDs(request.IDs, mediaItems), minRevision, minDate)
	if err != nil {
		return LookupResult{}, fmt.Errorf("load people: %w", err)
	}
	var workIDs []string
	for _, person := range people {
		workIDs = append(workIDs, person.WorkIDs...)
	}
	works, err := loadMediaItems(db, excludeItemIDs(workIDs, mediaItems), 0)
	if err != nil {
		return LookupResult{}, fmt.Errorf("load works: %w", err)
	}
	items, err := loadItemDetails(db, append(mediaItems, works...), request.Region, minDate)
	if err != nil {
		return LookupResult{}, fmt.Errorf("load releases and credits: %w", err)
	}
	return LookupResult{Revision: revision, Items: items, People: people}, nil
}

func loadMediaItems(db *gorm.DB, ids []string, minRevision int64) ([]model.MediaItem, error) {
	return database.QueryByIDs[model.MediaItem](db, `
		SELECT id, type, title, poster_url, overview, release_date, release_date_precision, external_ids, updated_at
		FROM media_items WHERE id IN ? AND revision >= ?`, ids, minRevision)
}

func loadPeople(db *gorm.DB, ids []string, minRevision int64, minWorkDate model.Date) ([]Person, error) {
	rows, err := database.QueryByIDs[model.Person](db, "SELECT id, role, name, image_url FROM people WHERE id IN ? AND revision >= ?", ids, minRevision)
	if err != nil {
		return nil, err
	}
	credits, err := database.QueryByIDs[model.Credit](db, `
		SELECT person_id, media_item_id FROM credits WHERE person_id IN ? AND latest_release_date >= ?
		ORDER BY person_id, latest_release_date, media_item_id`,
		sliceutil.Map(rows, func(person model.Person) string { return person.ID }), minWorkDate)
	if err != nil {
		return nil, err
	}
	creditsByPersonID := sliceutil.GroupBy(credits, func(credit model.Credit) string { return credit.PersonID })

	people := make([]Person, len(rows))
	for index, row := range rows {
		workIDs := sliceutil.Map(creditsByPersonID[row.ID], func(credit model.Credit) string { return credit.MediaItemID })
		people[index] = Person{Person: row, WorkIDs: slices.Compact(workIDs)}
	}
	return people, nil
}

func loadItemDetails(db *gorm.DB, mediaItems []model.MediaItem, region string, minEpisodeDate model.Date) ([]Item, error) {
	ids := sliceutil.Map(mediaItems, getItemID)
	var releasesByItemID map[string][]model.Release
	var creditsByItemID map[string][]Credit
	var group errgroup.Group
	group.Go(func() (err error) {
		releasesByItemID, err = loadReleases(db, ids, region, minEpisodeDate)
		return err
	})
	group.Go(func() (err error) {
		creditsByItemID, err = loadCredits(db, ids)
		return err
	})
	if err := group.Wait(); err != nil {
		return nil, err
	}

	items := make([]Item, len(mediaItems))
	for index, mediaItem := range mediaItems {
		items[index] = Item{MediaItem: mediaItem, Releases: releasesByItemID[mediaItem.ID], Credits: creditsByItemID[mediaItem.ID]}
	}
	return items, nil
}

func excludeItemIDs(ids []string, items []model.MediaItem) []string {
	itemIDs := sliceutil.Map(items, getItemID)
	slices.Sort(itemIDs)
	return slices.DeleteFunc(slices.Clone(ids), func(id string) bool {
		_, isItemID := slices.BinarySearch(itemIDs, id)
		return isItemID
	})
}

func getItemID(item model.MediaItem) string { return item.ID }
