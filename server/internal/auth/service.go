// Package auth signs users in and verifies their sessions.
package auth

import (
	"context"
	"crypto/sha256"
	"errors"

	"gorm.io/gorm"

	"dueout.app/server/internal/config"
	"dueout.app/server/internal/model"
)

// MailSender delivers a sign-in code. It returns when ctx ends, and its errors omit email, because they are logged.
type MailSender interface {
	SendSignInCode(ctx context.Context, email, code string) error
}

// OIDCSettings configure social sign-in.
type OIDCSettings struct {
	Providers []config.OIDCProvider
	// PublicURL is the base of the callback URL that is registered with each provider.
	PublicURL string
	// RedirectURIs are the app addresses that may receive an authorization code.
	RedirectURIs []string
}

// Service signs users in.
type Service struct {
	db           *gorm.DB
	mailSender   MailSender
	providers    []*Provider
	redirectURIs []string
	now          model.Clock
}

// NewService returns a Service on db. It contacts no provider.
func NewService(db *gorm.DB, mailSender MailSender, settings OIDCSettings, now model.Clock) *Service {
	service := &Service{db: db, mailSender: mailSender, redirectURIs: settings.RedirectURIs, now: now}
	for _, providerSettings := range settings.Providers {
		service.providers = append(service.providers, newProvider(providerSettings, settings.PublicURL))
	}
	return service
}

// DeleteExpiredRows removes expired sessions and sign-in attempts.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	now := s.now()
	return errors.Join(
		s.deleteRows(ctx, &model.Session{}, "expires_at <= ?", now),
		s.deleteRows(ctx, &model.EmailCode{}, "created_at <= ?", now.Add(-codeQuotaPeriod)),
		s.deleteRows(ctx, &model.AuthorizationRequest{}, "expires_at <= ?", now),
		s.deleteRows(ctx, &model.AuthorizationCode{}, "expires_at <= ?", now),
		s.deleteRows(ctx, &model.LinkToken{}, "expires_at <= ?", now),
	)
}

func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
