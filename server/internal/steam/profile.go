package steam

import (
	"regexp"
	"strings"

	"dueout.app/server/internal/pastedurl"
)

var (
	steamIDPattern    = regexp.MustCompile(`^7656\d{13}$`)
	customNamePattern = regexp.MustCompile(`^[\w-]{2,32}$`)
	// A custom name may consist of digits, but a number this long is a mistyped id.
	longNumberPattern = regexp.MustCompile(`^\d{15,}$`)
	profileURLPattern = regexp.MustCompile(`^(?:steamcommunity\.com|store\.steampowered\.com/wishlist)/(profiles|id)/([^/]+)`)
)

// Profile identifies an account. Exactly one field is set.
type Profile struct {
	// SteamID has 17 digits.
	SteamID    string
	CustomName string
}

// ParseProfile reads an id, a custom name, or the first profile or wishlist URL in text.
// It returns ErrInvalidProfile for anything else.
func ParseProfile(text string) (Profile, error) {
	for _, candidate := range pastedurl.FindAll(text) {
		if match := profileURLPattern.FindStringSubmatch(candidate.Host + strings.ToLower(candidate.Path)); match != nil {
			return buildProfile(match[2], match[1] == "profiles")
		}
	}
	tokens := pastedurl.SplitTokens(text)
	if len(tokens) != 1 {
		return Profile{}, ErrInvalidProfile
	}
	return buildProfile(strings.ToLower(tokens[0]), longNumberPattern.MatchString(tokens[0]))
}

func buildProfile(identifier string, isSteamID bool) (Profile, error) {
	switch {
	case isSteamID && steamIDPattern.MatchString(identifier):
		return Profile{SteamID: identifier}, nil
	case !isSteamID && customNamePattern.MatchString(identifier):
		return Profile{CustomName: identifier}, nil
	default:
		return Profile{}, ErrInvalidProfile
	}
}
