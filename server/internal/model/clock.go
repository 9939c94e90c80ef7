package model

import "time"

// Clock returns the current time. Services take one so that tests control it.
type Clock func() time.Time

// ReadSystemClock is the production Clock.
func ReadSystemClock() time.Time {
	return TruncateTimestamp(time.Now())
}

// TruncateTimestamp converts instant to what a DATETIME(3) column stores.
// MySQL would round the extra digits, and MariaDB would cut them.
func TruncateTimestamp(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Millisecond)
}
