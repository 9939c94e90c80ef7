package wikidata

import (
	"flag"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dueout.app/server/internal/model"
)

func checkSeededProperty(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	require.NoError(t, flag.Set("rapid.seed", "20270108"))
	rapid.Check(t, property)
}

// drawEntity uses few ids, so that entities refer to each other and repeat.
func drawEntity(t *rapid.T) any {
	classesByID := []int{
		1: classSeries, classSeason, classHuman, classBand, classCountry,
		classFilm, classAlbum, classGame, classBook, classArticle, classEpisode, classEpisode, classEpisode,
	}
	id := rapid.IntRange(1, len(classesByID)-1).Draw(t, "id")
	drawn := buildEntity(id, classesByID[id], rapid.SliceOfN(rapid.Custom(drawStatement), 0, 10).Draw(t, "statements")...)
	drawn.Revision = rapid.IntRange(0, 1).Draw(t, "revision")
	return drawn.withLabels("en", rapid.String().Draw(t, "label"))
}

func drawStatement(t *rapid.T) testStatement {
	var statement testStatement
	switch property := rapid.SampledFrom([]string{"P577", "P179", "P4908", "P57", "P161", "P175", "P50", "P297"}).Draw(t, "property"); property {
	case "P577":
		locations := rapid.SampledFrom([]int{5, locationUS, locationNorthAmerica, locationLondon, locationWorldwide})
		statement = buildDateClaim(rapid.SampledFrom([]string{"0800", "2026-12-31", "2027", "2027-03", "2027-03-19"}).Draw(t, "date")).
			withLocations(rapid.SliceOfN(locations, 0, 2).Draw(t, "locations")...).
			withPlatforms(rapid.SliceOfN(rapid.IntRange(901, 902), 0, 2).Draw(t, "platforms")...)
	case "P297":
		statement = buildStringClaim(property, rapid.SampledFrom([]string{"SE", "NO", "se"}).Draw(t, "code"))
	default:
		statement = buildItemClaim(property, rapid.IntRange(1, 4).Draw(t, "target")).
			withOrdinal(rapid.SampledFrom([]string{"1", "2", "0", "x"}).Draw(t, "ordinal"))
	}
	return statement.withRank(rapid.SampledFrom([]string{"normal", "preferred", "deprecated"}).Draw(t, "rank"))
}

func drawInput(t *rapid.T) ([]any, Options) {
	entities := rapid.SliceOfN(rapid.Custom(drawEntity), 15, 30).Draw(t, "entities")
	return entities, Options{ReleasedAfter: rapid.SampledFrom([]model.Date{"", "2027-03-19"}).Draw(t, "releasedAfter")}
}

func TestConvertOutputIsIndependentOfInputOrder(t *testing.T) {
	checkSeededProperty(t, func(t *rapid.T) {
		entities, options := drawInput(t)
		expected := convertDump(t, buildDump(entities...), options)

		actual := convertDump(t, buildDump(rapid.Permutation(entities).Draw(t, "shuffled")...), options)

		require.Equal(t, expected, actual)
	})
}

func TestSummaryCountsEachEntityOnce(t *testing.T) {
	checkSeededProperty(t, func(t *rapid.T) {
		entities, options := drawInput(t)

		result := convertDump(t, buildDump(entities...), options)

		require.Equal(t, len(entities), countEntities(result.summary))
	})
}

func countEntities(summary Summary) int {
	entityCount := summary.EpisodeCount + summary.LookupCount
	for _, count := range summary.RecordCounts {
		entityCount += count
	}
	for _, count := range summary.SkippedCounts {
		entityCount += count
	}
	return entityCount
}

func FuzzParseEntity(f *testing.F) {
	for _, seed := range []testEntity{
		buildEntity(1, classFilm, buildDateClaim("2027-03-19").withLocations(locationUS), buildDateClaim("2027"), buildItemClaim("P57", 2)),
		buildEntity(1, classGame, buildDateClaim("2027-03").withPlatforms(901).withRank("preferred"), buildStringClaim("P1733", "620")),
		buildEntity(2, classHuman).withSitelinks(2),
		buildEntity(locationSweden, classCountry, buildStringClaim("P297", "SE")),
		buildEpisode(3, "1", buildDateClaim("2027-03-19")),
		buildSeason("1"),
	} {
		f.Add(seed.String())
		f.Add(strings.ReplaceAll(seed.String(), "{}", "[]"))
	}
	regions := newRegionIndex()

	f.Fuzz(func(t *testing.T, line string) {
		parsed, cause := parseEntity(line)

		require.Equal(t, cause == notSkipped, parsed.ID != 0)
		for _, date := range selectReleaseDates(parsed.Dates, regions) {
			require.GreaterOrEqual(t, date.Period.Start.Time().Year(), minYear)
			require.LessOrEqual(t, date.Period.Start, date.Period.End)
		}
	})
}
