package wikidata

import (
	"slices"
	"strings"
)

// defaultRegion is the region of a date that applies wherever no regional date does.
const defaultRegion = ""

// regionIndex maps a location (P291) to the catalog regions that it covers.
// A location outside the index, such as a city or a festival, is that of a premiere.
type regionIndex map[entityID][]string

// newRegionIndex returns the locations that are known even when the input lacks their entities.
func newRegionIndex() regionIndex {
	europeanUnion := strings.Fields("AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK")
	europe := slices.Concat(europeanUnion, []string{"CH", "GB", "IS", "NO"})
	australasia := []string{"AU", "NZ"}
	return regionIndex{
		16:       {"CA"},
		17:       {"JP"},
		30:       {"US"},
		142:      {"FR"},
		145:      {"GB"},
		183:      {"DE"},
		408:      {"AU"},
		46:       europe,
		458:      europeanUnion,
		45256:    australasia,
		49:       {"CA", "MX", "US"},                 // North America
		2729044:  slices.Concat(europe, australasia), // PAL region
		13780930: {defaultRegion},                    // worldwide
	}
}

// listRegionalDates applies statement to each region that it covers, and to none for a premiere.
func (index regionIndex) listRegionalDates(statement dateStatement) []regionalDate {
	if len(statement.Locations) == 0 {
		return []regionalDate{{dateStatement: statement, Region: defaultRegion}}
	}
	var dates []regionalDate
	for _, location := range statement.Locations {
		for _, region := range index[location] {
			dates = append(dates, regionalDate{dateStatement: statement, Region: region, OtherRegionCount: len(index[location]) - 1})
		}
	}
	return dates
}

// addCountry leaves a known location as it is: the European Union has a code too, but is no user's region.
func (index regionIndex) addCountry(id entityID, code string) {
	if index[id] == nil {
		index[id] = []string{code}
	}
}
