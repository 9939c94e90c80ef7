package model

import "time"

// Feedback is a message from a user to the operator.
type Feedback struct {
	ID string
	// UserID is nil for a guest.
	UserID     *string
	Text       string
	AppVersion string
	CreatedAt  time.Time
}

// TableName overrides GORM's plural form.
func (Feedback) TableName() string { return "feedback" }
