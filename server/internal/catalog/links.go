package catalog

import (
	"cmp"
	"net/url"

	"dueout.app/server/internal/model"
)

// ExternalLinks are a title's pages on other sites. A site that does not apply is empty.
type ExternalLinks struct {
	AppleMusic  string
	Deezer      string
	IMDB        string
	OpenLibrary string
	Spotify     string
	Steam       string
	TMDB        string
}

// BuildExternalLinks links by id where the title has one, and otherwise to the site's search.
func (item Item) BuildExternalLinks() ExternalLinks {
	ids, titleQuery := item.ExternalIDs, url.QueryEscape(item.Title)
	links := ExternalLinks{
		IMDB: cmp.Or(buildIDLink("https://www.imdb.com/title/", ids.IMDB, "/"), "https://www.imdb.com/find?q="+titleQuery),
		TMDB: "https://www.themoviedb.org/search?query=" + titleQuery,
	}
	switch item.Type {
	case model.MediaTypeMovie, model.MediaTypeTV:
		links.TMDB = cmp.Or(buildIDLink("https://www.themoviedb.org/"+string(item.Type)+"/", ids.TMDB, ""), links.TMDB)
	case model.MediaTypeAlbum:
		text := item.Title
		if len(item.Credits) > 0 {
			text = item.Credits[0].Name + " " + text
		}
		segment, query := url.PathEscape(text), url.QueryEscape(text)
		links.Spotify = cmp.Or(buildIDLink("https://open.spotify.com/album/", ids.Spotify, ""), "https://open.spotify.com/search/"+segment)
		links.AppleMusic = cmp.Or(buildIDLink("https://music.apple.com/album/", ids.AppleMusic, ""), "https://music.apple.com/us/search?term="+query)
		links.Deezer = cmp.Or(buildIDLink("https://www.deezer.com/album/", ids.Deezer, ""), "https://www.deezer.com/search/"+segment)
	case model.MediaTypeGame:
		links.Steam = buildIDLink("https://store.steampowered.com/app/", ids.Steam, "/")
	case model.MediaTypeBook:
		links.OpenLibrary = buildIDLink("https://openlibrary.org/works/", ids.OpenLibrary, "")
	}
	return links
}

func buildIDLink(prefix, id, suffix string) string {
	if id == "" {
		return ""
	}
	return prefix + url.PathEscape(id) + suffix
}
