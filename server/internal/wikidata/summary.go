package wikidata

import "dueout.app/server/internal/model"

// SkipCause tells why an entity is not in the catalog.
type SkipCause string

// The causes, worded for the operator.
const (
	notSkipped SkipCause = ""

	skipInvalidJSON       SkipCause = "malformed: invalid JSON"
	skipInvalidID         SkipCause = "malformed: invalid id"
	skipTooComplex        SkipCause = "malformed: too many objects and arrays"
	skipOtherClass        SkipCause = "not a title, episode or person"
	skipDuplicateID       SkipCause = "duplicate id"
	skipNoLabel           SkipCause = "no label"
	skipInvalidRecord     SkipCause = "rejected by catalog validation"
	skipReleasedEarlier   SkipCause = "title with no release after the given date"
	skipUncreditedPerson  SkipCause = "person without a converted title"
	skipUndatedEpisode    SkipCause = "episode without a date"
	skipAmbiguousEpisode  SkipCause = "episode without a distinct number"
	skipEpisodeWithNoShow SkipCause = "episode without a converted show"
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
