package wikidata

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
)

const testShowID, testSeasonID = 1, 2

func buildShow(startDate string) testEntity {
	return buildEntity(testShowID, classSeries, buildTimeClaim("P580", "+"+startDate+"T00:00:00Z", 11))
}

func buildSeason(ordinal string) testEntity {
	return buildEntity(testSeasonID, classSeason, buildItemClaim("P179", testShowID).withOrdinal(ordinal))
}

func buildEpisode(id int, ordinal string, statements ...testStatement) testEntity {
	return buildEntity(id, classEpisode, buildItemClaim("P4908", testSeasonID).withOrdinal(ordinal)).withStatements(statements...)
}

func TestConvertDatesShowByStartTimeBeforePublicationDate(t *testing.T) {
	actual := convertTitle(t, buildShow("2027-03-19").withStatements(buildDateClaim("2026-01-01")))

	require.Equal(t, []string{"2027-03-19 day"}, formatReleases(actual))
}

func TestConvertAttachesEpisodesToShowInNumericOrder(t *testing.T) {
	result := convertEntities(t,
		buildEpisode(10, "10", buildDateClaim("2027-05-21")), buildEpisode(11, "2", buildDateClaim("2027-03-19")),
		buildSeason("1"), buildShow("2027-03-19"),
	)

	require.Equal(t, []catalogfile.Release{
		{Kind: "episode", Date: "2027-03-19", Precision: "day", Season: new(1), Episode: new(2), Title: "Label 11"},
		{Kind: "episode", Date: "2027-05-21", Precision: "day", Season: new(1), Episode: new(10), Title: "Label 10"},
	}, result.records[0].Releases)
	require.Equal(t, 2, result.summary.EpisodeCount)
}

func TestConvertNumbersEpisode(t *testing.T) {
	const storyArcID, absentSeasonID = 8, 9
	for name, testCase := range map[string]struct {
		seasonOrdinal string
		memberships   []testStatement
		expected      string
	}{
		"within its season rather than its show": {
			"3", []testStatement{buildItemClaim("P179", testShowID).withOrdinal("25"), buildItemClaim("P4908", testSeasonID).withOrdinal("5")}, "S3 E5 ",
		},
		"within season 0": {
			"0", []testStatement{buildItemClaim("P4908", testSeasonID).withOrdinal("1")}, "S0 E1 ",
		},
		"within a season named as its series": {
			"3", []testStatement{buildItemClaim("P179", testSeasonID).withOrdinal("5")}, "S3 E5 ",
		},
		"within its show when the season is absent": {
			"3", []testStatement{buildItemClaim("P179", testShowID).withOrdinal("25"), buildItemClaim("P4908", absentSeasonID).withOrdinal("5")}, "E25 ",
		},
		"within its show when it has no number in the season": {
			"3", []testStatement{buildItemClaim("P179", testShowID).withOrdinal("25"), buildItemClaim("P4908", testSeasonID)}, "E25 ",
		},
		"within its show rather than a story arc": {
			"3", []testStatement{buildItemClaim("P179", storyArcID).withOrdinal("2"), buildItemClaim("P179", testShowID).withOrdinal("25")}, "E25 ",
		},
		"not at all when the ordinals are text": {
			"Specials", []testStatement{buildItemClaim("P4908", testSeasonID).withOrdinal("4a")}, "",
		},
	} {
		t.Run(name, func(t *testing.T) {
			episode := buildEntity(10, classEpisode, buildDateClaim("2027-03-19")).withStatements(testCase.memberships...)

			actual := convertTitle(t, buildEntity(testShowID, classSeries), buildSeason(testCase.seasonOrdinal), episode)

			require.Equal(t, []string{testCase.expected + "2027-03-19 day"}, formatReleases(actual))
		})
	}
}

func TestConvertKeepsRegionalDatesOfEpisode(t *testing.T) {
	episode := buildEpisode(10, "1", buildDateClaim("2027-03-19").withLocations(locationGB), buildDateClaim("2027-03-26").withLocations(locationUS))

	actual := convertTitle(t, buildShow("2027-03-19"), buildSeason("1"), episode)

	require.Equal(t, []string{"S1 E1 GB 2027-03-19 day", "S1 E1 US 2027-03-26 day"}, formatReleases(actual))
}

func TestConvertKeepsShowStartThatPrecedesItsKnownEpisodes(t *testing.T) {
	actual := convertTitle(t, buildShow("2027-03-19"), buildSeason("1"), buildEpisode(10, "2", buildDateClaim("2027-03-26")))

	require.Equal(t, []string{"2027-03-19 day", "S1 E2 2027-03-26 day"}, formatReleases(actual))
}

func TestConvertDatesUndatedShowByFirstEpisode(t *testing.T) {
	actual := convertTitle(t, buildEntity(testShowID, classSeries), buildSeason("1"), buildEpisode(10, "1", buildDateClaim("2027-03-19")))

	require.Equal(t, model.Date("2027-03-19"), actual.ReleaseDate)
}

func TestConvertKeepsLatestOfEpisodesWithEqualNumbers(t *testing.T) {
	result := convertEntities(t, buildEntity(testShowID, classSeries), buildSeason("1"),
		buildEpisode(10, "1", buildDateClaim("2027-03-19")), buildEpisode(11, "1", buildDateClaim("2027-03-26")),
	)

	require.Equal(t, []string{"S1 E1 2027-03-26 day"}, formatReleases(result.records[0]))
	require.Equal(t, map[SkipCause]int{skipAmbiguousEpisode: 1}, result.summary.SkippedCounts)
}

func TestConvertSkipsUndatedEpisode(t *testing.T) {
	result := convertEntities(t, buildShow("2027-03-19"), buildSeason("1"), buildEpisode(10, "1"))

	require.Equal(t, []string{"2027-03-19 day"}, formatReleases(result.records[0]))
	require.Equal(t, map[SkipCause]int{skipUndatedEpisode: 1}, result.summary.SkippedCounts)
}

func TestConvertSkipsEpisodeOfAbsentShow(t *testing.T) {
	result := convertEntities(t, buildSeason("1"), buildEpisode(10, "1", buildDateClaim("2027-03-19")))

	require.Empty(t, result.records)
	require.Equal(t, map[SkipCause]int{skipEpisodeWithNoShow: 1}, result.summary.SkippedCounts)
}

func TestConvertKeepsOldShowOnlyWithEpisodeAfterReleasedAfter(t *testing.T) {
	dump := buildDump(buildShow("2005-03-26"), buildSeason("20"), buildEpisode(10, "1", buildDateClaim("2027-03-19")))

	for releasedAfter, expectedRecordCount := range map[model.Date]int{"2027-03-18": 1, "2027-03-19": 0} {
		require.Len(t, convertDump(t, dump, Options{ReleasedAfter: releasedAfter}).records, expectedRecordCount)
	}
}
