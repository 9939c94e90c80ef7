package followimport

import (
	"context"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/deezer"
	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/steam"
	"dueout.app/server/internal/testclock"
	"dueout.app/server/internal/testdb"
)

const testSteamID = "76561190000000001"

var (
	playlistInput = model.ImportInput{PlaylistURL: "https://www.deezer.com/playlist/1"}
	wishlistInput = model.ImportInput{ProfileID: "sample"}
)

func TestMain(m *testing.M) {
	slog.SetDefault(slog.New(slog.DiscardHandler))
	testdb.RunTests(m)
}

type playlistSourceFunc func(context.Context) ([]string, error)

func (listNames playlistSourceFunc) ListArtistNames(ctx context.Context, _ deezer.Link) ([]string, error) {
	return listNames(ctx)
}

type stubWishlistSource struct {
	wishlist steam.Wishlist
	err      error
}

func (s *stubWishlistSource) GetWishlist(context.Context, steam.Profile) (steam.Wishlist, error) {
	return s.wishlist, s.err
}

// fixture is a Service on an empty database with one premium user. Today is 2027-01-08.
type fixture struct {
	t       testing.TB
	db      *gorm.DB
	clock   *testclock.Clock
	store   *stubWishlistSource
	service *Service
	userID  string
}

func newFixture(t testing.TB, records ...catalogfile.Record) *fixture {
	t.Helper()
	f := &fixture{t: t, db: testdb.Open(t), clock: testclock.New(), store: &stubWishlistSource{wishlist: steam.Wishlist{SteamID: testSteamID}}}
	f.service = f.newService(nil)
	f.userID = testdb.CreatePremiumUser(t, f.db)
	catalogtest.Import(t, f.db, records...)
	return f
}

func (f *fixture) newService(playlistSource playlistSourceFunc) *Service {
	return NewService(f.db, follow.NewService(f.db, f.clock.Now), playlistSource, f.store, f.clock.Now)
}

func buildMusician(id, name string) catalogfile.Record {
	return catalogtest.BuildPerson(id, name, model.RoleMusician)
}

func buildAlbum(id, title, musicianID string, date model.Date) catalogfile.Record {
	return catalogtest.BuildAlbum(id, title, date, buildMusician(musicianID, ""))
}

// buildGame returns a game with the id "game:APPID".
func buildGame(appID string) catalogfile.Record {
	return catalogfile.Record{ID: "game:" + appID, Type: "game", Title: "Game " + appID, ExternalIDs: model.ExternalIDs{Steam: appID}}
}

func (f *fixture) startJob(kind model.ImportKind, input model.ImportInput) model.ImportJob {
	f.t.Helper()
	job, err := f.service.StartJob(f.t.Context(), f.userID, kind, input)
	require.NoError(f.t, err)
	return job
}

func (f *fixture) claimJob() model.ImportJob {
	f.t.Helper()
	job, isClaimed, err := f.service.claimJob(f.t.Context())
	require.NoError(f.t, err)
	require.True(f.t, isClaimed, "expected a pending job")
	return job
}

func (f *fixture) reloadJob(job model.ImportJob) model.ImportJob {
	f.t.Helper()
	job, err := f.service.GetJob(f.t.Context(), job.UserID, job.ID)
	require.NoError(f.t, err)
	return job
}

func (f *fixture) runPendingJob() model.ImportJob {
	f.t.Helper()
	job := f.claimJob()
	f.service.runJob(f.t.Context(), job)
	return f.reloadJob(job)
}

func (f *fixture) importArtists(names ...string) model.ImportJob {
	f.t.Helper()
	f.startJob(model.ImportKindLibrary, model.ImportInput{ArtistNames: names})
	return f.runPendingJob()
}

func (f *fixture) importWishlist(appIDs ...string) model.ImportJob {
	f.t.Helper()
	f.store.wishlist.AppIDs = appIDs
	f.startJob(model.ImportKindWishlist, wishlistInput)
	return f.runPendingJob()
}

func (f *fixture) followSelection(job model.ImportJob, targetIDs ...string) Summary {
	f.t.Helper()
	summary, err := f.service.FollowSelection(f.t.Context(), job.UserID, job.ID, targetIDs)
	require.NoError(f.t, err)
	return summary
}

func (f *fixture) createFollow(kind model.ImportKind, targetID string) {
	f.t.Helper()
	targets := []follow.Target{buildTarget(kind, targetID)}
	err := f.service.follows.AddImportedFollows(f.t.Context(), f.userID, model.OriginManual, targets, func(*gorm.DB, int) error { return nil })
	require.NoError(f.t, err)
}

func (f *fixture) deleteFollow(targetID string) {
	f.t.Helper()
	require.NoError(f.t, f.db.Model(&model.Follow{}).Where("target_id = ?", targetID).Update("deleted_at", f.clock.Now()).Error)
}

func (f *fixture) listLiveTargetIDs() []string {
	f.t.Helper()
	var targetIDs []string
	require.NoError(f.t, f.db.Model(&model.Follow{}).Where("deleted_at IS NULL").Order("target_id").Pluck("target_id", &targetIDs).Error)
	return targetIDs
}

func (f *fixture) countJobs(status model.ImportStatus) int {
	f.t.Helper()
	var jobCount int64
	require.NoError(f.t, f.db.Model(&model.ImportJob{}).Where("status = ?", status).Count(&jobCount).Error)
	return int(jobCount)
}

// formatCandidates returns "NAME: STATUS" for each candidate of job.
func formatCandidates(job model.ImportJob) []string {
	var lines []string
	for _, candidate := range job.Candidates {
		lines = append(lines, candidate.Name+": "+string(candidate.Status))
	}
	return lines
}
