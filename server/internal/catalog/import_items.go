package catalog

import (
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
	"dueout.app/server/internal/search"
	"dueout.app/server/internal/sliceutil"
)

// itemRows holds the rows of a batch of titles, by table.
type itemRows struct {
	items            []model.MediaItem
	releases         []model.Release
	upcomingReleases []upcomingRelease
	credits          []model.Credit
	providers        []model.Provider
	searchEntries    []search.Entry
}

func saveItems(tx *gorm.DB, changes batchChanges, revision int64, now time.Time) error {
	storedReleasesByItemID, err := release.LoadByItemID(tx, changes.updatedIDs)
	if err != nil {
		return err
	}
	previousPersonIDs, err := listCreditedPersonIDs(tx, changes.updatedIDs)
	if err != nil {
		return err
	}

	var rows itemRows
	for _, record := range changes.records {
		rows.addRecord(record, storedReleasesByItemID[record.ID], revision, now)
	}
	if err := deleteChildRows(tx, changes.updatedIDs); err != nil {
		return err
	}
	// An upsert takes updated_at from NowFunc, not from the row.
	if err := rows.saveAll(tx.Session(&gorm.Session{NowFunc: func() time.Time { return now }})); err != nil {
		return err
	}
	personIDs := sliceutil.Map(rows.credits, func(credit model.Credit) string { return credit.PersonID })
	return stampRevision(tx, "people", append(personIDs, previousPersonIDs...), revision)
}

func deleteChildRows(tx *gorm.DB, itemIDs []string) error {
	if len(itemIDs) == 0 {
		return nil
	}
	for _, table := range []any{&model.Release{}, &upcomingRelease{}, &model.Credit{}, &model.Provider{}} {
		if err := tx.Where("media_item_id IN ?", itemIDs).Delete(table).Error; err != nil {
			return err
		}
	}
	return nil
}

func (r *itemRows) saveAll(tx *gorm.DB) error {
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(r.items).Error; err != nil {
		return err
	}
	for _, childRows := range []any{r.releases, r.upcomingReleases, r.credits, r.providers} {
		if err := tx.CreateInBatches(childRows, database.BatchSize).Error; err != nil {
			return err
		}
	}
	return search.SaveEntries(tx, r.searchEntries)
}

func (r *itemRows) addRecord(record hashedRecord, storedReleases []model.Release, revision int64, now time.Time) {
	today := model.NewDate(now)
	releases := buildReleases(record.Record)
	trackDateChanges(releases, storedReleases, today)
	item := buildItem(record, releases)
	item.Revision, item.UpdatedAt = revision, now
	credits := buildCredits(record.Record, getLatestPeriodEnd(releases))

	r.items = append(r.items, item)
	r.releases = append(r.releases, releases...)
	r.upcomingReleases = append(r.upcomingReleases, buildUpcomingReleases(item, releases, today)...)
	r.credits = append(r.credits, credits...)
	r.providers = append(r.providers, buildProviders(record.Record)...)
	r.searchEntries = append(r.searchEntries, search.Entry{
		ID:          item.ID,
		Kind:        search.Kind(item.Type),
		Title:       item.Title,
		Popularity:  item.Popularity,
		CreditCount: len(credits),
		ReleaseDate: item.ReleaseDate,
	})
}

func buildItem(record hashedRecord, releases []model.Release) model.MediaItem {
	item := model.MediaItem{
		ID:                   record.ID,
		Type:                 model.MediaType(record.Type),
		Title:                record.Title,
		PosterURL:            record.PosterURL,
		Overview:             record.Overview,
		ReleaseDate:          record.ReleaseDate,
		ReleaseDatePrecision: record.ReleaseDatePrecision,
		Popularity:           record.Popularity,
		ExternalIDs:          record.ExternalIDs,
		ContentHash:          record.contentHash,
	}
	if item.ReleaseDate == "" {
		earliest := slices.MinFunc(releases, comparePeriodEnds)
		item.ReleaseDate, item.ReleaseDatePrecision = earliest.Date, earliest.DatePrecision
	}
	if steamAppID := record.ExternalIDs.Steam; steamAppID != "" {
		item.SteamAppID = &steamAppID
	}
	return item
}

func buildCredits(record catalogfile.Record, latestReleaseDate model.Date) []model.Credit {
	var credits []model.Credit
	for index, credit := range record.Credits {
		if slices.Contains(record.Credits[:index], credit) {
			continue
		}
		credits = append(credits, model.Credit{
			MediaItemID: record.ID, Position: len(credits), PersonID: credit.PersonID, Role: credit.Role, LatestReleaseDate: latestReleaseDate,
		})
	}
	return credits
}

func buildProviders(record catalogfile.Record) []model.Provider {
	providers := make([]model.Provider, len(record.Providers))
	for index, provider := range record.Providers {
		providers[index] = model.Provider{
			MediaItemID: record.ID, Region: provider.Region, Position: index, Name: provider.Name, Offer: provider.Offer, URL: provider.URL,
		}
	}
	return providers
}
