// Package catalogtest builds catalog records for tests and loads them through the real importer.
package catalogtest

import (
	"bytes"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testclock"
)

// Import imports records on 2027-01-08 and fails the test when one is invalid.
func Import(t testing.TB, db *gorm.DB, records ...catalogfile.Record) catalog.ImportSummary {
	t.Helper()
	return ImportWithService(t, catalog.NewService(db, testclock.New().Now), records...)
}

// ImportWithService is Import at the time of the clock of service.
func ImportWithService(t testing.TB, service *catalog.Service, records ...catalogfile.Record) catalog.ImportSummary {
	t.Helper()
	summary, err := service.Import(t.Context(), EncodeRecords(t, records...), catalog.ImportOptions{
		ReportInvalidLine: func(lineError catalogfile.LineError) { t.Error(lineError) },
	})
	require.NoError(t, err)
	return summary
}

// EncodeRecords returns records as a catalog file.
func EncodeRecords(t testing.TB, records ...catalogfile.Record) *bytes.Buffer {
	t.Helper()
	var file bytes.Buffer
	for _, record := range records {
		require.NoError(t, json.NewEncoder(&file).Encode(record))
	}
	return &file
}

// BuildItem returns a title that comes out on date, or an undated one for an empty date.
// It credits each of people in their primary role.
func BuildItem(mediaType model.MediaType, id, title string, date model.Date, people ...catalogfile.Record) catalogfile.Record {
	record := catalogfile.Record{ID: id, Type: model.EntryType(mediaType), Title: title, ReleaseDate: date}
	for _, person := range people {
		record.Credits = append(record.Credits, catalogfile.Credit{PersonID: person.ID, Role: person.Role})
	}
	return record
}

// BuildMovie is BuildItem for a movie.
func BuildMovie(id, title string, date model.Date, people ...catalogfile.Record) catalogfile.Record {
	return BuildItem(model.MediaTypeMovie, id, title, date, people...)
}

// BuildAlbum is BuildItem for an album.
func BuildAlbum(id, title string, date model.Date, people ...catalogfile.Record) catalogfile.Record {
	return BuildItem(model.MediaTypeAlbum, id, title, date, people...)
}

// BuildBook is BuildItem for a book.
func BuildBook(id, title string, date model.Date, people ...catalogfile.Record) catalogfile.Record {
	return BuildItem(model.MediaTypeBook, id, title, date, people...)
}

// BuildGame is BuildItem for a game.
func BuildGame(id, title string, date model.Date) catalogfile.Record {
	return BuildItem(model.MediaTypeGame, id, title, date)
}

// BuildShow returns a TV show with episodes.
func BuildShow(id, title string, episodes ...catalogfile.Release) catalogfile.Record {
	record := BuildItem(model.MediaTypeTV, id, title, "")
	record.Releases = episodes
	return record
}

// BuildEpisode returns the default release of an episode.
func BuildEpisode(season, episode int, date model.Date) catalogfile.Release {
	return catalogfile.Release{Kind: model.ReleaseKindEpisode, Season: &season, Episode: &episode, Date: date}
}

// BuildPerson returns a person.
func BuildPerson(id, name string, role model.Role) catalogfile.Record {
	return catalogfile.Record{ID: id, Type: model.EntryTypePerson, Name: name, Role: role}
}
