package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"

	"dueout.app/server/internal/config"
	"dueout.app/server/internal/model"
)

const (
	providerRequestTimeout = 5 * time.Second
	maxSubjectBytes        = 255
)

// go-oidc fetches signing keys outside the request's context, so the client needs its own timeout.
var providerHTTPClient = &http.Client{Timeout: providerRequestTimeout}

// Provider is a configured OpenID Connect provider.
type Provider struct {
	ID   string
	Name string

	settings     config.OIDCProvider
	callbackURL  string
	cachedClient atomic.Pointer[providerClient]
}

type providerClient struct {
	oauthConfig *oauth2.Config
	verifier    *oidc.IDTokenVerifier
}

type identityClaims struct {
	Subject string `json:"sub"`
	Email   string `json:"email"`
	// EmailVerified is a boolean, or a string at some providers.
	EmailVerified any `json:"email_verified"`
}

func (c identityClaims) getVerifiedEmail() (email string, isVerified bool) {
	email, err := NormalizeEmail(c.Email)
	return email, err == nil && (c.EmailVerified == true || c.EmailVerified == "true")
}

func newProvider(settings config.OIDCProvider, publicURL string) *Provider {
	return &Provider{
		ID:          settings.ID,
		Name:        settings.Name,
		settings:    settings,
		callbackURL: publicURL + "/auth/oidc/" + settings.ID + "/callback",
	}
}

// loadClient runs discovery on first use, and again after a failure.
func (p *Provider) loadClient(ctx context.Context) (*providerClient, error) {
	if client := p.cachedClient.Load(); client != nil {
		return client, nil
	}
	metadata, err := oidc.NewProvider(oidc.ClientContext(ctx, providerHTTPClient), p.settings.IssuerURL)
	if err != nil {
		return nil, fmt.Errorf("discover provider: %w", err)
	}
	client := &providerClient{
		oauthConfig: &oauth2.Config{
			ClientID:     p.settings.ClientID,
			ClientSecret: p.settings.ClientSecret,
			Endpoint:     metadata.Endpoint(),
			RedirectURL:  p.callbackURL,
			Scopes:       []string{oidc.ScopeOpenID, "email"},
		},
		verifier: metadata.Verifier(&oidc.Config{ClientID: p.settings.ClientID}),
	}
	p.cachedClient.Store(client)
	return client, nil
}

func (p *Provider) buildAuthorizationURL(ctx context.Context, state string, request model.AuthorizationRequest) (string, error) {
	client, err := p.loadClient(ctx)
	if err != nil {
		return "", err
	}
	options := []oauth2.AuthCodeOption{oidc.Nonce(request.Nonce), oauth2.S256ChallengeOption(request.CodeVerifier)}
	if p.settings.ResponseMode != "" {
		options = append(options, oauth2.SetAuthURLParam("response_mode", p.settings.ResponseMode))
	}
	return client.oauthConfig.AuthCodeURL(state, options...), nil
}

// exchangeCode redeems the provider's code and returns the claims of the verified ID token.
func (p *Provider) exchangeCode(ctx context.Context, code string, request model.AuthorizationRequest) (identityClaims, error) {
	client, err := p.loadClient(ctx)
	if err != nil {
		return identityClaims{}, err
	}
	token, err := client.oauthConfig.Exchange(oidc.ClientContext(ctx, providerHTTPClient), code, oauth2.VerifierOption(request.CodeVerifier))
	if responseError, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		// The text of a RetrieveError holds the response body, which can repeat code.
		return identityClaims{}, fmt.Errorf("exchange code: status %d, error %q", responseError.Response.StatusCode, responseError.ErrorCode)
	}
	if err != nil {
		return identityClaims{}, fmt.Errorf("exchange code: %w", err)
	}
	rawIDToken, _ := token.Extra("id_token").(string)
	return client.verifyIDToken(ctx, rawIDToken, request.Nonce)
}

func (c *providerClient) verifyIDToken(ctx context.Context, rawIDToken, expectedNonce string) (identityClaims, error) {
	idToken, err := c.verifier.Verify(ctx, rawIDToken)
	if err != nil {
		return identityClaims{}, fmt.Errorf("verify ID token: %w", err)
	}
	if idToken.Nonce != expectedNonce {
		return identityClaims{}, errors.New("verify ID token: nonce differs from the authorization request")
	}
	if idToken.Subject == "" || len(idToken.Subject) > maxSubjectBytes {
		return identityClaims{}, fmt.Errorf("verify ID token: sub has %d bytes, expected 1 to %d", len(idToken.Subject), maxSubjectBytes)
	}
	var claims identityClaims
	if err := idToken.Claims(&claims); err != nil {
		return identityClaims{}, fmt.Errorf("decode ID token claims: %w", err)
	}
	return claims, nil
}
