package wikidata

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/model"
)

func TestConvertTrustsPrecisionOverDigits(t *testing.T) {
	for _, testCase := range []struct {
		timestamp         string
		precision         int
		expectedDate      model.Date
		expectedPrecision model.Precision
	}{
		{"+2027-03-19T00:00:00Z", 11, "2027-03-19", "day"},
		{"+2027-03-19T21:00:00Z", 12, "2027-03-19", "day"},
		{"+00000002028-02-29T00:00:00Z", 11, "2028-02-29", "day"},
		{"+2027-03-19T00:00:00Z", 10, "2027-03-01", "month"},
		{"+2027-03-00T00:00:00Z", 10, "2027-03-01", "month"},
		{"+2027-02-29T00:00:00Z", 11, "2027-02-01", "month"},
		{"+2027-03-19T00:00:00Z", 9, "2027-01-01", "year"},
		{"+2027-00-00T00:00:00Z", 9, "2027-01-01", "year"},
		{"+2027-13-01T00:00:00Z", 11, "2027-01-01", "year"},
		{"+2020-00-00T00:00:00Z", 8, "", "unknown"},
		{"+0800-01-01T00:00:00Z", 11, "", "unknown"},
		{"-2027-00-00T00:00:00Z", 9, "", "unknown"},
		{"+20270-03-19T00:00:00Z", 11, "", "unknown"},
		{"next spring", 11, "", "unknown"},
	} {
		t.Run(testCase.timestamp, func(t *testing.T) {
			actual := convertTitle(t, buildEntity(1, classBook, buildTimeClaim("P577", testCase.timestamp, testCase.precision)))

			require.Equal(t, testCase.expectedDate, actual.ReleaseDate)
			require.Equal(t, testCase.expectedPrecision, actual.ReleaseDatePrecision)
		})
	}
}

func TestConvertSelectsReleaseDates(t *testing.T) {
	const originalPlatform, laterPlatform = 901, 902
	for name, testCase := range map[string]struct {
		dates    []testStatement
		expected []string
	}{
		"the earliest date of a region wins": {
			[]testStatement{buildDateClaim("2037-03-19"), buildDateClaim("2027-03-19")},
			[]string{"2027-03-19 day"},
		},
		"a day wins over its year": {
			[]testStatement{buildDateClaim("2027"), buildDateClaim("2027-12-31")},
			[]string{"2027-12-31 day"},
		},
		"a deprecated date is dropped": {
			[]testStatement{buildDateClaim("2027-01-15").withRank("deprecated"), buildDateClaim("2027-03-19")},
			[]string{"2027-03-19 day"},
		},
		"an unknown value is no date": {
			[]testStatement{buildStatement(object{"snaktype": "somevalue", "property": "P577"})},
			nil,
		},
		"the preferred rank applies within its region only": {
			[]testStatement{
				buildDateClaim("2027-01-15").withLocations(locationGB, locationUS),
				buildDateClaim("2027-03-19").withLocations(locationGB).withRank("preferred"),
			},
			[]string{"US 2027-01-15 day", "GB 2027-03-19 day"},
		},
		"worldwide is the default date": {
			[]testStatement{buildDateClaim("2027-03-19").withLocations(locationWorldwide), buildDateClaim("2027-04-02").withLocations(locationJapan)},
			[]string{"2027-03-19 day", "JP 2027-04-02 day"},
		},
		"a continent covers its countries": {
			[]testStatement{buildDateClaim("2027-03-19").withLocations(locationNorthAmerica)},
			[]string{"CA 2027-03-19 day", "MX 2027-03-19 day", "US 2027-03-19 day"},
		},
		"a country's own date overrides that of its continent": {
			[]testStatement{buildDateClaim("2027-03-19").withLocations(locationNorthAmerica), buildDateClaim("2027-03-26").withLocations(locationUS)},
			[]string{"CA 2027-03-19 day", "MX 2027-03-19 day", "US 2027-03-26 day"},
		},
		"a premiere is not a public release": {
			[]testStatement{buildDateClaim("2027-03-08").withLocations(locationLondon), buildDateClaim("2027-03-19").withLocations(locationUS)},
			[]string{"US 2027-03-19 day"},
		},
		"a premiere is the default date when there is no other": {
			[]testStatement{buildDateClaim("2027-03-08").withLocations(locationLondon)},
			[]string{"2027-03-08 day"},
		},
		"a default year yields to a regional day within it": {
			[]testStatement{buildDateClaim("2027"), buildDateClaim("2027-03-19").withLocations(locationUS)},
			[]string{"US 2027-03-19 day"},
		},
		"a default year after a regional day remains": {
			[]testStatement{buildDateClaim("2028"), buildDateClaim("2027-03-19").withLocations(locationJapan)},
			[]string{"JP 2027-03-19 day", "2028-01-01 year"},
		},
		"a port does not become the default date": {
			[]testStatement{
				buildDateClaim("2037-01-01").withPlatforms(laterPlatform),
				buildDateClaim("2027-03-19").withLocations(locationJapan).withPlatforms(originalPlatform),
				buildDateClaim("2027-04-02").withLocations(locationUS).withPlatforms(originalPlatform),
			},
			[]string{"JP 2027-03-19 day", "US 2027-04-02 day"},
		},
		"a regional port does not override the default date": {
			[]testStatement{buildDateClaim("2027-03-19"), buildDateClaim("2028-07-19").withLocations(locationUS).withPlatforms(laterPlatform)},
			[]string{"2027-03-19 day"},
		},
		"a preferred postponement is not a port": {
			[]testStatement{buildDateClaim("2026"), buildDateClaim("2027-03-19").withPlatforms(originalPlatform).withRank("preferred")},
			[]string{"2027-03-19 day"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			actual := convertTitle(t, buildEntity(1, classGame, testCase.dates...))

			require.Equal(t, testCase.expected, formatReleases(actual))
		})
	}
}

