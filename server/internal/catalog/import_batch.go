package catalog

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"time"

	"gorm.io/gorm"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/sliceutil"
)

const contentHashBytes = 16

type hashedRecord struct {
	catalogfile.Record
	contentHash []byte
}

// batchChanges is the difference between a batch of lines and the stored catalog.
type batchChanges struct {
	// records holds the added and the updated records.
	records    []hashedRecord
	updatedIDs []string
	conflicts  []catalogfile.LineError
}

type storedEntry struct {
	ID          string
	IsPerson    bool
	ContentHash []byte
}

// saveLines saves a batch of either people or titles under one new revision.
func saveLines(tx *gorm.DB, lines []encodedLine, now time.Time) (batchChanges, error) {
	if err := lockRevision(tx); err != nil {
		return batchChanges{}, err
	}
	changes, err := findChanges(tx, lines)
	if err != nil || len(changes.records) == 0 {
		return changes, err
	}
	revision, err := incrementRevision(tx)
	if err != nil {
		return changes, err
	}
	if lines[0].IsPerson {
		return changes, savePeople(tx, changes, revision)
	}
	return changes, saveItems(tx, changes, revision, now)
}

func findChanges(tx *gorm.DB, lines []encodedLine) (batchChanges, error) {
	ids := sliceutil.Map(lines, func(line encodedLine) string { return line.ID })
	var storedEntries []storedEntry
	err := tx.Raw(`SELECT id, FALSE AS is_person, content_hash FROM media_items WHERE id IN ?
		UNION ALL SELECT id, TRUE, content_hash FROM people WHERE id IN ?`, ids, ids).Scan(&storedEntries).Error
	if err != nil {
		return batchChanges{}, err
	}
	storedByID := sliceutil.IndexBy(storedEntries, func(entry storedEntry) string { return entry.ID })

	var changes batchChanges
	for _, line := range lines {
		digest := sha256.Sum256(line.RecordJSON)
		record := hashedRecord{contentHash: digest[:contentHashBytes]}
		stored, isStored := storedByID[line.ID]
		if isStored && stored.IsPerson != line.IsPerson {
			cause := fmt.Errorf("invalid id %q: a title and a person cannot share an id", line.ID)
			changes.conflicts = append(changes.conflicts, catalogfile.LineError{LineNumber: line.Number, Cause: cause})
			continue
		}
		if bytes.Equal(stored.ContentHash, record.contentHash) {
			continue
		}
		if err := json.Unmarshal(line.RecordJSON, &record.Record); err != nil {
			return batchChanges{}, err
		}
		changes.records = append(changes.records, record)
		if isStored {
			changes.updatedIDs = append(changes.updatedIDs, line.ID)
		}
	}
	return changes, nil
}
