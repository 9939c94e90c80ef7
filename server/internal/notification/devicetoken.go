package notification

import (
	"context"
	"fmt"
	"regexp"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/account"
	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
)

// timeZonePattern excludes the host-specific file paths that time.LoadLocation also accepts.
var timeZonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// Registration is what a device reports about itself.
type Registration struct {
	Token    string
	Platform string
	TimeZone string
}

// SaveDeviceToken sets the token of session and the time zone of its user.
// Another session that had the same token loses it.
func (s *Service) SaveDeviceToken(ctx context.Context, session model.Session, registration Registration) error {
	if err := validateTimeZone(registration.TimeZone); err != nil {
		return err
	}
	return database.RetryOnDeadlock(func() error {
		return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			return storeRegistration(tx, session, registration, s.now())
		})
	})
}

// DeleteDeviceToken removes the token of sessionID, if it has one.
func (s *Service) DeleteDeviceToken(ctx context.Context, sessionID string) error {
	return s.db.WithContext(ctx).Delete(&model.DeviceToken{}, "session_id = ?", sessionID).Error
}

func storeRegistration(tx *gorm.DB, session model.Session, registration Registration, now time.Time) error {
	user, err := lockPreferences(tx, session.UserID)
	if err != nil {
		return err
	}
	if err := updateSchedule(tx, user, registration.TimeZone, now); err != nil {
		return err
	}
	// REPLACE deletes both the row of this session and the row of this token.
	return tx.Exec("REPLACE INTO device_tokens (user_id, session_id, token, platform, updated_at) VALUES (?, ?, ?, ?, ?)",
		session.UserID, session.ID, registration.Token, registration.Platform, now).Error
}

func validateTimeZone(timeZone string) error {
	if timeZone != "Local" && timeZonePattern.MatchString(timeZone) {
		if _, err := time.LoadLocation(timeZone); err == nil {
			return nil
		}
	}
	return apperror.New(apperror.InvalidTimeZone, "invalid timeZone %q: expected an IANA name such as Europe/London", timeZone)
}

// lockPreferences locks the same two rows as claimUsersQuery.
func lockPreferences(tx *gorm.DB, userID string) (model.Preferences, error) {
	var user model.Preferences
	if _, err := account.LockUser(tx, userID); err != nil {
		return user, err
	}
	if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&user, "user_id = ?", userID).Error; err != nil {
		return user, fmt.Errorf("lock preferences: %w", err)
	}
	return user, nil
}

// updateSchedule must run before the new token is stored.
func updateSchedule(tx *gorm.DB, user model.Preferences, timeZone string, now time.Time) error {
	sessionsByUserID, err := loadDeviceSessions(tx, []model.Preferences{user}, now)
	if err != nil {
		return err
	}
	hasZoneChanged := user.TimeZone != timeZone
	user.TimeZone = timeZone

	switch {
	case len(sessionsByUserID[user.UserID]) == 0 || user.NextNotifyAt == nil:
		// The device's local schedule may have shown today's releases. Logging them keeps
		// a change of hour or zone later today from sending them again.
		if _, err := newDueReleaseLogger(now).logDueReleases(tx, []model.Preferences{user}); err != nil {
			return err
		}
		user.NextNotifyAt = new(getNextNotifyTime(user, now))
	case hasZoneChanged:
		// The hour may already have passed in the new zone.
		user.NextNotifyAt = &now
	}
	return tx.Select("time_zone", "next_notify_at").Updates(&user).Error
}
