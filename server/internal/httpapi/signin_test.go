package httpapi_test

import (
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/dev/fakemail"
	"dueout.app/server/internal/app"
	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/auth"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
)

const signInEmail = "sam@example.com"

// signInServer is a testServer that records its mail.
type signInServer struct {
	*testServer
	mailSender *fakemail.Sender
}

func newSignInServer(t *testing.T, options ...serverOption) *signInServer {
	t.Helper()
	mailSender := fakemail.NewSender()
	setMailSender := func(_ *config.Server, dependencies *app.Dependencies) { dependencies.MailSender = mailSender }
	return &signInServer{testServer: newTestServer(t, append([]serverOption{setMailSender}, options...)...), mailSender: mailSender}
}

func (s *signInServer) postEmailCode(email string) *httptest.ResponseRecorder {
	return s.sendJSON(http.MethodPost, "/auth/email/code", guestToken, openapi.EmailCodeRequest{Email: email})
}

func (s *signInServer) postEmailSession(request openapi.EmailSessionRequest) *httptest.ResponseRecorder {
	return s.sendJSON(http.MethodPost, "/auth/email/session", guestToken, request)
}

// requestEmailCode returns the session request for a newly mailed code.
func (s *signInServer) requestEmailCode(email string) openapi.EmailSessionRequest {
	s.t.Helper()
	require.Equal(s.t, http.StatusNoContent, s.postEmailCode(email).Code)
	code, _ := s.mailSender.GetLatestCode(email)
	return openapi.EmailSessionRequest{Email: email, Code: code}
}

func (s *signInServer) signInByEmail(email string) openapi.Session {
	s.t.Helper()
	return decodeResponse[openapi.Session](s.t, s.postEmailSession(s.requestEmailCode(email)), http.StatusOK)
}

func (s *signInServer) buildGuestPreferences(region string) *openapi.Preferences {
	return &openapi.Preferences{Region: region, FeedTypes: model.MediaTypes, NotifyTypes: model.MediaTypes, UpdatedAt: s.clock.Now()}
}

func TestEmailSignInCreatesFreeAccountWithGuestPreferences(t *testing.T) {
	server := newSignInServer(t)
	request := server.requestEmailCode(signInEmail)
	request.Preferences = server.buildGuestPreferences("GB")

	session := decodeResponse[openapi.Session](t, server.postEmailSession(request), http.StatusOK)

	expected := openapi.User{ID: session.User.ID, Email: signInEmail, CreatedAt: server.clock.Now(), Region: "GB", Tier: model.TierFree}
	require.Equal(t, expected, session.User)
	require.Equal(t, server.clock.Now(), session.ServerTime)
}

func TestEmailSignInTokenAuthorizesMemberRoutes(t *testing.T) {
	server := newSignInServer(t)
	session := server.signInByEmail(signInEmail)

	response := server.sendJSON(http.MethodGet, "/sync", session.Token, nil)

	require.Equal(t, session.User, decodeResponse[openapi.SyncResult](t, response, http.StatusOK).User)
}

func TestEmailSignInAcceptsAddressAndCodeAsTyped(t *testing.T) {
	server := newSignInServer(t)
	expected := server.signInByEmail(signInEmail).User
	request := server.requestEmailCode(" Sam@Example.COM ")
	request.Code = request.Code[:3] + " " + request.Code[3:]

	session := decodeResponse[openapi.Session](t, server.postEmailSession(request), http.StatusOK)

	require.Equal(t, expected, session.User)
}

func TestEmailSignInRejectsUsedCode(t *testing.T) {
	server := newSignInServer(t)
	request := server.requestEmailCode(signInEmail)
	require.Equal(t, http.StatusOK, server.postEmailSession(request).Code)

	response := server.postEmailSession(request)

	requireErrorResponse(t, response, http.StatusUnauthorized, apperror.InvalidCode)
}

func TestEmailCodeResponseDoesNotRevealAccount(t *testing.T) {
	server := newSignInServer(t)
	server.signInByEmail(signInEmail)

	require.Equal(t, server.postEmailCode("unknown@example.com"), server.postEmailCode(signInEmail))
}

func TestIncorrectCodeResponseDoesNotRevealAccount(t *testing.T) {
	server := newSignInServer(t)
	server.signInByEmail(signInEmail)

	unknownResponse := server.postEmailSession(openapi.EmailSessionRequest{Email: "unknown@example.com", Code: "123456"})
	memberResponse := server.postEmailSession(openapi.EmailSessionRequest{Email: signInEmail, Code: "123456"})

	require.Equal(t, unknownResponse, memberResponse)
}

func TestEmailCodeRejectsInvalidAddress(t *testing.T) {
	response := newSignInServer(t).postEmailCode("sam@example")

	requireErrorResponse(t, response, http.StatusBadRequest, apperror.InvalidEmail)
}

func TestEmailCodesAreLimitedPerIPAddress(t *testing.T) {
	server := newSignInServer(t, func(settings *config.Server, _ *app.Dependencies) { settings.SignInRateLimitPerHour = 2 })
	server.requestEmailCode("first@example.com")
	server.requestEmailCode("second@example.com")

	response := server.postEmailCode(signInEmail)

	requireErrorResponse(t, response, http.StatusTooManyRequests, apperror.RateLimited)
	_, isSent := server.mailSender.GetLatestCode(signInEmail)
	require.False(t, isSent)
}

func TestEmailCodeReportsSMTPServerThatClosesConnection(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	go func() {
		if connection, err := listener.Accept(); err == nil {
			_ = connection.Close()
		}
	}()
	sender, err := auth.NewSMTPSender("smtp://"+listener.Addr().String(), "sign-in@example.com")
	require.NoError(t, err)
	server := newSignInServer(t, func(_ *config.Server, dependencies *app.Dependencies) { dependencies.MailSender = sender })

	response := server.postEmailCode(signInEmail)

	requireErrorResponse(t, response, http.StatusServiceUnavailable, apperror.MailUnavailable)
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	server := newSignInServer(t)
	revokedToken, otherToken := server.signInByEmail(signInEmail).Token, server.signInByEmail(signInEmail).Token

	response := server.sendJSON(http.MethodDelete, "/auth/session", revokedToken, nil)

	require.Equal(t, http.StatusNoContent, response.Code)
	require.Equal(t, http.StatusUnauthorized, server.sendJSON(http.MethodGet, "/sync", revokedToken, nil).Code)
	require.Equal(t, http.StatusOK, server.sendJSON(http.MethodGet, "/sync", otherToken, nil).Code)
}
