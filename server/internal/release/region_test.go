package release_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
)

func buildTheatricalRelease(region string, date model.Date) model.Release {
	return model.Release{Kind: model.ReleaseKindTheatrical, Region: region, Date: date}
}

func buildEpisode(season, episode int, date model.Date) model.Release {
	return model.Release{Kind: model.ReleaseKindEpisode, Season: &season, Episode: &episode, Date: date}
}

func TestResolveForRegionPicksOneDate(t *testing.T) {
	us, fr := buildTheatricalRelease("US", "2027-03-05"), buildTheatricalRelease("FR", "2027-03-12")
	defaultRelease, gb := buildTheatricalRelease("", "2027-03-19"), buildTheatricalRelease("GB", "2027-03-26")
	undatedGB, undatedJP := buildTheatricalRelease("GB", ""), buildTheatricalRelease("JP", "")
	for name, testCase := range map[string]struct {
		releases []model.Release
		expected model.Release
	}{
		"the region overrides the default":              {[]model.Release{us, defaultRelease, gb}, gb},
		"an undated region overrides the default":       {[]model.Release{defaultRelease, undatedGB}, undatedGB},
		"the default overrides other regions":           {[]model.Release{us, defaultRelease}, defaultRelease},
		"the earliest other region is the fallback":     {[]model.Release{fr, us}, us},
		"a dated fallback overrides an undated one too": {[]model.Release{undatedJP, fr}, fr},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, []model.Release{testCase.expected}, release.ResolveForRegion(testCase.releases, "GB"))
		})
	}
}

func TestResolveForRegionResolvesEachKindSeparately(t *testing.T) {
	expected := []model.Release{buildTheatricalRelease("GB", "2027-03-26"), {Kind: model.ReleaseKindDigital, Date: "2027-05-01"}}

	require.Equal(t, expected, release.ResolveForRegion(expected, "GB"))
}

func TestResolveForRegionSortsByDateSeasonAndEpisodeInAnyInputOrder(t *testing.T) {
	expected := []model.Release{
		buildEpisode(2, 5, "2027-03-12"),
		buildEpisode(0, 3, "2027-03-19"),
		buildEpisode(1, 2, "2027-03-19"),
		buildEpisode(1, 10, "2027-03-19"),
		buildEpisode(1, 1, ""),
	}
	rapid.Check(t, func(t *rapid.T) {
		releases := rapid.Permutation(expected).Draw(t, "releases")

		require.Equal(t, expected, release.ResolveForRegion(releases, "US"))
	})
}

func TestGetKeyDistinguishesSeasonZeroFromNoSeason(t *testing.T) {
	unnumbered := model.Release{Kind: model.ReleaseKindEpisode}

	require.NotEqual(t, release.GetKey(unnumbered), release.GetKey(buildEpisode(0, 0, "")))
}
