package search

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
)

// Kind is the media type of a title or the role of a person.
type Kind string

// kindsByType lists what each type filter matches. The empty type is no filter.
var kindsByType = map[model.EntryType][]Kind{
	"":       {"movie", "tv", "album", "game", "book", "director", "actor", "author", "musician"},
	"movie":  {"movie", "director", "actor"},
	"tv":     {"tv", "director", "actor"},
	"album":  {"album", "musician"},
	"game":   {"game"},
	"book":   {"book", "author"},
	"person": {"director", "actor", "author", "musician"},
}

// Entry is a title or a person as the index ranks it.
type Entry struct {
	ID         string
	Kind       Kind
	Title      string
	Popularity float32
	// CreditCount of a person is maintained by UpdateIndex.
	CreditCount int
	ReleaseDate model.Date
}

// TableName implements GORM's schema.Tabler.
func (Entry) TableName() string { return "search_entries" }

// SaveEntries upserts entries in the caller's transaction. Searches reflect them after UpdateIndex.
func SaveEntries(tx *gorm.DB, entries []Entry) error {
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(entries, database.BatchSize).Error
}
