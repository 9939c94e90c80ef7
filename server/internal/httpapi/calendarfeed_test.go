package httpapi_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
	"dueout.app/server/internal/release/releasetest"
	"dueout.app/server/internal/testdb"
)

const calendarFeedPath = "/account/calendar-feed"

func (s *testServer) requestCalendarFeedURL(method, token string) string {
	s.t.Helper()
	return decodeResponse[openapi.CalendarFeed](s.t, s.sendJSON(method, calendarFeedPath, token, nil), http.StatusOK).URL
}

func newServerWithCalendarFeed(t *testing.T) (server *testServer, token, feedURL string) {
	t.Helper()
	server = newTestServer(t)
	token = server.createSessionToken(releasetest.CreateFollower(t, server.db, releasetest.BuildMovie()))
	return server, token, server.requestCalendarFeedURL(http.MethodPut, token)
}

func (s *testServer) downloadCalendarFeed(feedURL, cachedETag string) *httptest.ResponseRecorder {
	request := httptest.NewRequestWithContext(s.t.Context(), http.MethodGet, feedURL, http.NoBody)
	request.Header.Set("Accept-Encoding", "gzip")
	request.Header.Set("If-None-Match", cachedETag)
	return s.sendRequest(request)
}

func TestCreateCalendarFeedReturnsSecretURL(t *testing.T) {
	_, _, feedURL := newServerWithCalendarFeed(t)

	require.Regexp(t, `^https://api\.example\.com/calendar-feeds/[A-Z2-7]{26,}/dueout\.ics$`, feedURL)
}

func TestCreateCalendarFeedIsIdempotent(t *testing.T) {
	server, token, feedURL := newServerWithCalendarFeed(t)

	require.Equal(t, feedURL, server.requestCalendarFeedURL(http.MethodPut, token))
}

func TestGetCalendarFeedReturnsExistingURL(t *testing.T) {
	server, token, feedURL := newServerWithCalendarFeed(t)

	require.Equal(t, feedURL, server.requestCalendarFeedURL(http.MethodGet, token))
}

func TestGetCalendarFeedOmitsOtherUsersURL(t *testing.T) {
	server, _, _ := newServerWithCalendarFeed(t)
	otherToken := server.createSessionToken(testdb.CreateFreeUser(t, server.db))

	require.Empty(t, server.requestCalendarFeedURL(http.MethodGet, otherToken))
}

func TestDeleteCalendarFeedRevokesURL(t *testing.T) {
	server, token, feedURL := newServerWithCalendarFeed(t)

	require.Equal(t, http.StatusNoContent, server.sendJSON(http.MethodDelete, calendarFeedPath, token, nil).Code)

	requireErrorResponse(t, server.downloadCalendarFeed(feedURL, ""), http.StatusNotFound, apperror.NotFound)
}

func TestDeleteCalendarFeedKeepsOtherUsersURL(t *testing.T) {
	server, _, feedURL := newServerWithCalendarFeed(t)
	otherToken := server.createSessionToken(testdb.CreateFreeUser(t, server.db))

	require.Equal(t, http.StatusNoContent, server.sendJSON(http.MethodDelete, calendarFeedPath, otherToken, nil).Code)

	require.Equal(t, http.StatusOK, server.downloadCalendarFeed(feedURL, "").Code)
}

func TestCreateCalendarFeedAfterRevocationReturnsNewURL(t *testing.T) {
	server, token, revokedURL := newServerWithCalendarFeed(t)
	server.sendJSON(http.MethodDelete, calendarFeedPath, token, nil)

	require.NotEqual(t, revokedURL, server.requestCalendarFeedURL(http.MethodPut, token))
}

func TestCalendarFeedManagementRequiresSession(t *testing.T) {
	server := newTestServer(t)

	for _, method := range []string{http.MethodGet, http.MethodPut, http.MethodDelete} {
		requireErrorResponse(t, server.sendJSON(method, calendarFeedPath, guestToken, nil), http.StatusUnauthorized, apperror.Unauthorized)
	}
}

func TestDownloadCalendarFeedRejectsUnknownSecret(t *testing.T) {
	server, _, feedURL := newServerWithCalendarFeed(t)

	for _, target := range []string{strings.ToLower(feedURL), "/calendar-feeds/%C3%A9%27/dueout.ics"} {
		requireErrorResponse(t, server.downloadCalendarFeed(target, ""), http.StatusNotFound, apperror.NotFound)
	}
}

func TestDownloadCalendarFeedServesCalendarWithoutSession(t *testing.T) {
	for name, title := range map[string]string{"uncompressed": "Salt Meridian", "compressed": strings.Repeat("千", 500)} {
		t.Run(name, func(t *testing.T) {
			server, _, feedURL := newServerWithCalendarFeed(t)
			require.NoError(t, server.db.Exec("UPDATE media_items SET title = ?", title).Error)
			listener := httptest.NewServer(server.Router)
			defer listener.Close()
			request, err := http.NewRequestWithContext(t.Context(), http.MethodGet,
				strings.Replace(feedURL, "https://api.example.com", listener.URL, 1), http.NoBody)
			require.NoError(t, err)

			response, err := listener.Client().Do(request)

			require.NoError(t, err)
			defer response.Body.Close()
			body, err := io.ReadAll(response.Body)
			require.NoError(t, err)
			require.Equal(t, name == "compressed", response.Uncompressed)
			require.Equal(t, "text/calendar; charset=utf-8", response.Header.Get("Content-Type"))
			require.Regexp(t, `^W/"\w+"$`, response.Header.Get("ETag"))
			require.Contains(t, string(body), "END:VEVENT\r\nEND:VCALENDAR\r\n")
		})
	}
}

func TestDownloadCalendarFeedReturnsNotModifiedForCurrentETag(t *testing.T) {
	server, _, feedURL := newServerWithCalendarFeed(t)
	cachedETag := server.downloadCalendarFeed(feedURL, "").Header().Get("ETag")

	response := server.downloadCalendarFeed(feedURL, cachedETag)

	require.Equal(t, http.StatusNotModified, response.Code)
	require.Empty(t, response.Body.String())
}

func TestDownloadCalendarFeedReturnsChangedCalendarForStaleETag(t *testing.T) {
	server, _, feedURL := newServerWithCalendarFeed(t)
	cachedETag := server.downloadCalendarFeed(feedURL, "").Header().Get("ETag")
	catalogtest.Import(t, server.db, releasetest.BuildMovie(catalogfile.Release{Kind: model.ReleaseKindTheatrical, Date: "2027-05-07"}))

	response := server.downloadCalendarFeed(feedURL, cachedETag)

	require.Equal(t, http.StatusOK, response.Code)
	require.Contains(t, response.Body.String(), "DTSTART;VALUE=DATE:20270507")
}
