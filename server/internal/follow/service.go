// Package follow stores follows and serves them for sync.
package follow

import (
	"gorm.io/gorm"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
)

// FreeLimit is the number of live follows that the free tier allows in each category.
const FreeLimit = 10

// The reasons for which a write is refused.
var (
	ErrLimitReached    = apperror.New(apperror.FollowLimitReached, "the free tier allows %d follows in each category", FreeLimit)
	ErrPremiumRequired = apperror.New(apperror.PremiumRequired, "completing, hiding, muting and importing require the premium tier")
	ErrUnknownTarget   = apperror.New(apperror.UnknownTarget, "the catalog has no entry with this targetKind and targetId")
	ErrNotFound        = apperror.New(apperror.NotFound, "the user has no follow with this id")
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
