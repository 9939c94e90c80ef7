package notification

import (
	"context"
	"database/sql"
	"fmt"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/sliceutil"
)

const (
	userPageSize = 1000
	// concurrentPageCount lets MySQL work on one page while the server processes another.
	concurrentPageCount = 2
)

// claimUsersQuery locks the users rows too. The foreign keys of the page's inserts would otherwise
// wait for them, and deadlock with a request that locks a user and then writes the preferences.
const claimUsersQuery = `
	SELECT preferences.*
	FROM preferences FORCE INDEX (preferences_next_notify_at)
	STRAIGHT_JOIN users FORCE INDEX (PRIMARY) ON users.id = preferences.user_id
	WHERE next_notify_at <= ?
	ORDER BY next_notify_at
	LIMIT ? FOR UPDATE SKIP LOCKED`

const deviceSessionsQuery = `
	SELECT sessions.id, sessions.user_id, sessions.expires_at
	FROM device_tokens JOIN sessions ON sessions.id = device_tokens.session_id
	WHERE device_tokens.user_id IN ? AND sessions.expires_at > ?`

// enqueueDueMessages evaluates each user who is due at passTime, with one transaction for each page.
func (s *Service) enqueueDueMessages(ctx context.Context, passTime time.Time) error {
	var group errgroup.Group
	for range concurrentPageCount {
		group.Go(func() error { return s.enqueuePages(ctx, passTime) })
	}
	return group.Wait()
}

func (s *Service) enqueuePages(ctx context.Context, passTime time.Time) error {
	logger := newDueReleaseLogger(passTime)
	for {
		var users []model.Preferences
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			if err := tx.Raw(claimUsersQuery, passTime, userPageSize).Scan(&users).Error; err != nil || len(users) == 0 {
				return err
			}
			return enqueuePage(tx, logger, users, passTime)
		})
		if err != nil {
			return fmt.Errorf("enqueue messages: %w", err)
		}
		if len(users) < userPageSize {
			return nil
		}
	}
}

func enqueuePage(tx *gorm.DB, logger *dueReleaseLogger, users []model.Preferences, passTime time.Time) error {
	sessionsByUserID, err := loadDeviceSessions(tx, users, passTime)
	if err != nil {
		return err
	}
	var reachableUsers []model.Preferences
	userIDsByNextTime := map[sql.NullTime][]string{}
	for _, user := range users {
		// A user without a device token is unscheduled until the next registration.
		var nextTime sql.NullTime
		if len(sessionsByUserID[user.UserID]) > 0 {
			reachableUsers = append(reachableUsers, user)
			nextTime = sql.NullTime{Time: getNextNotifyTime(user, passTime), Valid: true}
		}
		userIDsByNextTime[nextTime] = append(userIDsByNextTime[nextTime], user.UserID)
	}
	for nextTime, userIDs := range userIDsByNextTime {
		if err := tx.Model(&model.Preferences{}).Where("user_id IN ?", userIDs).Update("next_notify_at", nextTime).Error; err != nil {
			return fmt.Errorf("update next_notify_at: %w", err)
		}
	}

	dueReleases, err := logger.logDueReleases(tx, reachableUsers)
	if err != nil {
		return err
	}
	return tx.CreateInBatches(buildPendingMessages(dueReleases, sessionsByUserID), database.BatchSize).Error
}

// loadDeviceSessions returns the unexpired sessions that have a device token, by user id.
func loadDeviceSessions(tx *gorm.DB, users []model.Preferences, now time.Time) (map[string][]model.Session, error) {
	userIDs := sliceutil.Map(users, func(user model.Preferences) string { return user.UserID })
	var sessions []model.Session
	if err := tx.Raw(deviceSessionsQuery, userIDs, now).Scan(&sessions).Error; err != nil {
		return nil, fmt.Errorf("load device sessions: %w", err)
	}
	return sliceutil.GroupBy(sessions, func(session model.Session) string { return session.UserID }), nil
}

func buildPendingMessages(dueReleases []dueRelease, sessionsByUserID map[string][]model.Session) []model.PendingMessage {
	var messages []model.PendingMessage
	for _, due := range dueReleases {
		dayEnd := getDayEnd(due.user, due.group.Date)
		for _, session := range sessionsByUserID[due.user.UserID] {
			messages = append(messages, model.PendingMessage{
				UserID:      due.user.UserID,
				SessionID:   session.ID,
				MediaItemID: due.group.Item.ID,
				Title:       due.group.Item.Title,
				ExpiresAt:   slices.MinFunc([]time.Time{dayEnd, session.ExpiresAt}, time.Time.Compare),
			})
		}
	}
	return messages
}
