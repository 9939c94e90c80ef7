package catalog_test

import (
	"context"
	"fmt"
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/search"
)

func (f fixture) searchIDs(query string) []string {
	f.t.Helper()
	ids, err := search.NewService(f.db).FindIDs(f.t.Context(), query, "")
	require.NoError(f.t, err)
	return ids
}

func TestImportCountsLinesByOutcome(t *testing.T) {
	f := newFixture(t, director, buildMovie("film:1", ""))

	actual := f.importRecords(director, actor, actor, buildMovie("film:1", "2027-03-01"))

	require.Equal(t, catalog.ImportSummary{AddedCount: 1, UpdatedCount: 1, UnchangedCount: 1, DuplicateCount: 1}, actual)
}

func TestImportRepeatedChangesNothing(t *testing.T) {
	records := []catalogfile.Record{buildMovie("film:1", "2027-02-01"), buildMovie("film:1", "2027-03-01", director), director}
	f := newFixture(t, records...)
	expected := f.lookUpIDs(director.ID)
	f.clock.Advance(day)

	f.importRecords(records...)

	require.Equal(t, expected, f.lookUpIDs(director.ID))
}

func TestImportKeepsLastLineOfDuplicateID(t *testing.T) {
	f := newFixture(t, buildMovie("film:1", "2027-02-01"), buildMovie("film:1", "2027-03-01"))

	release := f.getItem("film:1").Releases[0]

	require.EqualValues(t, "2027-03-01", release.Date)
	require.Empty(t, release.PreviousDate)
}

func TestImportDistinguishesIDsByCase(t *testing.T) {
	f := newFixture(t, buildMovie("film:4Ab", ""), buildMovie("film:4aB", ""))

	require.Equal(t, "Title of film:4Ab", f.getItem("film:4Ab").Title)
}

func TestImportReplacesWholeTitle(t *testing.T) {
	original := buildMovie("film:1", "2020-01-01", director)
	original.Overview, original.ExternalIDs.IMDB = "An overview", "tt1"
	original.Providers = []catalogfile.Provider{{Region: "GB", Name: "Lumen", Offer: model.OfferRent}}
	f := newFixture(t, director, original)
	f.clock.Advance(day)

	f.importRecords(buildMovie("film:1", "2021-01-01"))

	item := f.getItem("film:1")
	require.Empty(t, item.Overview)
	require.Empty(t, item.ExternalIDs)
	require.Empty(t, item.Credits)
	require.Equal(t, []model.Date{"2021-01-01"}, listReleaseDates(item))
	require.Equal(t, f.clock.Now(), item.UpdatedAt)
	providers, err := f.ListProviders(t.Context(), "film:1", "GB")
	require.NoError(t, err)
	require.Empty(t, providers)
}

func TestImportLeavesAbsentIDsAlone(t *testing.T) {
	f := newFixture(t, buildMovie("film:1", "2027-03-01"))
	expected := f.getItem("film:1")

	f.importRecords(buildMovie("film:2", ""))

	require.Equal(t, expected, f.getItem("film:1"))
}

func TestImportRejectsPersonWithIDOfTitle(t *testing.T) {
	f := newFixture(t, buildMovie(director.ID, ""))
	var messages []string

	_, err := f.Import(t.Context(), catalogtest.EncodeRecords(t, actor, director), catalog.ImportOptions{
		ReportInvalidLine: func(lineError catalogfile.LineError) { messages = append(messages, lineError.Error()) },
	})

	require.ErrorIs(t, err, catalog.ErrInvalidLines)
	require.Equal(t, []string{`line 2: invalid id "person:1": a title and a person cannot share an id`}, messages)
	require.Empty(t, f.lookUpIDs(director.ID).People)
}

func TestImportStoresRecordAtEveryLengthLimit(t *testing.T) {
	title := strings.Repeat("🎬", catalogfile.MaxTitleLength)
	episode := catalogtest.BuildEpisode(catalogfile.MaxOrdinal, catalogfile.MaxOrdinal, model.MaxDate)
	episode.Title, episode.PreviousDate = title, catalogfile.MinDate
	show := catalogtest.BuildShow(strings.Repeat("x", catalogfile.MaxIDBytes), title, episode)
	show.Popularity = catalogfile.MaxPopularity
	show.Overview = strings.Repeat("🎬", catalogfile.MaxOverviewLength)
	show.PosterURL = "/" + strings.Repeat("é", catalogfile.MaxURLLength-1)
	show.Providers = []catalogfile.Provider{{Region: "GB", Name: strings.Repeat("🎬", catalogfile.MaxProviderNameLength), Offer: model.OfferBuy}}

	f := newFixture(t, show)

	require.Equal(t, show.Overview, f.getItem(show.ID).Overview)
}

func TestImportWritesNothingWhenReadingFails(t *testing.T) {
	f := newFixture(t)
	input := io.MultiReader(catalogtest.EncodeRecords(t, director), iotest.ErrReader(io.ErrUnexpectedEOF))

	_, err := f.Import(t.Context(), input, catalog.ImportOptions{})

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	require.Zero(t, f.getRevision())
}

func TestImportCompletesInterruptedImport(t *testing.T) {
	for _, interruptedPhase := range []catalog.ImportPhase{catalog.ImportPhaseSaving, catalog.ImportPhaseIndexing} {
		t.Run(string(interruptedPhase), func(t *testing.T) {
			f := newFixture(t)
			records := []catalogfile.Record{catalogtest.BuildMovie("film:1", "Okafor Rising", "2027-03-01", director), director}
			ctx, cancel := context.WithCancel(t.Context())
			defer cancel()
			_, err := f.Import(ctx, catalogtest.EncodeRecords(t, records...), catalog.ImportOptions{
				ReportProgress: func(phase catalog.ImportPhase, _, _ int) {
					if phase == interruptedPhase {
						cancel()
					}
				},
			})
			require.ErrorIs(t, err, context.Canceled)

			f.importRecords(records...)

			require.Equal(t, []string{"film:1"}, listItemIDs(f.lookUpIDs(director.ID)))
			require.Equal(t, []string{"film:1", director.ID}, f.searchIDs("okafor"))
		})
	}
}

func TestImportsRunConcurrently(t *testing.T) {
	f := newFixture(t)
	var group errgroup.Group
	for index := range 6 {
		file := catalogtest.EncodeRecords(t, director, buildMovie(fmt.Sprintf("film:%d", index), "", director),
			catalogtest.BuildMovie("film:shared", "Version "+strings.Repeat("i", index), "2027-03-01", director))
		group.Go(func() error {
			_, err := f.Import(t.Context(), file, catalog.ImportOptions{})
			return err
		})
	}

	require.NoError(t, group.Wait())

	require.Len(t, f.lookUpIDs(director.ID).Items, 7)
	require.Len(t, f.searchIDs("title"), 6)
	require.Equal(t, []string{"film:shared"}, f.searchIDs(f.getItem("film:shared").Title))
}
