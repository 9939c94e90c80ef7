package catalogfile

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"unicode/utf8"

	"dueout.app/server/internal/model"
)

// The limits of a record. Lengths count characters.
const (
	MaxIDBytes            = 128
	MaxTitleLength        = 500
	MaxOverviewLength     = 10_000
	MaxURLLength          = 1000
	MaxProviderNameLength = 200
	MaxPopularity         = 100
	MaxOrdinal            = 1_000_000
	maxCreditCount        = 1000
	maxReleaseCount       = 20_000
	maxProviderCount      = 5000
)

var (
	entryTypes = []model.EntryType{"movie", "tv", "album", "game", "book", model.EntryTypePerson}
	roles      = []model.Role{model.RoleDirector, model.RoleActor, model.RoleAuthor, model.RoleMusician}
	offers     = []model.Offer{model.OfferSubscription, model.OfferFree, model.OfferRent, model.OfferBuy}
)

// ParseLine decodes one line and returns its record as NormalizeRecord does.
func ParseLine(line []byte) (Record, error) {
	if !utf8.Valid(line) {
		return Record{}, errors.New("invalid text encoding: expected UTF-8")
	}
	var record Record
	err := json.Unmarshal(line, &record)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return Record{}, fmt.Errorf("invalid %s: unexpected JSON %.80s", cmp.Or(typeError.Field, "record"), typeError.Value)
	}
	if err != nil {
		return Record{}, fmt.Errorf("invalid JSON (expected one object per line): %w", err)
	}
	return NormalizeRecord(record)
}

// NormalizeRecord validates record and returns its canonical form: trimmed text, upper-case
// regions, explicit precisions, and imprecise dates on the first day of their period.
// The error names the first invalid field.
func NormalizeRecord(record Record) (Record, error) {
	err := cmp.Or(
		normalizeID("id", &record.ID),
		normalizeEnum("type", &record.Type, entryTypes),
		validateRange("popularity", &record.Popularity, MaxPopularity),
	)
	if record.Type == model.EntryTypePerson {
		err = cmp.Or(err, normalizePerson(&record))
	} else {
		err = cmp.Or(err, normalizeItem(&record))
	}
	if err != nil {
		return Record{}, err
	}
	return record, nil
}

// normalizePerson drops the fields of a title, which would otherwise pass unvalidated.
func normalizePerson(record *Record) error {
	*record = Record{
		ID: record.ID, Type: record.Type, Popularity: record.Popularity, Name: record.Name, Role: record.Role, ImageURL: record.ImageURL,
	}
	return cmp.Or(
		normalizeRequiredText("name", &record.Name, MaxTitleLength),
		normalizeEnum("role", &record.Role, roles),
		normalizeImageURL("imageUrl", &record.ImageURL),
	)
}

func normalizeItem(record *Record) error {
	return cmp.Or(
		normalizeRequiredText("title", &record.Title, MaxTitleLength),
		normalizePeriod("releaseDate", &record.ReleaseDate, "releaseDatePrecision", &record.ReleaseDatePrecision),
		normalizeImageURL("posterUrl", &record.PosterURL),
		normalizeText("overview", &record.Overview, MaxOverviewLength),
		normalizeExternalIDs(&record.ExternalIDs),
		normalizeList("credits", &record.Credits, maxCreditCount, normalizeCredit),
		normalizeList("releases", &record.Releases, maxReleaseCount, normalizeRelease),
		normalizeList("providers", &record.Providers, maxProviderCount, normalizeProvider),
	)
}

func normalizeExternalIDs(ids *model.ExternalIDs) error {
	const maxLength, maxSteamLength = 64, 20
	return cmp.Or(
		normalizeExternalID("externalIds.imdb", &ids.IMDB, maxLength),
		normalizeExternalID("externalIds.tmdb", &ids.TMDB, maxLength),
		normalizeExternalID("externalIds.spotify", &ids.Spotify, maxLength),
		normalizeExternalID("externalIds.appleMusic", &ids.AppleMusic, maxLength),
		normalizeExternalID("externalIds.deezer", &ids.Deezer, maxLength),
		normalizeExternalID("externalIds.steam", &ids.Steam, maxSteamLength),
		normalizeExternalID("externalIds.openLibrary", &ids.OpenLibrary, maxLength),
	)
}

func normalizeCredit(credit *Credit) error {
	return cmp.Or(normalizeID("personId", &credit.PersonID), normalizeEnum("role", &credit.Role, roles))
}

func normalizeRelease(release *Release) error {
	return cmp.Or(
		normalizeEnum("kind", &release.Kind, model.ReleaseKinds),
		normalizePeriod("date", &release.Date, "precision", &release.Precision),
		normalizeRegion(&release.Region),
		validateRange("season", release.Season, MaxOrdinal),
		validateRange("episode", release.Episode, MaxOrdinal),
		normalizeText("title", &release.Title, MaxTitleLength),
		normalizeDate("previousDate", &release.PreviousDate),
	)
}

func normalizeProvider(provider *Provider) error {
	return cmp.Or(
		normalizeRegion(&provider.Region),
		normalizeRequiredText("region", &provider.Region, len("US")),
		normalizeRequiredText("name", &provider.Name, MaxProviderNameLength),
		normalizeEnum("offer", &provider.Offer, offers),
		normalizeLinkURL("url", &provider.URL),
	)
}
