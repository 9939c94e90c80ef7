package model

import "time"

// DeviceToken is the push address of a session, and is deleted with it.
type DeviceToken struct {
	SessionID string `gorm:"primaryKey"`
	UserID    string
	Token     string
	Platform  string
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}
