// Package fakeissuer is an OpenID Connect provider for development and tests.
// It accepts any client and signs in any email address without a password.
package fakeissuer

import (
	"crypto/ed25519"
	"crypto/rand"
	"encoding/json"
	"net/http"
	"path"
	"sync"

	"github.com/go-jose/go-jose/v4"
)

// Overrides make the issuer deviate from its correct behavior.
type Overrides struct {
	// Claims replace the ID token's claims of the same name.
	Claims map[string]any
	// HasInvalidSignature signs ID tokens with a key that is not published.
	HasInvalidSignature bool
	// IsUnavailable answers every request with status 503.
	IsUnavailable bool
}

// Issuer is the provider's http.Handler.
type Issuer struct {
	url        string
	signingKey ed25519.PrivateKey

	mutex       sync.Mutex
	overrides   Overrides
	grantByCode map[string]grant
}

// New returns an Issuer to mount at issuerURL, which may have a path.
func New(issuerURL string) *Issuer {
	return &Issuer{url: issuerURL, signingKey: generateKey(), grantByCode: map[string]grant{}}
}

// SetOverrides applies overrides to all later requests.
func (i *Issuer) SetOverrides(overrides Overrides) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.overrides = overrides
}

func (i *Issuer) getOverrides() Overrides {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return i.overrides
}

// ServeHTTP routes by the last path segment, so it works under any prefix.
func (i *Issuer) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if i.getOverrides().IsUnavailable {
		w.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	switch r.Method + " " + path.Base(r.URL.Path) {
	case "GET openid-configuration":
		i.serveMetadata(w)
	case "GET keys":
		writeJSON(w, http.StatusOK, jose.JSONWebKeySet{Keys: []jose.JSONWebKey{{Key: i.signingKey.Public(), Use: "sig"}}})
	case "GET authorize":
		writePage(w, "sign-in", nil)
	case "POST authorize":
		i.serveAuthorization(w, r)
	case "POST token":
		i.serveToken(w, r)
	default:
		http.NotFound(w, r)
	}
}

func (i *Issuer) serveMetadata(w http.ResponseWriter) {
	writeJSON(w, http.StatusOK, map[string]any{
		"issuer":                                i.url,
		"authorization_endpoint":                i.url + "/authorize",
		"token_endpoint":                        i.url + "/token",
		"jwks_uri":                              i.url + "/keys",
		"response_types_supported":              []string{"code"},
		"response_modes_supported":              []string{"query", "form_post"},
		"subject_types_supported":               []string{"public"},
		"code_challenge_methods_supported":      []string{"S256"},
		"id_token_signing_alg_values_supported": []jose.SignatureAlgorithm{jose.EdDSA},
	})
}

func generateKey() ed25519.PrivateKey {
	seed := make([]byte, ed25519.SeedSize)
	rand.Read(seed)
	return ed25519.NewKeyFromSeed(seed)
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}
