// Package notification sends release-day push notifications.
//
// A pass has two stages. The first claims the users whose hour has come, logs their releases and
// enqueues a message for each device. The second removes batches from the queue and sends them.
// Both claim rows with SKIP LOCKED, so any number of instances can run passes concurrently.
package notification

import (
	"context"
	"errors"
	"log/slog"

	"gorm.io/gorm"

	"dueout.app/server/internal/model"
)

// Service registers devices and runs the notification job.
type Service struct {
	db     *gorm.DB
	sender PushSender
	now    model.Clock
}

// Summary counts the messages of one pass by outcome.
type Summary struct {
	SentCount int
	// RetryCount messages definitely failed and are queued for a later pass.
	RetryCount int
	// UnknownCount messages may have been delivered, and are not sent again.
	UnknownCount int
	// ExpiredCount messages outlived their local day or their device token.
	ExpiredCount int
	// InvalidTokenCount messages had a token that the sender reported as invalid.
	InvalidTokenCount int
}

// NewService returns a Service on db. sender is nil when remote push is not configured.
func NewService(db *gorm.DB, sender PushSender, now model.Clock) *Service {
	return &Service{db: db, sender: sender, now: now}
}

// HasSender reports whether remote push is configured.
func (s *Service) HasSender() bool { return s.sender != nil }

// SendDueNotifications runs one pass and logs its summary.
func (s *Service) SendDueNotifications(ctx context.Context) error {
	summary, err := s.RunPass(ctx)
	if summary != (Summary{}) {
		slog.InfoContext(ctx, "notification pass", "sent", summary.SentCount, "retry", summary.RetryCount,
			"unknown", summary.UnknownCount, "expired", summary.ExpiredCount, "invalid_token", summary.InvalidTokenCount)
	}
	return err
}

// RunPass runs one pass of the job at the clock's time. It requires a sender.
// A failed stage does not stop the next one, and the summary is valid with an error too.
func (s *Service) RunPass(ctx context.Context) (Summary, error) {
	passTime := s.now()
	enqueueErr := s.enqueueDueMessages(ctx, passTime)
	summary, dispatchErr := s.dispatchMessages(ctx)
	pruneErr := s.pruneLog(ctx, passTime)
	return summary, errors.Join(enqueueErr, dispatchErr, pruneErr)
}
