package catalog

import (
	"gorm.io/gorm"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/sliceutil"
)

const maxListedCreditCount = 12

// Credit is a credit with the person that it names.
type Credit struct {
	MediaItemID string
	PersonID    string
	Role        model.Role
	Name        string
	PrimaryRole model.Role
	ImageURL    string
}

// loadCredits returns the first credits of each title, without those of people absent from the catalog.
func loadCredits(db *gorm.DB, itemIDs []string) (map[string][]Credit, error) {
	rows, err := database.QueryByIDs[Credit](db, `
		SELECT media_item_id, person_id, credits.role, name, people.role AS primary_role, image_url
		FROM credits STRAIGHT_JOIN people ON people.id = person_id
		WHERE media_item_id IN ? ORDER BY media_item_id, position`, itemIDs)
	if err != nil {
		return nil, err
	}
	creditsByItemID := sliceutil.GroupBy(rows, func(credit Credit) string { return credit.MediaItemID })
	for itemID, credits := range creditsByItemID {
		creditsByItemID[itemID] = credits[:min(len(credits), maxListedCreditCount)]
	}
	return creditsByItemID, nil
}
