package followimport

import (
	"regexp"
	"strings"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/deezer"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/pastedurl"
	"dueout.app/server/internal/steam"
)

var errTooManyNames = apperror.New(apperror.ImportTooLarge, "the import has more than %d artist names", model.MaxImportEntryCount)

// unsupportedPlaylistPatterns match host, path and query of playlist links on the services
// that cannot be read without a developer account.
var unsupportedPlaylistPatterns = map[string]*regexp.Regexp{
	"Spotify":       regexp.MustCompile(`^(open\.spotify\.com/((intl-[\w-]+/)?playlist|s)|spotify\.link)/.`),
	"Apple Music":   regexp.MustCompile(`^music\.apple\.com/([\w-]+/)?playlist/.`),
	"YouTube":       regexp.MustCompile(`^(m\.)?youtube\.com/playlist\?(.*&)?list=.`),
	"YouTube Music": regexp.MustCompile(`^music\.youtube\.com/playlist\?(.*&)?list=.`),
	"Tidal":         regexp.MustCompile(`^(listen\.)?tidal\.com/(browse/)?playlist/.`),
}

// validateInput checks the field of input that kind uses, and returns input without the others.
func validateInput(kind model.ImportKind, input model.ImportInput) (model.ImportInput, error) {
	switch kind {
	case model.ImportKindPlaylist:
		return model.ImportInput{PlaylistURL: input.PlaylistURL}, validatePlaylistLink(input.PlaylistURL)
	case model.ImportKindWishlist:
		_, err := steam.ParseProfile(input.ProfileID)
		return model.ImportInput{ProfileID: input.ProfileID}, err
	default:
		if len(input.ArtistNames) > model.MaxImportEntryCount {
			return model.ImportInput{}, errTooManyNames
		}
		return model.ImportInput{ArtistNames: input.ArtistNames}, nil
	}
}

func validatePlaylistLink(text string) error {
	_, err := deezer.ParseLink(text)
	serviceName := findUnsupportedService(text)
	if err == nil || serviceName == "" {
		return err
	}
	serviceError := apperror.New(apperror.UnsupportedPlaylistService, "playlistUrl is on %s: only Deezer playlists are supported", serviceName)
	serviceError.Details = map[string]string{"service": serviceName}
	return serviceError
}

// findUnsupportedService returns the name of the service whose playlist link is in text, or "".
func findUnsupportedService(text string) string {
	for _, link := range pastedurl.FindAll(strings.ReplaceAll(text, "spotify:playlist:", "open.spotify.com/playlist/")) {
		for serviceName, pattern := range unsupportedPlaylistPatterns {
			if pattern.MatchString(link.Host + link.RequestURI()) {
				return serviceName
			}
		}
	}
	return ""
}
