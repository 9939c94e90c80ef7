package catalog

import (
	"context"
	"fmt"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/sliceutil"
)

// Summary is a title or a person as a list shows it.
type Summary struct {
	ID   string
	Type model.EntryType
	// Title and PosterURL hold the name and portrait of a person.
	Title                string
	PosterURL            string
	Role                 model.Role
	CreatorName          string
	ReleaseDate          model.Date
	ReleaseDatePrecision model.Precision
}

// ListSummaries returns the titles and people with ids, in that order. Unknown ids are ignored.
func (s *Service) ListSummaries(ctx context.Context, ids []string) ([]Summary, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	var rows []Summary
	err := s.db.WithContext(ctx).Raw(`
		SELECT id, type, title, poster_url, NULL AS role, release_date, release_date_precision, (
			SELECT name FROM credits STRAIGHT_JOIN people ON people.id = person_id
			WHERE media_item_id = media_items.id ORDER BY position LIMIT 1
		) AS creator_name
		FROM media_items WHERE id IN ?
		UNION ALL
		SELECT id, 'person', name, image_url, role, NULL, NULL, NULL FROM people WHERE id IN ?`, ids, ids).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load summaries: %w", err)
	}

	rowsByID := sliceutil.IndexBy(rows, func(summary Summary) string { return summary.ID })
	summaries := make([]Summary, 0, len(rows))
	for _, id := range ids {
		if summary, isKnown := rowsByID[id]; isKnown {
			summaries = append(summaries, summary)
		}
	}
	return summaries, nil
}
