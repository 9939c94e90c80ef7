package followimport

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/deezer"
)

var serviceNameByLink = map[string]string{
	"https://open.spotify.com/playlist/37i9dQZF1DX?si=abc":          "Spotify",
	"Listen: https://open.spotify.com/intl-de/playlist/37i9dQZF1DX": "Spotify",
	"spotify:playlist:37i9dQZF1DX":                                  "Spotify",
	"https://spotify.link/AbC":                                      "Spotify",
	"open.spotify.com/s/AbC":                                        "Spotify",
	"https://music.apple.com/fr/playlist/été/pl.u-123":              "Apple Music",
	"https://www.youtube.com/playlist?list=PL123":                   "YouTube",
	"https://music.youtube.com/playlist?si=1&list=PL123":            "YouTube Music",
	"https://tidal.com/playlist/1b2c":                               "Tidal",
	"https://tidal.com/browse/playlist/1b2c":                        "Tidal",
}

func TestValidatePlaylistLinkNamesUnsupportedService(t *testing.T) {
	for link, expectedName := range serviceNameByLink {
		t.Run(link, func(t *testing.T) {
			err := validatePlaylistLink(link)

			var actual *apperror.Error
			require.ErrorAs(t, err, &actual)
			require.Equal(t, apperror.UnsupportedPlaylistService, actual.Code)
			require.Equal(t, map[string]string{"service": expectedName}, actual.Details)
		})
	}
}

func TestValidatePlaylistLinkRejectsNonPlaylistOnAnyService(t *testing.T) {
	for _, link := range []string{
		"https://open.spotify.com/album/4aB",
		"spotify:track:4aB",
		"https://music.apple.com/us/album/playlist/123",
		"https://www.youtube.com/watch?v=abc",
		"https://tidal.com/browse/album/1",
		"https://open.spotify.com.example.com/playlist/1",
	} {
		t.Run(link, func(t *testing.T) {
			require.ErrorIs(t, validatePlaylistLink(link), deezer.ErrInvalidLink)
		})
	}
}

func FuzzValidatePlaylistLinkReturnsDocumentedError(f *testing.F) {
	for link := range serviceNameByLink {
		f.Add(link)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if err := validatePlaylistLink(text); err != nil {
			require.Contains(t, []apperror.Code{apperror.InvalidPlaylistLink, apperror.UnsupportedPlaylistService}, apperror.GetCode(err))
		}
	})
}
