package wikidata

import "dueout.app/server/internal/model"

// SkipCause tells why an entity is not in the catalog.
type SkipCause string

// The causes, worded for the operator.
const (
	notSkipped SkipCause = ""

	SkipInvalidJSON       SkipCause = "malformed: invalid JSON"
	SkipInvalidID         SkipCause = "malformed: invalid id"
	SkipTooComplex        SkipCause = "malformed: too many objects and arrays"
	SkipOtherClass        SkipCause = "not a title, episode or person"
	SkipDuplicateID       SkipCause = "duplicate id"
	SkipNoLabel           SkipCause = "no label"
	SkipInvalidRecord     SkipCause = "rejected by catalog validation"
	SkipReleasedEarlier   SkipCause = "title with no release after the given date"
	SkipUncreditedPerson  SkipCause = "person without a converted title"
	SkipUndatedEpisode    SkipCause = "episode without a date"
	SkipAmbiguousEpisode  SkipCause = "episode without a distinct number"
	SkipEpisodeWithNoShow SkipCause = "episode without a converted show"
)

// Summary counts each entity of the input exactly once.
type Summary struct {
	RecordCounts map[model.EntryType]int
	// EpisodeCount is the number of episodes that became releases of a show.
	EpisodeCount int
	// LookupCount is the number of seasons and countries, which only supply numbers and region codes.
	LookupCount   int
	SkippedCounts map[SkipCause]int
}
