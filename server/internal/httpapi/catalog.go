package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/sliceutil"
)

func (h *handler) ListUpcoming(c *gin.Context, parameters openapi.ListUpcomingParams) {
	summaries, err := h.Catalog.ListUpcoming(c.Request.Context(), catalog.UpcomingRequest(parameters))
	writeSummaries(c, summaries, err)
}

func (h *handler) LookUpCatalog(c *gin.Context) {
	var request openapi.LookupRequest
	if !bindJSON(c, &request) {
		return
	}
	result, err := h.Catalog.LookUp(c.Request.Context(), catalog.LookupRequest{
		IDs: request.Ids, Region: request.Region, SinceRevision: request.SinceRevision,
	})
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, openapi.LookupResult{
		Revision: result.Revision,
		Items:    sliceutil.Map(result.Items, func(item catalog.Item) openapi.MediaItem { return encodeCatalogItem(item, request.Region) }),
		People:   sliceutil.Map(result.People, encodeCatalogPerson),
	})
}

func (h *handler) ListProviders(c *gin.Context, parameters openapi.ListProvidersParams) {
	providers, err := h.Catalog.ListProviders(c.Request.Context(), parameters.ID, parameters.Region)
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, openapi.ProviderList{Providers: sliceutil.Map(providers, func(provider model.Provider) openapi.Provider {
		return openapi.Provider{Name: provider.Name, Offer: provider.Offer, URL: provider.URL}
	})})
}

// writeSummaries ends the request with summaries, or with err when it is not nil.
func writeSummaries(c *gin.Context, summaries []catalog.Summary, err error) {
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, openapi.EntrySummaryList{Results: sliceutil.Map(summaries, encodeCatalogSummary)})
}

func encodeCatalogSummary(summary catalog.Summary) openapi.EntrySummary {
	return openapi.EntrySummary{
		ID:                   summary.ID,
		Type:                 summary.Type,
		Title:                summary.Title,
		PosterURL:            summary.PosterURL,
		Role:                 summary.Role,
		CreatorName:          summary.CreatorName,
		ReleaseDate:          summary.ReleaseDate,
		ReleaseDatePrecision: summary.ReleaseDatePrecision,
	}
}

func encodeCatalogItem(item catalog.Item, region string) openapi.MediaItem {
	return openapi.MediaItem{
		ID:                   item.ID,
		Type:                 item.Type,
		Title:                item.Title,
		PosterURL:            item.PosterURL,
		Overview:             item.Overview,
		ReleaseDate:          item.ReleaseDate,
		ReleaseDatePrecision: item.ReleaseDatePrecision,
		Releases:             sliceutil.Map(item.Releases, func(release model.Release) openapi.Release { return encodeRelease(release, region) }),
		Credits:              sliceutil.Map(item.Credits, encodeCredit),
		ExternalLinks:        openapi.ExternalLinks(item.BuildExternalLinks()),
		UpdatedAt:            item.UpdatedAt,
	}
}

func encodeRelease(release model.Release, region string) openapi.Release {
	converted := openapi.Release{
		Kind:          release.Kind,
		Date:          release.Date,
		Precision:     release.DatePrecision,
		Season:        release.Season,
		Episode:       release.Episode,
		Title:         release.Title,
		PreviousDate:  release.PreviousDate,
		DateChangedOn: release.DateChangedOn,
	}
	if release.Region != region {
		converted.FallbackRegion = release.Region
	}
	return converted
}

func encodeCredit(credit catalog.Credit) openapi.Credit {
	return openapi.Credit{
		PersonID: credit.PersonID, Name: credit.Name, Role: credit.Role, PrimaryRole: credit.PrimaryRole, ImageURL: credit.ImageURL,
	}
}

func encodeCatalogPerson(person catalog.Person) openapi.Person {
	return openapi.Person{ID: person.ID, Name: person.Name, Role: person.Role, ImageURL: person.ImageURL, WorkIds: person.WorkIDs}
}
