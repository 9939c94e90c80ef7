// Package notification sends release-day push notifications.
package notification

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"dueout.app/server/internal/model"
)

// PushSender delivers messages to devices.
type PushSender any

// Service registers devices and runs the notification job.
type Service struct{ sender PushSender }

// NewService returns a Service on db. sender is nil when remote push is not configured.
func NewService(_ *gorm.DB, sender PushSender, _ model.Clock) *Service {
	return &Service{sender: sender}
}

// NewWebhookSender returns the production PushSender.
func NewWebhookSender(_ string) PushSender { return nil }

// HasSender reports whether remote push is configured.
func (s *Service) HasSender() bool { return s.sender != nil }

// SendDueNotifications runs one pass of the job at the clock's time.
func (s *Service) SendDueNotifications(context.Context) error { return errors.ErrUnsupported }
