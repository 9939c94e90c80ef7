// Package search finds titles and people by name.
package search

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"dueout.app/server/internal/model"
)

// MaxResultCount is the length limit of a search result.
const MaxResultCount = 20

// Service queries the search index.
type Service struct{ db *gorm.DB }

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

// FindIDs returns the ids of the best matches of query: equal titles, then titles that start with
// query, then titles with a word that starts with each word of query. Without a match, it corrects
// the spelling of query. An empty entryType matches every type.
func (s *Service) FindIDs(ctx context.Context, query string, entryType model.EntryType) ([]string, error) {
	db, kinds := s.db.WithContext(ctx), kindsByType[entryType]
	ids, err := findMatchIDs(db, query, kinds)
	if err != nil || len(ids) > 0 {
		return ids, err
	}

	words := splitWords(foldText(query))
	correctedWords, err := correctSpelling(db, words)
	if err != nil {
		return nil, fmt.Errorf("correct the spelling of a query: %w", err)
	}
	if slices.Equal(words, correctedWords) {
		return nil, nil
	}
	return findMatchIDs(db, strings.Join(correctedWords, " "), kinds)
}
