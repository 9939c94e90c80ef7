package follow_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/account"
	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testclock"
	"dueout.app/server/internal/testdb"
)

const catalogMovieCount = 50

func TestMain(m *testing.M) { testdb.RunTests(m) }

// fixture is the service with one user. Its catalog has the movies film:1 to film:50,
// the title "title:TYPE" for each media type, and the person "person:ROLE" for each role.
type fixture struct {
	*follow.Service
	t      testing.TB
	db     *gorm.DB
	clock  *testclock.Clock
	userID string
}

func newFreeUserFixture(t testing.TB) *fixture {
	t.Helper()
	db, clock := testdb.Open(t), testclock.New()
	createCatalog(t, db)
	return &fixture{Service: follow.NewService(db, clock.Now), t: t, db: db, clock: clock, userID: testdb.CreateFreeUser(t, db)}
}

func newPremiumUserFixture(t testing.TB) *fixture {
	t.Helper()
	f := newFreeUserFixture(t)
	f.setPremiumExpiry(model.MaxTimestamp)
	return f
}

func createCatalog(t testing.TB, db *gorm.DB) {
	t.Helper()
	var items []model.MediaItem
	addItem := func(id string, mediaType model.MediaType) {
		items = append(items, model.MediaItem{ID: id, Type: mediaType, Title: "Title of " + id, ReleaseDatePrecision: model.PrecisionUnknown})
	}
	for _, target := range buildMovieTargets(catalogMovieCount) {
		addItem(target.ID, model.MediaTypeMovie)
	}
	for _, mediaType := range model.MediaTypes {
		addItem("title:"+string(mediaType), mediaType)
	}
	var people []model.Person
	for _, role := range []model.Role{model.RoleDirector, model.RoleActor, model.RoleAuthor, model.RoleMusician} {
		people = append(people, model.Person{ID: "person:" + string(role), Role: role, Name: "Name of " + string(role)})
	}
	require.NoError(t, db.Create(&items).Error)
	require.NoError(t, db.Create(&people).Error)
}

func buildMovieTarget(number int) follow.Target {
	return follow.Target{Kind: model.TargetKindItem, ID: fmt.Sprintf("film:%d", number), Category: model.CategoryMovie}
}

func buildMovieTargets(count int) []follow.Target {
	targets := make([]follow.Target, count)
	for index := range targets {
		targets[index] = buildMovieTarget(index + 1)
	}
	return targets
}

func buildTitleTarget(mediaType model.MediaType, category model.Category) follow.Target {
	return follow.Target{Kind: model.TargetKindItem, ID: "title:" + string(mediaType), Category: category}
}

func buildPersonTarget(role model.Role, category model.Category) follow.Target {
	return follow.Target{Kind: model.TargetKindPerson, ID: "person:" + string(role), Category: category}
}

type changeOption func(*follow.Change)

func markCompleted(change *follow.Change) { change.State = model.FollowStateCompleted }
func markHidden(change *follow.Change)    { change.State = model.FollowStateHidden }
func markMuted(change *follow.Change)     { change.Notify = false }

func withCreatedAt(createdAt time.Time) changeOption {
	return func(change *follow.Change) { change.CreatedAt = &createdAt }
}

func withUpdatedAt(updatedAt time.Time) changeOption {
	return func(change *follow.Change) { change.UpdatedAt = updatedAt }
}

// advanceClock returns a time that is later than every earlier change.
func (f *fixture) advanceClock() time.Time {
	f.clock.Advance(time.Second)
	return f.clock.Now()
}

// buildChange returns an active, unmuted follow that is later than every earlier change.
func (f *fixture) buildChange(target follow.Target, options ...changeOption) follow.Change {
	change := follow.Change{Target: target, State: model.FollowStateActive, Notify: true, UpdatedAt: f.advanceClock()}
	for _, applyOption := range options {
		applyOption(&change)
	}
	return change
}

func (f *fixture) saveChange(change follow.Change) (model.Follow, error) {
	return f.SaveFollow(f.t.Context(), f.userID, change)
}

func (f *fixture) followTarget(target follow.Target, options ...changeOption) model.Follow {
	f.t.Helper()
	stored, err := f.saveChange(f.buildChange(target, options...))
	require.NoError(f.t, err)
	return stored
}

func (f *fixture) followMovies(count int) {
	f.t.Helper()
	for _, target := range buildMovieTargets(count) {
		f.followTarget(target)
	}
}

func (f *fixture) deleteFollowNow(stored model.Follow) model.Follow {
	f.t.Helper()
	deleted, err := f.DeleteFollow(f.t.Context(), f.userID, stored.ID, f.advanceClock())
	require.NoError(f.t, err)
	return deleted
}

func (f *fixture) setPremiumExpiry(expiresAt time.Time) {
	f.t.Helper()
	require.NoError(f.t, account.NewService(f.db, f.clock.Now).SetPremiumExpiry(f.t.Context(), f.userID, expiresAt))
}

func (f *fixture) downgradeUser() {
	f.t.Helper()
	f.setPremiumExpiry(f.clock.Now())
}

func (f *fixture) loadUser() model.User {
	f.t.Helper()
	var user model.User
	require.NoError(f.t, f.db.Take(&user, "id = ?", f.userID).Error)
	return user
}

func (f *fixture) loadDeltaSince(cursor int64) follow.Delta {
	f.t.Helper()
	delta, err := f.LoadDelta(f.t.Context(), f.loadUser(), cursor)
	require.NoError(f.t, err)
	return delta
}

func (f *fixture) listStoredFollows() []model.Follow {
	f.t.Helper()
	return f.loadDeltaSince(0).Follows
}

func (f *fixture) listLiveFollows() []model.Follow {
	f.t.Helper()
	return slices.DeleteFunc(f.listStoredFollows(), func(stored model.Follow) bool { return !stored.IsLive() })
}
