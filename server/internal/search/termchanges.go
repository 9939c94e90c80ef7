package search

import (
	"cmp"
	"maps"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/database"
)

const deleteRowCount = 500

type searchTerm struct {
	Bucket  int
	Kind    Kind
	Term    string
	EntryID string
	Score   int64
	// Words holds all words of the entry, so that one range scan answers a query of several words.
	Words string
}

type searchWord struct {
	Word       string
	EntryCount int
}

// termChanges collects the writes of one batch of entries.
type termChanges struct {
	removed, added   []searchTerm
	entryCountDeltas map[string]int
}

func (c *termChanges) replaceTerms(entry staleEntry) {
	if entry.IndexedKind != "" {
		indexed := searchTerm{Bucket: entry.IndexedBucket, Kind: entry.IndexedKind, EntryID: entry.ID}
		c.removed = c.appendTerms(c.removed, indexed, entry.IndexedTitle, -1)
	}
	current := searchTerm{Bucket: entry.Bucket, Kind: entry.Kind, EntryID: entry.ID, Score: entry.Score}
	c.added = c.appendTerms(c.added, current, entry.Title, 1)
}

func (c *termChanges) appendTerms(rows []searchTerm, row searchTerm, title string, entryCountDelta int) []searchTerm {
	for _, term := range listTitleTerms(title) {
		row.Term = term
		rows = append(rows, row)
	}
	words := listTitleWords(title)
	row.Words = joinWords(words)
	for _, word := range words {
		row.Term = word
		rows = append(rows, row)
		c.entryCountDeltas[word] += entryCountDelta
	}
	return rows
}

func (c *termChanges) saveAll(tx *gorm.DB) error {
	slices.SortFunc(c.removed, compareTermKeys)
	for rows := range slices.Chunk(c.removed, deleteRowCount) {
		if err := deleteTerms(tx, rows); err != nil {
			return err
		}
	}
	slices.SortFunc(c.added, compareTermKeys)
	if err := tx.CreateInBatches(c.added, database.BatchSize).Error; err != nil {
		return err
	}
	return addEntryCounts(tx, c.entryCountDeltas)
}

func compareTermKeys(a, b searchTerm) int {
	return cmp.Or(cmp.Compare(a.Bucket, b.Bucket), cmp.Compare(a.Kind, b.Kind), cmp.Compare(a.Term, b.Term), cmp.Compare(a.EntryID, b.EntryID))
}

// deleteTerms avoids a row constructor IN list, for which a DELETE does not always use the primary key.
func deleteTerms(tx *gorm.DB, rows []searchTerm) error {
	conditions := make([]clause.Expr, len(rows))
	for index, row := range rows {
		conditions[index] = gorm.Expr("bucket = ? AND kind = ? AND term = ? AND entry_id = ?", row.Bucket, row.Kind, row.Term, row.EntryID)
	}
	return tx.Exec("DELETE FROM search_terms WHERE ?", joinExpressions(conditions, " OR ")).Error
}

func addEntryCounts(tx *gorm.DB, deltas map[string]int) error {
	var rows []searchWord
	for _, word := range slices.Sorted(maps.Keys(deltas)) {
		if deltas[word] != 0 {
			rows = append(rows, searchWord{Word: word, EntryCount: deltas[word]})
		}
	}
	addition := clause.Assignments(map[string]any{"entry_count": gorm.Expr("entry_count + VALUES(entry_count)")})
	return tx.Clauses(clause.OnConflict{DoUpdates: addition}).CreateInBatches(rows, database.BatchSize).Error
}
