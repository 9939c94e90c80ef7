package config_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/config"
)

// setEnvironment sets valid values for the required variables, then each map of overrides in turn.
func setEnvironment(t *testing.T, overrides ...map[string]string) {
	t.Helper()
	t.Setenv("DATABASE_URL", "mysql://root@127.0.0.1/dueout")
	t.Setenv("PUBLIC_URL", "https://api.example.com")
	t.Setenv("SMTP_URL", "smtp://mail.example.com:587")
	t.Setenv("MAIL_FROM", "hello@example.com")
	for _, variables := range overrides {
		for name, value := range variables {
			t.Setenv(name, value)
		}
	}
}

func buildProviderVariables(prefix, providerID string) map[string]string {
	return map[string]string{
		prefix + "ID": providerID, prefix + "NAME": "Example", prefix + "ISSUER_URL": "https://id.example.com", prefix + "CLIENT_ID": "dueout",
	}
}

func TestDefaultsListenOnLoopbackAndTrustNoProxy(t *testing.T) {
	setEnvironment(t, map[string]string{"HTTP_ADDR": "", "TRUSTED_PROXIES": ""})

	actual, err := config.LoadServer()

	require.NoError(t, err)
	require.Equal(t, "127.0.0.1:8080", actual.HTTPAddress)
	require.Empty(t, actual.TrustedProxies)
}

func TestLoadServerTrimsTrailingSlashAndListEntries(t *testing.T) {
	setEnvironment(t, map[string]string{"PUBLIC_URL": "https://api.example.com/", "TRUSTED_PROXIES": "10.0.0.0/8, 192.0.2.1"})

	actual, err := config.LoadServer()

	require.NoError(t, err)
	require.Equal(t, "https://api.example.com", actual.PublicURL)
	require.Equal(t, []string{"10.0.0.0/8", "192.0.2.1"}, actual.TrustedProxies)
}

func TestLoadServerReadsNumberedProviders(t *testing.T) {
	setEnvironment(t, buildProviderVariables("OIDC_0_", "first"), buildProviderVariables("OIDC_1_", "second"))

	actual, err := config.LoadServer()

	require.NoError(t, err)
	require.Equal(t, []config.OIDCProvider{
		{ID: "first", Name: "Example", IssuerURL: "https://id.example.com", ClientID: "dueout"},
		{ID: "second", Name: "Example", IssuerURL: "https://id.example.com", ClientID: "dueout"},
	}, actual.OIDCProviders)
}

func TestLoadServerNamesInvalidVariable(t *testing.T) {
	invalidValues := map[string]string{
		"HTTP_ADDR":                   "8080",
		"PUBLIC_URL":                  "api.example.com",
		"PUSH_WEBHOOK_URL":            "ftp://push.example.com",
		"RATE_LIMIT_PER_MINUTE":       "0",
		"SIGN_IN_RATE_LIMIT_PER_HOUR": "0",
		"OIDC_0_ID":                   "First Provider",
		"OIDC_0_ISSUER_URL":           "id.example.com",
		"OIDC_0_CLIENT_ID":            "",
		"OIDC_0_RESPONSE_MODE":        "post",
		"OIDC_1_ID":                   "first",
	}
	for name, value := range invalidValues {
		t.Run(name, func(t *testing.T) {
			setEnvironment(t, buildProviderVariables("OIDC_0_", "first"), buildProviderVariables("OIDC_1_", "second"), map[string]string{name: value})

			_, err := config.LoadServer()

			require.ErrorContains(t, err, name)
		})
	}
}

func TestLoadServerNamesEveryMissingVariable(t *testing.T) {
	setEnvironment(t, map[string]string{"DATABASE_URL": "", "MAIL_FROM": ""})

	_, err := config.LoadServer()

	require.ErrorContains(t, err, "DATABASE_URL")
	require.ErrorContains(t, err, "MAIL_FROM")
}

func TestInvalidURLErrorOmitsCredentials(t *testing.T) {
	setEnvironment(t, map[string]string{"PUSH_WEBHOOK_URL": "htps://user:secret@push.example.com"})

	_, err := config.LoadServer()

	require.EqualError(t, err, "invalid PUSH_WEBHOOK_URL: expected an http or https URL")
}

func TestLoadDatabaseNeedsNoServerVariable(t *testing.T) {
	setEnvironment(t, map[string]string{"PUBLIC_URL": "", "SMTP_URL": "", "MAIL_FROM": ""})

	actual, err := config.LoadDatabase()

	require.NoError(t, err)
	require.Equal(t, "mysql://root@127.0.0.1/dueout", actual.DatabaseURL)
}
