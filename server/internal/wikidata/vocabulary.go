package wikidata

import (
	"strconv"
	"strings"

	"dueout.app/server/internal/model"
)

// entityID is the number of a Q-id. Zero means no entity.
type entityID uint64

// parseEntityID returns zero unless text is a Q-id such as "Q42".
func parseEntityID(text string) entityID {
	digits, hasPrefix := strings.CutPrefix(text, "Q")
	number, err := strconv.ParseUint(digits, 10, 64)
	if !hasPrefix || err != nil {
		return 0
	}
	return entityID(number)
}

func formatCatalogID(id entityID) string {
	return "wikidata:Q" + strconv.FormatUint(uint64(id), 10)
}

const (
	propertyInstanceOf      = "P31"
	propertyAuthor          = "P50"
	propertyDirector        = "P57"
	propertyCastMember      = "P161"
	propertyPerformer       = "P175"
	propertySeries          = "P179"
	propertyLocation        = "P291"
	propertyCountryCode     = "P297"
	propertyIMDB            = "P345"
	propertyPlatform        = "P400"
	propertyPublicationDate = "P577"
	propertyStartTime       = "P580"
	propertyOpenLibrary     = "P648"
	propertyVoiceActor      = "P725"
	propertyOrdinal         = "P1545"
	propertySteam           = "P1733"
	propertySpotify         = "P2205"
	propertyAppleMusic      = "P2281"
	propertyDeezer          = "P2723"
	propertySeason          = "P4908"
	propertyTMDBMovie       = "P4947"
	propertyTMDBShow        = "P4983"
)

// entityKind is what an entity is to the converter. The kinds of titles equal their model.MediaType.
type entityKind string

const (
	kindMovie   = entityKind(model.MediaTypeMovie)
	kindShow    = entityKind(model.MediaTypeTV)
	kindAlbum   = entityKind(model.MediaTypeAlbum)
	kindGame    = entityKind(model.MediaTypeGame)
	kindBook    = entityKind(model.MediaTypeBook)
	kindEpisode = entityKind("episode")
	kindSeason  = entityKind("season")
	kindPerson  = entityKind("person")
	kindCountry = entityKind("country")
)

// kindClasses lists the P31 classes of each kind. An entity of several kinds takes the first.
var kindClasses = []struct {
	kind    entityKind
	classes []entityID
}{
	{kindEpisode, []entityID{21191270}},
	{kindSeason, []entityID{3464665}},
	{kindMovie, []entityID{11424, 202866, 20650540, 506240, 24862, 18011172}},
	{kindShow, []entityID{5398426, 1259759, 581714, 117467246, 63952888}},
	{kindAlbum, []entityID{482994, 169930, 208569, 209939, 222910}},
	{kindGame, []entityID{7889, 209163, 1066707}},
	{kindBook, []entityID{7725634, 47461344, 571, 8261}},
	{kindPerson, []entityID{5, 215380, 2088357, 5741069, 9212979, 216337, 641066}},
}

type creditProperty struct {
	property string
	role     model.Role
}

// titleMapping tells how the claims of one kind of title become a record.
type titleMapping struct {
	releaseKind model.ReleaseKind
	// dateProperties are tried in order until one has a date.
	dateProperties   []string
	creditProperties []creditProperty
}

var directorAndCastProperties = []creditProperty{
	{propertyDirector, model.RoleDirector},
	{propertyCastMember, model.RoleActor},
	{propertyVoiceActor, model.RoleActor},
}

var titleMappings = map[entityKind]titleMapping{
	kindMovie: {model.ReleaseKindTheatrical, []string{propertyPublicationDate}, directorAndCastProperties},
	kindShow:  {model.ReleaseKindEpisode, []string{propertyStartTime, propertyPublicationDate}, directorAndCastProperties},
	kindAlbum: {model.ReleaseKindAlbum, []string{propertyPublicationDate}, []creditProperty{{propertyPerformer, model.RoleMusician}}},
	kindGame:  {model.ReleaseKindGame, []string{propertyPublicationDate}, nil},
	kindBook:  {model.ReleaseKindBook, []string{propertyPublicationDate}, []creditProperty{{propertyAuthor, model.RoleAuthor}}},
}
