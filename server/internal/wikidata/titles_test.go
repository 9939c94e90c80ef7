package wikidata

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/model"
)

func TestConvertWritesMovieAndItsDirector(t *testing.T) {
	movie := buildEntity(100, classFilm,
		buildDateClaim("2027-03-19"), buildItemClaim("P57", 200), buildStringClaim("P345", "tt0000100"),
	).withLabels("en", "Salt & Stone").withSitelinks(16)
	movie.Descriptions = buildTerms("en", "upcoming film")

	result := convertEntities(t, movie, buildEntity(200, classHuman).withLabels("en", "Inès Okafor"))

	expected := `{"id":"wikidata:Q200","type":"person","name":"Inès Okafor","role":"director"}
{"id":"wikidata:Q100","type":"movie","popularity":49.6,"title":"Salt & Stone","releaseDate":"2027-03-19",` +
		`"releaseDatePrecision":"day","overview":"Upcoming film","externalIds":{"imdb":"tt0000100"},` +
		`"credits":[{"personId":"wikidata:Q200","role":"director"}],` +
		`"releases":[{"kind":"theatrical","date":"2027-03-19","precision":"day"}]}` + "\n"
	require.Equal(t, expected, result.output)
}

func TestConvertMapsEachClassToItsTypeAndReleaseKind(t *testing.T) {
	for _, testCase := range []struct {
		expectedType model.EntryType
		expectedKind model.ReleaseKind
		classes      []int
	}{
		{"movie", "theatrical", []int{11424, 202866, 20650540, 506240, 24862, 18011172}},
		{"tv", "episode", []int{5398426, 1259759, 581714, 117467246, 63952888}},
		{"album", "album", []int{482994, 169930, 208569, 209939, 222910}},
		{"game", "game", []int{7889, 209163, 1066707}},
		{"book", "book", []int{7725634, 47461344, 571, 8261}},
	} {
		for _, class := range testCase.classes {
			actual := convertTitle(t, buildEntity(1, class, buildDateClaim("2027-03-19")))

			require.Equal(t, testCase.expectedType, actual.Type, "class Q%d", class)
			require.Equal(t, testCase.expectedKind, actual.Releases[0].Kind, "class Q%d", class)
		}
	}
}

func TestConvertOrdersTitlesByNumericID(t *testing.T) {
	result := convertEntities(t, buildEntity(256, classFilm), buildEntity(9, classBook), buildEntity(31, classGame))

	require.Equal(t, []string{"wikidata:Q9", "wikidata:Q31", "wikidata:Q256"}, listRecordIDs(result.records))
}

func TestConvertRecognizesClassAfterUnknownOne(t *testing.T) {
	actual := convertTitle(t, buildEntity(1, classArticle, buildItemClaim("P31", classBook)))

	require.EqualValues(t, model.MediaTypeBook, actual.Type)
}

func TestConvertIgnoresDeprecatedClass(t *testing.T) {
	actual := convertTitle(t, buildEntity(1, classBook, buildItemClaim("P31", classFilm).withRank("deprecated")))

	require.EqualValues(t, model.MediaTypeBook, actual.Type)
}

func TestConvertSelectsEnglishThenMultilingualThenAnyLabel(t *testing.T) {
	for expected, labels := range map[string][]string{
		"English":      {"de", "Deutsch", "mul", "Multilingual", "en", " English "},
		"Multilingual": {"de", "Deutsch", "mul", "Multilingual"},
		"千年女優":         {"ja", "千年女優"},
	} {
		require.Equal(t, expected, convertTitle(t, buildEntity(1, classFilm).withLabels(labels...)).Title)
	}
}

func TestConvertReadsExternalIDsOfEachType(t *testing.T) {
	statements := []testStatement{
		buildStringClaim("P345", "tt0000001"), buildStringClaim("P4947", "2"), buildStringClaim("P4983", "3"),
		buildStringClaim("P2205", "4aB4aB4aB4aB4aB4aB4aB4"), buildStringClaim("P2281", "5"), buildStringClaim("P2723", "6"),
		buildStringClaim("P1733", "7"), buildStringClaim("P648", "OL8W"),
	}
	for class, expected := range map[int]model.ExternalIDs{
		classFilm:   {IMDB: "tt0000001", TMDB: "2"},
		classSeries: {IMDB: "tt0000001", TMDB: "3"},
		classAlbum:  {Spotify: "4aB4aB4aB4aB4aB4aB4aB4", AppleMusic: "5", Deezer: "6"},
		classGame:   {Steam: "7"},
		classBook:   {OpenLibrary: "OL8W"},
	} {
		require.Equal(t, expected, convertTitle(t, buildEntity(1, class, statements...)).ExternalIDs)
	}
}

