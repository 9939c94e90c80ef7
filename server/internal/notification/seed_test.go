package notification

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// seedStatements create @userCount users and a tenth as many albums, spread over 20 days from 2027-03-19.
// Each user has one device and 5 follows, of albums or of their musicians. The first follow of
// every second user yields a release on that first day. Ids are hashes, so rows are not in creation order.
var seedStatements = []string{
	`CREATE TEMPORARY TABLE seed_numbers (user_id CHAR(36) NOT NULL PRIMARY KEY, number INT NOT NULL)`,
	`INSERT INTO seed_numbers
		WITH RECURSIVE digits AS (SELECT 0 AS digit UNION ALL SELECT digit + 1 FROM digits WHERE digit < 499)
		SELECT LEFT(SHA2(high.digit * 500 + low.digit, 256), 36), high.digit * 500 + low.digit
		FROM digits high, digits low WHERE high.digit * 500 + low.digit < @userCount`,
	`INSERT INTO media_items (id, type, title, poster_url, overview, release_date_precision, popularity, external_ids, revision, updated_at)
		SELECT CONCAT('album:', number), 'album', CONCAT('Album ', number), '', '', 'day', 0, '{}', 1, '2027-01-01'
		FROM seed_numbers WHERE number < @albumCount`,
	`INSERT INTO releases (media_item_id, position, kind, region, title, date, date_precision)
		SELECT CONCAT('album:', number), 0, 'album', '', '', DATE '2027-03-19' + INTERVAL (number % 20) DAY, 'day'
		FROM seed_numbers WHERE number < @albumCount`,
	`INSERT INTO credits (media_item_id, position, person_id, role, latest_release_date)
		SELECT media_item_id, 0, REPLACE(media_item_id, 'album', 'person'), 'musician', date FROM releases WHERE kind = 'album'`,
	`INSERT INTO users (id, follow_revision, created_at) SELECT user_id, 1, '2027-01-01' FROM seed_numbers`,
	`INSERT INTO preferences (user_id, region, feed_types, notify_types, notify_hour_local, time_zone, next_notify_at, updated_at)
		SELECT user_id, 'US', @mediaTypes, @mediaTypes, 9, 'Europe/London', '2027-03-19 09:00', '2027-01-01' FROM seed_numbers`,
	`INSERT INTO sessions (id, user_id, token_hash, created_at, expires_at)
		SELECT REVERSE(user_id), user_id, UNHEX(user_id), '2027-01-01', '2028-01-01' FROM seed_numbers`,
	`INSERT INTO device_tokens (session_id, user_id, token, platform, updated_at)
		SELECT REVERSE(user_id), user_id, RPAD(user_id, 64, '0'), 'ios', '2027-01-01' FROM seed_numbers`,
	`INSERT INTO follows (user_id, id, target_kind, target_id, category, state, origin, notify, revision, created_at, updated_at)
		SELECT user_id, RPAD(ordinal, 36, '0'), IF(number % 4 < 2, 'item', 'person'),
			CONCAT(IF(number % 4 < 2, 'album:', 'person:'), (number DIV 4 * 20 + ordinal * 2 + number % 2) % @albumCount),
			'music', 'active', 'manual', TRUE, 1, '2027-01-01', '2027-01-01'
		FROM seed_numbers, (SELECT 0 AS ordinal UNION SELECT 1 UNION SELECT 2 UNION SELECT 3 UNION SELECT 4) ordinals
		ORDER BY user_id, ordinal`,
	`DROP TEMPORARY TABLE seed_numbers`,
}

// seedUsers inserts userCount users, a multiple of 200. Half of them have one notification due at releaseHour.
func seedUsers(t testing.TB, db *gorm.DB, userCount int) {
	t.Helper()
	pool, err := db.DB()
	require.NoError(t, err)
	// The variables and the temporary table belong to one connection.
	connection, err := pool.Conn(t.Context())
	require.NoError(t, err)
	defer connection.Close()

	_, err = connection.ExecContext(t.Context(), "SET @userCount = ?, @albumCount = ?, @mediaTypes = ?",
		userCount, userCount/10, `["movie","tv","album","game","book"]`)
	require.NoError(t, err)
	for _, statement := range seedStatements {
		_, err := connection.ExecContext(t.Context(), statement)
		require.NoError(t, err, statement)
	}
}
