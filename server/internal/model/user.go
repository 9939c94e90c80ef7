package model

import (
	"slices"
	"time"
)

// Tier is a user's subscription level.
type Tier string

// The tiers.
const (
	TierFree    Tier = "free"
	TierPremium Tier = "premium"
)

// User is an account.
type User struct {
	ID string
	// Email is set only once an emailed code has proved the address.
	Email            *string
	PremiumExpiresAt *time.Time
	// FollowRevision counts the transactions that changed follows. It changes only under a lock on this row.
	FollowRevision int64
	CreatedAt      time.Time
}

// GetTier returns the user's tier at the given time.
func (u User) GetTier(now time.Time) Tier {
	if u.PremiumExpiresAt != nil && u.PremiumExpiresAt.After(now) {
		return TierPremium
	}
	return TierFree
}

// Preferences are the settings that sync between a user's devices. Every user has one row.
type Preferences struct {
	UserID          string `gorm:"primaryKey"`
	Region          string
	FeedTypes       []MediaType `gorm:"serializer:json"`
	NotifyTypes     []MediaType `gorm:"serializer:json"`
	NotifyHourLocal int
	// TimeZone is the IANA name from the latest device token registration.
	TimeZone string
	// NextNotifyAt is when the notification job next evaluates this user. It is nil without a device token.
	NextNotifyAt *time.Time
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`
}

// NewDefaultPreferences returns the preferences of an account that was created without any.
func NewDefaultPreferences(userID string) Preferences {
	return Preferences{
		UserID:          userID,
		Region:          "US",
		FeedTypes:       slices.Clone(MediaTypes),
		NotifyTypes:     slices.Clone(MediaTypes),
		NotifyHourLocal: 9,
		// The epoch loses the conflict with any change from a device.
		UpdatedAt: time.Unix(0, 0).UTC(),
	}
}
