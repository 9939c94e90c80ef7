package apperror

// Code identifies a failure. The app translates it.
type Code string

// The codes, as listed in the ErrorCode schema of openapi.yaml.
const (
	InvalidRequest             Code = "invalid_request"
	RequestTooLarge            Code = "request_too_large"
	Unauthorized               Code = "unauthorized"
	NotFound                   Code = "not_found"
	RateLimited                Code = "rate_limited"
	InternalError              Code = "internal_error"
	ServiceUnavailable         Code = "service_unavailable"
	InvalidEmail               Code = "invalid_email"
	InvalidCode                Code = "invalid_code"
	CodeLimitReached           Code = "code_limit_reached"
	MailUnavailable            Code = "mail_unavailable"
	InvalidRedirectURI         Code = "invalid_redirect_uri"
	SignInFailed               Code = "sign_in_failed"
	IdentityLinkRequired       Code = "identity_link_required"
	FollowLimitReached         Code = "follow_limit_reached"
	PremiumRequired            Code = "premium_required"
	InvalidCategory            Code = "invalid_category"
	UnknownTarget              Code = "unknown_target"
	InvalidTimeZone            Code = "invalid_time_zone"
	InvalidPlaylistLink        Code = "invalid_playlist_link"
	UnsupportedPlaylistService Code = "unsupported_playlist_service"
	PlaylistNotFound           Code = "playlist_not_found"
	PlaylistPrivate            Code = "playlist_private"
	PlaylistServiceUnavailable Code = "playlist_service_unavailable"
	InvalidWishlistProfile     Code = "invalid_wishlist_profile"
	WishlistProfileNotFound    Code = "wishlist_profile_not_found"
	WishlistPrivate            Code = "wishlist_private"
	WishlistEmpty              Code = "wishlist_empty"
	WishlistStoreUnavailable   Code = "wishlist_store_unavailable"
	ImportTooLarge             Code = "import_too_large"
	ImportInterrupted          Code = "import_interrupted"
	ImportNotReady             Code = "import_not_ready"
)
