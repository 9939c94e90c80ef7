// Package testclock provides a clock that moves only when a test moves it.
package testclock

import (
	"sync/atomic"
	"time"
)

// Clock is safe for concurrent use. Pass its Now method as a model.Clock.
type Clock struct {
	unixMilliseconds atomic.Int64
}

// New returns a clock at 2027-01-08T12:00:00Z.
func New() *Clock {
	clock := &Clock{}
	clock.Set(time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC))
	return clock
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.UnixMilli(c.unixMilliseconds.Load()).UTC()
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.unixMilliseconds.Store(instant.UnixMilli())
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.unixMilliseconds.Add(duration.Milliseconds())
}
