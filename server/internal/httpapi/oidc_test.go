package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"dueout.app/server/dev/fakeissuer"
	"dueout.app/server/internal/apperror"
)

var hiddenInputPattern = regexp.MustCompile(`type="hidden" name="(\w+)" value="(\w+)"`)

// postFormCallback submits issuerForm at the form_post provider and posts the fields of its response page.
func (s *oidcServer) postFormCallback(issuerForm url.Values) *httptest.ResponseRecorder {
	s.t.Helper()
	page := s.submitIssuerForm(s.formPostIssuer, s.startAuthorization(formPostProviderID, appRedirectURI), issuerForm)
	// Providers add fields that the API does not declare.
	fields := url.Values{"user": {`{"email":"sam@example.com"}`}}
	for _, match := range hiddenInputPattern.FindAllStringSubmatch(page.Body.String(), -1) {
		fields.Set(match[1], match[2])
	}
	return s.sendRequest(s.buildFormRequest("/auth/oidc/form-post/callback", fields))
}

func TestConfigListsNoProvidersByDefault(t *testing.T) {
	response := newTestServer(t).sendJSON(http.MethodGet, "/config", guestToken, nil)

	require.JSONEq(t, `{"signInProviders":[]}`, response.Body.String())
}

func TestConfigListsIDAndNameOfEachProvider(t *testing.T) {
	response := newOIDCServer(t).openURL("/config")

	require.JSONEq(t, `{"signInProviders":[{"id":"query","name":"Query"},{"id":"form-post","name":"Form"}]}`, response.Body.String())
}

func TestOIDCAuthorizationSendsServerParametersToProvider(t *testing.T) {
	server := newOIDCServer(t)

	response := server.startAuthorization(queryProviderID, appRedirectURI)

	query := server.requireRedirect(response, http.StatusFound).Query()
	require.Equal(t, "https://api.example.com/auth/oidc/query/callback", query.Get("redirect_uri"))
	require.Equal(t, "openid email", query.Get("scope"))
	require.Equal(t, "S256", query.Get("code_challenge_method"))
	require.NotEqual(t, oauth2.S256ChallengeFromVerifier(appCodeVerifier), query.Get("code_challenge"))
	require.NotEqual(t, appState, query.Get("state"))
	require.NotEmpty(t, query.Get("nonce"))
}

func TestOIDCAuthorizationRejectsUnlistedRedirectURI(t *testing.T) {
	server := newOIDCServer(t)

	for _, redirectURI := range []string{"other://sign-in", appRedirectURI + "/", appRedirectURI + ".example.com", appRedirectURI + "?a=b"} {
		response := server.startAuthorization(queryProviderID, redirectURI)

		requireErrorResponse(t, response, http.StatusBadRequest, apperror.InvalidRedirectURI)
	}
}

func TestOIDCAuthorizationRejectsUnknownProvider(t *testing.T) {
	response := newOIDCServer(t).startAuthorization("unknown", appRedirectURI)

	requireErrorResponse(t, response, http.StatusNotFound, apperror.NotFound)
}

func TestOIDCAuthorizationReturnsToAppWhenDiscoveryFails(t *testing.T) {
	server := newOIDCServer(t)
	server.issuer.SetOverrides(fakeissuer.Overrides{IsUnavailable: true})

	response := server.startAuthorization(queryProviderID, appRedirectURI)

	server.requireAppError(response, http.StatusFound, "temporarily_unavailable")
}

func TestOIDCDiscoveryIsRetriedAfterFailure(t *testing.T) {
	server := newOIDCServer(t)
	server.issuer.SetOverrides(fakeissuer.Overrides{IsUnavailable: true})
	server.startAuthorization(queryProviderID, appRedirectURI)
	server.issuer.SetOverrides(fakeissuer.Overrides{})

	require.NotEmpty(t, server.signInByOIDC().Token)
}

func TestOIDCCallbackAddsCodeAndAppStateToRedirectURI(t *testing.T) {
	server := newOIDCServer(t)

	response := server.openURL(server.requestCallbackURL(secondAppRedirectURI))

	location := server.requireRedirect(response, http.StatusSeeOther)
	require.Regexp(t, "^"+regexp.QuoteMeta(secondAppRedirectURI)+`&code=\w{26}&`, location.String())
	require.Equal(t, appState, location.Query().Get("state"))
}

func TestOIDCCallbackRejectsInvalidTokenResponse(t *testing.T) {
	for name, overrides := range map[string]fakeissuer.Overrides{
		"wrong signature": {HasInvalidSignature: true},
		"wrong issuer":    {Claims: map[string]any{"iss": "https://other.example.com"}},
		"wrong audience":  {Claims: map[string]any{"aud": "other-client"}},
		"wrong nonce":     {Claims: map[string]any{"nonce": "other-nonce"}},
		"no nonce":        {Claims: map[string]any{"nonce": nil}},
		"expired":         {Claims: map[string]any{"exp": time.Now().Add(-time.Minute).Unix()}},
		"no subject":      {Claims: map[string]any{"sub": ""}},
		"long subject":    {Claims: map[string]any{"sub": strings.Repeat("a", 256)}},
		"status 503":      {IsUnavailable: true},
	} {
		t.Run(name, func(t *testing.T) {
			server := newOIDCServer(t)
			callbackURL := server.requestCallbackURL(appRedirectURI)
			server.issuer.SetOverrides(overrides)

			server.requireAppError(server.openURL(callbackURL), http.StatusSeeOther, "server_error")
		})
	}
}

func TestOIDCCallbackReportsRefusalToApp(t *testing.T) {
	server := newOIDCServer(t)
	refusal := server.submitIssuerForm(server.issuer, server.startAuthorization(queryProviderID, appRedirectURI), url.Values{"decision": {"cancel"}})

	response := server.openURL(server.requireRedirect(refusal, http.StatusSeeOther).String())

	server.requireAppError(response, http.StatusSeeOther, "access_denied")
}

func TestOIDCCallbackRejectsAuthorizationAfterTenMinutes(t *testing.T) {
	server := newOIDCServer(t)
	callbackURL := server.requestCallbackURL(appRedirectURI)
	server.clock.Advance(10 * time.Minute)

	server.requireAppError(server.openURL(callbackURL), http.StatusSeeOther, "server_error")
}

func TestOIDCCallbackRejectsUsedState(t *testing.T) {
	server := newOIDCServer(t)
	callbackURL := server.requestCallbackURL(appRedirectURI)
	server.openURL(callbackURL)

	requireErrorResponse(t, server.openURL(callbackURL), http.StatusUnauthorized, apperror.SignInFailed)
}

func TestOIDCCallbackRejectsStateOfAnotherProvider(t *testing.T) {
	server := newOIDCServer(t)
	callbackURL := strings.Replace(server.requestCallbackURL(appRedirectURI), queryProviderID, formPostProviderID, 1)

	requireErrorResponse(t, server.openURL(callbackURL), http.StatusUnauthorized, apperror.SignInFailed)
}

func TestOIDCFormCallbackYieldsValidCode(t *testing.T) {
	server := newOIDCServer(t)

	response := server.postFormCallback(url.Values{"email": {signInEmail}})

	require.Equal(t, http.StatusOK, server.postOIDCSession(server.buildSessionRequest(response)).Code)
}

func TestOIDCFormCallbackReportsRefusalToApp(t *testing.T) {
	server := newOIDCServer(t)

	response := server.postFormCallback(url.Values{"decision": {"cancel"}})

	server.requireAppError(response, http.StatusSeeOther, "access_denied")
}
