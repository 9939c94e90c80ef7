// Package wikidata converts Wikidata's JSON dump into a catalog file.
package wikidata

import (
	"bufio"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"io"
	"slices"
	"sync"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
)

// Options limit a conversion.
type Options struct {
	// ReleasedAfter, unless empty, omits the dated titles that have no release after this day.
	ReleasedAfter model.Date
}

// conversion holds the state of one Convert call. The dump is in no order and is read once,
// so whatever must be joined goes through sorted temporary files.
type conversion struct {
	options Options
	encoder *json.Encoder

	titles, episodes, people, lookups sortedFile[entity]
	episodesByShow                    sortedFile[numberedEpisode]
	creditsByPerson                   sortedFile[personCredit]
	titleRecords                      sortedFile[catalogfile.Record]

	regions           regionIndex
	seriesBySeason    map[entityID][]membership
	isWrittenPersonID map[string]bool

	// mutex guards the fields below while the dump is read.
	mutex    sync.Mutex
	isShowID map[entityID]bool
	summary  Summary
}

// Convert reads a dump, plain or gzip, and writes catalog lines to output: people, then titles,
// each by ascending Q-id. It writes nothing until the whole dump has been read, and removes its
// files in os.TempDir before it returns.
func Convert(ctx context.Context, input io.Reader, output io.Writer, options Options) (_ Summary, err error) {
	bufferedOutput := bufio.NewWriter(output)
	c := &conversion{
		options:           options,
		encoder:           json.NewEncoder(bufferedOutput),
		regions:           newRegionIndex(),
		seriesBySeason:    map[entityID][]membership{},
		isWrittenPersonID: map[string]bool{},
		isShowID:          map[entityID]bool{},
		summary:           Summary{RecordCounts: map[model.EntryType]int{}, SkippedCounts: map[SkipCause]int{}},
	}
	c.encoder.SetEscapeHTML(false)
	defer func() { err = errors.Join(err, c.removeTemporaryFiles()) }()

	if err := forEachEntityLine(ctx, input, c.storeEntity); err != nil {
		return Summary{}, err
	}
	for _, runStep := range []func(context.Context) error{
		c.loadLookups, c.groupEpisodesByShow, c.buildTitleRecords, c.writePeople, c.writeTitles,
	} {
		if err := runStep(ctx); err != nil {
			return Summary{}, err
		}
	}
	return c.summary, bufferedOutput.Flush()
}

func (c *conversion) removeTemporaryFiles() error {
	return errors.Join(
		c.titles.Close(), c.episodes.Close(), c.people.Close(), c.lookups.Close(),
		c.episodesByShow.Close(), c.creditsByPerson.Close(), c.titleRecords.Close(),
	)
}

func (c *conversion) storeEntity(line string) error {
	parsed, cause := parseEntity(line)
	if cause != notSkipped {
		c.countSkipped(cause, 1)
		return nil
	}
	file := &c.titles
	switch parsed.Kind {
	case kindPerson:
		file = &c.people
	case kindEpisode:
		file = &c.episodes
	case kindSeason, kindCountry:
		file = &c.lookups
	case kindShow:
		c.mutex.Lock()
		c.isShowID[parsed.ID] = true
		c.mutex.Unlock()
	}
	return file.addValue(parsed.ID, parsed)
}

func (c *conversion) countSkipped(cause SkipCause, count int) {
	if count == 0 {
		return
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.summary.SkippedCounts[cause] += count
}

// forEachEntity visits the latest revision of each entity in file, by ascending id.
func (c *conversion) forEachEntity(ctx context.Context, file *sortedFile[entity], visit func(entity) error) error {
	return file.forEachGroup(ctx, func(revisions []entity) error {
		c.countSkipped(skipDuplicateID, len(revisions)-1)
		return visit(slices.MaxFunc(revisions, func(a, b entity) int { return cmp.Compare(a.Revision, b.Revision) }))
	})
}

func (c *conversion) loadLookups(ctx context.Context) error {
	return c.forEachEntity(ctx, &c.lookups, func(lookup entity) error {
		c.summary.LookupCount++
		if lookup.Kind == kindSeason {
			c.seriesBySeason[lookup.ID] = lookup.Series
		} else {
			c.regions.addCountry(lookup.ID, lookup.CountryCode)
		}
		return nil
	})
}
