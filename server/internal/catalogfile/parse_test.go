package catalogfile_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
)

const duneLine = `{"id":"film:438631","type":"movie","title":"Dune","releaseDate":"2021-10-22","releaseDatePrecision":"day"}`

func buildMovieLine(fields string) string {
	return `{"id":"film:1","type":"movie","title":"Dune",` + fields + `}`
}

var invalidLines = []struct{ line, expectedError string }{
	{`{"id":"film:1"`, "invalid JSON"},
	{duneLine + duneLine, "expected one object per line"},
	{`[]`, "invalid record: unexpected JSON array"},
	{`null`, "missing id"},
	{"{\"title\":\"Am\xe9lie\"}", "expected UTF-8"},
	{`{"id":"` + strings.Repeat("é", 65) + `"}`, "at most 128 bytes"},
	{`{"id":"film:1","type":"film"}`, `invalid type "film"`},
	{`{"id":"film:1","type":"movie","title":" "}`, "missing title"},
	{`{"id":"person:1","type":"person","role":"actor"}`, "missing name"},
	{`{"id":"person:1","type":"person","name":"Zendaya"}`, "missing role"},
	{buildMovieLine(`"title":"` + strings.Repeat("a", 501) + `"`), "at most 500 characters"},
	{buildMovieLine(`"popularity":101`), "invalid popularity 101"},
	{buildMovieLine(`"popularity":"high"`), "invalid popularity: unexpected JSON string"},
	{buildMovieLine(`"releaseDate":"2027-13-01"`), `invalid releaseDate "2027-13-01": expected YYYY-MM-DD`},
	{buildMovieLine(`"releaseDate":"0000-01-01"`), "expected 1000-01-01 or later"},
	{buildMovieLine(`"releaseDatePrecision":"day"`), "missing releaseDate"},
	{buildMovieLine(`"posterUrl":"http://example.com/a.png"`), "invalid posterUrl"},
	{buildMovieLine(`"posterUrl":"//example.com/a.png"`), "invalid posterUrl"},
	{buildMovieLine(`"posterUrl":"/\\example.com/a.png"`), "invalid posterUrl"},
	{buildMovieLine(`"externalIds":{"imdb":"../x"}`), "invalid externalIds.imdb"},
	{buildMovieLine(`"credits":[{"role":"actor"}]`), "credits[0]: missing personId"},
	{buildMovieLine(`"credits":[{}` + strings.Repeat(",{}", 1000) + `]`), "expected at most 1000"},
	{buildMovieLine(`"releases":[{"kind":"digital","region":"GBR"}]`), `releases[0]: invalid region "GBR"`},
	{buildMovieLine(`"releases":[{"kind":"episode","season":-1}]`), "releases[0]: invalid season -1"},
	{buildMovieLine(`"providers":[{"name":"Lumen","offer":"rent"}]`), "providers[0]: missing region"},
	{buildMovieLine(`"providers":[{"region":"GB","name":"Lumen","offer":"rent","url":"/watch"}]`), "providers[0]: invalid url"},
}

func TestParseLineReadsMinimalTitle(t *testing.T) {
	actual, err := catalogfile.ParseLine([]byte(duneLine))

	require.NoError(t, err)
	require.Equal(t, catalogfile.Record{
		ID: "film:438631", Type: "movie", Title: "Dune", ReleaseDate: "2021-10-22", ReleaseDatePrecision: model.PrecisionDay,
	}, actual)
}

func TestParseLineNamesCauseOfRejection(t *testing.T) {
	for _, testCase := range invalidLines {
		t.Run(testCase.expectedError, func(t *testing.T) {
			_, err := catalogfile.ParseLine([]byte(testCase.line))

			require.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestParseLineGivesEquivalentFieldsOneForm(t *testing.T) {
	for _, testCase := range []struct{ fields, canonicalFields string }{
		{`"title":" Dune \u0000","type":"Movie"`, `"title":"Dune"`},
		{`"runtimeMinutes":155,"releaseDate":null,"credits":[]`, `"releaseDatePrecision":"unknown"`},
		{`"releaseDate":"2027-06-15"`, `"releaseDate":"2027-06-15","releaseDatePrecision":"day"`},
		{`"releaseDate":"2027-06-15","releaseDatePrecision":"month"`, `"releaseDate":"2027-06-01","releaseDatePrecision":"month"`},
		{`"releaseDate":"2027-06-15","releaseDatePrecision":"year"`, `"releaseDate":"2027-01-01","releaseDatePrecision":"year"`},
		{`"releaseDate":"2027-06-15","releaseDatePrecision":"unknown"`, `"releaseDatePrecision":"unknown"`},
		{`"releases":[{"kind":"digital","region":"gb"}]`, `"releases":[{"kind":"digital","region":"GB"}]`},
	} {
		t.Run(testCase.fields, func(t *testing.T) {
			expected, err := catalogfile.ParseLine([]byte(buildMovieLine(testCase.canonicalFields)))
			require.NoError(t, err)

			actual, err := catalogfile.ParseLine([]byte(buildMovieLine(testCase.fields)))

			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func FuzzParseLineRoundTrips(f *testing.F) {
	f.Add(duneLine)
	f.Add(buildMovieLine(`"releases":[{"kind":"episode","season":0,"episode":1,"date":"2027-06-15","precision":"month"}]`))
	for _, testCase := range invalidLines {
		f.Add(testCase.line)
	}
	f.Fuzz(func(t *testing.T, line string) {
		expected, err := catalogfile.ParseLine([]byte(line))
		if err != nil {
			return
		}
		encoded, err := json.Marshal(expected)
		require.NoError(t, err)

		actual, err := catalogfile.ParseLine(encoded)

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
