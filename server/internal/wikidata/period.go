package wikidata

import (
	"cmp"
	"regexp"
	"strconv"
	"time"

	"dueout.app/server/internal/model"
)

// The precisions of a Wikibase time value. Each step below a year is ten times as long.
const (
	wikibasePrecisionMillennium = 6
	wikibasePrecisionYear       = 9
	wikibasePrecisionMonth      = 10
	wikibasePrecisionDay        = 11
)

// The years that a DATE column holds.
const (
	minYear = 1000
	maxYear = 9999
)

var timestampPattern = regexp.MustCompile(`^([+-]\d{1,16})-(\d\d)-(\d\d)T`)

// period is the range of days that a time value can mean.
// One that the catalog cannot hold, such as a decade or the year 800, has
// model.PrecisionUnknown, no Start, and an upper bound as its End.
type period struct {
	Start     model.Date
	End       model.Date
	Precision model.Precision
}

// parsePeriod ignores the digits beyond wikibasePrecision, which can be 00 or 01.
// A month or day that does not exist lowers the precision.
func parsePeriod(timestamp string, wikibasePrecision int64) (period, bool) {
	match := timestampPattern.FindStringSubmatch(timestamp)
	if match == nil || wikibasePrecision < wikibasePrecisionMillennium {
		return period{}, false
	}
	year, _ := strconv.Atoi(match[1])
	month, _ := strconv.Atoi(match[2])
	day, _ := strconv.Atoi(match[3])

	switch {
	case year > maxYear:
		return period{}, false
	case year < minYear || wikibasePrecision < wikibasePrecisionYear:
		yearCount := 1
		for range wikibasePrecisionYear - wikibasePrecision {
			yearCount *= 10
		}
		lastYear := min(max(year+yearCount-1, 1), maxYear)
		return period{End: buildDate(lastYear, 12, 31), Precision: model.PrecisionUnknown}, true
	case wikibasePrecision < wikibasePrecisionMonth || month < 1 || month > 12:
		return period{buildDate(year, 1, 1), buildDate(year, 12, 31), model.PrecisionYear}, true
	}
	wholeMonth := period{buildDate(year, month, 1), buildDate(year, month+1, 0), model.PrecisionMonth}
	if wikibasePrecision < wikibasePrecisionDay || day < 1 || day > wholeMonth.End.Time().Day() {
		return wholeMonth, true
	}
	date := buildDate(year, month, day)
	return period{date, date, model.PrecisionDay}, true
}

func buildDate(year, month, day int) model.Date {
	return model.NewDate(time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC))
}

// comparePeriods orders by last day, so that a day precedes the month and the year that contain it.
func comparePeriods(a, b period) int {
	return cmp.Or(cmp.Compare(a.End, b.End), cmp.Compare(b.Start, a.Start))
}

// isPartOf reports whether p is a more precise date within other.
func (p period) isPartOf(other period) bool {
	return p != other && other.Start <= p.Start && p.End <= other.End
}
