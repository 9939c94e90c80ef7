package account

import (
	"context"
	"fmt"
	"time"

	"dueout.app/server/internal/model"
)

// SetPremiumExpiry makes the user premium until expiresAt. A past expiresAt ends the premium tier.
// No production route may call it.
func (s *Service) SetPremiumExpiry(ctx context.Context, userID string, expiresAt time.Time) error {
	expiresAt = model.ClampTimestamp(expiresAt, model.MaxTimestamp)
	if err := s.db.WithContext(ctx).Model(&model.User{ID: userID}).Update("premium_expires_at", expiresAt).Error; err != nil {
		return fmt.Errorf("set premium expiry: %w", err)
	}
	return nil
}
