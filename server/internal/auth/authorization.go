package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"slices"
	"strings"
	"time"

	"golang.org/x/oauth2"
	"gorm.io/gorm"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
)

const (
	authorizationRequestLifetime = 10 * time.Minute
	authorizationCodeLifetime    = time.Minute
)

// The values of `error` in a redirect to the app, from RFC 6749 section 4.1.2.1.
const (
	oauthAccessDenied           = "access_denied"
	oauthServerError            = "server_error"
	oauthTemporarilyUnavailable = "temporarily_unavailable"
)

// refusalErrors are what providers send when the user declines. The second is Apple's.
var refusalErrors = []string{oauthAccessDenied, "user_cancelled_authorize"}

// AppAuthorization holds the parameters with which the app starts a social sign-in.
type AppAuthorization struct {
	State         string
	CodeChallenge string
	RedirectURI   string
}

// ProviderCallback holds the parameters of the provider's response.
type ProviderCallback struct {
	State string
	Code  string
	Error string
}

// ListProviders returns the providers in the order of their configuration.
func (s *Service) ListProviders() []*Provider {
	return s.providers
}

// StartAuthorization returns the browser's next URL: the provider's, or the app's with `error`.
// It fails only when the request cannot be trusted with a redirect.
func (s *Service) StartAuthorization(ctx context.Context, providerID string, app AppAuthorization) (string, error) {
	provider, err := s.findProvider(providerID)
	if err != nil {
		return "", err
	}
	if !slices.Contains(s.redirectURIs, app.RedirectURI) {
		return "", apperror.New(apperror.InvalidRedirectURI, "redirect_uri %q is not in OIDC_REDIRECT_URIS", app.RedirectURI)
	}
	state := rand.Text()
	request := model.AuthorizationRequest{
		StateHash:        hashSecret(state),
		ProviderID:       provider.ID,
		Nonce:            rand.Text(),
		CodeVerifier:     oauth2.GenerateVerifier(),
		AppState:         app.State,
		AppCodeChallenge: app.CodeChallenge,
		AppRedirectURI:   app.RedirectURI,
		ExpiresAt:        s.now().Add(authorizationRequestLifetime),
	}
	providerURL, err := provider.buildAuthorizationURL(ctx, state, request)
	if err != nil {
		return reportFailure(ctx, request, oauthTemporarilyUnavailable, err), nil
	}
	if err := s.db.WithContext(ctx).Create(&request).Error; err != nil {
		return reportFailure(ctx, request, oauthServerError, err), nil
	}
	return providerURL, nil
}

// CompleteAuthorization verifies the provider's response and returns the app's URL with `code` or `error`.
// It fails only when callback.State leads to no request, which leaves the app's URL unknown.
func (s *Service) CompleteAuthorization(ctx context.Context, providerID string, callback ProviderCallback) (string, error) {
	provider, err := s.findProvider(providerID)
	if err != nil {
		return "", err
	}
	request, err := consumeRow[model.AuthorizationRequest](ctx, s.db, "state_hash = ? AND provider_id = ?", hashSecret(callback.State), provider.ID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return "", apperror.New(apperror.SignInFailed, "state is unknown, expired or used")
	}
	if err != nil {
		return "", fmt.Errorf("consume authorization request: %w", err)
	}
	if slices.Contains(refusalErrors, callback.Error) {
		return buildAppURL(request, "error", oauthAccessDenied), nil
	}
	code, err := s.issueAuthorizationCode(ctx, provider, request, callback)
	if err != nil {
		return reportFailure(ctx, request, oauthServerError, err), nil
	}
	return buildAppURL(request, "code", code), nil
}

func (s *Service) issueAuthorizationCode(
	ctx context.Context, provider *Provider, request model.AuthorizationRequest, callback ProviderCallback,
) (string, error) {
	if callback.Error != "" {
		return "", fmt.Errorf("the provider returned error %.64q", callback.Error)
	}
	if !request.ExpiresAt.After(s.now()) {
		return "", fmt.Errorf("the authorization request is older than %s", authorizationRequestLifetime)
	}
	claims, err := provider.exchangeCode(ctx, callback.Code, request)
	if err != nil {
		return "", err
	}
	emailOwnerID, err := s.findEmailOwnerID(ctx, claims)
	if err != nil {
		return "", err
	}
	code := rand.Text()
	err = s.db.WithContext(ctx).Create(&model.AuthorizationCode{
		CodeHash:         hashSecret(code),
		Issuer:           provider.settings.IssuerURL,
		Subject:          claims.Subject,
		EmailOwnerID:     emailOwnerID,
		AppCodeChallenge: request.AppCodeChallenge,
		AppRedirectURI:   request.AppRedirectURI,
		ExpiresAt:        s.now().Add(authorizationCodeLifetime),
	}).Error
	if err != nil {
		return "", fmt.Errorf("create authorization code: %w", err)
	}
	return code, nil
}

// consumeAuthorizationCode allows one attempt: a mismatch uses the code up too.
func (s *Service) consumeAuthorizationCode(ctx context.Context, request OIDCSignIn) (model.AuthorizationCode, error) {
	code, err := consumeRow[model.AuthorizationCode](ctx, s.db, "code_hash = ? AND expires_at > ?", hashSecret(request.Code), s.now())
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return code, apperror.New(apperror.SignInFailed, "code is unknown, expired or used")
	case err != nil:
		return code, fmt.Errorf("consume authorization code: %w", err)
	case oauth2.S256ChallengeFromVerifier(request.CodeVerifier) != code.AppCodeChallenge:
		return code, apperror.New(apperror.SignInFailed, "codeVerifier does not match the authorization's code_challenge")
	case request.RedirectURI != code.AppRedirectURI:
		return code, apperror.New(apperror.SignInFailed, "redirectUri does not match the authorization's redirect_uri")
	}
	return code, nil
}

func (s *Service) findProvider(providerID string) (*Provider, error) {
	for _, provider := range s.providers {
		if provider.ID == providerID {
			return provider, nil
		}
	}
	return nil, apperror.New(apperror.NotFound, "sign-in provider %q is not configured", providerID)
}

// reportFailure logs cause and returns the app's URL with oauthError.
func reportFailure(ctx context.Context, request model.AuthorizationRequest, oauthError string, cause error) string {
	slog.WarnContext(ctx, "social sign-in failed", "provider", request.ProviderID, "error", cause)
	return buildAppURL(request, "error", oauthError)
}

func buildAppURL(request model.AuthorizationRequest, parameterName, value string) string {
	separator := "?"
	if strings.Contains(request.AppRedirectURI, "?") {
		separator = "&"
	}
	return request.AppRedirectURI + separator + url.Values{"state": {request.AppState}, parameterName: {value}}.Encode()
}
