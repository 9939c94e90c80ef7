package catalog_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
)

const (
	date90DaysAgo model.Date = "2026-10-10"
	date91DaysAgo model.Date = "2026-10-09"
)

func TestLookUpReturnsEachKnownIDOnce(t *testing.T) {
	f := newFixture(t, director, buildMovie("film:1", "", director))

	result := f.lookUpIDs("film:1", "film:unknown", "film:1", director.ID)

	require.Equal(t, []string{"film:1"}, listItemIDs(result))
}

func TestLookUpListsRecentUpcomingAndUndatedWorks(t *testing.T) {
	lastYear := buildMovie("film:year", "2026-01-01", director)
	lastYear.ReleaseDatePrecision = model.PrecisionYear
	f := newFixture(t, director, actor, lastYear,
		buildMovie("film:old", date91DaysAgo, director), buildMovie("film:recent", date90DaysAgo, director),
		buildMovie("film:upcoming", "2027-03-01", director, actor), buildMovie("film:undated", "", director))

	result := f.lookUpIDs(director.ID)

	expectedIDs := []string{"film:recent", "film:year", "film:upcoming", "film:undated"}
	require.Len(t, result.People, 1)
	require.Equal(t, expectedIDs, result.People[0].WorkIDs)
	require.ElementsMatch(t, expectedIDs, listItemIDs(result))
}

func TestLookUpListsWorkOnceForPersonWithTwoRoles(t *testing.T) {
	movie := buildMovie("film:1", "", director)
	movie.Credits = append(movie.Credits, catalogfile.Credit{PersonID: director.ID, Role: model.RoleActor})
	f := newFixture(t, director, movie)

	require.Equal(t, []string{"film:1"}, f.lookUpIDs(director.ID).People[0].WorkIDs)
}

func TestLookUpOmitsEpisodesOlderThan90Days(t *testing.T) {
	f := newFixture(t, catalogtest.BuildShow("tv:1", "Show",
		catalogtest.BuildEpisode(1, 1, date91DaysAgo), catalogtest.BuildEpisode(1, 3, ""), catalogtest.BuildEpisode(1, 2, date90DaysAgo)))

	require.Equal(t, []model.Date{date90DaysAgo, ""}, listReleaseDates(f.getItem("tv:1")))
}

func TestLookUpOmitsOldEpisodeThatIsNewInAnotherRegion(t *testing.T) {
	foreignEpisode := catalogtest.BuildEpisode(1, 1, "2027-02-01")
	foreignEpisode.Region = "JP"
	f := newFixture(t, catalogtest.BuildShow("tv:1", "Show", catalogtest.BuildEpisode(1, 1, date91DaysAgo), foreignEpisode))

	require.Empty(t, f.getItem("tv:1").Releases)
}

func TestLookUpListsFirstTwelveCreditsOfKnownPeople(t *testing.T) {
	var cast []catalogfile.Record
	for index := range 15 {
		cast = append(cast, catalogtest.BuildPerson(fmt.Sprintf("person:%d", index), "Actor", model.RoleActor))
	}
	f := newFixture(t, buildMovie("film:1", "", cast...))
	f.importRecords(cast[1:]...)

	credits := f.getItem("film:1").Credits

	require.Len(t, credits, 12)
	require.Equal(t, "person:1", credits[0].PersonID)
	require.Equal(t, "person:12", credits[11].PersonID)
}

func TestLookUpSinceRevisionOmitsUnchangedEntries(t *testing.T) {
	f := newFixture(t, director, buildMovie("film:1", "", director), buildMovie("film:2", ""))
	revision := f.getRevision()
	f.importRecords(buildMovie("film:2", "2027-03-01"))

	result := f.lookUpSince(revision, director.ID, "film:1", "film:2")

	require.Equal(t, []string{"film:2"}, listItemIDs(result))
	require.Empty(t, result.People)
}

func TestLookUpSinceCurrentRevisionIsEmpty(t *testing.T) {
	f := newFixture(t, buildMovie("film:1", ""))
	revision := f.getRevision()

	require.Equal(t, catalog.LookupResult{Revision: revision}, f.lookUpSince(revision, "film:1"))
}

func TestLookUpSinceRevisionAheadOfServerIsComplete(t *testing.T) {
	f := newFixture(t, buildMovie("film:1", ""))

	require.Equal(t, f.lookUpIDs("film:1"), f.lookUpSince(f.getRevision()+1, "film:1"))
}

func TestLookUpReturnsPersonWhoLostCreditWithUnchangedWorks(t *testing.T) {
	f := newFixture(t, director, buildMovie("film:1", "", director), buildMovie("film:2", "", director))
	revision := f.getRevision()
	f.importRecords(buildMovie("film:2", ""))

	result := f.lookUpSince(revision, director.ID)

	require.Equal(t, []string{"film:1"}, result.People[0].WorkIDs)
	require.Equal(t, []string{"film:1"}, listItemIDs(result))
}

func TestLookUpReturnsTitleWhoseCreditedPersonWasAdded(t *testing.T) {
	f := newFixture(t, buildMovie("film:1", "", director))
	revision := f.getRevision()
	f.importRecords(director)

	result := f.lookUpSince(revision, "film:1")

	require.Len(t, result.Items, 1)
	require.Equal(t, director.Name, result.Items[0].Credits[0].Name)
}
