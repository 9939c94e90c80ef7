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

// linkTokenLifetime leaves time to request a second email code.
const linkTokenLifetime = 30 * time.Minute

// OIDCSignIn is a request to exchange the code of CompleteAuthorization for a session.
type OIDCSignIn struct {
	Code         string
	CodeVerifier string
	RedirectURI  string
	// Preferences apply only to a new account, and may be nil.
	Preferences *model.Preferences
}

// SignInWithOIDC consumes the code and creates a session, and the account if the identity is new.
// A provider's email claim is not proof of an address, so it never opens an account or becomes User.Email.
func (s *Service) SignInWithOIDC(ctx context.Context, request OIDCSignIn) (SignInResult, error) {
	code, err := s.consumeAuthorizationCode(ctx, request)
	if err != nil {
		return SignInResult{}, err
	}
	user, err := findIdentityUser(s.db.WithContext(ctx), code)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		if code.EmailOwnerID != nil {
			return SignInResult{}, s.requireIdentityLink(ctx, code)
		}
		user, err = s.createIdentityUser(ctx, code, request.Preferences)
	}
	if err != nil {
		return SignInResult{}, fmt.Errorf("find or create the identity's user: %w", err)
	}
	return s.signInUser(ctx, user)
}

func findIdentityUser(db *gorm.DB, code model.AuthorizationCode) (model.User, error) {
	var user model.User
	err := db.Joins("JOIN identities ON identities.user_id = users.id").
		Take(&user, "identities.issuer = ? AND identities.subject = ?", code.Issuer, code.Subject).Error
	return user, err
}

func (s *Service) createIdentityUser(ctx context.Context, code model.AuthorizationCode, preferences *model.Preferences) (model.User, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user := model.User{ID: uuid.NewString()}
		if err := s.insertUser(tx, user, preferences); err != nil {
			return err
		}
		isInserted, err := insertIfAbsent(tx, &model.Identity{Issuer: code.Issuer, Subject: code.Subject, UserID: user.ID})
		if err != nil || isInserted {
			return err
		}
		// A concurrent sign-in created the identity's account first.
		return tx.Delete(&user).Error
	})
	if err != nil {
		return model.User{}, err
	}
	return findIdentityUser(s.db.WithContext(ctx), code)
}

// findEmailOwnerID returns the id of the account that has the verified email of claims, or nil.
func (s *Service) findEmailOwnerID(ctx context.Context, claims identityClaims) (*string, error) {
	email, isVerified := claims.getVerifiedEmail()
	if !isVerified {
		return nil, nil
	}
	var user model.User
	err := s.db.WithContext(ctx).Take(&user, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find user by email: %w", err)
	}
	return &user.ID, nil
}

// requireIdentityLink stores a link token and returns the identity_link_required error that holds it.
func (s *Service) requireIdentityLink(ctx context.Context, code model.AuthorizationCode) error {
	db, token := s.db.WithContext(ctx), rand.Text()
	var owner model.User
	if err := db.Take(&owner, "id = ?", code.EmailOwnerID).Error; err != nil {
		return fmt.Errorf("load the email's owner: %w", err)
	}
	err := db.Create(&model.LinkToken{
		TokenHash: hashSecret(token),
		Issuer:    code.Issuer,
		Subject:   code.Subject,
		UserID:    owner.ID,
		ExpiresAt: s.now().Add(linkTokenLifetime),
	}).Error
	if err != nil {
		return fmt.Errorf("create link token: %w", err)
	}
	return &apperror.Error{
		Code:    apperror.IdentityLinkRequired,
		Message: "the identity's email has an account: send linkToken with an emailed code to /auth/email/session",
		Details: map[string]string{"email": *owner.Email, "linkToken": token},
	}
}

// linkIdentityWithEmailCode checks token before emailCode, so that a failure of one does not use up the other.
func (s *Service) linkIdentityWithEmailCode(ctx context.Context, token, email, emailCode string) error {
	db := s.db.WithContext(ctx)
	var link model.LinkToken
	err := db.Joins("JOIN users ON users.id = link_tokens.user_id").
		Take(&link, "token_hash = ? AND expires_at > ? AND users.email = ?", hashSecret(token), s.now(), email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.New(apperror.SignInFailed, "linkToken is unknown, expired, used, or for another email")
	}
	if err != nil {
		return fmt.Errorf("find link token: %w", err)
	}
	if err := s.consumeEmailCode(ctx, email, emailCode); err != nil {
		return err
	}
	if _, err := insertIfAbsent(db, &model.Identity{Issuer: link.Issuer, Subject: link.Subject, UserID: link.UserID}); err != nil {
		return fmt.Errorf("link identity: %w", err)
	}
	return s.deleteRows(ctx, &model.LinkToken{}, "token_hash = ?", link.TokenHash)
}
