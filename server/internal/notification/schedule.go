package notification

import (
	"time"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
)

func getLocalDate(user model.Preferences, instant time.Time) model.Date {
	return model.NewDate(instant.In(release.GetLocation(user.TimeZone)))
}

// getNotifyTime returns when user is notified of the releases of date.
func getNotifyTime(user model.Preferences, date model.Date) time.Time {
	notifyTime := getHourStart(user, date, user.NotifyHourLocal)
	// America/Nuuk skips hour 23 once a year, and that gap ends on the next date.
	if getLocalDate(user, notifyTime) != date {
		return notifyTime.Add(-time.Hour)
	}
	return notifyTime
}

// getNextNotifyTime returns the first notification time of user after instant.
func getNextNotifyTime(user model.Preferences, instant time.Time) time.Time {
	date := getLocalDate(user, instant)
	if notifyTime := getNotifyTime(user, date); notifyTime.After(instant) {
		return notifyTime
	}
	return getNotifyTime(user, date.AddDays(1))
}

// getDayEnd returns the first instant after date in the time zone of user.
func getDayEnd(user model.Preferences, date model.Date) time.Time {
	return getHourStart(user, date.AddDays(1), 0)
}

// getHourStart returns the first instant at which the wall clock of user reaches hour on date: the
// first occurrence of a repeated hour, and the end of the gap for a skipped one.
// time.Date guarantees neither.
func getHourStart(user model.Preferences, date model.Date, hour int) time.Time {
	location := release.GetLocation(user.TimeZone)
	wallTime := date.Time().Add(time.Duration(hour) * time.Hour)
	applyOffsetAt := func(instant time.Time) time.Time {
		_, offsetSeconds := instant.In(location).Zone()
		return wallTime.Add(-time.Duration(offsetSeconds) * time.Second)
	}

	// estimate is exact unless the UTC offset has changed since the previous day.
	estimate := applyOffsetAt(wallTime.AddDate(0, 0, -1))
	hourStart := applyOffsetAt(estimate)
	if offsetChange, _ := estimate.In(location).ZoneBounds(); hourStart.Before(offsetChange) {
		return offsetChange.UTC()
	}
	return hourStart
}
