package search

import (
	"slices"
	"strings"
	"unicode"
)

const (
	maxWordBytes     = 64
	maxTermBytes     = 256
	maxWordListBytes = 2000
	// titleTermMarker starts a term that holds a whole title. No word contains it.
	titleTermMarker = "^"
)

var articles = []string{"the", "a", "an"}

// listTitleTerms returns the term of the whole title, and then of the title without its leading
// article. Only the space after that article is kept, so that "them" is no prefix of "The Matrix".
func listTitleTerms(title string) []string {
	fields := strings.Fields(strings.ToLower(title))
	if len(fields) < 2 || !slices.Contains(articles, fields[0]) {
		return []string{titleTermMarker + NormalizeName(title)}
	}
	key := NormalizeName(strings.Join(fields[1:], " "))
	return []string{truncateText(titleTermMarker+fields[0]+" "+key, maxTermBytes), titleTermMarker + key}
}

// listQueryWords returns the distinct words of query, sorted.
func listQueryWords(query string) []string {
	return segmentWords(splitWords(foldText(query)))
}

// listTitleWords returns the distinct words of title, sorted, with the joined form of each
// punctuated word: "Spider-Man" gives "man", "spider" and "spiderman".
func listTitleWords(title string) []string {
	var words []string
	for field := range strings.FieldsSeq(foldText(title)) {
		parts := splitWords(field)
		words = append(append(words, parts...), strings.Join(parts, ""))
	}
	return segmentWords(words)
}

// segmentWords splits text in scripts without word separators into overlapping bigrams.
func segmentWords(words []string) []string {
	segments := make([]string, 0, len(words))
	for _, word := range words {
		for characters := []rune(word); len(characters) > 0; {
			length, step := measureSegment(characters)
			segments = append(segments, truncateText(string(characters[:length]), maxWordBytes))
			characters = characters[step:]
		}
	}
	slices.Sort(segments)
	return slices.Compact(segments)
}

// measureSegment returns the length of the first segment and the offset of the next one.
func measureSegment(characters []rune) (length, step int) {
	switch index := slices.IndexFunc(characters, isCJK); {
	case index < 0:
		return len(characters), len(characters)
	case index > 0:
		return index, index
	case len(characters) > 1 && isCJK(characters[1]):
		return 2, 1
	default:
		return 1, 1
	}
}

func isCJK(character rune) bool {
	const prolongedSoundMark = 'ー'
	return character > unicode.MaxLatin1 &&
		(character == prolongedSoundMark || unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul))
}

// joinWords puts a space before each word, so that a substring search can find the start of one.
func joinWords(words []string) string {
	return truncateText(" "+strings.Join(words, " "), maxWordListBytes)
}
