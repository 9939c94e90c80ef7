// Package followimport turns a music library, a playlist or a wishlist into follows.
package followimport

import (
	"context"

	"gorm.io/gorm"

	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
)

// PlaylistSource reads public playlists.
type PlaylistSource any

// WishlistSource reads public wishlists.
type WishlistSource any

// Service runs import jobs.
type Service struct{}

// NewService returns a Service on db.
func NewService(*gorm.DB, *follow.Service, PlaylistSource, WishlistSource, model.Clock) *Service {
	return &Service{}
}

// RunWorker processes import jobs until ctx ends.
func (s *Service) RunWorker(ctx context.Context) { <-ctx.Done() }
