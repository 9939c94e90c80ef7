package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
)

const (
	sessionLifetime = 90 * 24 * time.Hour
	// sessionExtensionInterval keeps writes off the path of all but one request a day.
	sessionExtensionInterval = 24 * time.Hour
)

// SignInResult is a new session token with its account.
type SignInResult struct {
	Token       string
	User        model.User
	Preferences model.Preferences
}

// CreateSession returns a new session token for userID.
func (s *Service) CreateSession(ctx context.Context, userID string) (string, error) {
	token, now := rand.Text(), s.now()
	session := model.Session{
		ID:        uuid.NewString(),
		UserID:    userID,
		TokenHash: hashSecret(token),
		CreatedAt: now,
		ExpiresAt: now.Add(sessionLifetime),
	}
	if err := s.db.WithContext(ctx).Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	return token, nil
}

// FindSession returns the unexpired session of token and extends its lifetime.
func (s *Service) FindSession(ctx context.Context, token string) (model.Session, error) {
	db, now := s.db.WithContext(ctx), s.now()
	var session model.Session
	err := db.Take(&session, "token_hash = ? AND expires_at > ?", hashSecret(token), now).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Session{}, apperror.New(apperror.Unauthorized, "the session token is unknown or expired")
	}
	if err != nil {
		return model.Session{}, fmt.Errorf("find session: %w", err)
	}
	if expiresAt := now.Add(sessionLifetime); expiresAt.Sub(session.ExpiresAt) >= sessionExtensionInterval {
		if err := db.Model(&session).Update("expires_at", expiresAt).Error; err != nil {
			return model.Session{}, fmt.Errorf("extend session: %w", err)
		}
	}
	return session, nil
}

// DeleteSession revokes a session. The database deletes its device token with it.
func (s *Service) DeleteSession(ctx context.Context, sessionID string) error {
	return s.deleteRows(ctx, &model.Session{}, "id = ?", sessionID)
}

func (s *Service) signInUser(ctx context.Context, user model.User) (SignInResult, error) {
	var preferences model.Preferences
	if err := s.db.WithContext(ctx).Take(&preferences, "user_id = ?", user.ID).Error; err != nil {
		return SignInResult{}, fmt.Errorf("load preferences: %w", err)
	}
	token, err := s.CreateSession(ctx, user.ID)
	if err != nil {
		return SignInResult{}, err
	}
	return SignInResult{Token: token, User: user, Preferences: preferences}, nil
}
