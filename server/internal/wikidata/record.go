package wikidata

import (
	"encoding/json"
	"math"

	"dueout.app/server/internal/catalogfile"
)

// maxSitelinkCount is about the sitelink count of the best-known people.
const maxSitelinkCount = 300

// computePopularity maps sitelinkCount to 0 through 100 on a logarithmic scale, with one decimal.
func computePopularity(sitelinkCount int) float32 {
	fraction := math.Log1p(float64(min(sitelinkCount, maxSitelinkCount))) / math.Log1p(maxSitelinkCount)
	return float32(math.Round(fraction*1000) / 10)
}

// checkRecord returns the cause for which the importer would reject record.
func checkRecord(record catalogfile.Record) SkipCause {
	if record.Title == "" && record.Name == "" {
		return skipNoLabel
	}
	if _, err := catalogfile.NormalizeRecord(record); err != nil {
		return skipInvalidRecord
	}
	if line, err := json.Marshal(record); err != nil || len(line) >= catalogfile.MaxLineBytes {
		return skipInvalidRecord
	}
	return notSkipped
}

func (c *conversion) writeRecord(record catalogfile.Record) error {
	c.summary.RecordCounts[record.Type]++
	return c.encoder.Encode(record)
}
