package auth

import (
	"net/mail"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"

	"dueout.app/server/internal/apperror"
)

const maxEmailBytes = 254

var (
	// Pasted text can hold invisible format characters, such as directional marks.
	formatCharacterPattern = regexp.MustCompile(`\p{Cf}`)
	codeSeparatorPattern   = regexp.MustCompile(`[\s\p{Pd}\p{Cf}]`)
	// emailPattern excludes what RFC 5322 allows and no public mailbox has: address literals and single-label domains.
	emailPattern = regexp.MustCompile(`^[^\pC\pZ]+@([\pL\pM\pN-]+\.)+\pL[\pL\pM\pN-]+$`)
)

// NormalizeEmail returns the form of an address that identifies an account.
func NormalizeEmail(input string) (string, error) {
	email := strings.TrimSpace(formatCharacterPattern.ReplaceAllString(input, ""))
	email = norm.NFC.String(strings.ToLower(email))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || !emailPattern.MatchString(email) || len(email) > maxEmailBytes {
		return "", apperror.New(apperror.InvalidEmail, "invalid email: expected name@example.com, at most %d bytes", maxEmailBytes)
	}
	return email, nil
}

// normalizeCode removes separators and converts full-width digits.
func normalizeCode(input string) string {
	return codeSeparatorPattern.ReplaceAllString(norm.NFKC.String(input), "")
}
