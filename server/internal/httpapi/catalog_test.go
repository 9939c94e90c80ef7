package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
)

func TestLookupReturnsPersonWithWorks(t *testing.T) {
	server := newTestServer(t)
	show := catalogtest.BuildShow("tv:1", "Relay", catalogtest.BuildEpisode(0, 1, "2027-01-22"))
	show.Releases[0].PreviousDate = "2027-01-15"
	show.Credits = []catalogfile.Credit{{PersonID: "person:1", Role: model.RoleActor}}
	catalogtest.Import(t, server.db, show, catalogtest.BuildPerson("person:1", "Marlo Vey", model.RoleMusician))

	response := server.sendJSON(http.MethodPost, "/catalog/lookup", guestToken, openapi.LookupRequest{Ids: []string{"person:1"}, Region: "GB"})

	require.JSONEq(t, `{
		"revision":2,
		"people":[{"id":"person:1","name":"Marlo Vey","role":"musician","workIds":["tv:1"]}],
		"items":[{
			"id":"tv:1","type":"tv","title":"Relay","releaseDate":"2027-01-22","releaseDatePrecision":"day","updatedAt":"2027-01-08T12:00:00Z",
			"releases":[{"kind":"episode","season":0,"episode":1,"date":"2027-01-22","precision":"day","previousDate":"2027-01-15","dateChangedOn":"2027-01-08"}],
			"credits":[{"personId":"person:1","name":"Marlo Vey","role":"actor","primaryRole":"musician"}],
			"externalLinks":{"imdb":"https://www.imdb.com/find?q=Relay","tmdb":"https://www.themoviedb.org/search?query=Relay"}
		}]
	}`, response.Body.String())
}

func TestLookupEncodesEmptyListsAsArrays(t *testing.T) {
	server := newTestServer(t)
	catalogtest.Import(t, server.db, catalogtest.BuildPerson("person:1", "Marlo Vey", model.RoleMusician))

	response := server.sendJSON(http.MethodPost, "/catalog/lookup", guestToken, openapi.LookupRequest{Ids: []string{"person:1"}, Region: "GB"})

	require.JSONEq(t, `{"revision":1,"items":[],"people":[{"id":"person:1","name":"Marlo Vey","role":"musician","workIds":[]}]}`, response.Body.String())
}

func TestLookupResolvesDatesForRegion(t *testing.T) {
	server := newTestServer(t)
	movie := catalogtest.BuildMovie("film:1", "Dune", "")
	movie.Releases = []catalogfile.Release{
		{Kind: "theatrical", Date: "2027-02-08", Region: "GB"},
		{Kind: "theatrical", Date: "2027-02-01", Region: "US"},
		{Kind: "digital", Date: "2027-04-01"},
		{Kind: "digital", Date: "2027-04-08", Region: "GB"},
	}
	catalogtest.Import(t, server.db, movie)

	for region, expected := range map[string][]openapi.Release{
		"GB": {{Kind: "theatrical", Date: "2027-02-08", Precision: "day"}, {Kind: "digital", Date: "2027-04-08", Precision: "day"}},
		"DE": {{Kind: "theatrical", Date: "2027-02-01", Precision: "day", FallbackRegion: "US"}, {Kind: "digital", Date: "2027-04-01", Precision: "day"}},
	} {
		response := server.sendJSON(http.MethodPost, "/catalog/lookup", guestToken, openapi.LookupRequest{Ids: []string{"film:1"}, Region: region})

		require.Equal(t, expected, decodeResponse[openapi.LookupResult](t, response, http.StatusOK).Items[0].Releases, region)
	}
}

func TestLookupRejectsMoreThan500IDs(t *testing.T) {
	server := newTestServer(t)
	request := openapi.LookupRequest{Ids: slices.Repeat([]string{"film:1"}, 501), Region: "GB"}

	response := server.sendJSON(http.MethodPost, "/catalog/lookup", guestToken, request)

	requireErrorResponse(t, response, http.StatusBadRequest, apperror.InvalidRequest)
}

func TestProvidersAreListedForRequestedRegionOnly(t *testing.T) {
	server := newTestServer(t)
	movie := catalogtest.BuildMovie("film:1", "Dune", "")
	movie.Providers = []catalogfile.Provider{
		{Region: "GB", Name: "Ticketbox", Offer: model.OfferRent, URL: "https://example.com/dune"},
		{Region: "US", Name: "Orchard Store", Offer: model.OfferBuy},
		{Region: "GB", Name: "Lumen+", Offer: model.OfferSubscription},
	}
	catalogtest.Import(t, server.db, movie)

	for region, expected := range map[string]string{
		"GB": `{"providers":[{"name":"Ticketbox","offer":"rent","url":"https://example.com/dune"},{"name":"Lumen+","offer":"subscription"}]}`,
		"JP": `{"providers":[]}`,
	} {
		response := server.sendJSON(http.MethodGet, "/providers?id=film:1&region="+region, guestToken, nil)

		require.JSONEq(t, expected, response.Body.String())
	}
}

func TestUpcomingListsNextReleaseFromDeviceDate(t *testing.T) {
	server := newTestServer(t)
	catalogtest.Import(t, server.db,
		catalogtest.BuildShow("tv:1", "Relay", catalogtest.BuildEpisode(1, 1, "2027-01-08"), catalogtest.BuildEpisode(1, 2, "2027-01-15")))

	response := server.sendJSON(http.MethodGet, "/catalog/upcoming?type=tv&region=KI&from=2027-01-09", guestToken, nil)

	require.JSONEq(t, `{"results":[{"id":"tv:1","type":"tv","title":"Relay","releaseDate":"2027-01-15","releaseDatePrecision":"day"}]}`, response.Body.String())
}

func TestCatalogRoutesRejectInvalidParameters(t *testing.T) {
	server := newTestServer(t)

	for _, target := range []string{
		"/search", "/search?q=a", "/search?q=" + strings.Repeat("a", 201), "/search?q=dune&type=film",
		"/catalog/upcoming?region=gb", "/catalog/upcoming?from=2027-02-31", "/providers?id=film:1",
	} {
		t.Run(target, func(t *testing.T) {
			requireErrorResponse(t, server.sendJSON(http.MethodGet, target, guestToken, nil), http.StatusBadRequest, apperror.InvalidRequest)
		})
	}
}
