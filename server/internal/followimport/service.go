// Package followimport turns a music library, a playlist or a wishlist into follows.
package followimport

import (
	"context"
	"fmt"
	"sync"

	"gorm.io/gorm"

	"dueout.app/server/internal/account"
	"dueout.app/server/internal/deezer"
	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/steam"
)

// PlaylistSource reads public playlists. The code of a returned apperror.Error becomes the job's error.
type PlaylistSource interface {
	ListArtistNames(ctx context.Context, link deezer.Link) ([]string, error)
}

// WishlistSource reads public wishlists. The code of a returned apperror.Error becomes the job's error.
type WishlistSource interface {
	GetWishlist(ctx context.Context, profile steam.Profile) (steam.Wishlist, error)
}

// Service runs import jobs. Each method that takes a user id returns follow.ErrPremiumRequired for a free user.
type Service struct {
	db             *gorm.DB
	follows        *follow.Service
	playlistSource PlaylistSource
	wishlistSource WishlistSource
	now            model.Clock
	wakeSignals    chan struct{}
	// runningJobIDs is the set of jobs whose leases this instance renews.
	runningJobIDs sync.Map
}

// NewService returns a Service on db. Jobs stay pending until an instance calls RunWorker.
func NewService(db *gorm.DB, follows *follow.Service, playlistSource PlaylistSource, wishlistSource WishlistSource, now model.Clock) *Service {
	return &Service{
		db:             db,
		follows:        follows,
		playlistSource: playlistSource,
		wishlistSource: wishlistSource,
		now:            now,
		wakeSignals:    make(chan struct{}, 1),
	}
}

func (s *Service) requirePremium(ctx context.Context, userID string) error {
	var user model.User
	if err := s.db.WithContext(ctx).Find(&user, "id = ?", userID).Error; err != nil {
		return fmt.Errorf("load user: %w", err)
	}
	if user.GetTier(s.now()) != model.TierPremium {
		return follow.ErrPremiumRequired
	}
	return nil
}

// runUserTransaction locks the user's row first. Follow writes and account deletion use the
// same lock order, so operation cannot deadlock with them.
func (s *Service) runUserTransaction(ctx context.Context, userID string, operation func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		return operation(tx)
	})
}
