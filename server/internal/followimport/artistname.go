package followimport

import (
	"regexp"
	"slices"
	"strings"

	"dueout.app/server/internal/search"
	"dueout.app/server/internal/sliceutil"
)

const featuringPattern = `\b(?:feat\.|ft\.|featuring\s)`

var (
	bracketedFeaturingPattern = regexp.MustCompile(`(?i)[(\[]\s*` + featuringPattern + `([^)\]]*)[)\]]?`)
	artistSeparatorPattern    = regexp.MustCompile(`(?i);|` + featuringPattern)

	// placeholderKeys are what players and taggers write when a track has no single known artist.
	placeholderKeys = []string{"", search.NormalizeName("Unknown Artist"), search.NormalizeName("Various Artists")}
)

type artistName struct {
	text string
	// key is comparable with model.Person.NormalizedName.
	key string
}

func parseArtistName(text string) artistName {
	text = strings.Join(strings.Fields(text), " ")
	return artistName{text: text, key: search.NormalizeName(text)}
}

// splitArtistName splits a track's artist credit at ";" and "feat.". It never splits at "&" or ",".
func splitArtistName(name artistName) []artistName {
	texts := artistSeparatorPattern.Split(bracketedFeaturingPattern.ReplaceAllString(name.text, ";$1;"), -1)
	return sliceutil.Map(texts, parseArtistName)
}

// deduplicateNames keeps the first spelling of each name and drops placeholders.
func deduplicateNames(names []artistName) []artistName {
	seenKeys := make(map[string]bool, len(names))
	var uniqueNames []artistName
	for _, name := range names {
		if !seenKeys[name.key] && !slices.Contains(placeholderKeys, name.key) {
			seenKeys[name.key] = true
			uniqueNames = append(uniqueNames, name)
		}
	}
	return uniqueNames
}
