package catalog_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/catalog"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/sliceutil"
	"dueout.app/server/internal/testclock"
	"dueout.app/server/internal/testdb"
)

const day = 24 * time.Hour

var (
	director = catalogtest.BuildPerson("person:1", "Inés Okafor", model.RoleDirector)
	actor    = catalogtest.BuildPerson("person:2", "Zoë Marchetti", model.RoleActor)
)

func TestMain(m *testing.M) { testdb.RunTests(m) }

// fixture is a catalog on the real database, with its clock at 2027-01-08.
type fixture struct {
	*catalog.Service
	t     *testing.T
	db    *gorm.DB
	clock *testclock.Clock
}

func newFixture(t *testing.T, records ...catalogfile.Record) fixture {
	t.Helper()
	db, clock := testdb.Open(t), testclock.New()
	f := fixture{Service: catalog.NewService(db, clock.Now), t: t, db: db, clock: clock}
	if len(records) > 0 {
		f.importRecords(records...)
	}
	return f
}

func (f fixture) importRecords(records ...catalogfile.Record) catalog.ImportSummary {
	f.t.Helper()
	return catalogtest.ImportWithService(f.t, f.Service, records...)
}

func (f fixture) lookUpSince(sinceRevision int64, ids ...string) catalog.LookupResult {
	f.t.Helper()
	result, err := f.LookUp(f.t.Context(), catalog.LookupRequest{IDs: ids, Region: "GB", SinceRevision: sinceRevision})
	require.NoError(f.t, err)
	return result
}

func (f fixture) lookUpIDs(ids ...string) catalog.LookupResult {
	f.t.Helper()
	return f.lookUpSince(0, ids...)
}

func (f fixture) getRevision() int64 {
	f.t.Helper()
	return f.lookUpIDs().Revision
}

func (f fixture) getItem(id string) catalog.Item {
	f.t.Helper()
	items := f.lookUpIDs(id).Items
	require.Len(f.t, items, 1)
	return items[0]
}

func buildMovie(id string, date model.Date, people ...catalogfile.Record) catalogfile.Record {
	return catalogtest.BuildMovie(id, "Title of "+id, date, people...)
}

func buildMovieWithReleases(id string, releases ...catalogfile.Release) catalogfile.Record {
	movie := buildMovie(id, "")
	movie.Releases = releases
	return movie
}

func buildTheatricalRelease(date model.Date, region string) catalogfile.Release {
	return catalogfile.Release{Kind: model.ReleaseKindTheatrical, Date: date, Region: region}
}

func listItemIDs(result catalog.LookupResult) []string {
	return sliceutil.Map(result.Items, func(item catalog.Item) string { return item.ID })
}

func listReleaseDates(item catalog.Item) []model.Date {
	return sliceutil.Map(item.Releases, func(release model.Release) model.Date { return release.Date })
}