func TestConvertSelectsPreferredWellFormedExternalID(t *testing.T) {
	actual := convertTitle(t, buildEntity(1, classGame,
		buildStringClaim("P1733", "10").withRank("deprecated"),
		buildStringClaim("P1733", "20"),
		buildStringClaim("P1733", "app/30").withRank("preferred"),
		buildStringClaim("P1733", "40").withRank("preferred"),
	))

	require.Equal(t, "40", actual.ExternalIDs.Steam)
}

func TestConvertScalesPopularityLogarithmically(t *testing.T) {
	for sitelinkCount, expected := range map[int]float64{0: 0, 1: 12.1, 16: 49.6, 300: 100, 400: 100} {
		actual := convertTitle(t, buildEntity(1, classFilm).withSitelinks(sitelinkCount))

		require.InDelta(t, expected, actual.Popularity, 0.001, "sitelinkCount %d", sitelinkCount)
	}
}

func TestConvertAcceptsArraysAsEmptyMaps(t *testing.T) {
	movie := buildEntity(1, classFilm)

	actual := convertTitle(t, strings.ReplaceAll(movie.String(), "{}", "[]"))

	require.Equal(t, convertTitle(t, movie), actual)
}

func TestConvertKeepsLatestRevisionOfRepeatedEntity(t *testing.T) {
	older, newer := buildEntity(1, classFilm).withLabels("en", "Older"), buildEntity(1, classFilm).withLabels("en", "Newer")
	older.Revision, newer.Revision = 1, 2

	result := convertEntities(t, older, newer, older)

	require.Len(t, result.records, 1)
	require.Equal(t, "Newer", result.records[0].Title)
	require.Equal(t, map[SkipCause]int{skipDuplicateID: 2}, result.summary.SkippedCounts)
}

func TestConvertCountsSkippedEntityByCause(t *testing.T) {
	for name, testCase := range map[string]struct {
		entity   any
		expected SkipCause
	}{
		"cut JSON":          {`{"type":"item","id":"Q1","labels":{`, skipInvalidJSON},
		"not an object":     {`"Q1"`, skipInvalidJSON},
		"no id":             {`{"type":"item"}`, skipInvalidID},
		"id out of range":   {`{"type":"item","id":"Q99999999999999999999"}`, skipInvalidID},
		"deep nesting":      {`{"claims":` + strings.Repeat("[", 10_000_000), skipTooComplex},
		"property":          {`{"type":"property","id":"P31"}`, skipOtherClass},
		"no claims":         {`{"type":"item","id":"Q1","labels":[],"claims":[]}`, skipOtherClass},
		"other class":       {buildEntity(1, classArticle), skipOtherClass},
		"no label":          {buildEntity(1, classFilm).withLabels(), skipNoLabel},
		"label over limit":  {buildEntity(1, classFilm).withLabels("en", strings.Repeat("a", 501)), skipInvalidRecord},
		"uncredited person": {buildEntity(1, classHuman), skipUncreditedPerson},
	} {
		t.Run(name, func(t *testing.T) {
			result := convertEntities(t, testCase.entity, buildEntity(2, classFilm))

			require.Equal(t, map[SkipCause]int{testCase.expected: 1}, result.summary.SkippedCounts)
			require.Equal(t, []string{"wikidata:Q2"}, listRecordIDs(result.records))
		})
	}
}

func TestConvertAppliesReleasedAfter(t *testing.T) {
	for name, testCase := range map[string]struct {
		dates               []testStatement
		expectedRecordCount int
	}{
		"omits the same day":          {[]testStatement{buildDateClaim("2027-06-15")}, 0},
		"keeps the next day":          {[]testStatement{buildDateClaim("2027-06-16")}, 1},
		"omits the previous month":    {[]testStatement{buildDateClaim("2027-05")}, 0},
		"keeps the current month":     {[]testStatement{buildDateClaim("2027-06")}, 1},
		"keeps the current year":      {[]testStatement{buildDateClaim("2027")}, 1},
		"keeps an undated title":      {nil, 1},
		"omits a past decade":         {[]testStatement{buildTimeClaim("P577", "+1980-00-00T00:00:00Z", 8)}, 0},
		"keeps the current decade":    {[]testStatement{buildTimeClaim("P577", "+2020-00-00T00:00:00Z", 8)}, 1},
		"omits a year BCE":            {[]testStatement{buildTimeClaim("P577", "-0750-00-00T00:00:00Z", 9)}, 0},
		"keeps a later regional date": {[]testStatement{buildDateClaim("2027-01-01"), buildDateClaim("2027-07-01").withLocations(locationJapan)}, 1},
	} {
		t.Run(name, func(t *testing.T) {
			result := convertDump(t, buildDump(buildEntity(1, classBook, testCase.dates...)), Options{ReleasedAfter: "2027-06-15"})

			require.Len(t, result.records, testCase.expectedRecordCount)
			require.Equal(t, 1-testCase.expectedRecordCount, result.summary.SkippedCounts[skipReleasedEarlier])
		})
	}
}
