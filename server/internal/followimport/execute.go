package followimport

import (
	"context"
	"fmt"
	"runtime/debug"

	"dueout.app/server/internal/deezer"
	"dueout.app/server/internal/model"
)

// executeJob stores the outcome of a job that succeeds. The caller stores a returned error.
func (s *Service) executeJob(ctx context.Context, job model.ImportJob) (err error) {
	defer func() {
		if panicValue := recover(); panicValue != nil {
			err = fmt.Errorf("panic: %v\n%s", panicValue, debug.Stack())
		}
	}()
	if job.Kind == model.ImportKindWishlist {
		return s.executeWishlistJob(ctx, job)
	}

	artistNames, err := s.listArtistNames(ctx, job)
	if err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	candidates, err := buildArtistCandidates(db, job.UserID, artistNames)
	if err != nil {
		return err
	}
	if err := attachWorks(db, job.UserID, model.NewDate(s.now()), candidates); err != nil {
		return err
	}
	return finishJob(db, job.ID, buildDoneOutcome(candidates))
}

func (s *Service) listArtistNames(ctx context.Context, job model.ImportJob) ([]string, error) {
	if job.Kind == model.ImportKindLibrary {
		return job.Input.ArtistNames, nil
	}
	link, err := deezer.ParseLink(job.Input.PlaylistURL)
	if err != nil {
		return nil, err
	}
	return s.playlistSource.ListArtistNames(ctx, link)
}

func buildDoneOutcome(candidates []model.ImportCandidate) model.ImportJob {
	return model.ImportJob{Status: model.ImportStatusDone, Candidates: candidates, Found: len(candidates)}
}
