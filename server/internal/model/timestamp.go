package model

import "time"

// The range of a DATETIME(3) column.
var (
	MinTimestamp = time.Date(1000, time.January, 1, 0, 0, 0, 0, time.UTC)
	MaxTimestamp = time.Date(9999, time.December, 31, 23, 59, 59, int(999*time.Millisecond), time.UTC)
)

// ClampTimestamp returns instant at the database's precision, or limit when that is earlier.
func ClampTimestamp(instant, limit time.Time) time.Time {
	if instant.After(limit) {
		return limit
	}
	return TruncateTimestamp(instant)
}

// ResolveUpdatedAt is the conflict rule of every synced record: a change applies only when isLater.
// updatedAt is the value to store with it. The clamp to now keeps a fast device clock from blocking
// later changes, and the value always exceeds stored, so that every device accepts the new record.
func ResolveUpdatedAt(requested, stored, now time.Time) (updatedAt time.Time, isLater bool) {
	updatedAt = ClampTimestamp(requested, now)
	if !updatedAt.After(stored) {
		updatedAt = stored.Add(time.Millisecond)
	}
	return updatedAt, TruncateTimestamp(requested).After(stored)
}
