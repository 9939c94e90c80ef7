package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
)

// FindOrCreateUser returns the account of email. A new account takes preferences, or the defaults when it is nil.
func (s *Service) FindOrCreateUser(ctx context.Context, email string, preferences *model.Preferences) (model.User, error) {
	email, err := NormalizeEmail(email)
	if err != nil {
		return model.User{}, err
	}
	var user model.User
	err = database.RetryOnDeadlock(func() error {
		return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			if err := s.insertUser(tx, model.User{ID: uuid.NewString(), Email: &email}, preferences); err != nil {
				return err
			}
			return tx.Take(&user, "email = ?", email).Error
		})
	})
	if err != nil {
		return model.User{}, fmt.Errorf("find or create user: %w", err)
	}
	return user, nil
}

// insertUser stores user with its preferences row, unless user.Email already has an account.
func (s *Service) insertUser(tx *gorm.DB, user model.User, initialPreferences *model.Preferences) error {
	user.CreatedAt = s.now()
	isInserted, err := insertIfAbsent(tx, &user)
	if err != nil || !isInserted {
		return err
	}
	preferences := model.NewDefaultPreferences(user.ID)
	if initialPreferences != nil {
		preferences = *initialPreferences
		preferences.UserID = user.ID
	}
	if preferences.UpdatedAt.After(user.CreatedAt) {
		preferences.UpdatedAt = user.CreatedAt
	}
	return tx.Create(&preferences).Error
}
