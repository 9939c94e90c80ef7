package wikidata

import (
	"regexp"
	"slices"
	"strings"

	"github.com/tidwall/gjson"

	"dueout.app/server/internal/model"
)

const (
	maxCreditsPerRole = 60
	// gjson.Valid recurses once per nesting level, so this bounds its stack.
	maxContainerCount = 500_000
)

// These ids become parts of URLs, and Wikidata does not enforce their formats.
var (
	countryCodePattern   = regexp.MustCompile(`^[A-Z]{2}$`)
	numericIDPattern     = regexp.MustCompile(`^[1-9]\d{0,18}$`)
	imdbIDPattern        = regexp.MustCompile(`^tt\d{1,12}$`)
	spotifyIDPattern     = regexp.MustCompile(`^[0-9A-Za-z]{1,32}$`)
	openLibraryIDPattern = regexp.MustCompile(`^OL\d{1,12}W$`)
)

// entity is the part of a dump line that the conversion needs. Temporary files hold it as JSON.
type entity struct {
	ID            entityID
	Kind          entityKind
	Revision      int64             `json:",omitempty"`
	Label         string            `json:",omitempty"`
	Description   string            `json:",omitempty"`
	SitelinkCount int               `json:",omitempty"`
	Dates         []dateStatement   `json:",omitempty"`
	Credits       []credit          `json:",omitempty"`
	ExternalIDs   model.ExternalIDs `json:",omitzero"`
	Series        []membership      `json:",omitempty"`
	Seasons       []membership      `json:",omitempty"`
	CountryCode   string            `json:",omitempty"`
}

type dateStatement struct {
	Period      period
	IsPreferred bool       `json:",omitempty"`
	Locations   []entityID `json:",omitempty"`
	Platforms   []entityID `json:",omitempty"`
}

type credit struct {
	PersonID entityID
	Role     model.Role
}

// membership is the position of an episode or a season in a series or a season.
type membership struct {
	ParentID entityID
	Ordinal  *int `json:",omitempty"`
}

// parseEntity returns the entity of one dump line, or the cause for which it is skipped.
func parseEntity(line string) (entity, SkipCause) {
	if strings.Count(line, "{")+strings.Count(line, "[") > maxContainerCount {
		return entity{}, skipTooComplex
	}
	document := gjson.Parse(line)
	if !document.IsObject() || !gjson.Valid(line) {
		return entity{}, skipInvalidJSON
	}
	if entityType := document.Get("type").Str; entityType != "" && entityType != "item" {
		return entity{}, skipOtherClass
	}
	id := parseEntityID(document.Get("id").Str)
	if id == 0 {
		return entity{}, skipInvalidID
	}
	kind, isNeeded := classifyEntity(document)
	if !isNeeded {
		return entity{}, skipOtherClass
	}

	fields := document.Map()
	parsed := entity{ID: id, Kind: kind, Revision: fields["lastrevid"].Int(), Label: selectLabel(fields["labels"])}
	for sitelink := range fields["sitelinks"].Values() {
		if sitelink.IsObject() {
			parsed.SitelinkCount++
		}
	}
	entityClaims := claims(fields["claims"].Map())
	switch kind {
	case kindPerson:
	case kindCountry:
		if parsed.CountryCode = entityClaims.findString(propertyCountryCode, countryCodePattern); parsed.CountryCode == "" {
			return entity{}, skipOtherClass
		}
	case kindSeason:
		parsed.Series = entityClaims.listMemberships(propertySeries)
	case kindEpisode:
		parsed.Series = entityClaims.listMemberships(propertySeries)
		parsed.Seasons = entityClaims.listMemberships(propertySeason)
		parsed.Dates = entityClaims.listDates(propertyPublicationDate)
	default:
		parsed.Description = strings.TrimSpace(fields["descriptions"].Get("en.value").Str)
		parsed.Dates = entityClaims.listDates(titleMappings[kind].dateProperties...)
		parsed.Credits = listCredits(entityClaims, kind)
		parsed.ExternalIDs = findExternalIDs(entityClaims, kind)
	}
	return parsed, notSkipped
}

// classifyEntity reads two properties without indexing the others, since most entities end here.
func classifyEntity(document gjson.Result) (entityKind, bool) {
	classClaims := claims{propertyInstanceOf: document.Get("claims." + propertyInstanceOf)}
	classes := classClaims.listEntityIDs(propertyInstanceOf)
	for _, candidate := range kindClasses {
		if hasCommonID(classes, candidate.classes) {
			return candidate.kind, true
		}
	}
	return kindCountry, document.Get("claims." + propertyCountryCode).Exists()
}

// selectLabel returns the English label, else the multilingual one, else the first.
func selectLabel(labels gjson.Result) string {
	for _, path := range []string{"en.value", "mul.value", "*.value"} {
		if label := strings.TrimSpace(labels.Get(path).Str); label != "" {
			return label
		}
	}
	return ""
}

func listCredits(entityClaims claims, kind entityKind) []credit {
	var credits []credit
	countByRole := map[model.Role]int{}
	for _, source := range titleMappings[kind].creditProperties {
		for _, personID := range entityClaims.listEntityIDs(source.property) {
			candidate := credit{PersonID: personID, Role: source.role}
			if countByRole[source.role] < maxCreditsPerRole && !slices.Contains(credits, candidate) {
				credits = append(credits, candidate)
				countByRole[source.role]++
			}
		}
	}
	return credits
}

func findExternalIDs(entityClaims claims, kind entityKind) model.ExternalIDs {
	var ids model.ExternalIDs
	switch kind {
	case kindMovie:
		ids.IMDB = entityClaims.findString(propertyIMDB, imdbIDPattern)
		ids.TMDB = entityClaims.findString(propertyTMDBMovie, numericIDPattern)
	case kindShow:
		ids.IMDB = entityClaims.findString(propertyIMDB, imdbIDPattern)
		ids.TMDB = entityClaims.findString(propertyTMDBShow, numericIDPattern)
	case kindAlbum:
		ids.Spotify = entityClaims.findString(propertySpotify, spotifyIDPattern)
		ids.AppleMusic = entityClaims.findString(propertyAppleMusic, numericIDPattern)
		ids.Deezer = entityClaims.findString(propertyDeezer, numericIDPattern)
	case kindGame:
		ids.Steam = entityClaims.findString(propertySteam, numericIDPattern)
	case kindBook:
		ids.OpenLibrary = entityClaims.findString(propertyOpenLibrary, openLibraryIDPattern)
	}
	return ids
}
