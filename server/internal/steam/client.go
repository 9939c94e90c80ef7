// Package steam reads public wishlists from Steam's endpoints that need no key.
package steam

import (
	"context"
	"encoding/json"
	"encoding/xml"
	"errors"
	"fmt"
	"net/http"
	"strconv"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/upstream"
)

// The values of the x-eresult header, which alone distinguishes a private wishlist from an empty one.
const (
	resultCodeOK           = "1"
	resultCodeAccessDenied = "15"
)

// The errors of this package.
var (
	ErrInvalidProfile  = apperror.New(apperror.InvalidWishlistProfile, "profileId is not a 17-digit Steam id, a custom name or a profile URL")
	ErrProfileNotFound = apperror.New(apperror.WishlistProfileNotFound, "the profile does not exist")
	ErrPrivate         = apperror.New(apperror.WishlistPrivate, "the wishlist is private")
	ErrTooLarge        = apperror.New(apperror.ImportTooLarge, "the wishlist has more than %d games", model.MaxImportEntryCount)
	ErrUnavailable     = apperror.New(apperror.WishlistStoreUnavailable, "the request to Steam failed")
)

// Wishlist is the wishlist of one account. It may be empty.
type Wishlist struct {
	SteamID string
	AppIDs  []string
}

// Client is safe for concurrent use.
type Client struct {
	upstream        *upstream.Client
	apiOrigin       string
	communityOrigin string
}

// NewClient returns the production client.
func NewClient() *Client {
	return newClient("https://api.steampowered.com", "https://steamcommunity.com", upstream.DefaultTiming)
}

func newClient(apiOrigin, communityOrigin string, timing upstream.Timing) *Client {
	return &Client{
		upstream:        upstream.NewClient(timing, apiOrigin, communityOrigin),
		apiOrigin:       apiOrigin,
		communityOrigin: communityOrigin,
	}
}

// GetWishlist returns the wishlist of profile.
func (c *Client) GetWishlist(ctx context.Context, profile Profile) (Wishlist, error) {
	wishlist, err := c.fetchWishlist(ctx, profile)
	if err != nil && apperror.GetCode(err) == apperror.InternalError {
		return Wishlist{}, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return wishlist, err
}

func (c *Client) fetchWishlist(ctx context.Context, profile Profile) (Wishlist, error) {
	steamID := profile.SteamID
	if steamID == "" {
		resolvedID, err := c.fetchSteamID(ctx, "/id/"+profile.CustomName)
		if err != nil {
			return Wishlist{}, err
		}
		steamID = resolvedID
	}

	appIDs, err := upstream.Get(ctx, c.upstream, c.apiOrigin+"/IWishlistService/GetWishlist/v1/?steamid="+steamID, parseAppIDs)
	if errors.Is(err, upstream.ErrResponseTooLarge) || len(appIDs) > model.MaxImportEntryCount {
		return Wishlist{}, ErrTooLarge
	}
	// The wishlist endpoint does not report an id without an account; only the profile page does.
	isPrivateOrEmpty := errors.Is(err, ErrPrivate) || (err == nil && len(appIDs) == 0)
	if isPrivateOrEmpty && profile.SteamID != "" {
		if _, profileErr := c.fetchSteamID(ctx, "/profiles/"+steamID); errors.Is(profileErr, ErrProfileNotFound) {
			return Wishlist{}, ErrProfileNotFound
		}
	}
	if err != nil {
		return Wishlist{}, err
	}
	return Wishlist{SteamID: steamID, AppIDs: appIDs}, nil
}

func (c *Client) fetchSteamID(ctx context.Context, profilePath string) (string, error) {
	return upstream.Get(ctx, c.upstream, c.communityOrigin+profilePath+"/?xml=1", parseSteamID)
}

func parseSteamID(response upstream.Response) (string, error) {
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("the profile page returned status %d", response.StatusCode)
	}
	var document struct {
		SteamID string  `xml:"steamID64"`
		Error   *string `xml:"error"`
	}
	if err := xml.Unmarshal(response.Body, &document); err != nil {
		return "", fmt.Errorf("decode the profile page: %w", err)
	}
	if document.Error != nil {
		return "", ErrProfileNotFound
	}
	if !steamIDPattern.MatchString(document.SteamID) {
		return "", errors.New("the profile page has no valid steamID64")
	}
	return document.SteamID, nil
}

func parseAppIDs(response upstream.Response) ([]string, error) {
	resultCode := response.Header.Get("X-Eresult")
	switch {
	case response.StatusCode == http.StatusBadRequest:
		return nil, ErrProfileNotFound
	case response.StatusCode != http.StatusOK:
		return nil, fmt.Errorf("the wishlist returned status %d", response.StatusCode)
	case resultCode == resultCodeAccessDenied:
		return nil, ErrPrivate
	}

	var document struct {
		Response struct {
			Items []struct {
				AppID uint64 `json:"appid"`
			} `json:"items"`
		} `json:"response"`
	}
	if err := json.Unmarshal(response.Body, &document); err != nil {
		return nil, fmt.Errorf("decode the wishlist: %w", err)
	}
	var appIDs []string
	for _, item := range document.Response.Items {
		appIDs = append(appIDs, strconv.FormatUint(item.AppID, 10))
	}
	if len(appIDs) == 0 && resultCode != resultCodeOK {
		return nil, fmt.Errorf("the wishlist returned no items and x-eresult %q", resultCode)
	}
	return appIDs, nil
}
