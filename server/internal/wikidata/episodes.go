package wikidata

import (
	"cmp"
	"context"
	"slices"
)

// numberedEpisode is a dated episode of a known show.
type numberedEpisode struct {
	Season  *int
	Episode *int
	Title   string
	// Dates has one date per region, earliest first.
	Dates []regionalDate
}

func (c *conversion) groupEpisodesByShow(ctx context.Context) error {
	return c.forEachEntity(ctx, &c.episodes, func(episode entity) error {
		showID, numbered := c.locateEpisode(episode)
		numbered.Title = episode.Label
		numbered.Dates = selectReleaseDates(episode.Dates, c.regions)
		switch {
		case showID == 0:
			c.countSkipped(skipEpisodeWithNoShow, 1)
		case len(numbered.Dates) == 0:
			c.countSkipped(skipUndatedEpisode, 1)
		default:
			return c.episodesByShow.addValue(showID, numbered)
		}
		return nil
	})
}

// locateEpisode returns the show of episode, or zero, and the episode's numbers.
// The position within a season is ambiguous without the season's number, so the
// position within the whole show replaces it then.
func (c *conversion) locateEpisode(episode entity) (entityID, numberedEpisode) {
	showMembership := c.findShowMembership(episode.Series)
	showID := showMembership.ParentID
	// Some editors name the season as the episode's series.
	for _, parent := range slices.Concat(episode.Seasons, episode.Series) {
		season := c.findShowMembership(c.seriesBySeason[parent.ParentID])
		if season.Ordinal != nil && (parent.Ordinal != nil || showMembership.Ordinal == nil) {
			return season.ParentID, numberedEpisode{Season: season.Ordinal, Episode: parent.Ordinal}
		}
		showID = cmp.Or(showID, season.ParentID)
	}
	return showID, numberedEpisode{Episode: showMembership.Ordinal}
}

// findShowMembership ignores the series that are not shows, such as story arcs and franchises.
func (c *conversion) findShowMembership(memberships []membership) membership {
	for _, candidate := range memberships {
		if c.isShowID[candidate.ParentID] {
			return candidate
		}
	}
	return membership{}
}

// selectDistinctEpisodes sorts episodes by number. The catalog identifies an episode by its
// numbers, so only the latest remains of those with equal numbers, or with none.
func selectDistinctEpisodes(episodes []numberedEpisode) []numberedEpisode {
	slices.SortStableFunc(episodes, func(a, b numberedEpisode) int {
		return cmp.Or(compareEpisodeNumbers(a, b), comparePeriods(b.Dates[0].Period, a.Dates[0].Period))
	})
	return slices.CompactFunc(episodes, func(a, b numberedEpisode) bool { return compareEpisodeNumbers(a, b) == 0 })
}

func compareEpisodeNumbers(a, b numberedEpisode) int {
	return cmp.Or(compareOrdinals(a.Season, b.Season), compareOrdinals(a.Episode, b.Episode))
}

// compareOrdinals orders an absent ordinal first.
func compareOrdinals(a, b *int) int {
	absent := new(-1)
	return cmp.Compare(*cmp.Or(a, absent), *cmp.Or(b, absent))
}

// replacesShowStart reports whether a release for the show's start would repeat the episode,
// or share its absent numbers.
func (e numberedEpisode) replacesShowStart(start period) bool {
	return e.Dates[0].Period.End <= start.End || (e.Season == nil && e.Episode == nil)
}
