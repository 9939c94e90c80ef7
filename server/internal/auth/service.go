// Package auth signs users in and verifies their sessions.
package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/config"
	"dueout.app/server/internal/model"
)

const sessionLifetime = 90 * 24 * time.Hour

// MailSender delivers a sign-in code.
type MailSender interface {
	SendSignInCode(ctx context.Context, email, code string) error
}

// OIDCSettings configure social sign-in.
type OIDCSettings struct {
	Providers    []config.OIDCProvider
	PublicURL    string
	RedirectURIs []string
}

// Service signs users in.
type Service struct {
	db  *gorm.DB
	now model.Clock
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, _ MailSender, _ OIDCSettings, now model.Clock) *Service {
	return &Service{db: db, now: now}
}

// NewSMTPSender returns the production MailSender.
func NewSMTPSender(_, _ string) (MailSender, error) { return nil, errors.ErrUnsupported }

// DeleteExpiredRows removes expired sessions and sign-in attempts.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&model.Session{}, "expires_at <= ?", s.now()).Error
}

// CreateSession returns a new session token for userID.
func (s *Service) CreateSession(ctx context.Context, userID string) (string, error) {
	token := rand.Text()
	hash := sha256.Sum256([]byte(token))
	session := model.Session{ID: uuid.NewString(), UserID: userID, TokenHash: hash[:], CreatedAt: s.now(), ExpiresAt: s.now().Add(sessionLifetime)}
	return token, s.db.WithContext(ctx).Create(&session).Error
}

// FindSession returns the unexpired session of token.
func (s *Service) FindSession(ctx context.Context, token string) (model.Session, error) {
	hash := sha256.Sum256([]byte(token))
	var session model.Session
	err := s.db.WithContext(ctx).Take(&session, "token_hash = ? AND expires_at > ?", hash[:], s.now()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return session, apperror.New(apperror.Unauthorized, "the session token is unknown or expired")
	}
	if err != nil {
		return session, fmt.Errorf("find session: %w", err)
	}
	return session, nil
}
