package calendarfeed

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
)

func TestFormatSummaryDescribesKindAndEpisodes(t *testing.T) {
	buildEpisode := func(season, episode *int) model.Release {
		return model.Release{Kind: model.ReleaseKindEpisode, Season: season, Episode: episode}
	}
	for _, testCase := range []struct {
		expected string
		releases []model.Release
	}{
		{"Title", []model.Release{{Kind: model.ReleaseKindDigital}}},
		{"Title (in theaters)", []model.Release{{Kind: model.ReleaseKindTheatrical}}},
		{"Title", []model.Release{buildEpisode(nil, nil)}},
		{"Title S2", []model.Release{buildEpisode(new(2), nil)}},
		{"Title E3", []model.Release{buildEpisode(nil, new(3))}},
		{"Title S1 E3", []model.Release{buildEpisode(new(1), new(3))}},
		{"Title: Special", []model.Release{buildEpisode(new(0), new(1))}},
		{"Title: 2 specials", []model.Release{buildEpisode(new(0), new(1)), buildEpisode(new(0), new(2))}},
		{"Title: Season 1, 2 episodes", []model.Release{buildEpisode(new(1), new(1)), buildEpisode(new(1), new(2))}},
		{"Title: 2 episodes", []model.Release{buildEpisode(new(1), new(8)), buildEpisode(new(2), new(1))}},
		{"Title: 2 episodes", []model.Release{buildEpisode(nil, new(1)), buildEpisode(nil, new(2))}},
	} {
		group := release.Group{Item: &model.MediaItem{Title: "Title"}, Kind: testCase.releases[0].Kind, Releases: testCase.releases}

		require.Equal(t, testCase.expected, formatSummary(group))
	}
}
