package account_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/account"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testclock"
	"dueout.app/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.RunTests(m) }

// fixture is the service with one free user.
type fixture struct {
	*account.Service
	t      *testing.T
	db     *gorm.DB
	clock  *testclock.Clock
	userID string
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	db, clock := testdb.Open(t), testclock.New()
	return &fixture{Service: account.NewService(db, clock.Now), t: t, db: db, clock: clock, userID: testdb.CreateFreeUser(t, db)}
}

func (f *fixture) loadStoredPreferences() model.Preferences {
	f.t.Helper()
	var preferences model.Preferences
	require.NoError(f.t, f.db.Take(&preferences, "user_id = ?", f.userID).Error)
	return preferences
}
