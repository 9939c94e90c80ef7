package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"dueout.app/server/dev/fakeissuer"
	"dueout.app/server/internal/app"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/openapi"
)

const (
	queryProviderID    = "query"
	formPostProviderID = "form-post"

	appRedirectURI       = "dueout://sign-in"
	secondAppRedirectURI = "https://app.example.com/sign-in?source=oidc"
	appState             = "state with & and é"
	appCodeVerifier      = "0123456789-0123456789-0123456789-0123456789"
)

// oidcServer is a signInServer with two providers. Its methods act as the app and its browser.
type oidcServer struct {
	*signInServer
	issuer         *fakeissuer.Issuer
	formPostIssuer *fakeissuer.Issuer
}

func newOIDCServer(t *testing.T) *oidcServer {
	t.Helper()
	issuer, issuerURL := startIssuer(t)
	formPostIssuer, formPostIssuerURL := startIssuer(t)
	server := newSignInServer(t, func(settings *config.Server, _ *app.Dependencies) {
		settings.OIDCRedirectURIs = []string{appRedirectURI, secondAppRedirectURI}
		settings.OIDCProviders = []config.OIDCProvider{
			{ID: queryProviderID, Name: "Query", IssuerURL: issuerURL, ClientID: "dueout", ClientSecret: "secret"},
			{ID: formPostProviderID, Name: "Form", IssuerURL: formPostIssuerURL, ClientID: "dueout", ResponseMode: "form_post"},
		}
	})
	return &oidcServer{signInServer: server, issuer: issuer, formPostIssuer: formPostIssuer}
}

func startIssuer(t *testing.T) (issuer *fakeissuer.Issuer, issuerURL string) {
	t.Helper()
	router := http.NewServeMux()
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	issuerURL = server.URL + "/issuer"
	issuer = fakeissuer.New(issuerURL)
	router.Handle("/issuer/", issuer)
	return issuer, issuerURL
}

func (s *oidcServer) openURL(target string) *httptest.ResponseRecorder {
	return s.sendJSON(http.MethodGet, target, guestToken, nil)
}

func (s *oidcServer) buildFormRequest(target string, form url.Values) *http.Request {
	request := httptest.NewRequestWithContext(s.t.Context(), http.MethodPost, target, strings.NewReader(form.Encode()))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return request
}

func (s *oidcServer) requireRedirect(response *httptest.ResponseRecorder, expectedStatus int) *url.URL {
	s.t.Helper()
	require.Equal(s.t, expectedStatus, response.Code, response.Body.String())
	location, err := url.Parse(response.Header().Get("Location"))
	require.NoError(s.t, err)
	return location
}

func (s *oidcServer) requireAppError(response *httptest.ResponseRecorder, expectedStatus int, expectedError string) {
	s.t.Helper()
	expectedURL := appRedirectURI + "?" + url.Values{"error": {expectedError}, "state": {appState}}.Encode()
	require.Equal(s.t, expectedURL, s.requireRedirect(response, expectedStatus).String())
}

func (s *oidcServer) startAuthorization(providerID, redirectURI string) *httptest.ResponseRecorder {
	return s.openURL("/auth/oidc/" + providerID + "/authorize?" + url.Values{
		"client_id":             {"dueout"},
		"response_type":         {"code"},
		"state":                 {appState},
		"code_challenge":        {oauth2.S256ChallengeFromVerifier(appCodeVerifier)},
		"code_challenge_method": {"S256"},
		"redirect_uri":          {redirectURI},
	}.Encode())
}

// submitIssuerForm follows the redirect of authorization and submits the issuer's form.
func (s *oidcServer) submitIssuerForm(issuer http.Handler, authorization *httptest.ResponseRecorder, form url.Values) *httptest.ResponseRecorder {
	s.t.Helper()
	response := httptest.NewRecorder()
	issuer.ServeHTTP(response, s.buildFormRequest(s.requireRedirect(authorization, http.StatusFound).String(), form))
	return response
}

func (s *oidcServer) requestCallbackURL(redirectURI string) string {
	s.t.Helper()
	response := s.submitIssuerForm(s.issuer, s.startAuthorization(queryProviderID, redirectURI), url.Values{"email": {signInEmail}})
	return s.requireRedirect(response, http.StatusSeeOther).String()
}

func (s *oidcServer) buildSessionRequest(callbackResponse *httptest.ResponseRecorder) openapi.OIDCSessionRequest {
	s.t.Helper()
	code := s.requireRedirect(callbackResponse, http.StatusSeeOther).Query().Get("code")
	require.NotEmpty(s.t, code)
	return openapi.OIDCSessionRequest{Code: code, CodeVerifier: appCodeVerifier, RedirectURI: appRedirectURI}
}

// completeAuthorization runs the browser's part of a sign-in as signInEmail.
func (s *oidcServer) completeAuthorization() openapi.OIDCSessionRequest {
	s.t.Helper()
	return s.buildSessionRequest(s.openURL(s.requestCallbackURL(appRedirectURI)))
}

func (s *oidcServer) postOIDCSession(request openapi.OIDCSessionRequest) *httptest.ResponseRecorder {
	return s.sendJSON(http.MethodPost, "/auth/oidc/session", guestToken, request)
}

func (s *oidcServer) signInByOIDC() openapi.Session {
	s.t.Helper()
	return decodeResponse[openapi.Session](s.t, s.postOIDCSession(s.completeAuthorization()), http.StatusOK)
}

func (s *oidcServer) countTableRows(tableName string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.db.Table(tableName).Count(&rowCount).Error)
	return int(rowCount)
}
