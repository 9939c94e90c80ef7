package search_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/search"
)

func TestNormalizeNameGivesSpellingsOneKey(t *testing.T) {
	for expected, names := range map[string][]string{
		"simonandgarfunkel": {"Simon & Garfunkel", "Simon and Garfunkel", " simon&garfunkel "},
		"acdc":              {"AC/DC", "AC-DC", "ac dc", "ＡＣＤＣ"},
		"bjork":             {"Björk", "Bjo\u0308rk", "BJØRK"},
		"gunsnroses":        {"Guns N' Roses", "Guns N’ Roses", "Guns N´ Roses"},
		"strasse":           {"Straße", "STRASSE"},
		"lodz":              {"Łódź"},
		"aeon":              {"Æon"},
		"tetris":            {"Tetris™", "Tetris®"},
		"방탄소년단":             {"방탄 소년단"},
		"!!!":               {"!!!", "! ! !"},
	} {
		for _, name := range names {
			require.Equal(t, expected, search.NormalizeName(name), name)
		}
	}
}

func TestNormalizeNameTruncatesBetweenCharacters(t *testing.T) {
	key := search.NormalizeName(strings.Repeat("я", 500))

	require.Len(t, key, 254)
	require.True(t, utf8.ValidString(key))
}
