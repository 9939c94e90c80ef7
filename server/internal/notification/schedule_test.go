package notification

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
)

// irregularTimeZones change their offset at midnight, at a fraction of an hour, or by other than an hour.
var irregularTimeZones = []string{
	"Africa/Casablanca", "America/Havana", "America/Nuuk", "America/Santiago", "America/St_Johns",
	"Antarctica/Troll", "Asia/Beirut", "Australia/Lord_Howe", "Pacific/Chatham",
}

func TestHourStartIsFirstInstantThatReachesHour(t *testing.T) {
	for _, timeZone := range irregularTimeZones {
		user, location := model.Preferences{TimeZone: timeZone}, release.GetLocation(timeZone)
		formatWallTime := func(instant time.Time) string { return instant.In(location).Format(time.DateTime) }
		for wallTime := parseTime(t, "2028-01-01T00:00:00Z"); wallTime.Year() == 2028; wallTime = wallTime.Add(time.Hour) {
			actual := getHourStart(user, model.NewDate(wallTime), wallTime.Hour())

			expected := wallTime.Format(time.DateTime)
			require.GreaterOrEqual(t, formatWallTime(actual), expected, timeZone)
			require.Less(t, formatWallTime(actual.Add(-time.Second)), expected, timeZone)
			require.Less(t, formatWallTime(actual.Add(-time.Hour)), expected, timeZone)
		}
	}
}

func TestNotifyTimeStaysOnDateWhenLastHourIsSkipped(t *testing.T) {
	user := model.Preferences{TimeZone: "America/Nuuk", NotifyHourLocal: 23}

	actual := getNotifyTime(user, "2027-03-27")

	require.WithinDuration(t, parseTime(t, "2027-03-27T22:00:00-02:00"), actual, 0)
}

func TestNextNotifyTimesFallOnConsecutiveDates(t *testing.T) {
	startTime := parseTime(t, "2027-01-01T00:00:00Z")
	rapid.Check(t, func(t *rapid.T) {
		user := model.Preferences{
			TimeZone:        rapid.SampledFrom(irregularTimeZones).Draw(t, "timeZone"),
			NotifyHourLocal: rapid.IntRange(0, 23).Draw(t, "hour"),
		}
		offset := time.Duration(rapid.IntRange(0, 1_000_000).Draw(t, "offsetMinutes")) * time.Minute
		previous := getNextNotifyTime(user, startTime.Add(offset))
		for range 366 {
			actual := getNextNotifyTime(user, previous)

			require.Equal(t, getLocalDate(user, previous).AddDays(1), getLocalDate(user, actual))
			previous = actual
		}
	})
}
