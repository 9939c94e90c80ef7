package search

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/model"
)

// Terms are written in large sorted batches: once search_terms outgrows the buffer pool,
// each batch reads and writes most of its pages once, whatever the batch's size.
const (
	maxBatchEntryCount = 100_000
	maxBatchTermCount  = 400_000
)

// bucketStartRanks holds the rank, by descending score, of the first entry of each bucket.
var bucketStartRanks = []int{0, 5000, 80_000}

// staleEntry is an entry whose terms are absent or out of date.
type staleEntry struct {
	ID            string
	Kind          Kind
	Title         string
	Score         int64
	Bucket        int
	IndexedBucket int
	IndexedKind   Kind
	IndexedTitle  string
}

// UpdateIndex makes every saved entry searchable and moves those whose rank has changed to their
// bucket. Its work list is in the database, so the next call completes an interrupted one.
func UpdateIndex(ctx context.Context, db *gorm.DB, reportProgress func(completedCount, totalCount int)) error {
	db = db.WithContext(ctx)
	if err := countPersonCredits(db); err != nil {
		return fmt.Errorf("count the credits of people: %w", err)
	}
	bucket, err := buildBucketExpression(db)
	if err != nil {
		return fmt.Errorf("rank the search entries: %w", err)
	}
	var staleCount int64
	if err := selectStaleEntries(db, bucket).Count(&staleCount).Error; err != nil {
		return fmt.Errorf("count the stale search entries: %w", err)
	}

	for lastID, completedCount := "", 0; staleCount > 0; {
		reportProgress(min(completedCount, int(staleCount)), int(staleCount))
		var entries []staleEntry
		err := db.Transaction(func(tx *gorm.DB) (err error) {
			entries, err = indexBatch(tx, bucket, lastID)
			return err
		})
		if err != nil {
			return fmt.Errorf("update the search index: %w", err)
		}
		if len(entries) == 0 {
			break
		}
		lastID, completedCount = entries[len(entries)-1].ID, completedCount+len(entries)
	}
	return nil
}

func countPersonCredits(db *gorm.DB) error {
	creditCount := gorm.Expr("(SELECT COUNT(*) FROM credits WHERE person_id = search_entries.id)")
	return db.Model(&Entry{}).Where("kind IN ?", kindsByType[model.EntryTypePerson]).Update("credit_count", creditCount).Error
}

// buildBucketExpression returns SQL for the bucket that a row of search_entries belongs in.
// The id breaks ties, so buckets keep their size in a catalog without popularity.
func buildBucketExpression(db *gorm.DB) (clause.Expr, error) {
	expression := gorm.Expr("0")
	for _, startRank := range bucketStartRanks[1:] {
		var first staleEntry
		err := db.Model(&Entry{}).Select("id", "score").Order("score DESC, id").Offset(startRank).Limit(1).Scan(&first).Error
		if err != nil || first.ID == "" {
			return expression, err
		}
		expression = gorm.Expr("? + (score < ? OR (score = ? AND id >= ?))", expression, first.Score, first.Score, first.ID)
	}
	return expression, nil
}

func selectStaleEntries(db *gorm.DB, bucket clause.Expr) *gorm.DB {
	return db.Model(&Entry{}).
		Where("NOT (indexed_bucket <=> ? AND indexed_kind <=> kind AND indexed_title <=> title AND indexed_score <=> score)", bucket)
}

// indexBatch replaces the terms of the stale entries that follow lastID, and returns those entries.
func indexBatch(tx *gorm.DB, bucket clause.Expr, lastID string) ([]staleEntry, error) {
	// Every import transaction locks this row first, so none runs between the SELECT and the UPDATE below.
	if err := tx.Exec("SELECT revision FROM catalog_revisions FOR UPDATE").Error; err != nil {
		return nil, err
	}
	var entries []staleEntry
	err := selectStaleEntries(tx, bucket).
		Select("id, kind, title, score, ? AS bucket, indexed_bucket, indexed_kind, indexed_title", bucket).
		Where("id > ?", lastID).Order("id").Limit(maxBatchEntryCount).Scan(&entries).Error
	if err != nil || len(entries) == 0 {
		return nil, err
	}

	changes := termChanges{entryCountDeltas: map[string]int{}}
	for index, entry := range entries {
		changes.replaceTerms(entry)
		if len(changes.added)+len(changes.removed) >= maxBatchTermCount {
			entries = entries[:index+1]
			break
		}
	}
	if err := changes.saveAll(tx); err != nil {
		return nil, err
	}
	return entries, selectStaleEntries(tx, bucket).Where("id > ? AND id <= ?", lastID, entries[len(entries)-1].ID).Updates(map[string]any{
		"indexed_bucket": bucket,
		"indexed_kind":   gorm.Expr("kind"),
		"indexed_title":  gorm.Expr("title"),
		"indexed_score":  gorm.Expr("score"),
	}).Error
}
