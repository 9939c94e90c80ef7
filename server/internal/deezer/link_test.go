package deezer

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"
)

var validLinks = map[string]Link{
	"https://www.deezer.com/playlist/1001":                                {PlaylistID: "1001"},
	"http://deezer.com/en/playlist/1001/":                                 {PlaylistID: "1001"},
	"deezer.com/pt-br/playlist/1001":                                      {PlaylistID: "1001"},
	"Https://WWW.Deezer.com/playlist/1001":                                {PlaylistID: "1001"},
	"  https://www.deezer.com/playlist/1001\r\n":                          {PlaylistID: "1001"},
	"\ufeffhttps://www.deezer.com/playlist/1001\u200b":                    {PlaylistID: "1001"},
	"https://www.deezer.com/fr/playlist/1001?utm_source=share&a=1#tracks": {PlaylistID: "1001"},
	"https://www.deezer.com/playlist/13456789012":                         {PlaylistID: "13456789012"},
	"Listen to “Vol. 2” on deezer.com: https://deezer.com/playlist/1001.": {PlaylistID: "1001"},
	"Listen:https://www.deezer.com/playlist/1001":                         {PlaylistID: "1001"},
	"My mix (https://www.deezer.com/playlist/1001)":                       {PlaylistID: "1001"},
	"聴いてhttps://www.deezer.com/playlist/1001。":                            {PlaylistID: "1001"},
	"A playlist for you\nhttps://link.deezer.com/s/30AbCd9x":              {ShortCode: "30AbCd9x"},
}

var invalidLinks = []string{
	"",
	"1001",
	"my playlist",
	"https://www.deezer.com/album/1234",
	"https://www.deezer.com/en/track/1234",
	"https://www.deezer.com/playlist/",
	"https://www.deezer.com/playlist/12ab",
	"https://www.deezer.com/playlist/1/../../user/2",
	"https://www.deezer.com:8443/playlist/1001",
	"https://deezer.com.example.com/playlist/1001",
	"https://notdeezer.com/playlist/1001",
	"https://deezer.com@example.com/playlist/1001",
	"https://example.com/?next=https://www.deezer.com/playlist/1001",
	"ftp://www.deezer.com/playlist/1001",
	"https://link.deezer.com/s/a%2Fb",
}

func TestParseLinkAcceptsPastedForms(t *testing.T) {
	for text, expected := range validLinks {
		t.Run(text, func(t *testing.T) {
			actual, err := ParseLink(text)

			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func TestParseLinkRejectsOtherText(t *testing.T) {
	for _, text := range invalidLinks {
		t.Run(text, func(t *testing.T) {
			_, err := ParseLink(text)

			require.ErrorIs(t, err, ErrInvalidLink)
		})
	}
}

func FuzzParseLinkReturnsOneURLSafeField(f *testing.F) {
	for text := range validLinks {
		f.Add(text)
	}
	for _, text := range invalidLinks {
		f.Add(text)
	}
	expectedPattern := regexp.MustCompile(`^([0-9]+ | [\w-]+)$`)
	f.Fuzz(func(t *testing.T, text string) {
		link, err := ParseLink(text)

		if err != nil {
			require.ErrorIs(t, err, ErrInvalidLink)
			return
		}
		require.Regexp(t, expectedPattern, link.PlaylistID+" "+link.ShortCode)
	})
}
