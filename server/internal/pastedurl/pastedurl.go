// Package pastedurl finds web URLs in text that a user pasted.
package pastedurl

import (
	"net/url"
	"regexp"
	"strings"
	"unicode"
)

// schemePattern also consumes a label that touches the URL, as in "Listen:https://".
var schemePattern = regexp.MustCompile(`(?i)^[^/]*https?://`)

// SplitTokens splits text at spaces, quotes, brackets, symbols and invisible characters.
func SplitTokens(text string) []string {
	return strings.FieldsFunc(text, func(character rune) bool {
		if character > unicode.MaxASCII {
			return !unicode.In(character, unicode.Letter, unicode.Mark, unicode.Number)
		}
		return unicode.IsSpace(character) || strings.ContainsRune(`"'<>()[]`, character)
	})
}

// FindAll returns the URLs in text, with or without a scheme. Each has a lower-case Host
// without "www." and a Path without a trailing slash.
func FindAll(text string) []*url.URL {
	var urls []*url.URL
	for _, token := range SplitTokens(text) {
		address := strings.TrimRight(schemePattern.ReplaceAllString(token, ""), ".,;:!?")
		parsed, err := url.Parse("https://" + address)
		if err != nil || parsed.User != nil || !strings.Contains(parsed.Host, ".") {
			continue
		}
		parsed.Host = strings.TrimPrefix(strings.ToLower(parsed.Host), "www.")
		parsed.Path = strings.TrimRight(parsed.Path, "/")
		urls = append(urls, parsed)
	}
	return urls
}
