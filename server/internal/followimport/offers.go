package followimport

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/sliceutil"
)

func loadOffers(db *gorm.DB, userID string) (map[string]model.OfferedGame, error) {
	var offers []model.OfferedGame
	if err := db.Find(&offers, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("load offered games: %w", err)
	}
	return sliceutil.IndexBy(offers, func(offer model.OfferedGame) string { return offer.SteamAppID }), nil
}

// storeOffers omits unmatched games, so that each counts as new once the catalog has it.
func storeOffers(tx *gorm.DB, userID string, candidates []model.ImportCandidate) error {
	var offers []model.OfferedGame
	for _, candidate := range candidates {
		if candidate.Status != model.CandidateStatusUnmatched {
			offers = append(offers, model.OfferedGame{UserID: userID, SteamAppID: candidate.SteamAppID})
		}
	}
	if len(offers) == 0 {
		return nil
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(offers).Error; err != nil {
		return fmt.Errorf("store offered games: %w", err)
	}
	return nil
}

func declineUnselectedGames(tx *gorm.DB, userID string, candidates []model.ImportCandidate, selectedIDs map[string]bool) error {
	var appIDs []string
	for _, candidate := range candidates {
		if candidate.Status == model.CandidateStatusNew && !selectedIDs[candidate.Matches[0].ID] {
			appIDs = append(appIDs, candidate.SteamAppID)
		}
	}
	err := tx.Model(&model.OfferedGame{}).Where("user_id = ? AND steam_app_id IN ?", userID, appIDs).Update("is_declined", true).Error
	if err != nil {
		return fmt.Errorf("decline offered games: %w", err)
	}
	return nil
}
