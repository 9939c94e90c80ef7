// Package fakeimport provides playlists and wishlists over the sample catalog, without a network.
package fakeimport

import (
	"context"

	"dueout.app/server/internal/deezer"
	"dueout.app/server/internal/steam"
)

// The playlist ids that PlaylistSource knows.
const (
	SamplePlaylistID      = "1001"
	PrivatePlaylistID     = "1002"
	UnavailablePlaylistID = "1003"
)

// The profiles that WishlistSource knows.
const (
	SampleCustomName   = "sample"
	SampleSteamID      = "76561190000000001"
	PrivateSteamID     = "76561190000000002"
	EmptySteamID       = "76561190000000003"
	UnavailableSteamID = "76561190000000004"
)

// PlaylistSource implements followimport.PlaylistSource.
type PlaylistSource struct{}

// ListArtistNames returns eight artists for SamplePlaylistID. The sample catalog has two
// musicians named Marlo Vey and lacks the last three artists.
func (PlaylistSource) ListArtistNames(_ context.Context, link deezer.Link) ([]string, error) {
	switch link.PlaylistID {
	case SamplePlaylistID:
		return []string{
			"The Harbor Moths", "Joaquín Arrebol", "Odile Ngomé", "Velvet Antenna", "Marlo Vey",
			"Paper Satellites", "DJ Understory", "Nine Rivers Choir",
		}, nil
	case PrivatePlaylistID:
		return nil, deezer.ErrPrivate
	case UnavailablePlaylistID:
		return nil, deezer.ErrUnavailable
	default:
		return nil, deezer.ErrNotFound
	}
}

// WishlistSource implements followimport.WishlistSource.
type WishlistSource struct{}

// GetWishlist returns 12 games for SampleSteamID and SampleCustomName. The sample catalog lacks the last two.
func (WishlistSource) GetWishlist(_ context.Context, profile steam.Profile) (steam.Wishlist, error) {
	switch profile {
	case steam.Profile{SteamID: SampleSteamID}, steam.Profile{CustomName: SampleCustomName}:
		return steam.Wishlist{SteamID: SampleSteamID, AppIDs: []string{
			"990000001", "990000002", "990000003", "990000004", "990000005",
			"990000006", "990000008", "990000011", "990000012", "990000014",
			"990000901", "990000902",
		}}, nil
	case steam.Profile{SteamID: PrivateSteamID}:
		return steam.Wishlist{}, steam.ErrPrivate
	case steam.Profile{SteamID: EmptySteamID}:
		return steam.Wishlist{SteamID: EmptySteamID}, nil
	case steam.Profile{SteamID: UnavailableSteamID}:
		return steam.Wishlist{}, steam.ErrUnavailable
	default:
		return steam.Wishlist{}, steam.ErrProfileNotFound
	}
}
