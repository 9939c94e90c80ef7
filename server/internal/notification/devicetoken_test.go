package notification

import (
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testdb"
)

func TestValidateTimeZoneAcceptsIANANames(t *testing.T) {
	for _, timeZone := range []string{"UTC", "Asia/Calcutta", "America/Port-au-Prince", "America/Argentina/Buenos_Aires", "Etc/GMT+5"} {
		require.NoError(t, validateTimeZone(timeZone))
	}
}

func TestValidateTimeZoneRejectsOtherNames(t *testing.T) {
	for _, timeZone := range []string{"", "Local", "localtime", "Mars/Olympus", "Europe", "Europe//London", "../UTC", "+05:45"} {
		require.Equal(t, apperror.InvalidTimeZone, apperror.GetCode(validateTimeZone(timeZone)), timeZone)
	}
}

func TestFirstTokenAfterHourSendsNothingThatDay(t *testing.T) {
	f := newFixture(t)
	f.setTime("2027-03-19T10:00:00Z")

	f.createFollower("phone")

	require.Empty(t, f.runPass("2027-03-19T10:01:00Z"))
}

func TestChangeOfHourAfterFirstTokenDoesNotRepeatLocalNotification(t *testing.T) {
	f := newFixture(t)
	f.setTime("2027-03-19T10:00:00Z")
	session := f.createFollower("phone")

	f.setNotifyHour(session.UserID, 18)

	require.Empty(t, f.runPass("2027-03-19T18:00:00Z"))
}

func TestZoneChangePastHourNotifiesOnNextPass(t *testing.T) {
	f := newFixture(t)
	session := f.createFollower("phone")
	f.setTime("2027-03-19T06:00:00Z")

	f.registerDevice(session, "phone", "Asia/Kathmandu")

	require.Len(t, f.runPass("2027-03-19T06:01:00Z"), 1)
}

func TestZoneChangeAfterNotificationSendsNoDuplicate(t *testing.T) {
	f := newFixture(t)
	session := f.createFollower("phone")
	require.Len(t, f.runPass(releaseHour), 1)

	f.registerDevice(session, "phone", "America/Los_Angeles")

	require.Empty(t, f.runPass("2027-03-19T16:00:00Z"))
}

func TestNewTokenReplacesSessionsTokenAndKeepsOverdueNotification(t *testing.T) {
	f := newFixture(t)
	session := f.createFollower("old-token")
	f.setTime("2027-03-19T09:30:00Z")

	f.registerDevice(session, "new-token", "UTC")

	require.Equal(t, []string{"new-token"}, f.runPass("2027-03-19T09:40:00Z"))
}

func TestTokenMovesToSecondAccount(t *testing.T) {
	f := newFixture(t)
	f.createFollower("phone")
	session := f.createSession(testdb.CreateFreeUser(t, f.db))
	f.registerDevice(session, "old-token", "UTC")

	f.registerDevice(session, "phone", "UTC")

	var actual []model.DeviceToken
	require.NoError(t, f.db.Find(&actual).Error)
	expected := model.DeviceToken{SessionID: session.ID, UserID: session.UserID, Token: "phone", Platform: "ios", UpdatedAt: f.clock.Now()}
	require.Equal(t, []model.DeviceToken{expected}, actual)
}

func TestDeleteDeviceTokenKeepsUsersOtherDevices(t *testing.T) {
	f := newFixture(t)
	session := f.createFollower("phone")
	f.registerDevice(f.createSession(session.UserID), "tablet", "UTC")

	require.NoError(t, f.service.DeleteDeviceToken(t.Context(), session.ID))

	require.Equal(t, []string{"tablet"}, f.runPass(releaseHour))
}

func TestPassSkipsTokenOfExpiredSession(t *testing.T) {
	f := newFixture(t)
	session := f.createFollower("phone")
	require.NoError(t, f.db.Model(&session).Update("expires_at", parseTime(t, releaseHour)).Error)

	require.Empty(t, f.runPass(releaseHour))
}

func TestPassUnschedulesUserWithoutSession(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.db.Delete(new(f.createFollower("phone"))).Error)

	f.runPass(releaseHour)

	require.Equal(t, 1, f.countRows("preferences", "next_notify_at IS NULL"))
}

func TestConcurrentRegistrationsOfDifferentUsersSucceed(t *testing.T) {
	const userCount = 16
	f := newFixture(t)

	var devices sync.WaitGroup
	for index := range userCount {
		session := f.createSession(testdb.CreateFreeUser(t, f.db))
		devices.Go(func() {
			for _, tokenVersion := range []int{1, 1, 2, 2, 1, 1} {
				registration := Registration{Token: fmt.Sprint(index, tokenVersion), Platform: "ios", TimeZone: "UTC"}
				assert.NoError(t, f.service.SaveDeviceToken(t.Context(), session, registration))
			}
		})
	}
	devices.Wait()

	require.Equal(t, userCount, f.countRows("device_tokens", "TRUE"))
}
