package fakeissuer

import (
	"crypto/rand"
	"maps"
	"net/http"
	"strings"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/go-jose/go-jose/v4/jwt"
	"github.com/google/uuid"
	"golang.org/x/oauth2"
)

const idTokenLifetime = 5 * time.Minute

func (i *Issuer) serveToken(w http.ResponseWriter, r *http.Request) {
	approved, isFound := i.consumeGrant(r.FormValue("code"))
	codeChallenge := oauth2.S256ChallengeFromVerifier(r.FormValue("code_verifier"))
	if !isFound || approved.codeChallenge != codeChallenge || approved.redirectURI != r.FormValue("redirect_uri") {
		writeJSON(w, http.StatusBadRequest, map[string]string{"error": "invalid_grant"})
		return
	}
	idToken, err := i.signIDToken(approved)
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	writeJSON(w, http.StatusOK, map[string]string{"access_token": rand.Text(), "token_type": "Bearer", "id_token": idToken})
}

func (i *Issuer) signIDToken(approved grant) (string, error) {
	now, overrides := time.Now(), i.getOverrides()
	claims := map[string]any{
		"iss":            i.url,
		"sub":            uuid.NewSHA1(uuid.NameSpaceURL, []byte("mailto:"+strings.ToLower(approved.email))).String(),
		"aud":            approved.clientID,
		"iat":            now.Unix(),
		"exp":            now.Add(idTokenLifetime).Unix(),
		"nonce":          approved.nonce,
		"email":          approved.email,
		"email_verified": true,
	}
	maps.Copy(claims, overrides.Claims)

	key := i.signingKey
	if overrides.HasInvalidSignature {
		key = generateKey()
	}
	signer, err := jose.NewSigner(jose.SigningKey{Algorithm: jose.EdDSA, Key: key}, nil)
	if err != nil {
		return "", err
	}
	return jwt.Signed(signer).Claims(claims).Serialize()
}
