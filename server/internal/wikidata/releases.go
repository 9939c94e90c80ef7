package wikidata

import (
	"cmp"
	"slices"

	"dueout.app/server/internal/model"
)

// regionalDate is a date statement applied to one region.
type regionalDate struct {
	dateStatement
	Region string
}

// selectReleaseDates returns at most one date per region, earliest first.
func selectReleaseDates(statements []dateStatement, regions regionIndex) []regionalDate {
	dates := applyPreferredRank(listPublicDates(statements, regions))
	if len(dates) == 0 {
		return nil
	}
	slices.SortFunc(dates, func(a, b regionalDate) int {
		return cmp.Or(comparePeriods(a.Period, b.Period), cmp.Compare(a.Region, b.Region))
	})
	return dropImpreciseDefault(keepFirstPerRegion(dropPorts(dates)))
}

// listPublicDates falls back to the premieres, as default dates, when there is no public release.
func listPublicDates(statements []dateStatement, regions regionIndex) []regionalDate {
	var publicDates, premieres []regionalDate
	for _, statement := range statements {
		if statement.Period.Precision == model.PrecisionUnknown {
			continue
		}
		statementRegions := regions.listRegions(statement.Locations)
		if len(statementRegions) == 0 {
			premieres = append(premieres, regionalDate{statement, defaultRegion})
		}
		for _, region := range statementRegions {
			publicDates = append(publicDates, regionalDate{statement, region})
		}
	}
	if len(publicDates) == 0 {
		return premieres
	}
	return publicDates
}

func applyPreferredRank(dates []regionalDate) []regionalDate {
	hasPreferredDate := map[string]bool{}
	for _, date := range dates {
		if date.IsPreferred {
			hasPreferredDate[date.Region] = true
		}
	}
	return slices.DeleteFunc(dates, func(date regionalDate) bool {
		return hasPreferredDate[date.Region] && !date.IsPreferred
	})
}

// dropPorts removes the dates that name only platforms absent from the first release.
// A later date on an original platform is the release in another region.
func dropPorts(sortedDates []regionalDate) []regionalDate {
	var originalPlatforms []entityID
	for _, date := range sortedDates {
		if date.Period == sortedDates[0].Period {
			originalPlatforms = append(originalPlatforms, date.Platforms...)
		}
	}
	return slices.DeleteFunc(sortedDates, func(date regionalDate) bool {
		return len(date.Platforms) > 0 && !hasCommonID(date.Platforms, originalPlatforms)
	})
}

func keepFirstPerRegion(dates []regionalDate) []regionalDate {
	var firstDates []regionalDate
	hasDate := map[string]bool{}
	for _, date := range dates {
		if !hasDate[date.Region] {
			hasDate[date.Region] = true
			firstDates = append(firstDates, date)
		}
	}
	return firstDates
}

// dropImpreciseDefault removes a default such as "2027" that only summarizes a regional
// date within it. Other regions would otherwise list a released title as coming later.
func dropImpreciseDefault(dates []regionalDate) []regionalDate {
	defaultIndex := slices.IndexFunc(dates, func(date regionalDate) bool { return date.Region == defaultRegion })
	if defaultIndex < 0 {
		return dates
	}
	defaultPeriod := dates[defaultIndex].Period
	if slices.ContainsFunc(dates, func(date regionalDate) bool { return date.Period.isPartOf(defaultPeriod) }) {
		return slices.Delete(dates, defaultIndex, defaultIndex+1)
	}
	return dates
}
