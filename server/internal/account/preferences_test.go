package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/model"
)

func buildPreferences(notifyHour int, updatedAt time.Time) model.Preferences {
	return model.Preferences{
		Region: "GB", FeedTypes: []model.MediaType{model.MediaTypeBook}, NotifyTypes: []model.MediaType{},
		NotifyHourLocal: notifyHour, UpdatedAt: updatedAt,
	}
}

func (f *fixture) saveNotifyHour(notifyHour int, updatedAt time.Time) model.Preferences {
	f.t.Helper()
	stored, err := f.SavePreferences(f.t.Context(), f.userID, buildPreferences(notifyHour, updatedAt))
	require.NoError(f.t, err)
	return stored
}

// scheduleNotifications stores what a device token registration stores, and returns the next notification time.
func (f *fixture) scheduleNotifications() *time.Time {
	f.t.Helper()
	schedule := model.Preferences{UserID: f.userID, TimeZone: "Europe/London", NextNotifyAt: new(f.clock.Now().Add(21 * time.Hour))}
	require.NoError(f.t, f.db.Updates(&schedule).Error)
	return schedule.NextNotifyAt
}

func TestSavePreferencesStoresEmptyListAndHourZero(t *testing.T) {
	f := newFixture(t)
	expected := buildPreferences(0, f.clock.Now())
	expected.UserID = f.userID

	actual := f.saveNotifyHour(0, f.clock.Now())

	require.Equal(t, expected, actual)
	require.Equal(t, expected, f.loadStoredPreferences())
}

func TestEarlierPreferencesLoseConflict(t *testing.T) {
	f := newFixture(t)
	expected := f.saveNotifyHour(7, f.clock.Now())

	actual := f.saveNotifyHour(20, f.clock.Now().Add(-time.Hour))

	require.Equal(t, expected, actual)
	require.Equal(t, expected, f.loadStoredPreferences())
}

func TestSavePreferencesClampsFutureUpdatedAt(t *testing.T) {
	f := newFixture(t)

	actual := f.saveNotifyHour(7, f.clock.Now().AddDate(1, 0, 0))

	require.Equal(t, f.clock.Now(), actual.UpdatedAt)
}

func TestUnchangedHourKeepsTimeZoneAndSchedule(t *testing.T) {
	f := newFixture(t)
	nextNotifyAt := f.scheduleNotifications()

	f.saveNotifyHour(9, f.clock.Now())

	actual := f.loadStoredPreferences()
	require.Equal(t, "Europe/London", actual.TimeZone)
	require.Equal(t, nextNotifyAt, actual.NextNotifyAt)
}

func TestChangedHourMakesScheduledUserDueNow(t *testing.T) {
	f := newFixture(t)
	f.scheduleNotifications()

	f.saveNotifyHour(18, f.clock.Now())

	require.Equal(t, new(f.clock.Now()), f.loadStoredPreferences().NextNotifyAt)
}

func TestChangedHourDoesNotScheduleUserWithoutDeviceToken(t *testing.T) {
	f := newFixture(t)

	f.saveNotifyHour(18, f.clock.Now())

	require.Nil(t, f.loadStoredPreferences().NextNotifyAt)
}
