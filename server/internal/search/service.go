// Package search finds titles and people by name.
package search

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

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
	matches := matchList{db: s.db.WithContext(ctx), kinds: kindsByType[entryType]}
	if err := matches.addQueryMatches(query); err != nil {
		return nil, fmt.Errorf("search the index: %w", err)
	}
	if len(matches.ids) > 0 {
		return matches.ids, nil
	}

	words := splitWords(foldText(query))
	correctedWords, err := correctSpelling(matches.db, words)
	if err == nil && !slices.Equal(words, correctedWords) {
		err = matches.addQueryMatches(strings.Join(correctedWords, " "))
	}
	if err != nil {
		return nil, fmt.Errorf("search the index with corrected spelling: %w", err)
	}
	return matches.ids, nil
}

// matchList accumulates distinct entry ids in rank order.
type matchList struct {
	db    *gorm.DB
	kinds []Kind
	ids   []string
}

func (m *matchList) isFull() bool {
	return len(m.ids) == MaxResultCount
}

func (m *matchList) addQueryMatches(query string) error {
	titleTerm := buildTitleTerm(query)
	if titleTerm == titleTermMarker {
		return nil
	}
	if err := m.addTermMatches(gorm.Expr("term = ?", titleTerm)); err != nil {
		return err
	}
	if err := m.addTermMatches(buildPrefixCondition("term", titleTerm)); err != nil {
		return err
	}

	words := listQueryWords(query)
	if m.isFull() || len(words) == 0 {
		return nil
	}
	rarestWord, err := findRarestPrefix(m.db, words)
	if err != nil {
		return err
	}
	condition := buildPrefixCondition("term", rarestWord)
	for _, word := range words {
		if word != rarestWord {
			condition = gorm.Expr("? AND INSTR(words, ?)", condition, joinWords([]string{word}))
		}
	}
	return m.addTermMatches(condition)
}

// addTermMatches appends the entries with a term that meets condition, by descending score.
func (m *matchList) addTermMatches(condition clause.Expr) error {
	for bucket := 0; bucket < len(bucketStartRanks) && !m.isFull(); bucket++ {
		var ids []string
		err := m.db.Raw(`SELECT entry_id FROM search_terms WHERE bucket = ? AND kind IN ? AND ?
			GROUP BY score, entry_id ORDER BY score DESC, entry_id LIMIT ?`, bucket, m.kinds, condition, MaxResultCount).Scan(&ids).Error
		if err != nil {
			return err
		}
		for _, id := range ids {
			if !m.isFull() && !slices.Contains(m.ids, id) {
				m.ids = append(m.ids, id)
			}
		}
	}
	return nil
}

// buildPrefixCondition uses a range, in which % and _ are plain text. UTF-8 never contains 0xFF.
func buildPrefixCondition(column, prefix string) clause.Expr {
	return gorm.Expr("? BETWEEN ? AND ?", clause.Column{Name: column}, []byte(prefix), []byte(prefix+"\xff"))
}
