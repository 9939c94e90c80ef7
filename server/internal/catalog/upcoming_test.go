package catalog_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
)

const today model.Date = "2027-01-08"

func (f fixture) listUpcoming(request catalog.UpcomingRequest) (ids []string, dates []model.Date) {
	f.t.Helper()
	summaries, err := f.ListUpcoming(f.t.Context(), request)
	require.NoError(f.t, err)
	for _, summary := range summaries {
		ids, dates = append(ids, summary.ID), append(dates, summary.ReleaseDate)
	}
	return ids, dates
}

// buildDailyTitles returns titles that come out on consecutive days from today.
func buildDailyTitles(mediaType model.MediaType, titleCount int) []catalogfile.Record {
	records := make([]catalogfile.Record, titleCount)
	for index := range records {
		records[index] = catalogtest.BuildItem(mediaType, fmt.Sprintf("%s:%d", mediaType, index), "Title", today.AddDays(index))
	}
	return records
}

func buildPopularMovie(id string, date model.Date, precision model.Precision) catalogfile.Record {
	movie := buildMovie(id, date)
	movie.Popularity, movie.ReleaseDatePrecision = 90, precision
	return movie
}

func TestListUpcomingOrdersByEndOfReleasePeriod(t *testing.T) {
	f := newFixture(t,
		buildMovie("yesterday", "2027-01-07"), buildMovie("undated", ""), buildMovie("today", today), buildMovie("june", "2027-06-18"),
		buildPopularMovie("this year", "2027-01-01", model.PrecisionYear), buildPopularMovie("this month", "2027-01-01", model.PrecisionMonth),
		buildPopularMovie("last month", "2026-12-01", model.PrecisionMonth))

	ids, _ := f.listUpcoming(catalog.UpcomingRequest{})

	require.Equal(t, []string{"today", "this month", "june", "this year"}, ids)
}

func TestListUpcomingTakesTwelveSoonestOfEachTypeWithoutPopularity(t *testing.T) {
	f := newFixture(t, slices.Concat(buildDailyTitles(model.MediaTypeMovie, 20), buildDailyTitles(model.MediaTypeBook, 20))...)

	_, dates := f.listUpcoming(catalog.UpcomingRequest{})

	require.Len(t, dates, 24)
	require.Equal(t, today.AddDays(11), slices.Max(dates))
}

func TestListUpcomingTakesSixtyOfRequestedType(t *testing.T) {
	f := newFixture(t, append(buildDailyTitles(model.MediaTypeBook, 70), buildMovie("film:1", today))...)

	ids, _ := f.listUpcoming(catalog.UpcomingRequest{Type: "book"})

	require.Len(t, ids, 60)
	require.NotContains(t, ids, "film:1")
}

func TestListUpcomingPrefersPopularTitlesOnlyWithNearExactDate(t *testing.T) {
	f := newFixture(t, append(buildDailyTitles(model.MediaTypeMovie, 12),
		buildPopularMovie("near", today.AddDays(90), model.PrecisionDay),
		buildPopularMovie("far", today.AddDays(91), model.PrecisionDay),
		buildPopularMovie("imprecise", "2027-01-01", model.PrecisionMonth))...)

	ids, _ := f.listUpcoming(catalog.UpcomingRequest{})

	require.Contains(t, ids, "near")
	require.NotContains(t, ids, "far")
	require.NotContains(t, ids, "imprecise")
}

func TestListUpcomingListsEachDailyShowOnceWithItsNextEpisode(t *testing.T) {
	var episodes []catalogfile.Release
	for index := range 80 {
		episodes = append(episodes, catalogtest.BuildEpisode(1, index, today.AddDays(index-5)))
	}
	popularShow := catalogtest.BuildShow("tv:1", "Show", episodes...)
	popularShow.Popularity = 90
	f := newFixture(t, popularShow, catalogtest.BuildShow("tv:2", "Show", episodes...))

	ids, dates := f.listUpcoming(catalog.UpcomingRequest{})

	require.Equal(t, []string{"tv:1", "tv:2"}, ids)
	require.Equal(t, []model.Date{today, today}, dates)
}

func TestListUpcomingUsesRegionAndDateOfDevice(t *testing.T) {
	f := newFixture(t, buildMovieWithReleases("film:1", buildTheatricalRelease("2027-01-07", ""), buildTheatricalRelease("2027-02-01", "GB")))

	for request, expected := range map[catalog.UpcomingRequest][]model.Date{
		{Region: "GB"}:                     {"2027-02-01"},
		{Region: "US"}:                     nil,
		{Region: "US", From: "2027-01-07"}: {"2027-01-07"},
		{Region: "US", From: "0000-01-01"}: {"2027-01-07"},
		{Region: "GB", From: "9999-12-31"}: nil,
	} {
		_, actual := f.listUpcoming(request)

		require.Equal(t, expected, actual, request)
	}
}

func TestListUpcomingPeopleStartsWithFirstCreditOfEachTitle(t *testing.T) {
	author := catalogtest.BuildPerson("person:3", "Dev Ashgrove", model.RoleAuthor)
	f := newFixture(t, director, actor, author, buildMovie("film:1", "2027-02-01", director, actor),
		buildMovie("film:2", "2027-02-02", director), catalogtest.BuildBook("book:1", "Book", "2027-03-01", author))

	ids, _ := f.listUpcoming(catalog.UpcomingRequest{Type: model.EntryTypePerson})

	require.Equal(t, []string{director.ID, author.ID, actor.ID}, ids)
}
