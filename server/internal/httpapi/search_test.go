package httpapi_test

import (
	"net/http"
	"net/url"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
)

func newServerWithSampleCatalog(t *testing.T) *testServer {
	t.Helper()
	server := newTestServer(t)
	file, err := os.Open("../../dev/samplecatalog/catalog.jsonl")
	require.NoError(t, err)
	defer file.Close()
	_, err = server.Services.Catalog.Import(t.Context(), file, catalog.ImportOptions{})
	require.NoError(t, err)
	return server
}

func TestSearchReturnsExpectedEntryFirst(t *testing.T) {
	server := newServerWithSampleCatalog(t)

	for query, expectedTitle := range map[string]string{
		"dune":              "Dune",
		"amelie":            "Amélie",
		"bjork":             "Björk",
		"soren":             "Søren Achterberg",
		"spiderman":         "Spider-Man: Into the Spider-Verse",
		"acdc":              "AC/DC",
		"walle":             "WALL·E",
		"nolan christopher": "Christopher Nolan",
		"it":                "It",
		"up":                "Up",
		"1917":              "1917",
		"cartographer's":    "The Cartographer’s Widow",
		"cartographer’s":    "The Cartographer’s Widow",
		"intersteller":      "Interstellar", //nolint:misspell // The misspelling is the input.
	} {
		t.Run(query, func(t *testing.T) {
			response := server.sendJSON(http.MethodGet, "/search?q="+url.QueryEscape(query), guestToken, nil)

			results := decodeResponse[openapi.EntrySummaryList](t, response, http.StatusOK).Results
			require.NotEmpty(t, results)
			require.Equal(t, expectedTitle, results[0].Title)
		})
	}
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	server := newServerWithSampleCatalog(t)

	for _, query := range []string{"%%", "__"} {
		response := server.sendJSON(http.MethodGet, "/search?q="+url.QueryEscape(query), guestToken, nil)

		require.JSONEq(t, `{"results":[]}`, response.Body.String())
	}
}

func TestSearchSummarizesTitlesAndPeopleOfRequestedType(t *testing.T) {
	server := newTestServer(t)
	author := catalogtest.BuildPerson("person:1", "Ada Stone", model.RoleAuthor)
	absentAuthor := catalogtest.BuildPerson("person:0", "Absent", model.RoleAuthor)
	catalogtest.Import(t, server.db, author,
		catalogtest.BuildBook("book:1", "Stone", "2027-03-01", absentAuthor, author), catalogtest.BuildMovie("film:1", "Stone", ""))

	response := server.sendJSON(http.MethodGet, "/search?q=stone&type=book", guestToken, nil)

	require.JSONEq(t, `{"results":[
		{"id":"book:1","type":"book","title":"Stone","creatorName":"Ada Stone","releaseDate":"2027-03-01","releaseDatePrecision":"day"},
		{"id":"person:1","type":"person","title":"Ada Stone","role":"author"}
	]}`, response.Body.String())
}
