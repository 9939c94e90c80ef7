package cataloggen

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strconv"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
)

const upcomingShare = 0.05

var (
	regions       = []string{"US", "GB", "DE", "FR", "JP"}
	providerNames = []string{"Lumen+", "Ticketbox", "Orchard Store", "Open Air TV"}
	offers        = []model.Offer{model.OfferSubscription, model.OfferFree, model.OfferRent, model.OfferBuy}
)

// BuildTitle returns the title at index.
func (g Generator) BuildTitle(index int) catalogfile.Record {
	random := g.newRandom(titleStream, index)
	title := catalogfile.Record{
		ID:         GetTitleID(index),
		Type:       model.EntryType(GetMediaType(index)),
		Title:      g.drawTitle(random),
		Popularity: drawPopularity(random),
	}
	title.ReleaseDate, title.ReleaseDatePrecision = g.drawReleaseDate(random)
	if drawChance(random, 0.7) {
		title.PosterURL = fmt.Sprintf("https://images.example.com/titles/%d.webp", index)
		title.Overview = drawOverview(random)
	}

	switch GetMediaType(index) {
	case model.MediaTypeMovie, model.MediaTypeTV:
		title.ExternalIDs = model.ExternalIDs{IMDB: fmt.Sprintf("tt%08d", index), TMDB: strconv.Itoa(index)}
		title.Credits = slices.Concat(g.drawCredits(random, model.RoleDirector, 1), g.drawCredits(random, model.RoleActor, random.IntN(7)))
		title.Releases = g.drawReleases(random, title)
		title.Providers = drawProviders(random, index)
	case model.MediaTypeAlbum:
		title.Credits = g.drawCredits(random, model.RoleMusician, 1)
	case model.MediaTypeGame:
		title.ExternalIDs.Steam = strconv.Itoa(index)
	case model.MediaTypeBook:
		title.Credits = g.drawCredits(random, model.RoleAuthor, 1)
	}
	return title
}

func (g Generator) drawReleaseDate(random *rand.Rand) (model.Date, model.Precision) {
	if !drawChance(random, upcomingShare) {
		return g.Today.AddDays(-1 - min(int(random.ExpFloat64()*5000), 45_000)), model.PrecisionDay
	}
	date := g.Today.AddDays(int(random.ExpFloat64() * 150))
	switch random.IntN(10) {
	case 0:
		return "", model.PrecisionUnknown
	case 1:
		return date[:len("YYYY")] + "-01-01", model.PrecisionYear
	case 2:
		return date[:len("YYYY-MM")] + "-01", model.PrecisionMonth
	default:
		return date, model.PrecisionDay
	}
}

// drawCredits favors people with a low index, so that a few of them are prolific.
func (g Generator) drawCredits(random *rand.Rand, role model.Role, creditCount int) []catalogfile.Credit {
	var credits []catalogfile.Credit
	for g.PersonCount >= len(roleCycle) && len(credits) < creditCount {
		if index := drawRank(random, 1+float64(g.PersonCount)/100, g.PersonCount); GetRole(index) == role {
			credits = append(credits, catalogfile.Credit{PersonID: GetPersonID(index), Role: role})
		}
	}
	return credits
}

func (g Generator) drawReleases(random *rand.Rand, title catalogfile.Record) []catalogfile.Release {
	if title.ReleaseDatePrecision != model.PrecisionDay {
		return nil
	}
	date := title.ReleaseDate
	if model.MediaType(title.Type) == model.MediaTypeTV {
		return g.drawEpisodes(random, date)
	}
	releases := []catalogfile.Release{{Kind: model.ReleaseKindTheatrical, Date: date}}
	for _, region := range regions {
		if drawChance(random, 0.12) {
			releases = append(releases, catalogfile.Release{Kind: model.ReleaseKindTheatrical, Date: date.AddDays(random.IntN(30)), Region: region})
		}
	}
	if drawChance(random, 0.4) {
		releases = append(releases, catalogfile.Release{Kind: model.ReleaseKindDigital, Date: date.AddDays(45 + random.IntN(45))})
	}
	return releases
}

func (g Generator) drawEpisodes(random *rand.Rand, firstDate model.Date) []catalogfile.Release {
	episodes := make([]catalogfile.Release, 4+random.IntN(9))
	for index := range episodes {
		episodes[index] = catalogfile.Release{
			Kind: model.ReleaseKindEpisode, Date: firstDate.AddDays(7 * index), Season: new(1), Episode: new(index + 1), Title: g.drawTitle(random),
		}
	}
	return episodes
}

func drawProviders(random *rand.Rand, titleIndex int) []catalogfile.Provider {
	var providers []catalogfile.Provider
	for _, region := range regions {
		if drawChance(random, 0.25) {
			providers = append(providers, catalogfile.Provider{
				Region: region,
				Name:   drawElement(random, providerNames),
				Offer:  drawElement(random, offers),
				URL:    fmt.Sprintf("https://watch.example.com/%s/%d", region, titleIndex),
			})
		}
	}
	return providers
}
