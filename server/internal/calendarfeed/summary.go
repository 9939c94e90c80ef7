package calendarfeed

import (
	"fmt"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
)

const specialsSeason = 0

func formatSummary(group release.Group) string {
	switch {
	case group.Kind == model.ReleaseKindTheatrical:
		return group.Item.Title + " (in theaters)"
	case group.Kind != model.ReleaseKindEpisode:
		return group.Item.Title
	case len(group.Releases) == 1:
		return group.Item.Title + formatEpisodeSuffix(group.Releases[0])
	default:
		return group.Item.Title + ": " + formatEpisodeCount(group.Releases)
	}
}

func formatEpisodeSuffix(episode model.Release) string {
	if release.GetKey(episode).Season == specialsSeason {
		return ": Special"
	}
	suffix := ""
	if episode.Season != nil {
		suffix += fmt.Sprintf(" S%d", *episode.Season)
	}
	if episode.Episode != nil {
		suffix += fmt.Sprintf(" E%d", *episode.Episode)
	}
	return suffix
}

// formatEpisodeCount requires episodes in season order.
func formatEpisodeCount(episodes []model.Release) string {
	season := episodes[0].Season
	switch {
	case season == nil || *season != release.GetKey(episodes[len(episodes)-1]).Season:
		return fmt.Sprintf("%d episodes", len(episodes))
	case *season == specialsSeason:
		return fmt.Sprintf("%d specials", len(episodes))
	default:
		return fmt.Sprintf("Season %d, %d episodes", *season, len(episodes))
	}
}
