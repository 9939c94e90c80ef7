package model

import "time"

// Identity is a user's account at an OpenID Connect provider.
type Identity struct {
	Issuer  string `gorm:"primaryKey"`
	Subject string `gorm:"primaryKey"`
	UserID  string
}

// AuthorizationRequest is a social sign-in that awaits the provider's callback.
// The App fields come from the app; the others are the server's own values toward the provider.
type AuthorizationRequest struct {
	StateHash        []byte
	ProviderID       string
	Nonce            string
	CodeVerifier     string
	AppState         string
	AppCodeChallenge string
	AppRedirectURI   string
	ExpiresAt        time.Time
}

// AuthorizationCode is a verified identity that the app has yet to exchange for a session.
type AuthorizationCode struct {
	CodeHash []byte
	Issuer   string
	Subject  string
	// EmailOwnerID is the user whose address equals the identity's verified email, if there is one.
	EmailOwnerID     *string
	AppCodeChallenge string
	AppRedirectURI   string
	ExpiresAt        time.Time
}

// LinkToken adds an identity to an existing user who then signs in with an emailed code.
type LinkToken struct {
	TokenHash []byte
	Issuer    string
	Subject   string
	UserID    string
	ExpiresAt time.Time
}
