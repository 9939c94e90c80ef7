package notification

import (
	"encoding/json"
	"maps"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release"
	"dueout.app/server/internal/release/releasetest"
	"dueout.app/server/internal/testdb"
)

// releaseCase is an element of testdata/release-cases.json, which the app's tests also run.
type releaseCase struct {
	Name            string
	Now             time.Time
	TimeZone        string
	NotifyHourLocal int
	NotifyTypes     []model.MediaType
	Items           []struct {
		catalogfile.Record
		PersonIDs []string
	}
	Follows               []model.Follow
	ExpectedReleaseIDs    []string
	ExpectedNotifications []struct {
		ReleaseID string
		At        time.Time
	}
}

func TestSharedCasesYieldExpectedReleases(t *testing.T) {
	for _, testCase := range readReleaseCases(t) {
		t.Run(testCase.Name, func(t *testing.T) {
			f, user := newCaseFixture(t, testCase)

			groupsByUserID, err := release.NewLoader("1900-01-01", model.MaxDate).LoadGroups(f.db, user)

			require.NoError(t, err)
			var actualIDs []string
			for _, group := range groupsByUserID[user.UserID] {
				actualIDs = append(actualIDs, group.GetID())
			}
			require.ElementsMatch(t, testCase.ExpectedReleaseIDs, actualIDs)
		})
	}
}

func TestSharedCasesNotifyAtExpectedTimes(t *testing.T) {
	for _, testCase := range readReleaseCases(t) {
		t.Run(testCase.Name, func(t *testing.T) {
			f, user := newCaseFixture(t, testCase)
			expectedIDsByPassTime := planPasses(testCase, user)

			for _, passTime := range slices.SortedFunc(maps.Keys(expectedIDsByPassTime), time.Time.Compare) {
				f.requirePassSends(passTime, expectedIDsByPassTime[passTime])
			}
		})
	}
}

func readReleaseCases(t *testing.T) []releaseCase {
	t.Helper()
	content, err := os.ReadFile("testdata/release-cases.json")
	require.NoError(t, err)
	var cases []releaseCase
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)
	return cases
}

func newCaseFixture(t *testing.T, testCase releaseCase) (*fixture, model.Preferences) {
	t.Helper()
	f := newFixture(t)
	f.clock.Set(testCase.Now)
	for _, item := range testCase.Items {
		for _, personID := range item.PersonIDs {
			item.Credits = append(item.Credits, catalogfile.Credit{PersonID: personID, Role: model.RoleActor})
		}
		catalogtest.Import(t, f.db, item.Record)
	}
	userID := testdb.CreatePremiumUser(t, f.db)
	releasetest.CreateFollows(t, f.db, userID, testCase.Follows...)
	f.savePreferences(userID, func(preferences *model.Preferences) {
		preferences.NotifyHourLocal, preferences.NotifyTypes = testCase.NotifyHourLocal, testCase.NotifyTypes
	})
	f.registerDevice(f.createSession(userID), "phone", testCase.TimeZone)

	var user model.Preferences
	require.NoError(t, f.db.Take(&user).Error)
	return f, user
}

// planPasses returns the expected release ids by pass time. It adds passes that must send nothing:
// at the start, a minute before each notification, and in the last minute of each release date.
func planPasses(testCase releaseCase, user model.Preferences) map[time.Time][]string {
	expectedIDsByPassTime := map[time.Time][]string{testCase.Now: nil}
	for _, item := range testCase.Items {
		for _, itemRelease := range item.Releases {
			if lastMinute := getDayEnd(user, itemRelease.Date).Add(-time.Minute); lastMinute.After(testCase.Now) {
				expectedIDsByPassTime[lastMinute] = nil
			}
		}
	}
	for _, expected := range testCase.ExpectedNotifications {
		expectedIDsByPassTime[expected.At.Add(-time.Minute)] = nil
		expectedIDsByPassTime[expected.At] = append(expectedIDsByPassTime[expected.At], expected.ReleaseID)
	}
	return expectedIDsByPassTime
}

func (f *fixture) requirePassSends(passTime time.Time, expectedIDs []string) {
	f.t.Helper()
	sender := &recordingSender{}
	_, err := f.runPassWith(sender, passTime.Format(time.RFC3339))
	require.NoError(f.t, err)

	var actualIDs, expectedURLs, actualURLs []string
	require.NoError(f.t, f.db.Model(&model.NotificationLog{}).Where("sent_at = ?", passTime).Pluck("release_id", &actualIDs).Error)
	require.ElementsMatch(f.t, expectedIDs, actualIDs, "log rows of the pass at %s", passTime)
	for _, releaseID := range expectedIDs {
		mediaItemID, _, _ := strings.Cut(releaseID, "/")
		expectedURLs = append(expectedURLs, release.BuildDeepLink(mediaItemID))
	}
	for _, message := range sender.messages {
		actualURLs = append(actualURLs, message.URL)
	}
	require.ElementsMatch(f.t, expectedURLs, actualURLs, "messages of the pass at %s", passTime)
}
