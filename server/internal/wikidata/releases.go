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
	// OtherRegionCount is the number of other regions in the location that covers Region: 0 for a country.
	OtherRegionCount int
}

// selectReleaseDates returns at most one date per region, earliest first.
func selectReleaseDates(statements []dateStatement, regions regionIndex) []regionalDate {
	dates := applyPreferredRank(listPublicDates(statements, regions))
	if len(dates) == 0 {
		return nil
	}
	dates = selectDatePerRegion(dropPorts(dates))
	slices.SortFunc(dates, compareRegionalDates)
	return dropImpreciseDefault(dates)
}

func compareRegionalDates(a, b regionalDate) int {
	return cmp.Or(comparePeriods(a.Period, b.Period), cmp.Compare(a.Region, b.Region))
}

// listPublicDates falls back to the premieres, as default dates, when there is no public release.
func listPublicDates(statements []dateStatement, regions regionIndex) []regionalDate {
	var publicDates, fallbackDates []regionalDate
	for _, statement := range statements {
		if statement.Period.Precision != model.PrecisionUnknown {
			publicDates = append(publicDates, regions.listRegionalDates(statement)...)
			fallbackDates = append(fallbackDates, regionalDate{dateStatement: statement, Region: defaultRegion})
		}
	}
	if len(publicDates) == 0 {
		return fallbackDates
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
func dropPorts(dates []regionalDate) []regionalDate {
	firstPeriod := slices.MinFunc(dates, compareRegionalDates).Period
	var originalPlatforms []entityID
	for _, date := range dates {
		if date.Period == firstPeriod {
			originalPlatforms = append(originalPlatforms, date.Platforms...)
		}
	}
	return slices.DeleteFunc(dates, func(date regionalDate) bool {
		return len(date.Platforms) > 0 && !hasCommonID(date.Platforms, originalPlatforms)
	})
}

// selectDatePerRegion keeps the earliest date of the smallest location: that of France over that of Europe.
func selectDatePerRegion(dates []regionalDate) []regionalDate {
	slices.SortFunc(dates, func(a, b regionalDate) int {
		return cmp.Or(cmp.Compare(a.Region, b.Region), cmp.Compare(a.OtherRegionCount, b.OtherRegionCount), comparePeriods(a.Period, b.Period))
	})
	return slices.CompactFunc(dates, func(a, b regionalDate) bool { return a.Region == b.Region })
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
