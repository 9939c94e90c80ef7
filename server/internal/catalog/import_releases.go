package catalog

import (
	"cmp"
	"slices"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
	"dueout.app/server/internal/sliceutil"
)

var defaultReleaseKinds = map[model.MediaType]model.ReleaseKind{
	model.MediaTypeMovie: model.ReleaseKindTheatrical,
	model.MediaTypeTV:    model.ReleaseKindEpisode,
	model.MediaTypeAlbum: model.ReleaseKindAlbum,
	model.MediaTypeGame:  model.ReleaseKindGame,
	model.MediaTypeBook:  model.ReleaseKindBook,
}

// regionalKey identifies a release of one title across imports.
type regionalKey struct {
	release.Key
	region string
}

func getRegionalKey(row model.Release) regionalKey {
	return regionalKey{Key: release.GetKey(row), region: row.Region}
}

// buildReleases returns at least one release. Of several with one regionalKey, it keeps the earliest.
func buildReleases(record catalogfile.Record) []model.Release {
	sources := record.Releases
	if len(sources) == 0 {
		kind := defaultReleaseKinds[model.MediaType(record.Type)]
		sources = []catalogfile.Release{{Kind: kind, Date: record.ReleaseDate, Precision: record.ReleaseDatePrecision}}
	}
	var releases []model.Release
	positionByKey := map[regionalKey]int{}
	for _, source := range sources {
		row := model.Release{
			MediaItemID:   record.ID,
			Position:      len(releases),
			Kind:          source.Kind,
			Season:        source.Season,
			Episode:       source.Episode,
			Region:        source.Region,
			Title:         source.Title,
			Date:          source.Date,
			DatePrecision: source.Precision,
			PreviousDate:  source.PreviousDate,
		}
		key := getRegionalKey(row)
		if position, isRepeated := positionByKey[key]; !isRepeated {
			positionByKey[key] = row.Position
			releases = append(releases, row)
		} else if comparePeriodEnds(row, releases[position]) < 0 {
			row.Position = position
			releases[position] = row
		}
	}
	setLatestEpisodeDates(releases)
	return releases
}

func setLatestEpisodeDates(releases []model.Release) {
	releasesByKey := sliceutil.GroupBy(releases, release.GetKey)
	for index, row := range releases {
		if row.Kind == model.ReleaseKindEpisode {
			releases[index].LatestEpisodeDate = getLatestPeriodEnd(releasesByKey[release.GetKey(row)])
		}
	}
}

// trackDateChanges sets PreviousDate and DateChangedOn in releases.
func trackDateChanges(releases, storedReleases []model.Release, today model.Date) {
	storedByKey := sliceutil.IndexBy(storedReleases, getRegionalKey)
	for index, row := range releases {
		releases[index].PreviousDate, releases[index].DateChangedOn = getDateChange(row, storedByKey[getRegionalKey(row)], today)
	}
}

// getDateChange compares an imported release with its stored version, which is zero for a new one.
func getDateChange(imported, stored model.Release, today model.Date) (previousDate, changedOn model.Date) {
	isUnchanged := imported.Date == stored.Date && imported.DatePrecision == stored.DatePrecision
	suppliedDate := imported.PreviousDate
	if imported.DatePrecision == model.PrecisionDay && suppliedDate == imported.Date {
		suppliedDate = ""
	}
	switch {
	case isUnchanged && (suppliedDate == "" || suppliedDate == stored.PreviousDate):
		return stored.PreviousDate, stored.DateChangedOn
	case suppliedDate != "":
		return suppliedDate, today
	case stored.DatePrecision == model.PrecisionDay && stored.Date >= today:
		return stored.Date, today
	default:
		return "", ""
	}
}

func getLatestPeriodEnd(releases []model.Release) model.Date {
	return slices.MaxFunc(releases, comparePeriodEnds).GetPeriodEnd()
}

func comparePeriodEnds(a, b model.Release) int {
	return cmp.Compare(a.GetPeriodEnd(), b.GetPeriodEnd())
}
