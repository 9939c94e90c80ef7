package followimport

import (
	"cmp"
	"fmt"
	"maps"

	"gorm.io/gorm"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/sliceutil"
)

const maxMatchesPerName = 10

// buildArtistCandidates returns one candidate for each distinct artist in texts, in the order of texts.
func buildArtistCandidates(db *gorm.DB, userID string, texts []string) ([]model.ImportCandidate, error) {
	names, musiciansByKey, err := resolveArtistNames(db, texts)
	if err != nil {
		return nil, err
	}
	statusByTargetID, err := loadFollowStatuses(db, userID, model.TargetKindPerson)
	if err != nil {
		return nil, err
	}
	candidates := make([]model.ImportCandidate, len(names))
	for index, name := range names {
		candidates[index] = buildArtistCandidate(name.text, musiciansByKey[name.key], statusByTargetID)
	}
	return candidates, nil
}

// resolveArtistNames splits only the names that match no musician as a whole.
func resolveArtistNames(db *gorm.DB, texts []string) ([]artistName, map[string][]model.Person, error) {
	wholeNames := sliceutil.Map(texts, parseArtistName)
	musiciansByKey, err := loadMusicians(db, wholeNames)
	if err != nil {
		return nil, nil, err
	}

	var names, partNames []artistName
	for _, name := range wholeNames {
		if len(musiciansByKey[name.key]) > 0 {
			names = append(names, name)
			continue
		}
		parts := splitArtistName(name)
		names, partNames = append(names, parts...), append(partNames, parts...)
	}
	names = deduplicateNames(names)
	if len(names) > model.MaxImportEntryCount {
		return nil, nil, errTooManyNames
	}
	musiciansByPartKey, err := loadMusicians(db, partNames)
	if err != nil {
		return nil, nil, err
	}
	maps.Copy(musiciansByKey, musiciansByPartKey)
	return names, musiciansByKey, nil
}

// loadMusicians returns the musicians of each name by its key, the most popular first.
func loadMusicians(db *gorm.DB, names []artistName) (map[string][]model.Person, error) {
	var keys []string
	for _, name := range deduplicateNames(names) {
		keys = append(keys, name.key)
	}
	var musicians []model.Person
	err := db.Order("popularity DESC, id").Find(&musicians, "role = ? AND normalized_name IN ?", model.RoleMusician, keys).Error
	if err != nil {
		return nil, fmt.Errorf("load musicians: %w", err)
	}
	return sliceutil.GroupBy(musicians, func(musician model.Person) string { return musician.NormalizedName }), nil
}

func buildArtistCandidate(name string, musicians []model.Person, statusByTargetID map[string]model.CandidateStatus) model.ImportCandidate {
	var matches []model.ImportMatch
	for _, musician := range musicians {
		match := model.ImportMatch{ID: musician.ID, Title: musician.Name, ImageURL: musician.ImageURL}
		if statusByTargetID[musician.ID] == model.CandidateStatusFollowed {
			matches = []model.ImportMatch{match}
			break
		}
		matches = append(matches, match)
	}
	if len(matches) == 0 {
		return model.ImportCandidate{Name: name, Status: model.CandidateStatusUnmatched}
	}
	status := model.CandidateStatusAmbiguous
	if len(matches) == 1 {
		status = cmp.Or(statusByTargetID[matches[0].ID], model.CandidateStatusNew)
	}
	return model.ImportCandidate{Name: matches[0].Title, Status: status, Matches: matches[:min(len(matches), maxMatchesPerName)]}
}
