package database

import (
	"iter"
	"slices"

	"gorm.io/gorm"
)

// BatchSize bounds the rows of an INSERT and the ids of an IN list.
// MySQL scans the whole table when an IN list exceeds the range optimizer's memory limit.
const BatchSize = 2000

// ChunkIDs returns the distinct ids in ascending order, in chunks of at most BatchSize.
func ChunkIDs(ids []string) iter.Seq[[]string] {
	return slices.Chunk(slices.Compact(slices.Sorted(slices.Values(ids))), BatchSize)
}

// QueryByIDs runs query, whose first parameter is a list of ids, on each chunk of ids.
func QueryByIDs[Row any](db *gorm.DB, query string, ids []string, otherParameters ...any) ([]Row, error) {
	var rows []Row
	for chunk := range ChunkIDs(ids) {
		chunkRows := make([]Row, 0, len(chunk))
		if err := db.Raw(query, append([]any{chunk}, otherParameters...)...).Find(&chunkRows).Error; err != nil {
			return nil, err
		}
		rows = append(rows, chunkRows...)
	}
	return rows, nil
}
