package notification

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
)

const userPageSize = 1000

// claimUsersQuery locks the users rows too. The foreign keys of the page's inserts would otherwise
// wait for them, and deadlock with a request that locks a user and then writes the preferences.
const claimUsersQuery = `
	SELECT preferences.*
	FROM preferences FORCE INDEX (preferences_next_notify_at)
	STRAIGHT_JOIN users FORCE INDEX (PRIMARY) ON users.id = preferences.user_id
	WHERE next_notify_at <= ?
	ORDER BY next_notify_at
	LIMIT ? FOR UPDATE SKIP LOCKED`

// enqueueDueMessages evaluates each user who is due at passTime, with one transaction for each page.
func (s *Service) enqueueDueMessages(ctx context.Context, passTime time.Time) error {
	logger := newDueReleaseLogger(passTime)
	for {
		var users []model.Preferences
		err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) error {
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
	sessionIDsByUserID, err := loadDeviceSessionIDs(tx, users, passTime)
	if err != nil {
		return err
	}
	var reachableUsers []model.Preferences
	userIDsByNextTime := map[sql.NullTime][]string{}
	for _, user := range users {
		// A user without a device token is unscheduled until the next registration.
		var nextTime sql.NullTime
		if len(sessionIDsByUserID[user.UserID]) > 0 {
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
	return tx.CreateInBatches(buildPendingMessages(dueReleases, sessionIDsByUserID), insertBatchSize).Error
}

// loadDeviceSessionIDs returns the ids of the sessions that have a live device token, by user id.
func loadDeviceSessionIDs(tx *gorm.DB, users []model.Preferences, now time.Time) (map[string][]string, error) {
	userIDs := make([]string, len(users))
	for index, user := range users {
		userIDs[index] = user.UserID
	}
	var tokens []model.DeviceToken
	err := queryLiveTokens(tx, now).Select("device_tokens.user_id", "session_id").Find(&tokens, "device_tokens.user_id IN ?", userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("load device sessions: %w", err)
	}
	sessionIDsByUserID := make(map[string][]string, len(users))
	for _, token := range tokens {
		sessionIDsByUserID[token.UserID] = append(sessionIDsByUserID[token.UserID], token.SessionID)
	}
	return sessionIDsByUserID, nil
}

func buildPendingMessages(dueReleases []dueRelease, sessionIDsByUserID map[string][]string) []model.PendingMessage {
	var messages []model.PendingMessage
	for _, due := range dueReleases {
		for _, sessionID := range sessionIDsByUserID[due.user.UserID] {
			messages = append(messages, model.PendingMessage{
				UserID:      due.user.UserID,
				SessionID:   sessionID,
				MediaItemID: due.group.Item.ID,
				Title:       due.group.Item.Title,
				ExpiresAt:   getDayEnd(due.user, due.group.Date),
			})
		}
	}
	return messages
}
