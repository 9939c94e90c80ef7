package followimport

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
)

func buildWork(title string, popularity float32, releases ...catalogfile.Release) catalogfile.Record {
	album := buildAlbum("album:"+title, title, "person:a", "")
	album.Popularity, album.Releases = popularity, releases
	return album
}

func buildRelease(date model.Date, precision model.Precision, region string) catalogfile.Release {
	return catalogfile.Release{Kind: model.ReleaseKindAlbum, Date: date, Precision: precision, Region: region}
}

func TestArtistMatchHasNextOrBestKnownWork(t *testing.T) {
	cases := map[string]struct {
		works    []catalogfile.Record
		expected model.ImportMatch
	}{
		"earliest from today onward": {
			[]catalogfile.Record{
				buildWork("Yesterday", 90, buildRelease("2027-01-07", "day", "")),
				buildWork("Today", 10, buildRelease("2027-01-08", "day", "")),
				buildWork("Tomorrow", 50, buildRelease("2027-01-09", "day", "")),
			},
			model.ImportMatch{WorkTitle: "Today", ReleaseDate: "2027-01-08", ReleaseDatePrecision: "day"},
		},
		"date in the user's region": {
			[]catalogfile.Record{buildWork("Regional", 0, buildRelease("2027-02-01", "day", ""), buildRelease("2027-03-01", "day", "US"))},
			model.ImportMatch{WorkTitle: "Regional", ReleaseDate: "2027-03-01", ReleaseDatePrecision: "day"},
		},
		"upcoming only in another region": {
			[]catalogfile.Record{buildWork("Regional", 0, buildRelease("2026-12-01", "day", ""), buildRelease("2027-03-01", "day", "GB"))},
			model.ImportMatch{WorkTitle: "Regional"},
		},
		"month that has begun": {
			[]catalogfile.Record{buildWork("January", 0, buildRelease("2027-01-01", "month", ""))},
			model.ImportMatch{WorkTitle: "January", ReleaseDate: "2027-01-01", ReleaseDatePrecision: "month"},
		},
		"exact date before its year": {
			[]catalogfile.Record{
				buildWork("Year", 90, buildRelease("2027-01-01", "year", "")),
				buildWork("Day", 10, buildRelease("2027-06-04", "day", "")),
			},
			model.ImportMatch{WorkTitle: "Day", ReleaseDate: "2027-06-04", ReleaseDatePrecision: "day"},
		},
		"most popular without a dated next work": {
			[]catalogfile.Record{
				buildWork("Latest", 10, buildRelease("2020-01-01", "day", "")),
				buildWork("Popular", 90, buildRelease("2010-01-01", "day", "")),
				buildWork("Undated", 50),
			},
			model.ImportMatch{WorkTitle: "Popular"},
		},
		"no works": {},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, append(testCase.works, buildMusician("person:a", "Ada"))...)
			testCase.expected.ID, testCase.expected.Title = "person:a", "Ada"

			job := f.importArtists("Ada")

			require.Equal(t, []model.ImportMatch{testCase.expected}, job.Candidates[0].Matches)
		})
	}
}
