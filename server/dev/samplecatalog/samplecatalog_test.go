package samplecatalog_test

import (
	"io/fs"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dueout.app/server/dev/samplecatalog"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
)

// readRecords parses the catalog with the importer's reader and fails at an invalid line.
func readRecords(t require.TestingT, today model.Date) map[string]catalogfile.Record {
	file, err := samplecatalog.BuildFile(today)
	require.NoError(t, err)
	recordsByID := map[string]catalogfile.Record{}
	require.NoError(t, catalogfile.ReadLines(file,
		func(line catalogfile.Line) error {
			recordsByID[line.Record.ID] = line.Record
			return nil
		},
		func(lineError catalogfile.LineError) { require.NoError(t, lineError) }))
	return recordsByID
}

func TestBuildFileShiftsEachDateInUnitsOfItsPrecision(t *testing.T) {
	records := readRecords(t, "2028-12-31")

	for id, expected := range map[string]model.Date{
		"sample:salt-meridian":    "2028-12-31",
		"sample:emberwake":        "2029-01-01",
		"sample:the-white-ascent": "2029-05-01",
		"sample:iron-pilgrim":     "2028-01-01",
		"sample:arcana-heist":     "",
	} {
		assert.Equal(t, expected, records[id].ReleaseDate, id)
	}
}

func TestBuildFileShiftsBothDatesOfPostponedRelease(t *testing.T) {
	release := readRecords(t, "2028-02-20")["sample:perihelion-drift"].Releases[0]

	assert.Equal(t, model.Date("2028-03-05"), release.Date)
	assert.Equal(t, model.Date("2028-02-27"), release.PreviousDate)
}

func TestBuildFileKeepsDatesOfRealTitles(t *testing.T) {
	record := readRecords(t, "2030-07-04")["film:438631"]

	assert.Equal(t, model.Date("2021-10-22"), record.ReleaseDate)
}

func TestBuildFileKeepsImpreciseDatesUpcomingOnAnyDay(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		today := model.Date("2025-01-01").AddDays(rapid.IntRange(0, 3650).Draw(t, "dayCount"))

		for id, record := range readRecords(t, today) {
			precision := record.ReleaseDatePrecision
			if strings.HasPrefix(id, "sample:") && (precision == model.PrecisionMonth || precision == model.PrecisionYear) {
				periodEnd := model.Release{Date: record.ReleaseDate, DatePrecision: precision}.GetPeriodEnd()
				require.GreaterOrEqual(t, periodEnd, today, id)
			}
		}
	})
}

func TestArtworkHoldsEveryImageOfCatalog(t *testing.T) {
	for id, record := range readRecords(t, "2027-01-08") {
		if imagePath := record.PosterURL + record.ImageURL; imagePath != "" {
			_, err := fs.Stat(samplecatalog.Artwork, strings.TrimPrefix(imagePath, "/"))
			assert.NoError(t, err, id)
		}
	}
}
