package httpapi_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/dev/fakeissuer"
	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
)

// requestLinkToken creates the account of signInEmail and starts a social sign-in with that address.
func (s *oidcServer) requestLinkToken() (linkToken string, user openapi.User) {
	s.t.Helper()
	user = s.signInByEmail(signInEmail).User
	failure := decodeResponse[openapi.Error](s.t, s.postOIDCSession(s.completeAuthorization()), http.StatusConflict)
	return failure.Details["linkToken"], user
}

func (s *oidcServer) postLinkToken(email, linkToken string) *httptest.ResponseRecorder {
	s.t.Helper()
	request := s.requestEmailCode(email)
	request.LinkToken = linkToken
	return s.postEmailSession(request)
}

func TestOIDCSignInCreatesAccountWithGuestPreferencesAndNoEmail(t *testing.T) {
	server := newOIDCServer(t)
	request := server.completeAuthorization()
	request.Preferences = server.buildGuestPreferences("DE")

	user := decodeResponse[openapi.Session](t, server.postOIDCSession(request), http.StatusOK).User

	require.Equal(t, openapi.User{ID: user.ID, CreatedAt: server.clock.Now(), Region: "DE", Tier: model.TierFree}, user)
}

func TestOIDCIdentityKeepsItsAccountWhenItsEmailGetsAnother(t *testing.T) {
	server := newOIDCServer(t)
	expected := server.signInByOIDC().User
	server.signInByEmail(signInEmail)

	require.Equal(t, expected, server.signInByOIDC().User)
}

func TestOIDCSubjectAtAnotherIssuerIsAnotherAccount(t *testing.T) {
	server := newOIDCServer(t)
	firstUser := server.signInByOIDC().User
	request := server.buildSessionRequest(server.postFormCallback(url.Values{"email": {signInEmail}}))

	secondUser := decodeResponse[openapi.Session](t, server.postOIDCSession(request), http.StatusOK).User

	require.NotEqual(t, firstUser.ID, secondUser.ID)
}

func TestConcurrentFirstOIDCSignInsCreateOneAccount(t *testing.T) {
	server := newOIDCServer(t)
	var requests [12]openapi.OIDCSessionRequest
	for index := range requests {
		requests[index] = server.completeAuthorization()
	}

	var responses [len(requests)]*httptest.ResponseRecorder
	var calls sync.WaitGroup
	for index, request := range requests {
		calls.Go(func() { responses[index] = server.postOIDCSession(request) })
	}
	calls.Wait()

	for _, response := range responses {
		require.Equal(t, http.StatusOK, response.Code)
	}
	require.Equal(t, 1, server.countTableRows("users"))
}

func TestOIDCSessionRejectsMismatchedRequest(t *testing.T) {
	for name, changeRequest := range map[string]func(*openapi.OIDCSessionRequest){
		"code":         func(request *openapi.OIDCSessionRequest) { request.Code += "A" },
		"verifier":     func(request *openapi.OIDCSessionRequest) { request.CodeVerifier += "A" },
		"redirect URI": func(request *openapi.OIDCSessionRequest) { request.RedirectURI = secondAppRedirectURI },
	} {
		t.Run(name, func(t *testing.T) {
			server := newOIDCServer(t)
			request := server.completeAuthorization()
			changeRequest(&request)

			requireErrorResponse(t, server.postOIDCSession(request), http.StatusUnauthorized, apperror.SignInFailed)
		})
	}
}

func TestOIDCSessionRejectsCodeAfterSixtySeconds(t *testing.T) {
	server := newOIDCServer(t)
	request := server.completeAuthorization()
	server.clock.Advance(time.Minute)

	requireErrorResponse(t, server.postOIDCSession(request), http.StatusUnauthorized, apperror.SignInFailed)
}

func TestOIDCSessionRejectsUsedCode(t *testing.T) {
	server := newOIDCServer(t)
	request := server.completeAuthorization()
	require.Equal(t, http.StatusOK, server.postOIDCSession(request).Code)

	requireErrorResponse(t, server.postOIDCSession(request), http.StatusUnauthorized, apperror.SignInFailed)
}

