package model

import "time"

// MediaType is the type of a title.
type MediaType string

// The media types.
const (
	MediaTypeMovie MediaType = "movie"
	MediaTypeTV    MediaType = "tv"
	MediaTypeAlbum MediaType = "album"
	MediaTypeGame  MediaType = "game"
	MediaTypeBook  MediaType = "book"
)

// MediaTypes lists every media type in display order.
var MediaTypes = []MediaType{MediaTypeMovie, MediaTypeTV, MediaTypeAlbum, MediaTypeGame, MediaTypeBook}

// EntryType is the type of a catalog entry: a MediaType or EntryTypePerson.
type EntryType string

// EntryTypePerson marks a person or a group.
const EntryTypePerson EntryType = "person"

// Role is what a person does.
type Role string

// The roles.
const (
	RoleDirector Role = "director"
	RoleActor    Role = "actor"
	RoleAuthor   Role = "author"
	RoleMusician Role = "musician"
)

// ReleaseKind tells how a title comes out.
type ReleaseKind string

// The release kinds.
const (
	ReleaseKindTheatrical ReleaseKind = "theatrical"
	ReleaseKindDigital    ReleaseKind = "digital"
	ReleaseKindEpisode    ReleaseKind = "episode"
	ReleaseKindAlbum      ReleaseKind = "album"
	ReleaseKindGame       ReleaseKind = "game"
	ReleaseKindBook       ReleaseKind = "book"
)

// ReleaseKinds lists every release kind, in the order of one title's releases on one date.
var ReleaseKinds = []ReleaseKind{
	ReleaseKindTheatrical, ReleaseKindDigital, ReleaseKindEpisode, ReleaseKindAlbum, ReleaseKindGame, ReleaseKindBook,
}

// Offer tells how a provider sells a title.
type Offer string

// The offers.
const (
	OfferSubscription Offer = "subscription"
	OfferFree         Offer = "free"
	OfferRent         Offer = "rent"
	OfferBuy          Offer = "buy"
)

// ExternalIDs are a title's ids on other sites.
type ExternalIDs struct {
	IMDB        string `json:"imdb,omitempty"`
	TMDB        string `json:"tmdb,omitempty"`
	Spotify     string `json:"spotify,omitempty"`
	AppleMusic  string `json:"appleMusic,omitempty"`
	Deezer      string `json:"deezer,omitempty"`
	Steam       string `json:"steam,omitempty"`
	OpenLibrary string `json:"openLibrary,omitempty"`
}

// MediaItem is a title.
type MediaItem struct {
	ID                   string
	Type                 MediaType
	Title                string
	PosterURL            string
	Overview             string
	ReleaseDate          Date
	ReleaseDatePrecision Precision
	Popularity           float32
	ExternalIDs          ExternalIDs `gorm:"column:external_ids;serializer:json"`
	// SteamAppID repeats ExternalIDs.Steam in an indexed column.
	SteamAppID *string
	// ContentHash identifies the imported record, so that an import can skip an unchanged one.
	ContentHash []byte
	Revision    int64
	UpdatedAt   time.Time
}

// Person is a person or a group credited on titles.
type Person struct {
	ID   string
	Role Role
	Name string
	// NormalizedName is search.NormalizeName(Name).
	NormalizedName string
	ImageURL       string
	Popularity     float32
	ContentHash    []byte
	Revision       int64
}

// Credit links a person to a title.
type Credit struct {
	MediaItemID string `gorm:"primaryKey"`
	Position    int    `gorm:"primaryKey;autoIncrement:false"`
	PersonID    string
	Role        Role
	// LatestReleaseDate is the last day of the title's latest release period in any region,
	// or MaxDate when a release is undated. It lets a query skip a person's old works.
	LatestReleaseDate Date
}

// Release is one date of a title.
type Release struct {
	MediaItemID string `gorm:"primaryKey"`
	Position    int    `gorm:"primaryKey;autoIncrement:false"`
	Kind        ReleaseKind
	Season      *int
	Episode     *int
	// Region is empty for the default date.
	Region        string
	Title         string
	Date          Date
	DatePrecision Precision
	PreviousDate  Date
	DateChangedOn Date
	// LatestEpisodeDate is the last day of an episode's latest period in any region, and empty
	// for other kinds. It lets a query skip old episodes before their region is resolved.
	LatestEpisodeDate Date
}

// GetPeriodEnd returns the last day on which the release can happen, or MaxDate when it is undated.
func (r Release) GetPeriodEnd() Date {
	switch r.DatePrecision {
	case PrecisionDay:
		return r.Date
	case PrecisionMonth:
		return NewDate(r.Date.Time().AddDate(0, 1, -1))
	case PrecisionYear:
		return NewDate(r.Date.Time().AddDate(1, 0, -1))
	default:
		return MaxDate
	}
}

// Provider is a streaming service that carries a title in a region.
type Provider struct {
	MediaItemID string `gorm:"primaryKey"`
	Region      string `gorm:"primaryKey"`
	Position    int    `gorm:"primaryKey;autoIncrement:false"`
	Name        string
	Offer       Offer
	URL         string
}
