package wikidata

import (
	"encoding/json"
	"fmt"
	"strconv"
	"strings"
)

const (
	classFilm    = 11424
	classSeries  = 5398426
	classSeason  = 3464665
	classEpisode = 21191270
	classAlbum   = 482994
	classGame    = 7889
	classBook    = 7725634
	classHuman   = 5
	classBand    = 215380
	classCountry = 6256
	classArticle = 13442814

	locationUS           = 30
	locationGB           = 145
	locationJapan        = 17
	locationSweden       = 34
	locationLondon       = 84
	locationNorthAmerica = 49
	locationEU           = 458
	locationWorldwide    = 13780930
)

type object = map[string]any

// testStatement and testEntity encode as the dump's JSON, with its order of fields.
type testStatement struct {
	MainSnak   object              `json:"mainsnak"`
	Qualifiers map[string][]object `json:"qualifiers,omitempty"`
	ID         string              `json:"id,omitempty"`
	Rank       string              `json:"rank"`
	References []object            `json:"references,omitempty"`
}

type testEntity struct {
	Type         string                     `json:"type"`
	ID           string                     `json:"id"`
	Labels       object                     `json:"labels"`
	Descriptions object                     `json:"descriptions"`
	Claims       map[string][]testStatement `json:"claims"`
	Sitelinks    object                     `json:"sitelinks"`
	Revision     int                        `json:"lastrevid"`
}

func buildSnak(property, valueType string, value any) object {
	return object{"snaktype": "value", "property": property, "datavalue": object{"type": valueType, "value": value}}
}

func buildItemSnak(property string, id int) object {
	return buildSnak(property, "wikibase-entityid", object{"entity-type": "item", "numeric-id": id, "id": "Q" + strconv.Itoa(id)})
}

func buildStatement(snak object) testStatement {
	return testStatement{MainSnak: snak, Rank: "normal", Qualifiers: map[string][]object{}}
}

func buildItemClaim(property string, id int) testStatement {
	return buildStatement(buildItemSnak(property, id))
}

func buildStringClaim(property, value string) testStatement {
	return buildStatement(buildSnak(property, "string", value))
}

func buildTimeClaim(property, timestamp string, precision int) testStatement {
	return buildStatement(buildSnak(property, "time", object{"time": timestamp, "precision": precision}))
}

// buildDateClaim returns a publication date, given as YYYY, YYYY-MM or YYYY-MM-DD.
func buildDateClaim(date string) testStatement {
	return buildTimeClaim("P577", "+"+(date + "-00-00")[:10]+"T00:00:00Z", 9+strings.Count(date, "-"))
}

func (s testStatement) withRank(rank string) testStatement {
	s.Rank = rank
	return s
}

func (s testStatement) withItemQualifiers(property string, ids []int) testStatement {
	for _, id := range ids {
		s.Qualifiers[property] = append(s.Qualifiers[property], buildItemSnak(property, id))
	}
	return s
}

func (s testStatement) withLocations(ids ...int) testStatement {
	return s.withItemQualifiers("P291", ids)
}

func (s testStatement) withPlatforms(ids ...int) testStatement {
	return s.withItemQualifiers("P400", ids)
}

func (s testStatement) withOrdinal(ordinal string) testStatement {
	s.Qualifiers["P1545"] = []object{buildSnak("P1545", "string", ordinal)}
	return s
}

func buildTerms(languagesAndValues ...string) object {
	terms := object{}
	for index := 0; index < len(languagesAndValues); index += 2 {
		language := languagesAndValues[index]
		terms[language] = object{"language": language, "value": languagesAndValues[index+1]}
	}
	return terms
}

func buildEntity(id, class int, statements ...testStatement) testEntity {
	built := testEntity{
		Type:         "item",
		ID:           "Q" + strconv.Itoa(id),
		Labels:       buildTerms("en", "Label "+strconv.Itoa(id)),
		Descriptions: object{},
		Claims:       map[string][]testStatement{"P31": {buildItemClaim("P31", class)}},
		Sitelinks:    object{},
	}
	return built.withStatements(statements...)
}

func (e testEntity) withStatements(statements ...testStatement) testEntity {
	for _, statement := range statements {
		property := statement.MainSnak["property"].(string)
		e.Claims[property] = append(e.Claims[property], statement)
	}
	return e
}

func (e testEntity) withLabels(languagesAndValues ...string) testEntity {
	e.Labels = buildTerms(languagesAndValues...)
	return e
}

func (e testEntity) withSitelinks(count int) testEntity {
	for index := range count {
		site := fmt.Sprintf("site%dwiki", index)
		e.Sitelinks[site] = object{"site": site, "title": e.ID, "badges": []string{}}
	}
	return e
}

func (e testEntity) String() string {
	encoded, err := json.Marshal(e)
	if err != nil {
		panic(err)
	}
	return string(encoded)
}

// buildDump takes entities and raw lines.
func buildDump(entities ...any) string {
	lines := make([]string, len(entities))
	for index, value := range entities {
		lines[index] = fmt.Sprint(value)
	}
	return "[\n" + strings.Join(lines, ",\n") + "\n]\n"
}
