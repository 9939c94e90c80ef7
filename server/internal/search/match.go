package search

import (
	"cmp"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// matchTier ranks how an entry matches a query. A lower tier is better.
type matchTier int

const (
	tierEqualTitle matchTier = iota
	tierTitlePrefix
	tierWordPrefixes
)

// maxScannedTermCount bounds the rows of one bucket that a query of several words reads. Without it,
// common prefixes that no title combines, such as "s t c b", read a large part of the index.
var maxScannedTermCount = 20_000

type match struct {
	Tier    matchTier
	Score   int64
	EntryID string
}

// termFilter selects the rows of search_terms for one tier.
type termFilter struct {
	termCondition clause.Expr
	// wordConditions apply to the other words of the query.
	wordConditions []clause.Expr
}

func (f termFilter) buildRowSource(bucket int, kinds []Kind) clause.Expr {
	terms := gorm.Expr("search_terms WHERE bucket = ? AND kind IN ? AND ?", bucket, kinds, f.termCondition)
	if len(f.wordConditions) == 0 {
		return terms
	}
	return gorm.Expr("(SELECT score, entry_id, ? AS has_all_words FROM ? LIMIT ?) AS scanned_terms WHERE has_all_words",
		joinExpressions(f.wordConditions, " AND "), terms, maxScannedTermCount)
}

// findMatchIDs reads one bucket per statement, and stops reading a tier once the
// lower scores of the remaining buckets cannot enter the result.
func findMatchIDs(db *gorm.DB, query string, kinds []Kind) ([]string, error) {
	filters, err := buildTierFilters(db, query)
	if err != nil {
		return nil, fmt.Errorf("read the search vocabulary: %w", err)
	}
	var matches []match
	for bucket := range bucketStartRanks {
		var selects []clause.Expr
		for tier, filter := range filters {
			if len(rankMatches(matches, matchTier(tier))) < MaxResultCount {
				selects = append(selects, gorm.Expr("(SELECT DISTINCT ? AS tier, score, entry_id FROM ? ORDER BY score DESC, entry_id LIMIT ?)",
					tier, filter.buildRowSource(bucket, kinds), MaxResultCount))
			}
		}
		if len(selects) == 0 {
			break
		}
		var bucketMatches []match
		if err := db.Raw("?", joinExpressions(selects, " UNION ALL ")).Scan(&bucketMatches).Error; err != nil {
			return nil, fmt.Errorf("read search bucket %d: %w", bucket, err)
		}
		matches = append(matches, bucketMatches...)
	}
	return rankMatches(matches, tierWordPrefixes), nil
}

// buildTierFilters returns the filters for query, indexed by matchTier.
func buildTierFilters(db *gorm.DB, query string) ([]termFilter, error) {
	titleTerm := listTitleTerms(query)[0]
	if titleTerm == titleTermMarker {
		return nil, nil
	}
	filters := []termFilter{
		tierEqualTitle:  {termCondition: gorm.Expr("term = ?", titleTerm)},
		tierTitlePrefix: {termCondition: buildPrefixCondition("term", titleTerm)},
	}
	words := listQueryWords(query)
	// Single Latin letters start a word of most titles, so alone they match only the start of a title.
	if !slices.ContainsFunc(words, func(word string) bool { return len(word) > 1 }) {
		return filters, nil
	}

	rarestWord, err := findRarestPrefix(db, words)
	if err != nil {
		return nil, err
	}
	wordFilter := termFilter{termCondition: buildPrefixCondition("term", rarestWord)}
	for _, word := range words {
		if word != rarestWord {
			wordFilter.wordConditions = append(wordFilter.wordConditions, gorm.Expr("INSTR(words, ?)", joinWords([]string{word})))
		}
	}
	return append(filters, wordFilter), nil
}

// rankMatches returns the distinct ids of the best matches up to maxTier. It sorts matches in place.
func rankMatches(matches []match, maxTier matchTier) []string {
	slices.SortFunc(matches, func(a, b match) int {
		return cmp.Or(cmp.Compare(a.Tier, b.Tier), cmp.Compare(b.Score, a.Score), cmp.Compare(a.EntryID, b.EntryID))
	})
	var ids []string
	for _, match := range matches {
		if match.Tier <= maxTier && len(ids) < MaxResultCount && !slices.Contains(ids, match.EntryID) {
			ids = append(ids, match.EntryID)
		}
	}
	return ids
}
