package httpapi

import (
	"net/http"

	"dueout.app/server/internal/apperror"
)

var statusByErrorCode = map[apperror.Code]int{
	apperror.InvalidRequest:             http.StatusBadRequest,
	apperror.RequestTooLarge:            http.StatusRequestEntityTooLarge,
	apperror.Unauthorized:               http.StatusUnauthorized,
	apperror.NotFound:                   http.StatusNotFound,
	apperror.RateLimited:                http.StatusTooManyRequests,
	apperror.InternalError:              http.StatusInternalServerError,
	apperror.ServiceUnavailable:         http.StatusServiceUnavailable,
	apperror.InvalidEmail:               http.StatusBadRequest,
	apperror.InvalidCode:                http.StatusUnauthorized,
	apperror.CodeLimitReached:           http.StatusTooManyRequests,
	apperror.MailUnavailable:            http.StatusServiceUnavailable,
	apperror.InvalidRedirectURI:         http.StatusBadRequest,
	apperror.SignInFailed:               http.StatusUnauthorized,
	apperror.IdentityLinkRequired:       http.StatusConflict,
	apperror.FollowLimitReached:         http.StatusPaymentRequired,
	apperror.PremiumRequired:            http.StatusPaymentRequired,
	apperror.InvalidCategory:            http.StatusUnprocessableEntity,
	apperror.UnknownTarget:              http.StatusNotFound,
	apperror.InvalidTimeZone:            http.StatusBadRequest,
	apperror.InvalidPlaylistLink:        http.StatusUnprocessableEntity,
	apperror.UnsupportedPlaylistService: http.StatusUnprocessableEntity,
	apperror.PlaylistNotFound:           http.StatusUnprocessableEntity,
	apperror.PlaylistPrivate:            http.StatusUnprocessableEntity,
	apperror.PlaylistServiceUnavailable: http.StatusBadGateway,
	apperror.InvalidWishlistProfile:     http.StatusUnprocessableEntity,
	apperror.WishlistProfileNotFound:    http.StatusUnprocessableEntity,
	apperror.WishlistPrivate:            http.StatusUnprocessableEntity,
	apperror.WishlistEmpty:              http.StatusUnprocessableEntity,
	apperror.WishlistStoreUnavailable:   http.StatusBadGateway,
	apperror.ImportTooLarge:             http.StatusUnprocessableEntity,
	apperror.ImportInterrupted:          http.StatusServiceUnavailable,
	apperror.ImportNotReady:             http.StatusConflict,
}
