package followimport

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
)

var originByKind = map[model.ImportKind]model.Origin{
	model.ImportKindLibrary:  model.OriginImportLibrary,
	model.ImportKindPlaylist: model.OriginImportPlaylist,
	model.ImportKindWishlist: model.OriginImportWishlist,
}

// Summary holds a job's totals over all of its selections.
type Summary struct {
	Added int
	// Skipped counts the candidates that were already followed, whether or not they were selected.
	Skipped int
}

// FollowSelection follows targetIDs, which must be matches of the job, in one transaction.
// A job follows each id at most once, so a replay changes nothing and returns the same Summary.
func (s *Service) FollowSelection(ctx context.Context, userID, jobID string, targetIDs []string) (Summary, error) {
	job, err := s.GetJob(ctx, userID, jobID)
	if err != nil {
		return Summary{}, err
	}
	if job.Status != model.ImportStatusDone {
		return Summary{}, apperror.New(apperror.ImportNotReady, "the import job has status %s: expected done", job.Status)
	}
	targets, err := listUnappliedTargets(job, targetIDs)
	if err != nil {
		return Summary{}, err
	}

	var summary Summary
	err = s.follows.AddImportedFollows(ctx, userID, originByKind[job.Kind], targets, func(tx *gorm.DB, addedCount int) (err error) {
		summary, err = storeSelection(tx, job, targetIDs, addedCount)
		return err
	})
	return summary, err
}

func listUnappliedTargets(job model.ImportJob, targetIDs []string) ([]follow.Target, error) {
	matchesByID, appliedIDs := indexMatches(job.Candidates), buildSet(job.SelectedIDs)
	var targets []follow.Target
	for _, targetID := range targetIDs {
		if matchesByID[targetID] == nil {
			return nil, apperror.New(apperror.InvalidRequest, "targetIds contains %q, which is not a match of this import job", targetID)
		}
		if !appliedIDs[targetID] {
			targets = append(targets, buildTarget(job.Kind, targetID))
		}
	}
	return targets, nil
}

func storeSelection(tx *gorm.DB, job model.ImportJob, targetIDs []string, addedCount int) (Summary, error) {
	// A concurrent selection may have committed between the read of job and the lock of tx.
	totals, err := loadJob(tx.Select("id", "selected_ids", "added"), job.UserID, job.ID)
	if err != nil {
		return Summary{}, err
	}
	selectedIDs := buildSet(totals.SelectedIDs, targetIDs)
	totals.SelectedIDs = slices.Sorted(maps.Keys(selectedIDs))
	totals.Added += addedCount
	totals.Skipped = len(buildSet(totals.SelectedIDs, listFollowedIDs(job.Candidates))) - totals.Added
	if err := tx.Select("selected_ids", "added", "skipped").Updates(&totals).Error; err != nil {
		return Summary{}, fmt.Errorf("store import selection: %w", err)
	}
	if job.Kind == model.ImportKindWishlist {
		err = declineUnselectedGames(tx, job.UserID, job.Candidates, selectedIDs)
	}
	return Summary{Added: totals.Added, Skipped: totals.Skipped}, err
}

func buildTarget(kind model.ImportKind, targetID string) follow.Target {
	if kind == model.ImportKindWishlist {
		return follow.Target{Kind: model.TargetKindItem, ID: targetID, Category: model.CategoryGame}
	}
	return follow.Target{Kind: model.TargetKindPerson, ID: targetID, Category: model.CategoryMusic}
}

func listFollowedIDs(candidates []model.ImportCandidate) []string {
	var followedIDs []string
	for _, candidate := range candidates {
		if candidate.Status == model.CandidateStatusFollowed {
			followedIDs = append(followedIDs, candidate.Matches[0].ID)
		}
	}
	return followedIDs
}

func buildSet(idLists ...[]string) map[string]bool {
	set := map[string]bool{}
	for _, id := range slices.Concat(idLists...) {
		set[id] = true
	}
	return set
}
