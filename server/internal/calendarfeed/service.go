// Package calendarfeed serves a user's releases as an iCalendar subscription.
package calendarfeed

import (
	"gorm.io/gorm"

	"dueout.app/server/internal/model"
)

// Service manages subscription URLs and renders calendars.
type Service struct{}

// NewService returns a Service whose URLs start with publicURL.
func NewService(_ *gorm.DB, _ string, _ model.Clock) *Service { return &Service{} }