func TestVerifiedEmailOfExistingAccountRequiresLink(t *testing.T) {
	for _, claimValue := range []any{true, "true"} {
		t.Run(fmt.Sprintf("%#v", claimValue), func(t *testing.T) {
			server := newOIDCServer(t)
			server.signInByEmail(signInEmail)
			server.issuer.SetOverrides(fakeissuer.Overrides{Claims: map[string]any{"email": "Sam@Example.com", "email_verified": claimValue}})

			failure := decodeResponse[openapi.Error](t, server.postOIDCSession(server.completeAuthorization()), http.StatusConflict)

			require.Equal(t, apperror.IdentityLinkRequired, failure.Code)
			require.Equal(t, signInEmail, failure.Details["email"])
			require.Zero(t, server.countTableRows("identities"))
		})
	}
}

func TestUnverifiedEmailOfExistingAccountCreatesAnotherAccount(t *testing.T) {
	for _, claimValue := range []any{false, "false", nil} {
		t.Run(fmt.Sprintf("%#v", claimValue), func(t *testing.T) {
			server := newOIDCServer(t)
			emailUser := server.signInByEmail(signInEmail).User
			server.issuer.SetOverrides(fakeissuer.Overrides{Claims: map[string]any{"email_verified": claimValue}})

			require.NotEqual(t, emailUser.ID, server.signInByOIDC().User.ID)
		})
	}
}

func TestLinkTokenWithEmailCodeLinksIdentity(t *testing.T) {
	server := newOIDCServer(t)
	linkToken, expected := server.requestLinkToken()

	response := server.postLinkToken(signInEmail, linkToken)

	require.Equal(t, expected, decodeResponse[openapi.Session](t, response, http.StatusOK).User)
	require.Equal(t, expected, server.signInByOIDC().User)
}

func TestLinkTokenWithIncorrectCodeLinksNothingAndStaysValid(t *testing.T) {
	server := newOIDCServer(t)
	linkToken, _ := server.requestLinkToken()
	incorrectCode := server.requestEmailCode(signInEmail).Code + "0"

	response := server.postEmailSession(openapi.EmailSessionRequest{Email: signInEmail, Code: incorrectCode, LinkToken: linkToken})

	requireErrorResponse(t, response, http.StatusUnauthorized, apperror.InvalidCode)
	require.Zero(t, server.countTableRows("identities"))
	require.Equal(t, http.StatusOK, server.postLinkToken(signInEmail, linkToken).Code)
}

func TestLinkTokenIsRejectedForAnotherEmail(t *testing.T) {
	server := newOIDCServer(t)
	linkToken, _ := server.requestLinkToken()

	response := server.postLinkToken("other@example.com", linkToken)

	requireErrorResponse(t, response, http.StatusUnauthorized, apperror.SignInFailed)
	require.Zero(t, server.countTableRows("identities"))
}

func TestLinkTokenExpiresAfterThirtyMinutes(t *testing.T) {
	server := newOIDCServer(t)
	linkToken, _ := server.requestLinkToken()
	server.clock.Advance(30 * time.Minute)

	requireErrorResponse(t, server.postLinkToken(signInEmail, linkToken), http.StatusUnauthorized, apperror.SignInFailed)
}

func TestUsedLinkTokenIsRejected(t *testing.T) {
	server := newOIDCServer(t)
	linkToken, _ := server.requestLinkToken()
	require.Equal(t, http.StatusOK, server.postLinkToken(signInEmail, linkToken).Code)

	requireErrorResponse(t, server.postLinkToken(signInEmail, linkToken), http.StatusUnauthorized, apperror.SignInFailed)
}

func TestCleanupDeletesOnlyExpiredSocialSignIns(t *testing.T) {
	server := newOIDCServer(t)
	for range 2 {
		server.clock.Advance(30 * time.Minute)
		server.requestLinkToken()
		server.completeAuthorization()
		server.startAuthorization(queryProviderID, appRedirectURI)
	}

	require.NoError(t, server.Services.Auth.DeleteExpiredRows(t.Context()))

	for _, tableName := range []string{"authorization_requests", "authorization_codes", "link_tokens"} {
		require.Equal(t, 1, server.countTableRows(tableName), tableName)
	}
}
