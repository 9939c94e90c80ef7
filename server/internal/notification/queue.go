package notification

import (
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dueout.app/server/internal/database"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
	"dueout.app/server/internal/sliceutil"
)

const messageBatchSize = 100

// claimMessagesQuery takes first attempts first, so that failing recipients never delay them.
// It accepts every first attempt, because a scanned row stays locked and other instances skip it.
const claimMessagesQuery = `
	SELECT * FROM pending_messages FORCE INDEX (pending_messages_attempt_count)
	WHERE attempt_count = 0 OR id <= ?
	ORDER BY attempt_count, id
	LIMIT ? FOR UPDATE SKIP LOCKED`

// deleteMessagesStatement looks up each id. For `WHERE id IN (…)` on a short queue, MySQL scans
// the table despite FORCE INDEX, and deadlocks on the rows that other instances have claimed.
const deleteMessagesStatement = `
	DELETE pending_messages
	FROM JSON_TABLE(JSON_ARRAY(?), '$[*]' COLUMNS (id BIGINT PATH '$')) AS claimed
	STRAIGHT_JOIN pending_messages FORCE INDEX (PRIMARY) ON pending_messages.id = claimed.id`

// delivery is a dequeued row with its message for the session's current device token.
type delivery struct {
	row     model.PendingMessage
	message Message
}

// getLastMessageID returns 0 when the queue is empty.
func getLastMessageID(db *gorm.DB) (int64, error) {
	var lastID int64
	if err := db.Raw("SELECT COALESCE(MAX(id), 0) FROM pending_messages").Scan(&lastID).Error; err != nil {
		return 0, fmt.Errorf("read the last pending message id: %w", err)
	}
	return lastID, nil
}

// dequeueBatch removes a batch of first attempts and of retries with ids up to lastID.
// It returns the deliverable rows, and the number of the others.
func dequeueBatch(tx *gorm.DB, lastID int64, now time.Time) (deliveries []delivery, expiredCount int, err error) {
	var rows []model.PendingMessage
	if err := tx.Raw(claimMessagesQuery, lastID, messageBatchSize).Scan(&rows).Error; err != nil || len(rows) == 0 {
		return nil, 0, err
	}
	ids, userIDs := make([]int64, len(rows)), make([]string, len(rows))
	for index, row := range rows {
		ids[index], userIDs[index] = row.ID, row.UserID
	}
	var tokens []model.DeviceToken
	if err := tx.Find(&tokens, "user_id IN ?", userIDs).Error; err != nil {
		return nil, 0, err
	}
	deliveries = buildDeliveries(rows, tokens, now)
	return deliveries, len(rows) - len(deliveries), tx.Exec(deleteMessagesStatement, ids).Error
}

func buildDeliveries(rows []model.PendingMessage, tokens []model.DeviceToken, now time.Time) []delivery {
	tokensBySessionID := sliceutil.IndexBy(tokens, func(token model.DeviceToken) string { return token.SessionID })
	var deliveries []delivery
	for _, row := range rows {
		if token, hasToken := tokensBySessionID[row.SessionID]; hasToken && now.Before(row.ExpiresAt) {
			deliveries = append(deliveries, delivery{row: row, message: Message{
				Token:    token.Token,
				Platform: token.Platform,
				Title:    "Out today: " + row.Title,
				URL:      release.BuildDeepLink(row.MediaItemID),
			}})
		}
	}
	return deliveries
}

// requeueDeliveries inserts the rows with new ids, which puts them beyond the lastID of the current pass.
func requeueDeliveries(db *gorm.DB, deliveries []delivery) error {
	rows := make([]model.PendingMessage, len(deliveries))
	for index, delivery := range deliveries {
		rows[index] = delivery.row
		rows[index].ID = 0
		rows[index].AttemptCount++
	}
	// IGNORE skips the rows of a user who was deleted during the send.
	if err := db.Clauses(clause.Insert{Modifier: "IGNORE"}).CreateInBatches(rows, database.BatchSize).Error; err != nil {
		return fmt.Errorf("requeue %d messages: %w", len(rows), err)
	}
	return nil
}
