// Package feedback stores messages from users to the operator.
package feedback

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
)

const (
	minTextLength = 10
	maxTextLength = 2000
)

// Service is the package's entry point.
type Service struct {
	db  *gorm.DB
	now model.Clock
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, now model.Clock) *Service {
	return &Service{db: db, now: now}
}

// SaveFeedback stores text without its surrounding white space. userID is empty for a guest.
func (s *Service) SaveFeedback(ctx context.Context, userID, text, appVersion string) error {
	text = strings.TrimSpace(text)
	if length := utf8.RuneCountInString(text); length < minTextLength || length > maxTextLength {
		return apperror.New(apperror.InvalidRequest, "text has %d characters after trimming: expected %d to %d", length, minTextLength, maxTextLength)
	}
	feedback := model.Feedback{ID: uuid.NewString(), Text: text, AppVersion: appVersion, CreatedAt: s.now()}
	if userID != "" {
		feedback.UserID = &userID
	}
	if err := s.db.WithContext(ctx).Create(&feedback).Error; err != nil {
		return fmt.Errorf("store feedback: %w", err)
	}
	return nil
}

// Entry is feedback with its sender's address, which is empty for a guest or an account without one.
type Entry struct {
	model.Feedback
	Email string
}

// ListFeedback returns up to limit entries, newest first.
func (s *Service) ListFeedback(ctx context.Context, limit int) ([]Entry, error) {
	var entries []Entry
	err := s.db.WithContext(ctx).Raw(`
		SELECT feedback.*, COALESCE(users.email, '') AS email
		FROM feedback
		LEFT JOIN users ON users.id = feedback.user_id
		ORDER BY feedback.created_at DESC, feedback.id
		LIMIT ?`, limit).Scan(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("list feedback: %w", err)
	}
	return entries, nil
}
