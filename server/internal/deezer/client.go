// Package deezer reads public playlists from Deezer's endpoints that need no key.
package deezer

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"github.com/sethvargo/go-retry"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/upstream"
)

const pageSize = 100

// The error codes that Deezer sends in a body with status 200.
const (
	errorCodeQuota    = 4
	errorCodePrivate  = 200
	errorCodeBusy     = 700
	errorCodeNotFound = 800
)

// The errors of this package.
var (
	ErrInvalidLink = apperror.New(apperror.InvalidPlaylistLink, "playlistUrl is not a link to a Deezer playlist")
	ErrNotFound    = apperror.New(apperror.PlaylistNotFound, "the playlist does not exist")
	ErrPrivate     = apperror.New(apperror.PlaylistPrivate, "the playlist is private")
	ErrTooLarge    = apperror.New(apperror.ImportTooLarge, "the playlist has more than %d tracks", model.MaxImportEntryCount)
	ErrUnavailable = apperror.New(apperror.PlaylistServiceUnavailable, "the request to Deezer failed")
)

// Client is safe for concurrent use.
type Client struct {
	upstream        *upstream.Client
	apiOrigin       string
	shortLinkOrigin string
}

type trackPage struct {
	Tracks []struct {
		Artist struct {
			Name string `json:"name"`
		} `json:"artist"`
	} `json:"data"`
	TotalCount int    `json:"total"`
	NextURL    string `json:"next"`
	Error      *struct {
		Code int `json:"code"`
	} `json:"error"`
}

// NewClient returns the production client.
func NewClient() *Client {
	return newClient("https://api.deezer.com", "https://link.deezer.com", upstream.DefaultTiming)
}

func newClient(apiOrigin, shortLinkOrigin string, timing upstream.Timing) *Client {
	return &Client{
		upstream:        upstream.NewClient(timing, apiOrigin, shortLinkOrigin),
		apiOrigin:       apiOrigin,
		shortLinkOrigin: shortLinkOrigin,
	}
}

// ListArtistNames returns the artist of each track in playlist order. It never returns a partial list.
func (c *Client) ListArtistNames(ctx context.Context, link Link) ([]string, error) {
	artistNames, err := c.fetchArtistNames(ctx, link)
	if err != nil && apperror.GetCode(err) == apperror.InternalError {
		return nil, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return artistNames, err
}

func (c *Client) fetchArtistNames(ctx context.Context, link Link) ([]string, error) {
	if link.ShortCode != "" {
		target, err := upstream.Get(ctx, c.upstream, c.shortLinkOrigin+"/s/"+link.ShortCode, parseShortLinkTarget)
		if err != nil {
			return nil, err
		}
		link = target
	}

	var artistNames []string
	for {
		pageURL := fmt.Sprintf("%s/playlist/%s/tracks?index=%d&limit=%d", c.apiOrigin, link.PlaylistID, len(artistNames), pageSize)
		page, err := upstream.Get(ctx, c.upstream, pageURL, parseTrackPage)
		if err != nil {
			return nil, err
		}
		for _, track := range page.Tracks {
			artistNames = append(artistNames, track.Artist.Name)
		}
		if max(page.TotalCount, len(artistNames)) > model.MaxImportEntryCount {
			return nil, ErrTooLarge
		}
		if page.NextURL == "" {
			return artistNames, nil
		}
	}
}

// parseShortLinkTarget reads the redirect that leaves the short link host. Its target is never requested.
func parseShortLinkTarget(response upstream.Response) (Link, error) {
	location := response.Header.Get("Location")
	if location == "" && response.StatusCode != http.StatusNotFound {
		return Link{}, fmt.Errorf("the short link returned status %d: expected a redirect", response.StatusCode)
	}
	target, err := ParseLink(location)
	if err != nil || target.PlaylistID == "" {
		return Link{}, ErrInvalidLink
	}
	return target, nil
}

func parseTrackPage(response upstream.Response) (trackPage, error) {
	if response.StatusCode != http.StatusOK {
		return trackPage{}, fmt.Errorf("the track list returned status %d", response.StatusCode)
	}
	var page trackPage
	if err := json.Unmarshal(response.Body, &page); err != nil {
		return trackPage{}, fmt.Errorf("decode the track list: %w", err)
	}
	if page.Error != nil {
		return trackPage{}, convertErrorCode(page.Error.Code)
	}
	if page.Tracks == nil || (len(page.Tracks) == 0 && page.NextURL != "") {
		return trackPage{}, errors.New(`the track list has no "data", or none before a "next" page`)
	}
	return page, nil
}

func convertErrorCode(code int) error {
	err := fmt.Errorf("the track list returned error code %d", code)
	switch code {
	case errorCodeNotFound:
		return ErrNotFound
	case errorCodePrivate:
		return ErrPrivate
	case errorCodeQuota, errorCodeBusy:
		return retry.RetryableError(err)
	default:
		return err
	}
}
