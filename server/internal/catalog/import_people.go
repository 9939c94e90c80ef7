package catalog

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/search"
	"dueout.app/server/internal/sliceutil"
)

func savePeople(tx *gorm.DB, changes batchChanges, revision int64) error {
	storedPeople, err := database.QueryByIDs[model.Person](tx, "SELECT * FROM people WHERE id IN ?", changes.updatedIDs)
	if err != nil {
		return err
	}
	storedByID := sliceutil.IndexBy(storedPeople, func(person model.Person) string { return person.ID })

	var people []model.Person
	var searchEntries []search.Entry
	var changedCreditPersonIDs []string
	for _, record := range changes.records {
		people = append(people, model.Person{
			ID:             record.ID,
			Role:           record.Role,
			Name:           record.Name,
			NormalizedName: search.NormalizeName(record.Name),
			ImageURL:       record.ImageURL,
			Popularity:     record.Popularity,
			ContentHash:    record.contentHash,
			Revision:       revision,
		})
		searchEntries = append(searchEntries, search.Entry{
			ID: record.ID, Kind: search.Kind(record.Role), Title: record.Name, Popularity: record.Popularity,
		})
		if stored := storedByID[record.ID]; stored.Name != record.Name || stored.Role != record.Role || stored.ImageURL != record.ImageURL {
			changedCreditPersonIDs = append(changedCreditPersonIDs, record.ID)
		}
	}

	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(people).Error; err != nil {
		return err
	}
	if err := search.SaveEntries(tx, searchEntries); err != nil {
		return err
	}
	return stampWorks(tx, changedCreditPersonIDs, revision)
}

// stampWorks marks what embeds the people with personIDs: a title embeds its credited people,
// and each of those people embeds the title.
func stampWorks(tx *gorm.DB, personIDs []string, revision int64) error {
	itemIDs, err := database.QueryByIDs[string](tx, "SELECT media_item_id FROM credits WHERE person_id IN ?", personIDs)
	if err != nil {
		return err
	}
	if err := stampRevision(tx, "media_items", itemIDs, revision); err != nil {
		return err
	}
	creditedIDs, err := listCreditedPersonIDs(tx, itemIDs)
	if err != nil {
		return err
	}
	return stampRevision(tx, "people", creditedIDs, revision)
}

func listCreditedPersonIDs(tx *gorm.DB, itemIDs []string) ([]string, error) {
	return database.QueryByIDs[string](tx, "SELECT DISTINCT person_id FROM credits WHERE media_item_id IN ?", itemIDs)
}
