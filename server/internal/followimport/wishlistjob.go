package followimport

import (
	"context"

	"gorm.io/gorm"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/steam"
)

var errSyncSuperseded = apperror.New(apperror.ImportInterrupted, "the daily sync was turned off or the profile changed while the job ran")

// wishlistListing is a wishlist that has been read and matched to the catalog.
type wishlistListing struct {
	steamID    string
	candidates []model.ImportCandidate
}

func (s *Service) executeWishlistJob(ctx context.Context, job model.ImportJob) error {
	profile, err := steam.ParseProfile(job.Input.ProfileID)
	if err != nil {
		return err
	}
	wishlist, err := s.wishlistSource.GetWishlist(ctx, profile)
	if err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	offersByAppID, err := loadOffers(db, job.UserID)
	if err != nil {
		return err
	}
	candidates, err := buildGameCandidates(db, job.UserID, wishlist.AppIDs, offersByAppID)
	if err != nil {
		return err
	}

	listing := wishlistListing{steamID: wishlist.SteamID, candidates: candidates}
	if job.IsDailySync {
		return s.finishDailySync(ctx, job, listing, offersByAppID)
	}
	return s.runUserTransaction(ctx, job.UserID, func(tx *gorm.DB) error {
		if err := s.storeListing(tx, job.UserID, listing); err != nil {
			return err
		}
		// An empty wishlist has been read, so its profile is saved although the job fails.
		if len(candidates) == 0 {
			return failJob(tx, job.ID, apperror.WishlistEmpty)
		}
		return finishJob(tx, job.ID, buildDoneOutcome(candidates))
	})
}

func (s *Service) finishDailySync(ctx context.Context, job model.ImportJob, listing wishlistListing, offersByAppID map[string]model.OfferedGame) error {
	var targets []follow.Target
	for _, candidate := range listing.candidates {
		if _, wasOffered := offersByAppID[candidate.SteamAppID]; !wasOffered && candidate.Status == model.CandidateStatusNew {
			targets = append(targets, buildTarget(job.Kind, candidate.Matches[0].ID))
		}
	}
	return s.follows.AddImportedFollows(ctx, job.UserID, originByKind[job.Kind], targets, func(tx *gorm.DB, addedCount int) error {
		wishlist, err := loadWishlist(tx, job.UserID)
		if err != nil {
			return err
		}
		if !wishlist.IsDailySyncEnabled || wishlist.SteamID != listing.steamID {
			return errSyncSuperseded
		}
		if err := s.storeListing(tx, job.UserID, listing); err != nil {
			return err
		}
		outcome := buildDoneOutcome(listing.candidates)
		outcome.Added, outcome.Skipped = addedCount, len(listFollowedIDs(listing.candidates))
		return finishJob(tx, job.ID, outcome)
	})
}

func (s *Service) storeListing(tx *gorm.DB, userID string, listing wishlistListing) error {
	now := s.now()
	wishlist := model.Wishlist{
		UserID: userID, SteamID: listing.steamID, GameCount: len(listing.candidates), SyncedAt: &now, NextSyncAt: new(now.Add(syncInterval)),
	}
	if err := storeWishlist(tx, wishlist, "steam_id", "game_count", "synced_at", "next_sync_at"); err != nil {
		return err
	}
	return storeOffers(tx, userID, listing.candidates)
}