func TestConvertDatesTitleByFirstPublicRelease(t *testing.T) {
	actual := convertTitle(t, buildEntity(1, classFilm,
		buildDateClaim("2027-03-08").withLocations(locationLondon),
		buildDateClaim("2027-04-02").withLocations(locationGB),
		buildDateClaim("2027-03-19").withLocations(locationUS),
	))

	require.Equal(t, model.Date("2027-03-19"), actual.ReleaseDate)
}

func TestConvertKnowsCommonCountriesAbsentFromInput(t *testing.T) {
	for location, expected := range map[int]string{30: "US", 145: "GB", 16: "CA", 183: "DE", 142: "FR", 17: "JP", 408: "AU"} {
		actual := convertTitle(t, buildEntity(1, classFilm, buildDateClaim("2027-03-19").withLocations(location)))

		require.Equal(t, []string{expected + " 2027-03-19 day"}, formatReleases(actual))
	}
}

func TestConvertReadsCountryCodeFromLaterEntity(t *testing.T) {
	actual := convertTitle(t,
		buildEntity(1, classFilm, buildDateClaim("2027-03-19").withLocations(locationSweden)),
		buildEntity(locationSweden, classCountry, buildStringClaim("P297", "SE")),
	)

	require.Equal(t, []string{"SE 2027-03-19 day"}, formatReleases(actual))
}

func TestConvertMapsEuropeanUnionToMembersDespiteItsCode(t *testing.T) {
	actual := convertTitle(t,
		buildEntity(1, classGame, buildDateClaim("2027-03-19").withLocations(locationEU)),
		buildEntity(locationEU, classCountry, buildStringClaim("P297", "EU")),
	)

	require.Contains(t, formatReleases(actual), "IT 2027-03-19 day")
	require.NotContains(t, formatReleases(actual), "EU 2027-03-19 day")
}
