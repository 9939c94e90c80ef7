package calendarfeed

import (
	"path"
	"strings"
	"testing"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release/releasetest"
	"dueout.app/server/internal/testclock"
	"dueout.app/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.RunTests(m) }

// fixture is the feed of a user who follows one title.
type fixture struct {
	t       *testing.T
	db      *gorm.DB
	clock   *testclock.Clock
	service *Service
	secret  string
}

func newFixture(t *testing.T, item catalogfile.Record) *fixture {
	t.Helper()
	db, clock := testdb.Open(t), testclock.New()
	service := NewService(db, "https://api.example.com", clock.Now)
	feedURL, err := service.CreateURL(t.Context(), releasetest.CreateFollower(t, db, item))
	require.NoError(t, err)
	return &fixture{t: t, db: db, clock: clock, service: service, secret: path.Base(path.Dir(feedURL))}
}

func (f *fixture) renderCalendar() string {
	f.t.Helper()
	text, err := f.service.RenderCalendar(f.t.Context(), f.secret)
	require.NoError(f.t, err)
	return text
}

func (f *fixture) listEventValues(property ics.ComponentProperty) []string {
	f.t.Helper()
	calendar, err := ics.ParseCalendar(strings.NewReader(f.renderCalendar()))
	require.NoError(f.t, err)
	var values []string
	for _, event := range calendar.Events() {
		values = append(values, event.GetProperty(property).Value)
	}
	return values
}

func TestCalendarAppliesFiltersOfCalendarScreen(t *testing.T) {
	for name, testCase := range map[string]struct {
		statement          string
		expectedEventCount int
	}{
		"includes a muted title":                  {"UPDATE follows SET notify = FALSE", 1},
		"includes a type without notifications":   {"UPDATE preferences SET notify_types = '[]'", 1},
		"excludes a hidden title":                 {"UPDATE follows SET state = 'hidden'", 0},
		"excludes a completed title":              {"UPDATE follows SET state = 'completed'", 0},
		"excludes an unfollowed title":            {"UPDATE follows SET deleted_at = created_at", 0},
		"excludes a type that is off in the feed": {`UPDATE preferences SET feed_types = '["tv"]'`, 0},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, releasetest.BuildMovie())
			require.NoError(t, f.db.Exec(testCase.statement).Error)

			require.Len(t, f.listEventValues(ics.ComponentPropertySummary), testCase.expectedEventCount)
		})
	}
}

func TestCalendarExcludesOtherUsersFollows(t *testing.T) {
	f := newFixture(t, releasetest.BuildMovie())
	releasetest.CreateFollower(t, f.db, catalogtest.BuildBook("book:1", "How Rivers Think", "2027-03-19"))

	require.Equal(t, []string{"Salt Meridian (in theaters)"}, f.listEventValues(ics.ComponentPropertySummary))
}

func TestCalendarExcludesImpreciseDates(t *testing.T) {
	f := newFixture(t, releasetest.BuildMovie(
		catalogfile.Release{Kind: model.ReleaseKindTheatrical, Date: "2027-06-01", Precision: model.PrecisionMonth},
		catalogfile.Release{Kind: model.ReleaseKindDigital},
	))

	require.Empty(t, f.listEventValues(ics.ComponentPropertyDtStart))
}

func TestCalendarUsesDateOfUsersRegion(t *testing.T) {
	f := newFixture(t, releasetest.BuildMovie(
		catalogfile.Release{Kind: model.ReleaseKindTheatrical, Date: "2027-03-19"},
		catalogfile.Release{Kind: model.ReleaseKindTheatrical, Date: "2027-03-26", Region: "US"},
	))

	require.Equal(t, []string{"20270326"}, f.listEventValues(ics.ComponentPropertyDtStart))
}

func TestCalendarDatesPersonFollowInStoredZoneOrElseInEarliestZone(t *testing.T) {
	for timeZone, expectedEventCount := range map[string]int{"Pacific/Honolulu": 1, "Europe/London": 0, "": 1} {
		t.Run(timeZone, func(t *testing.T) {
			musician := catalogtest.BuildPerson("person:1", "Marlo Vey", model.RoleMusician)
			f := newFixture(t, catalogtest.BuildAlbum("album:1", "Small Hours", "2027-01-07", musician))
			require.NoError(t, f.db.Exec("UPDATE follows SET target_kind = 'person', target_id = ?, created_at = '2027-01-08 09:00'", musician.ID).Error)
			require.NoError(t, f.db.Exec("UPDATE preferences SET time_zone = ?", timeZone).Error)

			require.Len(t, f.listEventValues(ics.ComponentPropertySummary), expectedEventCount)
		})
	}
}

func TestCalendarStarts90DaysBack(t *testing.T) {
	f := newFixture(t, releasetest.BuildMovie(
		catalogfile.Release{Kind: model.ReleaseKindTheatrical, Date: "2026-10-09"},
		catalogfile.Release{Kind: model.ReleaseKindDigital, Date: "2026-10-10"},
	))

	require.Equal(t, []string{"20261010"}, f.listEventValues(ics.ComponentPropertyDtStart))
}

func TestCalendarHasOneEventForEachEpisodeDate(t *testing.T) {
	f := newFixture(t, catalogtest.BuildShow("tv:1", "Night Rounds",
		catalogtest.BuildEpisode(1, 1, "2027-03-19"),
		catalogtest.BuildEpisode(1, 2, "2027-03-19"),
		catalogtest.BuildEpisode(1, 3, "2027-03-26"),
	))

	require.Equal(t, []string{"Night Rounds: Season 1, 2 episodes", "Night Rounds S1 E3"}, f.listEventValues(ics.ComponentPropertySummary))
	uids := f.listEventValues(ics.ComponentPropertyUniqueId)
	require.NotEqual(t, uids[0], uids[1])
}

func TestPostponedReleaseKeepsUID(t *testing.T) {
	f := newFixture(t, releasetest.BuildMovie())
	expectedUIDs := f.listEventValues(ics.ComponentPropertyUniqueId)

	catalogtest.Import(t, f.db, releasetest.BuildMovie(catalogfile.Release{Kind: model.ReleaseKindTheatrical, Date: "2027-05-07"}))

	require.Equal(t, []string{"20270507"}, f.listEventValues(ics.ComponentPropertyDtStart))
	require.Equal(t, expectedUIDs, f.listEventValues(ics.ComponentPropertyUniqueId))
}

func TestCalendarTextDoesNotDependOnRequestTime(t *testing.T) {
	f := newFixture(t, releasetest.BuildMovie())
	expected := f.renderCalendar()

	f.clock.Advance(48 * time.Hour)

	require.Equal(t, expected, f.renderCalendar())
}
