package model

import "time"

// DeviceToken is the push address of a session, and is deleted with it.
type DeviceToken struct {
	UserID    string `gorm:"primaryKey"`
	SessionID string `gorm:"primaryKey"`
	Token     string
	Platform  string
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

// NotificationLog marks a release as handled for a user, so that no later pass enqueues it again.
type NotificationLog struct {
	ID        string
	UserID    string
	ReleaseID string
	// SentAt is when the release was logged. A retried message is delivered later.
	SentAt time.Time
}

// PendingMessage is a notification that awaits delivery to the device of one session.
type PendingMessage struct {
	ID           int64
	UserID       string
	SessionID    string
	MediaItemID  string
	Title        string
	AttemptCount int
	// ExpiresAt is the end of the release date in the user's time zone, or the session's expiry if that is earlier.
	ExpiresAt time.Time
}
