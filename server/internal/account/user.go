package account

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/auth"
	"dueout.app/server/internal/model"
)

// FindUserIDByEmail returns the id of the account that signs in with email.
func (s *Service) FindUserIDByEmail(ctx context.Context, email string) (string, error) {
	email, err := auth.NormalizeEmail(email)
	if err != nil {
		return "", err
	}
	var user model.User
	err = s.db.WithContext(ctx).Take(&user, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return "", apperror.New(apperror.NotFound, "no account has the email %q: the user must sign in with it first", email)
	}
	return user.ID, convertLoadError(err)
}

// LockUser reads the user's row and locks it until tx ends.
// Every transaction that changes a user's follows or preferences takes this lock first.
func LockUser(tx *gorm.DB, userID string) (model.User, error) {
	var user model.User
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&user, "id = ?", userID).Error
	return user, convertLoadError(err)
}

// convertLoadError ends the session of a request whose account was deleted after authentication.
func convertLoadError(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.New(apperror.Unauthorized, "the account no longer exists")
	}
	if err != nil {
		return fmt.Errorf("load account: %w", err)
	}
	return nil
}
