package search

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const maxNameKeyBytes = 255

// NFKD would turn ´ into a space and ™ into letters, so these are removed before it.
var symbolReplacer = strings.NewReplacer("'", "", "’", "", "‘", "", "ʼ", "", "`", "", "´", "", "™", "")

// NFKD does not decompose these letters.
var letterReplacer = strings.NewReplacer(
	"ø", "o", "ß", "ss", "æ", "ae", "œ", "oe", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ı", "i", "ς", "σ", "&", " and ",
)

// NormalizeName returns the key under which spellings of a name or title are equal. It ignores
// case, accents, spaces and punctuation: "AC/DC" and "Ac Dc" both give "acdc". A name without
// letters or digits keeps its symbols. The key has at most 255 bytes.
func NormalizeName(name string) string {
	folded := foldText(name)
	words := splitWords(folded)
	if len(words) == 0 {
		words = strings.Fields(folded)
	}
	return truncateText(strings.Join(words, ""), maxNameKeyBytes)
}

// foldText removes case, accents and apostrophes. The final NFC recomposes Hangul syllables.
func foldText(text string) string {
	unmarked := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Mn, unicode.Cf) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(symbolReplacer.Replace(text)))
	return norm.NFC.String(letterReplacer.Replace(unmarked))
}

func splitWords(folded string) []string {
	return strings.FieldsFunc(folded, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsNumber(character) && !unicode.IsMark(character)
	})
}

func truncateText(text string, maxBytes int) string {
	if len(text) <= maxBytes {
		return text
	}
	return strings.ToValidUTF8(text[:maxBytes], "")
}
