package search

import (
	"cmp"
	"slices"
	"unicode/utf8"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	maxCountedPrefixCount = 6
	// A prefix of this many words is common: it counts as at least maxScannedTermCount entries.
	maxCountedWordCount = 500

	minCorrectedWordLength = 4
	maxCorrectedWordLength = 24
	maxCorrectedWordCount  = 2

	latinAlphabet = "abcdefghijklmnopqrstuvwxyz"
)

// countPrefixEntries returns the number of entries that each prefix matches, rarest first.
// It counts only the longest prefixes.
func countPrefixEntries(db *gorm.DB, prefixes []string) ([]searchWord, error) {
	prefixes = slices.Compact(slices.SortedFunc(slices.Values(prefixes), compareByDescendingLength))
	var selects []clause.Expr
	for _, prefix := range prefixes[:min(len(prefixes), maxCountedPrefixCount)] {
		selects = append(selects, gorm.Expr(`SELECT ? AS word, GREATEST(COALESCE(SUM(entry_count), 0), IF(COUNT(*) = ?, ?, 0)) AS entry_count
			FROM (SELECT entry_count FROM search_words WHERE ? LIMIT ?) AS counted_words`,
			prefix, maxCountedWordCount, maxScannedTermCount, buildPrefixCondition("word", prefix), maxCountedWordCount))
	}
	var counts []searchWord
	err := db.Raw("? ORDER BY entry_count, LENGTH(word) DESC, word", joinExpressions(selects, " UNION ALL ")).Scan(&counts).Error
	return counts, err
}

func compareByDescendingLength(a, b string) int {
	return cmp.Or(cmp.Compare(len(b), len(a)), cmp.Compare(a, b))
}

// findRarestPrefix returns the element of prefixes that matches the fewest entries.
func findRarestPrefix(db *gorm.DB, prefixes []string) (string, error) {
	if len(prefixes) == 1 {
		return prefixes[0], nil
	}
	counts, err := countPrefixEntries(db, prefixes)
	if err != nil {
		return "", err
	}
	return counts[0].Word, nil
}

// correctSpelling replaces the words that match no entry, or else the rarest word, because a
// misspelling can be a word of another title.
func correctSpelling(db *gorm.DB, words []string) ([]string, error) {
	candidates := slices.DeleteFunc(slices.Clone(words), func(word string) bool {
		length := utf8.RuneCountInString(word)
		return length < minCorrectedWordLength || length > maxCorrectedWordLength
	})
	if len(candidates) == 0 {
		return words, nil
	}
	counts, err := countPrefixEntries(db, candidates)
	if err != nil {
		return nil, err
	}
	corrections := map[string]string{}
	for index, count := range counts[:min(len(counts), maxCorrectedWordCount)] {
		if index > 0 && count.EntryCount > 0 {
			break
		}
		if corrections[count.Word], err = findCorrection(db, count.Word); err != nil {
			return nil, err
		}
	}
	correctedWords := make([]string, len(words))
	for index, word := range words {
		correctedWords[index] = cmp.Or(corrections[word], word)
	}
	return correctedWords, nil
}

// findCorrection returns the most frequent indexed word one edit away from word, or "".
func findCorrection(db *gorm.DB, word string) (string, error) {
	var correction string
	err := db.Raw("SELECT word FROM search_words WHERE word IN ? AND entry_count > 0 ORDER BY entry_count DESC, word LIMIT 1",
		listEditVariants(word)).Scan(&correction).Error
	return correction, err
}

// listEditVariants returns the results of one insertion, deletion, substitution or transposition.
func listEditVariants(word string) []string {
	var variants []string
	characters := []rune(word)
	for index := range len(characters) + 1 {
		head, tail := string(characters[:index]), characters[index:]
		for _, letter := range latinAlphabet {
			variants = append(variants, head+string(letter)+string(tail))
			if len(tail) > 0 {
				variants = append(variants, head+string(letter)+string(tail[1:]))
			}
		}
		if len(tail) > 0 {
			variants = append(variants, head+string(tail[1:]))
		}
		if len(tail) > 1 {
			variants = append(variants, head+string(tail[1])+string(tail[0])+string(tail[2:]))
		}
	}
	return slices.DeleteFunc(variants, func(variant string) bool { return variant == word })
}
