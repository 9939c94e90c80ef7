package model

import "time"

// CalendarFeed is a user's iCalendar subscription.
type CalendarFeed struct {
	UserID string `gorm:"primaryKey"`
	// Secret is not hashed, because each of the user's devices must be able to show the URL.
	Secret    string
	CreatedAt time.Time
}
