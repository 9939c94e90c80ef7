package wikidata

import (
	"regexp"
	"slices"
	"strconv"

	"github.com/tidwall/gjson"
)

// Only a snak of type "value" has a datavalue, so these paths omit "unknown value" and "no value".
const (
	mainValuePath       = "mainsnak.datavalue.value"
	qualifierValuesPath = ".#.datavalue.value"
)

// claims are the statements of an entity by property.
type claims map[string]gjson.Result

// listStatements returns the preferred statements of property, then the normal ones.
func (c claims) listStatements(property string) []gjson.Result {
	var preferred, normal []gjson.Result
	for _, statement := range c[property].Array() {
		switch statement.Get("rank").Str {
		case "deprecated":
		case "preferred":
			preferred = append(preferred, statement)
		default:
			normal = append(normal, statement)
		}
	}
	return append(preferred, normal...)
}

func (c claims) listEntityIDs(property string) []entityID {
	var values []gjson.Result
	for _, statement := range c.listStatements(property) {
		values = append(values, statement.Get(mainValuePath))
	}
	return parseEntityIDs(values)
}

// findString returns the first value of property that matches pattern, or "".
func (c claims) findString(property string, pattern *regexp.Regexp) string {
	for _, statement := range c.listStatements(property) {
		if value := statement.Get(mainValuePath).Str; pattern.MatchString(value) {
			return value
		}
	}
	return ""
}

// listDates returns the dates of the first of properties that has any.
func (c claims) listDates(properties ...string) []dateStatement {
	var dates []dateStatement
	for _, property := range properties {
		for _, statement := range c.listStatements(property) {
			value := statement.Get(mainValuePath)
			if datePeriod, isValid := parsePeriod(value.Get("time").Str, value.Get("precision").Int()); isValid {
				dates = append(dates, dateStatement{
					Period:      datePeriod,
					IsPreferred: statement.Get("rank").Str == "preferred",
					Locations:   parseEntityIDs(listQualifierValues(statement, propertyLocation)),
					Platforms:   parseEntityIDs(listQualifierValues(statement, propertyPlatform)),
				})
			}
		}
		if len(dates) > 0 {
			break
		}
	}
	return dates
}

func (c claims) listMemberships(property string) []membership {
	var memberships []membership
	for _, statement := range c.listStatements(property) {
		if parentID := parseEntityID(statement.Get(mainValuePath + ".id").Str); parentID != 0 {
			memberships = append(memberships, membership{ParentID: parentID, Ordinal: findOrdinal(statement)})
		}
	}
	return memberships
}

// findOrdinal returns nil when no ordinal is a number: the qualifier is free text, such as "4a".
func findOrdinal(statement gjson.Result) *int {
	for _, value := range listQualifierValues(statement, propertyOrdinal) {
		if ordinal, err := strconv.ParseUint(value.Str, 10, 16); err == nil {
			return new(int(ordinal))
		}
	}
	return nil
}

func listQualifierValues(statement gjson.Result, property string) []gjson.Result {
	return statement.Get("qualifiers." + property + qualifierValuesPath).Array()
}

func parseEntityIDs(values []gjson.Result) []entityID {
	var ids []entityID
	for _, value := range values {
		if id := parseEntityID(value.Get("id").Str); id != 0 {
			ids = append(ids, id)
		}
	}
	return ids
}

func hasCommonID(a, b []entityID) bool {
	return slices.ContainsFunc(a, func(id entityID) bool { return slices.Contains(b, id) })
}
