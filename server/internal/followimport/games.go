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

// buildGameCandidates returns one candidate for each distinct app id, in the order of appIDs.
func buildGameCandidates(db *gorm.DB, userID string, appIDs []string, offersByAppID map[string]model.OfferedGame) ([]model.ImportCandidate, error) {
	var games []model.MediaItem
	err := db.Select("id", "title", "poster_url", "steam_app_id").Order("popularity DESC, id").
		Find(&games, "type = ? AND steam_app_id IN ?", model.MediaTypeGame, appIDs).Error
	if err != nil {
		return nil, fmt.Errorf("load games: %w", err)
	}
	gamesByAppID := sliceutil.GroupBy(games, func(game model.MediaItem) string { return *game.SteamAppID })
	statusByTargetID, err := loadFollowStatuses(db, userID, model.TargetKindItem)
	if err != nil {
		return nil, err
	}

	var candidates []model.ImportCandidate
	seenAppIDs := make(map[string]bool, len(appIDs))
	for _, appID := range appIDs {
		if seenAppIDs[appID] {
			continue
		}
		seenAppIDs[appID] = true
		candidate := buildGameCandidate(appID, gamesByAppID[appID], statusByTargetID)
		if candidate.Status == model.CandidateStatusNew && offersByAppID[appID].IsDeclined {
			candidate.Status = model.CandidateStatusDeclined
		}
		candidates = append(candidates, candidate)
	}
	return candidates, attachGameDates(db, userID, candidates)
}

// buildGameCandidate picks one of games, because a Steam id is not unique in the catalog:
// the one that the user follows, else one that they unfollowed, else the first.
func buildGameCandidate(appID string, games []model.MediaItem, statusByTargetID map[string]model.CandidateStatus) model.ImportCandidate {
	if len(games) == 0 {
		return model.ImportCandidate{Name: appID, SteamAppID: appID, Status: model.CandidateStatusUnmatched}
	}
	game := games[0]
	for _, duplicate := range games[1:] {
		if statusByTargetID[game.ID] != model.CandidateStatusFollowed && statusByTargetID[duplicate.ID] != "" {
			game = duplicate
		}
	}
	return model.ImportCandidate{
		Name:       game.Title,
		SteamAppID: appID,
		Status:     cmp.Or(statusByTargetID[game.ID], model.CandidateStatusNew),
		Matches:    []model.ImportMatch{{ID: game.ID, Title: game.Title, ImageURL: game.PosterURL}},
	}
}

func attachGameDates(db *gorm.DB, userID string, candidates []model.ImportCandidate) error {
	matchesByItemID := indexMatches(candidates)
	releasesByItemID, err := loadRegionalReleases(db, userID, slices.Collect(maps.Keys(matchesByItemID)))
	if err != nil {
		return err
	}
	for itemID, releases := range releasesByItemID {
		match := matchesByItemID[itemID]
		match.ReleaseDate, match.ReleaseDatePrecision = releases[0].Date, releases[0].DatePrecision
	}
	return nil
}
