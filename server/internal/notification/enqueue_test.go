package notification

import (
	"errors"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/account"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release/releasetest"
	"dueout.app/server/internal/testclock"
	"dueout.app/server/internal/testdb"
)

func TestPassSendsTitleAndDeepLink(t *testing.T) {
	f, sender := newFixture(t), &recordingSender{}
	f.createFollower("phone")

	summary, err := f.runPassWith(sender, releaseHour)

	require.NoError(t, err)
	require.Equal(t, Summary{SentCount: 1}, summary)
	expected := Message{Token: "phone", Platform: "ios", Title: "Out today: Salt Meridian", URL: "dueout://title/film%3A1"}
	require.Equal(t, []Message{expected}, sender.messages)
}

func TestPassNotifiesEachDeviceOfUser(t *testing.T) {
	f := newFixture(t)
	f.registerDevice(f.createSession(f.createFollower("phone").UserID), "tablet", "UTC")

	require.ElementsMatch(t, []string{"phone", "tablet"}, f.runPass(releaseHour))
}

func TestRepeatedPassSendsNothing(t *testing.T) {
	f := newFixture(t)
	f.createFollower("phone")
	require.Len(t, f.runPass(releaseHour), 1)

	require.Empty(t, f.runPass(releaseHour))
}

func TestFirstPassAfterDowntimeSendsTodaysRelease(t *testing.T) {
	f := newFixture(t)
	f.createFollower("phone")
	require.Empty(t, f.runPass("2027-03-19T08:50:00Z"))

	require.Len(t, f.runPass("2027-03-19T09:40:00Z"), 1)
}

func TestPassSendsNothingAfterLocalDayHasEnded(t *testing.T) {
	f := newFixture(t)
	f.createFollower("phone")

	require.Empty(t, f.runPass("2027-03-20T00:00:00Z"))
}

func TestPassUsesEachUsersRegionalDate(t *testing.T) {
	f := newFixture(t)
	f.importMovie(
		catalogfile.Release{Kind: model.ReleaseKindTheatrical, Date: "2027-03-19"},
		catalogfile.Release{Kind: model.ReleaseKindTheatrical, Date: "2027-03-26", Region: "GB"},
	)
	f.createFollower("us-phone")
	f.savePreferences(f.createFollower("gb-phone").UserID, func(preferences *model.Preferences) { preferences.Region = "GB" })

	require.Equal(t, []string{"us-phone"}, f.runPass(releaseHour))
	require.Equal(t, []string{"gb-phone"}, f.runPass("2027-03-26T09:00:00Z"))
}

func TestPassUsesEachUsersLocalDate(t *testing.T) {
	f := newFixture(t)
	f.registerDevice(f.createFollower("kiritimati-phone"), "kiritimati-phone", "Pacific/Kiritimati")
	f.registerDevice(f.createFollower("honolulu-phone"), "honolulu-phone", "Pacific/Honolulu")

	require.Equal(t, []string{"kiritimati-phone"}, f.runPass("2027-03-18T19:00:00Z"))
	require.Equal(t, []string{"honolulu-phone"}, f.runPass("2027-03-19T19:00:00Z"))
}

func TestPostponedReleaseNotifiesAgainOnNewDate(t *testing.T) {
	f := newFixture(t)
	f.createFollower("phone")
	require.Len(t, f.runPass(releaseHour), 1)

	f.importMovie(catalogfile.Release{Kind: model.ReleaseKindTheatrical, Date: "2027-03-21"})

	require.Len(t, f.runPass("2027-03-21T09:00:00Z"), 1)
}

func TestChangeToPastHourNotifiesOnNextPass(t *testing.T) {
	f := newFixture(t)
	session := f.createFollower("phone")
	f.setTime("2027-03-19T08:00:00Z")

	f.setNotifyHour(session.UserID, 7)

	require.Len(t, f.runPass("2027-03-19T08:01:00Z"), 1)
}

func TestChangeToLaterHourDelaysNotification(t *testing.T) {
	f := newFixture(t)

	f.setNotifyHour(f.createFollower("phone").UserID, 18)

	require.Empty(t, f.runPass("2027-03-19T17:59:00Z"))
	require.Len(t, f.runPass("2027-03-19T18:00:00Z"), 1)
}

func TestChangeOfHourAfterNotificationSendsNoDuplicate(t *testing.T) {
	f := newFixture(t)
	session := f.createFollower("phone")
	require.Len(t, f.runPass(releaseHour), 1)

	f.setNotifyHour(session.UserID, 18)

	require.Empty(t, f.runPass("2027-03-19T18:00:00Z"))
}

func TestLatePassSkipsTitleFollowedAfterHour(t *testing.T) {
	f := newFixture(t)
	userID := testdb.CreateFreeUser(t, f.db)
	f.registerDevice(f.createSession(userID), "phone", "UTC")
	follow := releasetest.BuildItemFollow(releasetest.MovieID)
	follow.CreatedAt = parseTime(t, "2027-03-19T09:30:00Z")
	releasetest.CreateFollows(t, f.db, userID, follow)

	require.Empty(t, f.runPass("2027-03-19T09:40:00Z"))
}

func TestPassDefersUserLockedByAnotherTransaction(t *testing.T) {
	f := newFixture(t)
	f.createFollower("unlocked-phone")
	session := f.createFollower("locked-phone")
	tx := f.db.Begin()
	defer tx.Rollback()
	_, err := account.LockUser(tx, session.UserID)
	require.NoError(t, err)

	require.Equal(t, []string{"unlocked-phone"}, f.runPass(releaseHour))
	require.NoError(t, tx.Commit().Error)
	require.Equal(t, []string{"locked-phone"}, f.runPass("2027-03-19T09:01:00Z"))
}

func TestConcurrentInstancesNotifyEachUserOnce(t *testing.T) {
	const userCount = 3 * userPageSize
	db, clock, sender := testdb.Open(t), testclock.New(), &recordingSender{}
	seedUsers(t, db, userCount)
	clock.Set(parseTime(t, releaseHour))

	err := runConcurrentPasses(t, NewService(db, sender, clock.Now), 4)

	require.NoError(t, err)
	actualTokens := slices.Sorted(slices.Values(sender.listTokens()))
	require.Len(t, actualTokens, userCount/2)
	require.Len(t, slices.Compact(actualTokens), userCount/2)
}

func TestPassPrunesLogRowsAfterRetention(t *testing.T) {
	f := newFixture(t)
	f.createFollower("phone")
	f.runPass(releaseHour)
	f.runPass("2027-03-26T09:00:00Z")
	require.Equal(t, 1, f.countRows("notification_logs", "TRUE"))

	f.runPass("2027-03-26T09:01:00Z")

	require.Zero(t, f.countRows("notification_logs", "TRUE"))
}

func runConcurrentPasses(t testing.TB, service *Service, workerCount int) error {
	errs := make([]error, workerCount)
	var workers sync.WaitGroup
	for index := range workerCount {
		workers.Go(func() { _, errs[index] = service.RunPass(t.Context()) })
	}
	workers.Wait()
	return errors.Join(errs...)
}
