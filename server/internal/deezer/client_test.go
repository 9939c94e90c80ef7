package deezer

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/upstream"
)

const tracksRoute = "GET /playlist/13456789012/tracks"

var (
	playlistLink = Link{PlaylistID: "13456789012"}
	shortLink    = Link{ShortCode: "code"}
)

func newLoopbackClient(t *testing.T) (*Client, *http.ServeMux) {
	t.Helper()
	routes := http.NewServeMux()
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)
	return newClient(server.URL, server.URL, upstream.Timing{AttemptTimeout: time.Minute, RetryDelay: time.Millisecond}), routes
}

func newBodyHandler(body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, body) }
}

func newErrorHandler(code int) http.HandlerFunc {
	return newBodyHandler(fmt.Sprintf(`{"error":{"type":"Exception","message":"message","code":%d}}`, code))
}

// newTracksHandler serves pages whose "next" URL has no route, so the client must compute each offset.
func newTracksHandler(trackCount int) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		offset, _ := strconv.Atoi(request.FormValue("index"))
		limit, _ := strconv.Atoi(request.FormValue("limit"))
		var tracks []string
		for index := offset; index < min(offset+limit, trackCount); index++ {
			tracks = append(tracks, fmt.Sprintf(`{"artist":{"id":%d,"name":"Artist %[1]d"}}`, index))
		}
		nextField := ""
		if offset+limit < trackCount {
			nextField = fmt.Sprintf(`,"next":"http://%s/next"`, request.Host)
		}
		fmt.Fprintf(writer, `{"data":[%s],"total":%d%s}`, strings.Join(tracks, ","), trackCount, nextField)
	}
}

func addShortLinkRoutes(routes *http.ServeMux, targetURL string) {
	routes.Handle("GET /s/code", http.RedirectHandler("/?dest="+url.QueryEscape(targetURL), http.StatusMovedPermanently))
	routes.Handle("GET /{$}", http.RedirectHandler(targetURL, http.StatusFound))
}

func TestListArtistNamesReadsEveryPageInOrder(t *testing.T) {
	for _, trackCount := range []int{0, 1, 100, 260, 10_000} {
		t.Run(strconv.Itoa(trackCount), func(t *testing.T) {
			client, routes := newLoopbackClient(t)
			routes.Handle(tracksRoute, newTracksHandler(trackCount))
			var expected []string
			for index := range trackCount {
				expected = append(expected, fmt.Sprintf("Artist %d", index))
			}

			actual, err := client.ListArtistNames(t.Context(), playlistLink)

			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func TestListArtistNamesReturnsNoNamesWhenThirdPageFails(t *testing.T) {
	client, routes := newLoopbackClient(t)
	routes.HandleFunc(tracksRoute, func(writer http.ResponseWriter, request *http.Request) {
		if request.FormValue("index") == "200" {
			writer.WriteHeader(http.StatusInternalServerError)
			return
		}
		newTracksHandler(260)(writer, request)
	})

	names, err := client.ListArtistNames(t.Context(), playlistLink)

	require.ErrorIs(t, err, ErrUnavailable)
	require.Empty(t, names)
}

func TestListArtistNamesConvertsFailureResponses(t *testing.T) {
	cases := map[string]struct {
		handler  http.HandlerFunc
		expected error
	}{
		"not found":             {newErrorHandler(800), ErrNotFound},
		"private":               {newErrorHandler(200), ErrPrivate},
		"persistent quota":      {newErrorHandler(4), ErrUnavailable},
		"persistently busy":     {newErrorHandler(700), ErrUnavailable},
		"unknown error code":    {newErrorHandler(600), ErrUnavailable},
		"status 404":            {http.NotFound, ErrUnavailable},
		"HTML":                  {newBodyHandler("<html></html>"), ErrUnavailable},
		"no data field":         {newBodyHandler("{}"), ErrUnavailable},
		"empty page with next":  {newBodyHandler(`{"data":[],"total":5,"next":"/next"}`), ErrUnavailable},
		"more than 10000 items": {newTracksHandler(10_001), ErrTooLarge},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			client, routes := newLoopbackClient(t)
			routes.Handle(tracksRoute, testCase.handler)

			_, err := client.ListArtistNames(t.Context(), playlistLink)

			require.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestListArtistNamesRetriesQuotaAndBusyErrors(t *testing.T) {
	for _, code := range []int{4, 700} {
		t.Run(strconv.Itoa(code), func(t *testing.T) {
			client, routes := newLoopbackClient(t)
			var hasFailed atomic.Bool
			routes.HandleFunc(tracksRoute, func(writer http.ResponseWriter, request *http.Request) {
				if !hasFailed.Swap(true) {
					newErrorHandler(code)(writer, request)
					return
				}
				newTracksHandler(1)(writer, request)
			})

			names, err := client.ListArtistNames(t.Context(), playlistLink)

			require.NoError(t, err)
			require.Equal(t, []string{"Artist 0"}, names)
		})
	}
}

func TestListArtistNamesResolvesShortLink(t *testing.T) {
	client, routes := newLoopbackClient(t)
	addShortLinkRoutes(routes, "https://www.deezer.com/en/playlist/13456789012?utm_source=share")
	routes.Handle(tracksRoute, newTracksHandler(1))

	names, err := client.ListArtistNames(t.Context(), shortLink)

	require.NoError(t, err)
	require.Equal(t, []string{"Artist 0"}, names)
}

func TestListArtistNamesRejectsShortLinkWithoutPlaylistTarget(t *testing.T) {
	for name, targetURL := range map[string]string{"album": "https://www.deezer.com/album/1234", "loop": "/s/code", "status 404": "/s/unknown"} {
		t.Run(name, func(t *testing.T) {
			client, routes := newLoopbackClient(t)
			addShortLinkRoutes(routes, targetURL)

			_, err := client.ListArtistNames(t.Context(), shortLink)

			require.ErrorIs(t, err, ErrInvalidLink)
		})
	}
}

func TestListArtistNamesDoesNotRequestShortLinkTargetOutsideAllowlist(t *testing.T) {
	var wasRequested atomic.Bool
	otherServer := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { wasRequested.Store(true) }))
	t.Cleanup(otherServer.Close)
	client, routes := newLoopbackClient(t)
	addShortLinkRoutes(routes, otherServer.URL+"/playlist/13456789012")

	_, err := client.ListArtistNames(t.Context(), shortLink)

	require.ErrorIs(t, err, ErrInvalidLink)
	require.False(t, wasRequested.Load())
}
