package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/model"
)

func buildLinks(mediaType model.MediaType, ids model.ExternalIDs) catalog.ExternalLinks {
	item := catalog.Item{
		MediaItem: model.MediaItem{Type: mediaType, Title: "Rock & Roll?", ExternalIDs: ids},
		Credits:   []catalog.Credit{{Name: "AC/DC"}},
	}
	return item.BuildExternalLinks()
}

func TestTitleWithoutIDsLinksToBothDatabaseSearches(t *testing.T) {
	expected := catalog.ExternalLinks{
		IMDB: "https://www.imdb.com/find?q=Rock+%26+Roll%3F",
		TMDB: "https://www.themoviedb.org/search?query=Rock+%26+Roll%3F",
	}
	for _, mediaType := range []model.MediaType{model.MediaTypeMovie, model.MediaTypeTV, model.MediaTypeGame, model.MediaTypeBook} {
		require.Equal(t, expected, buildLinks(mediaType, model.ExternalIDs{}), mediaType)
	}
}

func TestMovieAndShowLinkToDatabasesByID(t *testing.T) {
	for mediaType, expectedTMDB := range map[model.MediaType]string{
		model.MediaTypeMovie: "https://www.themoviedb.org/movie/42",
		model.MediaTypeTV:    "https://www.themoviedb.org/tv/42",
	} {
		actual := buildLinks(mediaType, model.ExternalIDs{IMDB: "tt1", TMDB: "42"})

		require.Equal(t, catalog.ExternalLinks{IMDB: "https://www.imdb.com/title/tt1/", TMDB: expectedTMDB}, actual)
	}
}

func TestAlbumWithoutIDsLinksToSearchesForArtistAndTitle(t *testing.T) {
	links := buildLinks(model.MediaTypeAlbum, model.ExternalIDs{})

	require.Equal(t, "https://open.spotify.com/search/AC%2FDC%20Rock%20&%20Roll%3F", links.Spotify)
	require.Equal(t, "https://music.apple.com/us/search?term=AC%2FDC+Rock+%26+Roll%3F", links.AppleMusic)
	require.Equal(t, "https://www.deezer.com/search/AC%2FDC%20Rock%20&%20Roll%3F", links.Deezer)
}

func TestAlbumLinksToMusicServicesByID(t *testing.T) {
	links := buildLinks(model.MediaTypeAlbum, model.ExternalIDs{Spotify: "4Ab", AppleMusic: "2", Deezer: "3"})

	require.Equal(t, "https://open.spotify.com/album/4Ab", links.Spotify)
	require.Equal(t, "https://music.apple.com/album/2", links.AppleMusic)
	require.Equal(t, "https://www.deezer.com/album/3", links.Deezer)
}

func TestGameLinksToSteamByID(t *testing.T) {
	require.Equal(t, "https://store.steampowered.com/app/620/", buildLinks(model.MediaTypeGame, model.ExternalIDs{Steam: "620"}).Steam)
}

func TestBookLinksToOpenLibraryByID(t *testing.T) {
	require.Equal(t, "https://openlibrary.org/works/OL1W", buildLinks(model.MediaTypeBook, model.ExternalIDs{OpenLibrary: "OL1W"}).OpenLibrary)
}
