package wikidata

import (
	"context"
	"slices"
	"unicode"
	"unicode/utf8"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
)

func (c *conversion) buildTitleRecords(ctx context.Context) error {
	episodeCursor, err := c.episodesByShow.openCursor()
	if err != nil {
		return err
	}
	return c.forEachEntity(ctx, &c.titles, func(title entity) error {
		allEpisodes, err := episodeCursor.readGroup(title.ID)
		if err != nil {
			return err
		}
		episodes := selectDistinctEpisodes(allEpisodes)
		record, cause := c.buildTitleRecord(title, episodes)
		if err := c.storeCredits(title.Credits, cause == notSkipped); err != nil {
			return err
		}
		if cause != notSkipped {
			c.countSkipped(cause, 1)
			c.countSkipped(skipEpisodeWithNoShow, len(allEpisodes))
			return nil
		}
		c.summary.EpisodeCount += len(episodes)
		c.countSkipped(skipAmbiguousEpisode, len(allEpisodes)-len(episodes))
		return c.titleRecords.addValue(title.ID, record)
	})
}

func (c *conversion) buildTitleRecord(title entity, episodes []numberedEpisode) (catalogfile.Record, SkipCause) {
	dates := selectReleaseDates(title.Dates, c.regions)
	record := catalogfile.Record{
		ID:                   formatCatalogID(title.ID),
		Type:                 model.EntryType(title.Kind),
		Popularity:           computePopularity(title.SitelinkCount),
		Title:                title.Label,
		ReleaseDatePrecision: model.PrecisionUnknown,
		Overview:             capitalizeFirstLetter(title.Description),
		ExternalIDs:          title.ExternalIDs,
		Releases:             buildReleases(titleMappings[title.Kind].releaseKind, dates, episodes),
	}
	for _, titleCredit := range title.Credits {
		record.Credits = append(record.Credits, catalogfile.Credit{PersonID: formatCatalogID(titleCredit.PersonID), Role: titleCredit.Role})
	}
	if periods := listPeriods(title, dates, episodes); len(periods) > 0 {
		if slices.MaxFunc(periods, comparePeriods).End <= c.options.ReleasedAfter {
			return record, skipReleasedEarlier
		}
		first := slices.MinFunc(periods, comparePeriods)
		record.ReleaseDate, record.ReleaseDatePrecision = first.Start, first.Precision
	}
	return record, checkRecord(record)
}

func buildReleases(kind model.ReleaseKind, dates []regionalDate, episodes []numberedEpisode) []catalogfile.Release {
	var releases []catalogfile.Release
	appendReleases := func(release catalogfile.Release, dates []regionalDate) {
		for _, date := range dates {
			release.Date, release.Precision, release.Region = date.Period.Start, date.Period.Precision, date.Region
			releases = append(releases, release)
		}
	}
	replacesStart := func(episode numberedEpisode) bool { return episode.replacesShowStart(dates[0].Period) }
	if len(dates) > 0 && !slices.ContainsFunc(episodes, replacesStart) {
		appendReleases(catalogfile.Release{Kind: kind}, dates)
	}
	for _, episode := range episodes {
		appendReleases(catalogfile.Release{Kind: kind, Season: episode.Season, Episode: episode.Episode, Title: episode.Title}, episode.Dates)
	}
	return releases
}

// listPeriods returns the periods of a title's releases. Without any, it returns the periods that
// the catalog cannot hold, so that Options.ReleasedAfter still omits a book of the 8th century.
func listPeriods(title entity, dates []regionalDate, episodes []numberedEpisode) []period {
	for _, episode := range episodes {
		dates = append(dates, episode.Dates...)
	}
	var periods []period
	for _, date := range dates {
		periods = append(periods, date.Period)
	}
	if len(periods) > 0 {
		return periods
	}
	for _, statement := range title.Dates {
		periods = append(periods, statement.Period)
	}
	return periods
}

// writeTitles follows writePeople, which determines the credits to keep.
func (c *conversion) writeTitles(ctx context.Context) error {
	return c.titleRecords.forEachGroup(ctx, func(records []catalogfile.Record) error {
		record := records[0]
		record.Credits = slices.DeleteFunc(record.Credits, func(candidate catalogfile.Credit) bool {
			return !c.isWrittenPersonID[candidate.PersonID]
		})
		return c.writeRecord(record)
	})
}

func capitalizeFirstLetter(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	if size == 0 {
		return ""
	}
	return string(unicode.ToUpper(first)) + text[size:]
}
