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

type match struct {
	Tier    matchTier
	Score   int64
	EntryID string
}

// findMatchIDs reads one bucket per statement, and stops reading a tier once the
// lower scores of the remaining buckets cannot enter the result.
func findMatchIDs(db *gorm.DB, query string, kinds []Kind) ([]string, error) {
	conditions, err := buildTierConditions(db, query)
	if err != nil {
		return nil, fmt.Errorf("read the search vocabulary: %w", err)
	}
	var matches []match
	for bucket := range bucketStartRanks {
		var selects []clause.Expr
		for tier, condition := range conditions {
			if len(rankMatches(matches, matchTier(tier))) < MaxResultCount {
				selects = append(selects, gorm.Expr(`(SELECT DISTINCT ? AS tier, score, entry_id FROM search_terms
					WHERE bucket = ? AND kind IN ? AND ? ORDER BY score DESC, entry_id LIMIT ?)`, tier, bucket, kinds, condition, MaxResultCount))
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

// buildTierConditions returns the conditions on search_terms for query, indexed by matchTier.
func buildTierConditions(db *gorm.DB, query string) ([]clause.Expr, error) {
	titleTerm := listTitleTerms(query)[0]
	if titleTerm == titleTermMarker {
		return nil, nil
	}
	conditions := []clause.Expr{
		tierEqualTitle:  gorm.Expr("term = ?", titleTerm),
		tierTitlePrefix: buildPrefixCondition("term", titleTerm),
	}
	words := listQueryWords(query)
	if len(words) == 0 {
		return conditions, nil
	}

	rarestWord, err := findRarestPrefix(db, words)
	if err != nil {
		return nil, err
	}
	wordConditions := []clause.Expr{buildPrefixCondition("term", rarestWord)}
	for _, word := range words {
		if word != rarestWord {
			wordConditions = append(wordConditions, gorm.Expr("INSTR(words, ?)", joinWords([]string{word})))
		}
	}
	return append(conditions, joinExpressions(wordConditions, " AND ")), nil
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
