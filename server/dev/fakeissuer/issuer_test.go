package fakeissuer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/dev/fakeissuer"
)

func TestAuthorizationPageHasEmailFieldAndContinueButton(t *testing.T) {
	issuer := fakeissuer.New("https://api.example.com/dev/issuer")

	for _, expected := range []string{`<label for="email">Email</label>`, `<button>Continue</button>`} {
		require.HTTPBodyContains(t, issuer.ServeHTTP, http.MethodGet, "/dev/issuer/authorize", nil, expected)
	}
}
