package steam

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/upstream"
)

type stubResponse struct {
	status     int
	resultCode string
	body       string
}

func (r stubResponse) ServeHTTP(writer http.ResponseWriter, _ *http.Request) {
	writer.Header().Set("X-Eresult", r.resultCode)
	writer.WriteHeader(r.status)
	_, _ = io.WriteString(writer, r.body)
}

const xmlDeclaration = `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>`

var (
	publicWishlist = stubResponse{200, "1",
		`{"response":{"items":[{"appid":620,"priority":1,"date_added":1767225600},{"appid":400,"priority":2,"date_added":1767225601}]}}`}
	emptyWishlist   = stubResponse{200, "1", `{"response":{}}`}
	privateWishlist = stubResponse{200, "15", `{"response":{}}`}

	existingProfile = stubResponse{200, "", xmlDeclaration + `<profile><steamID64>` + testSteamID + `</steamID64><steamID><![CDATA[Sam & Co]]></steamID></profile>`}
	unknownProfile  = stubResponse{200, "", xmlDeclaration + `<response><error><![CDATA[The specified profile could not be found.]]></error></response>`}

	serverError = stubResponse{503, "", "Service Unavailable"}
	htmlPage    = stubResponse{200, "", "<html><body>Maintenance</body></html>"}
)

func newLoopbackClient(t *testing.T, wishlistResponse, profileResponse stubResponse) *Client {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		switch request.RequestURI {
		case "/IWishlistService/GetWishlist/v1/?steamid=" + testSteamID:
			wishlistResponse.ServeHTTP(writer, request)
		case "/id/sample/?xml=1", "/profiles/" + testSteamID + "/?xml=1":
			profileResponse.ServeHTTP(writer, request)
		default:
			t.Errorf("unexpected request for %s", request.RequestURI)
		}
	}))
	t.Cleanup(server.Close)
	return newClient(server.URL, server.URL, upstream.Timing{AttemptTimeout: time.Minute, RetryDelay: time.Millisecond})
}

func TestGetWishlistReturnsSteamIDAndAppIDs(t *testing.T) {
	for name, profile := range map[string]Profile{"id": profileByID, "custom name": profileByName} {
		t.Run(name, func(t *testing.T) {
			client := newLoopbackClient(t, publicWishlist, existingProfile)

			actual, err := client.GetWishlist(t.Context(), profile)

			require.NoError(t, err)
			require.Equal(t, Wishlist{SteamID: testSteamID, AppIDs: []string{"620", "400"}}, actual)
		})
	}
}

func TestGetWishlistReturnsNoAppIDsForEmptyWishlist(t *testing.T) {
	client := newLoopbackClient(t, emptyWishlist, existingProfile)

	actual, err := client.GetWishlist(t.Context(), profileByID)

	require.NoError(t, err)
	require.Equal(t, Wishlist{SteamID: testSteamID}, actual)
}

func TestGetWishlistConvertsFailureResponses(t *testing.T) {
	oversizedWishlist := stubResponse{200, "1", `{"response":{"items":[` + strings.Repeat(`{"appid":1},`, 10_000) + `{"appid":1}]}}`}
	cases := map[string]struct {
		profile          Profile
		wishlistResponse stubResponse
		profileResponse  stubResponse
		expected         error
	}{
		"private by id":                  {profileByID, privateWishlist, existingProfile, ErrPrivate},
		"private by custom name":         {profileByName, privateWishlist, existingProfile, ErrPrivate},
		"private with profile page down": {profileByID, privateWishlist, serverError, ErrPrivate},
		"unknown id reported as private": {profileByID, privateWishlist, unknownProfile, ErrProfileNotFound},
		"unknown id reported as empty":   {profileByID, emptyWishlist, unknownProfile, ErrProfileNotFound},
		"unknown custom name":            {profileByName, publicWishlist, unknownProfile, ErrProfileNotFound},
		"id rejected with status 400":    {profileByID, stubResponse{400, "", "Bad Request"}, unknownProfile, ErrProfileNotFound},
		"rate limited":                   {profileByID, stubResponse{429, "84", `{"response":{}}`}, existingProfile, ErrUnavailable},
		"unknown result code":            {profileByID, stubResponse{200, "2", `{"response":{}}`}, existingProfile, ErrUnavailable},
		"wishlist status 403":            {profileByID, stubResponse{403, "", "Forbidden"}, existingProfile, ErrUnavailable},
		"wishlist status 503":            {profileByID, serverError, existingProfile, ErrUnavailable},
		"wishlist as HTML":               {profileByID, htmlPage, existingProfile, ErrUnavailable},
		"profile page status 503":        {profileByName, publicWishlist, serverError, ErrUnavailable},
		"profile page as HTML":           {profileByName, publicWishlist, htmlPage, ErrUnavailable},
		"more than 10000 games":          {profileByID, oversizedWishlist, existingProfile, ErrTooLarge},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			client := newLoopbackClient(t, testCase.wishlistResponse, testCase.profileResponse)

			_, err := client.GetWishlist(t.Context(), testCase.profile)

			require.ErrorIs(t, err, testCase.expected)
		})
	}
}
