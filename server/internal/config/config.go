// Package config reads and validates the environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/url"
	"regexp"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Database is the configuration of every command that uses MySQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server is the configuration of `dueout serve`.
type Server struct {
	Database
	HTTPAddress            string         `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	PublicURL              string         `env:"PUBLIC_URL,notEmpty"`
	SMTPURL                string         `env:"SMTP_URL,notEmpty"`
	MailFrom               string         `env:"MAIL_FROM,notEmpty"`
	PushWebhookURL         string         `env:"PUSH_WEBHOOK_URL"`
	TrustedProxies         []string       `env:"TRUSTED_PROXIES"`
	RateLimitPerMinute     uint64         `env:"RATE_LIMIT_PER_MINUTE" envDefault:"3000"`
	SignInRateLimitPerHour uint64         `env:"SIGN_IN_RATE_LIMIT_PER_HOUR" envDefault:"60"`
	OIDCProviders          []OIDCProvider `envPrefix:"OIDC_"`
	OIDCRedirectURIs       []string       `env:"OIDC_REDIRECT_URIS" envDefault:"dueout://sign-in"`
}

// OIDCProvider is read from OIDC_0_ID, OIDC_0_NAME and so on.
type OIDCProvider struct {
	ID           string `env:"ID,notEmpty"`
	Name         string `env:"NAME,notEmpty"`
	IssuerURL    string `env:"ISSUER_URL,notEmpty"`
	ClientID     string `env:"CLIENT_ID,notEmpty"`
	ClientSecret string `env:"CLIENT_SECRET"`
	// ResponseMode is form_post for providers that require it, otherwise empty.
	ResponseMode string `env:"RESPONSE_MODE"`
}

var providerIDPattern = regexp.MustCompile(`^[a-z0-9-]{1,32}$`)

// LoadDatabase reads the configuration of a command that needs only MySQL.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// LoadServer reads the server's configuration and reports every invalid variable.
func LoadServer() (Server, error) {
	server, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	server.PublicURL = strings.TrimRight(server.PublicURL, "/")
	trimEntries(server.TrustedProxies)
	trimEntries(server.OIDCRedirectURIs)
	return server, server.validate()
}

func (s Server) validate() error {
	errs := []error{validateHTTPURL("PUBLIC_URL", s.PublicURL)}
	if _, _, err := net.SplitHostPort(s.HTTPAddress); err != nil {
		errs = append(errs, fmt.Errorf("invalid HTTP_ADDR %q: expected host:port", s.HTTPAddress))
	}
	if s.PushWebhookURL != "" {
		errs = append(errs, validateHTTPURL("PUSH_WEBHOOK_URL", s.PushWebhookURL))
	}
	if s.RateLimitPerMinute == 0 || s.SignInRateLimitPerHour == 0 {
		errs = append(errs, errors.New("RATE_LIMIT_PER_MINUTE and SIGN_IN_RATE_LIMIT_PER_HOUR must be at least 1"))
	}
	return errors.Join(append(errs, validateProviders(s.OIDCProviders))...)
}

func validateProviders(providers []OIDCProvider) error {
	var errs []error
	usedIDs := map[string]bool{}
	for index, provider := range providers {
		if usedIDs[provider.ID] {
			errs = append(errs, fmt.Errorf("invalid OIDC_%d_ID %q: another provider has this id", index, provider.ID))
		}
		usedIDs[provider.ID] = true
		if provider.ResponseMode != "" && provider.ResponseMode != "form_post" {
			errs = append(errs, fmt.Errorf("invalid OIDC_%d_RESPONSE_MODE %q: expected form_post or no value", index, provider.ResponseMode))
		}
		if !providerIDPattern.MatchString(provider.ID) {
			errs = append(errs, fmt.Errorf("invalid OIDC_%d_ID %q: expected 1 to 32 lower-case letters, digits or -", index, provider.ID))
		}
		errs = append(errs, validateHTTPURL(fmt.Sprintf("OIDC_%d_ISSUER_URL", index), provider.IssuerURL))
	}
	return errors.Join(errs...)
}

// validateHTTPURL leaves value out of its error, because a URL can hold credentials.
func validateHTTPURL(variableName, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("invalid %s: expected an http or https URL", variableName)
	}
	return nil
}

func trimEntries(entries []string) {
	for index, entry := range entries {
		entries[index] = strings.TrimSpace(entry)
	}
}
