package catalog

import (
	"context"
	"fmt"

	"dueout.app/server/internal/model"
)

// ListProviders returns the providers of a title in region, in file order. An unknown id has none.
func (s *Service) ListProviders(ctx context.Context, itemID, region string) ([]model.Provider, error) {
	var providers []model.Provider
	err := s.db.WithContext(ctx).Where("media_item_id = ? AND region = ?", itemID, region).Order("position").Find(&providers).Error
	if err != nil {
		return nil, fmt.Errorf("load providers: %w", err)
	}
	return providers, nil
}
