// Package follow stores follows and serves them for sync.
package follow

import (
	"gorm.io/gorm"

	"dueout.app/server/internal/model"
)

// Service is the package's entry point.
type Service struct {
	db  *gorm.DB
	now model.Clock
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, now model.Clock) *Service {
	return &Service{db: db, now: now}
}
