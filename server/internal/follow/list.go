package follow

import (
	"context"
	"fmt"

	"dueout.app/server/internal/model"
)

// Delta holds the follows that changed since a cursor, including deleted ones.
type Delta struct {
	// Cursor is the user's next revision, so it is never 0.
	Cursor     int64
	IsFullSync bool
	Follows    []model.Follow
}

// LoadDelta returns the changes since the previous Delta.Cursor, or every follow when since is 0 or ahead of the server.
// user is read before the follows, so a concurrent write is at worst delivered twice, and never skipped.
func (s *Service) LoadDelta(ctx context.Context, user model.User, since int64) (Delta, error) {
	cursor := user.FollowRevision + 1
	delta := Delta{Cursor: cursor, IsFullSync: since == 0 || since > cursor}
	if since == cursor {
		return delta, nil
	}
	if delta.IsFullSync {
		since = 0
	}
	if err := s.db.WithContext(ctx).Find(&delta.Follows, "user_id = ? AND revision >= ?", user.ID, since).Error; err != nil {
		return Delta{}, fmt.Errorf("load changed follows: %w", err)
	}
	return delta, nil
}

// TitledFollow is a follow with the title or name of its target.
type TitledFollow struct {
	model.Follow
	Title string
}

// ListTitledFollows returns the user's live follows, oldest first.
func (s *Service) ListTitledFollows(ctx context.Context, userID string) ([]TitledFollow, error) {
	var follows []TitledFollow
	err := s.db.WithContext(ctx).Raw(`
		SELECT follows.*, COALESCE(media_items.title, people.name, '') AS title
		FROM follows
		LEFT JOIN media_items ON follows.target_kind = 'item' AND media_items.id = follows.target_id
		LEFT JOIN people ON follows.target_kind = 'person' AND people.id = follows.target_id
		WHERE follows.user_id = ? AND follows.deleted_at IS NULL
		ORDER BY follows.created_at, follows.target_id`, userID).Scan(&follows).Error
	if err != nil {
		return nil, fmt.Errorf("list follows with titles: %w", err)
	}
	return follows, nil
}
