// Package samplecatalog embeds a small catalog and its artwork.
package samplecatalog

import (
	"bytes"
	"embed"
	"encoding/json"
	"fmt"
	"io"
	"strings"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
)

const fictionalIDPrefix = "sample:"

// referenceDate is the day that the dates of the fictional records are relative to.
const referenceDate model.Date = "2027-01-08"

//go:embed catalog.jsonl
var catalogLines []byte

// Artwork holds the images that the catalog refers to as /artwork/NAME.
//
//go:embed artwork
var Artwork embed.FS

// BuildFile returns the catalog file, with the fictional records' dates relative to today.
func BuildFile(today model.Date) (io.Reader, error) {
	var file bytes.Buffer
	encoder := json.NewEncoder(&file)
	for line := range bytes.Lines(catalogLines) {
		var record catalogfile.Record
		if err := json.Unmarshal(line, &record); err != nil {
			return nil, fmt.Errorf("parse the sample catalog: %w", err)
		}
		if strings.HasPrefix(record.ID, fictionalIDPrefix) {
			shiftRecord(&record, today)
		}
		if err := encoder.Encode(record); err != nil {
			return nil, err
		}
	}
	return &file, nil
}

func shiftRecord(record *catalogfile.Record, today model.Date) {
	record.ReleaseDate = shiftDate(record.ReleaseDate, record.ReleaseDatePrecision, today)
	for index := range record.Releases {
		release := &record.Releases[index]
		release.Date = shiftDate(release.Date, release.Precision, today)
		release.PreviousDate = shiftDate(release.PreviousDate, model.PrecisionDay, today)
	}
}

// shiftDate moves date by the distance from referenceDate to today, in whole units of precision,
// so that a month or year date stays the first day of its period.
func shiftDate(date model.Date, precision model.Precision, today model.Date) model.Date {
	if date == "" {
		return ""
	}
	start, end := referenceDate.Time(), today.Time()
	yearCount := end.Year() - start.Year()
	switch precision {
	case model.PrecisionYear:
		return model.NewDate(date.Time().AddDate(yearCount, 0, 0))
	case model.PrecisionMonth:
		return model.NewDate(date.Time().AddDate(yearCount, int(end.Month()-start.Month()), 0))
	default:
		return model.NewDate(date.Time().Add(end.Sub(start)))
	}
}
