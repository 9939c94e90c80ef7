package deezer

import (
	"regexp"

	"dueout.app/server/internal/pastedurl"
)

var (
	playlistPathPattern  = regexp.MustCompile(`^(?:/[a-zA-Z]{2}(?:-[a-zA-Z]{2})?)?/(?i:playlist)/(\d{1,19})$`)
	shortLinkPathPattern = regexp.MustCompile(`^/s/([\w-]{1,64})$`)
)

// Link identifies a playlist. Exactly one field is set.
type Link struct {
	PlaylistID string
	// ShortCode is the code of a short link, whose target may turn out not to be a playlist.
	ShortCode string
}

// ParseLink returns the first playlist link or short link in text, or ErrInvalidLink.
func ParseLink(text string) (Link, error) {
	for _, candidate := range pastedurl.FindAll(text) {
		switch candidate.Host {
		case "deezer.com":
			if match := playlistPathPattern.FindStringSubmatch(candidate.Path); match != nil {
				return Link{PlaylistID: match[1]}, nil
			}
		case "link.deezer.com":
			if match := shortLinkPathPattern.FindStringSubmatch(candidate.Path); match != nil {
				return Link{ShortCode: match[1]}, nil
			}
		}
	}
	return Link{}, ErrInvalidLink
}
