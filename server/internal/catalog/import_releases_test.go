package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
)

func TestImportGivesUndatedTitleOneReleaseOfItsType(t *testing.T) {
	f := newFixture(t)
	for mediaType, expectedKind := range map[model.MediaType]model.ReleaseKind{
		"movie": "theatrical", "tv": "episode", "album": "album", "game": "game", "book": "book",
	} {
		f.importRecords(catalogtest.BuildItem(mediaType, "item:1", "Title", ""))

		expected := []model.Release{{MediaItemID: "item:1", Kind: expectedKind, DatePrecision: model.PrecisionUnknown}}
		require.Equal(t, expected, f.getItem("item:1").Releases)
	}
}

func TestImportDerivesMissingReleaseDateFromEarliestRelease(t *testing.T) {
	f := newFixture(t, catalogtest.BuildShow("tv:1", "Show", catalogtest.BuildEpisode(1, 2, ""), catalogtest.BuildEpisode(1, 1, "2027-02-01")))

	require.EqualValues(t, "2027-02-01", f.getItem("tv:1").ReleaseDate)
}

func TestImportKeepsEarliestDateOfRepeatedEpisode(t *testing.T) {
	f := newFixture(t, catalogtest.BuildShow("tv:1", "Show",
		catalogtest.BuildEpisode(1, 1, "2027-02-08"), catalogtest.BuildEpisode(1, 1, "2027-02-01"), catalogtest.BuildEpisode(0, 1, "2027-02-15")))

	require.Equal(t, []model.Date{"2027-02-01", "2027-02-15"}, listReleaseDates(f.getItem("tv:1")))
}

// Each version is imported one day after the previous one, starting on 2027-01-08.
func TestImportTracksDateChanges(t *testing.T) {
	type versions = []catalogfile.Release
	for name, testCase := range map[string]struct {
		versions                                versions
		expectedPreviousDate, expectedChangedOn model.Date
	}{
		"postponed":              {versions{{Date: "2027-01-15"}, {Date: "2027-01-22"}}, "2027-01-15", "2027-01-09"},
		"postponed on its day":   {versions{{Date: "2027-01-09"}, {Date: "2027-01-22"}}, "2027-01-09", "2027-01-09"},
		"postponed indefinitely": {versions{{Date: "2027-01-15"}, {}}, "2027-01-15", "2027-01-09"},
		"postponed twice":        {versions{{Date: "2027-01-15"}, {Date: "2027-01-22"}, {Date: "2027-01-29"}}, "2027-01-22", "2027-01-10"},
		"unchanged after a move": {versions{{Date: "2027-01-15"}, {Date: "2027-01-22"}, {Date: "2027-01-22", Title: "Premiere"}}, "2027-01-15", "2027-01-09"},
		"identical after a move": {versions{{Date: "2027-01-15"}, {Date: "2027-01-22"}, {Date: "2027-01-22"}}, "2027-01-15", "2027-01-09"},
		"past date corrected":    {versions{{Date: "2026-01-15"}, {Date: "2026-01-22"}}, "", ""},
		"imprecise date refined": {versions{{Date: "2027-06-01", Precision: model.PrecisionMonth}, {Date: "2027-06-18"}}, "", ""},
		"date of another region": {versions{{Date: "2027-01-15", Region: "US"}, {Date: "2027-01-22", Region: "GB"}}, "", ""},
		"supplied by the file":   {versions{{Date: "2027-01-22", PreviousDate: "2027-01-15"}}, "2027-01-15", "2027-01-08"},
		"supplied equal to date": {versions{{Date: "2027-01-22", PreviousDate: "2027-01-22"}}, "", ""},
		"supplied a second time": {
			versions{{Date: "2027-01-22", PreviousDate: "2027-01-15"}, {Date: "2027-01-22", PreviousDate: "2027-01-15", Title: "Premiere"}},
			"2027-01-15", "2027-01-08",
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			for _, version := range testCase.versions {
				version.Kind = model.ReleaseKindTheatrical
				f.importRecords(buildMovieWithReleases("film:1", version))
				f.clock.Advance(day)
			}

			actual := f.getItem("film:1").Releases[0]

			require.Equal(t, testCase.expectedPreviousDate, actual.PreviousDate)
			require.Equal(t, testCase.expectedChangedOn, actual.DateChangedOn)
		})
	}
}
