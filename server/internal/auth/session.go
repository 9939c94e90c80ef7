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

// memberQuery includes the account, so that an idle sync poll needs no second query.
const memberQuery = `
	SELECT sessions.id AS session_id, sessions.user_id AS session_user_id, sessions.expires_at AS session_expires_at,
		users.*, preferences.*, device_tokens.session_id IS NOT NULL AS has_device_token
	FROM sessions
	JOIN users ON users.id = sessions.user_id
	JOIN preferences ON preferences.user_id = users.id
	LEFT JOIN device_tokens ON device_tokens.user_id = users.id AND device_tokens.session_id = sessions.id
	WHERE sessions.token_hash = ? AND sessions.expires_at > ?`

// Member is a session with its account.
type Member struct {
	Session        model.Session     `gorm:"embedded;embeddedPrefix:session_"`
	User           model.User        `gorm:"embedded"`
	Preferences    model.Preferences `gorm:"embedded"`
	HasDeviceToken bool
}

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

// FindMember returns the member of the unexpired session of token, and extends that session.
func (s *Service) FindMember(ctx context.Context, token string) (Member, error) {
	db, now := s.db.WithContext(ctx), s.now()
	var member Member
	err := db.Raw(memberQuery, hashSecret(token), now).Take(&member).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Member{}, apperror.New(apperror.Unauthorized, "the session token is unknown or expired")
	}
	if err != nil {
		return Member{}, fmt.Errorf("find session: %w", err)
	}
	if expiresAt := now.Add(sessionLifetime); expiresAt.Sub(member.Session.ExpiresAt) >= sessionExtensionInterval {
		if err := db.Model(&member.Session).Update("expires_at", expiresAt).Error; err != nil {
			return Member{}, fmt.Errorf("extend session: %w", err)
		}
	}
	return member, nil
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
