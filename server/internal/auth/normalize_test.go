package auth_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/auth"
)

func TestNormalizeEmailAcceptsTypedAndPastedAddresses(t *testing.T) {
	for input, expected := range map[string]string{
		"\tSam@Example.COM\n":              "sam@example.com",
		"\u202asam@example.com\u202c\r\n":  "sam@example.com",
		"O'Neil+films@mail.example.co.uk":  "o'neil+films@mail.example.co.uk",
		"Zoe\u0308@example.com":            "zoë@example.com",
		"sam@xn--e1afmkfd.xn--80akhbyknj4": "sam@xn--e1afmkfd.xn--80akhbyknj4",
	} {
		t.Run(input, func(t *testing.T) {
			actual, err := auth.NormalizeEmail(input)

			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func TestNormalizeEmailRejectsInvalidAddresses(t *testing.T) {
	for name, input := range map[string]string{
		"empty":               " ",
		"no domain":           "sam",
		"no local part":       "@example.com",
		"single-label domain": "sam@example",
		"address literal":     "sam@[192.0.2.1]",
		"consecutive dots":    "sam@example..com",
		"inner space":         "sam smith@example.com",
		"display name":        "Sam<sam@example.com>",
		"quoted local part":   `"sam"@example.com`,
		"two addresses":       "sam@example.com,kim@example.com",
		"line break":          "sam@example.com\r\nBcc: kim@example.com",
		"invalid UTF-8 label": "sam@\xff.com",
		"255 bytes":           strings.Repeat("a", 243) + "@example.com",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := auth.NormalizeEmail(input)

			requireErrorCode(t, err, apperror.InvalidEmail)
		})
	}
}

func TestNormalizeEmailIgnoresCaseAndSurroundingSpace(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := rapid.StringMatching(`[a-zé0-9_+'-]{1,20}(\.[a-z0-9]{1,9})?@[a-zü0-9]{1,20}\.[a-z]{2,6}`).Draw(t, "email")
		padding := rapid.StringMatching(`[ \t\r\n\x{a0}\x{200b}\x{feff}]{0,3}`).Draw(t, "padding")

		actual, err := auth.NormalizeEmail(padding + strings.ToUpper(expected) + padding)

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
