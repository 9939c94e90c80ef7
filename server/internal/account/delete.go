package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"dueout.app/server/internal/model"
)

// DeleteAccount deletes every row of the user. Foreign keys cascade to all tables
// except email_codes, whose rows can precede the account.
func (s *Service) DeleteAccount(ctx context.Context, userID string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := LockUser(tx, userID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&model.EmailCode{}, "email = ?", user.Email).Error; err != nil {
			return fmt.Errorf("delete email codes: %w", err)
		}
		if err := tx.Delete(&user).Error; err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		return nil
	})
}
