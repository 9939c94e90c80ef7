package notification

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/internal/account"
	"dueout.app/server/internal/catalogfile"
	"dueout.app/server/internal/catalogtest"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/release/releasetest"
	"dueout.app/server/internal/testclock"
	"dueout.app/server/internal/testdb"
)

const (
	registrationTime = "2027-03-18T12:00:00Z"
	// releaseHour is the default hour in UTC on the date of releasetest.BuildMovie.
	releaseHour = "2027-03-19T09:00:00Z"
)

func TestMain(m *testing.M) { testdb.RunTests(m) }

// recordingSender records each batch for which handleBatch, when set, returns no error.
type recordingSender struct {
	handleBatch  func(ctx context.Context, messages []Message) ([]string, error)
	mutex        sync.Mutex
	messages     []Message
	requestCount int
}

func (s *recordingSender) SendMessages(ctx context.Context, messages []Message) (invalidTokens []string, err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requestCount++
	if s.handleBatch != nil {
		invalidTokens, err = s.handleBatch(ctx, messages)
	}
	if err == nil {
		s.messages = append(s.messages, messages...)
	}
	return invalidTokens, err
}

func (s *recordingSender) listTokens() []string {
	var tokens []string
	for _, message := range s.messages {
		tokens = append(tokens, message.Token)
	}
	return tokens
}

type fixture struct {
	t       *testing.T
	db      *gorm.DB
	clock   *testclock.Clock
	service *Service
}

// newFixture starts at registrationTime, with releasetest.BuildMovie in the catalog.
func newFixture(t *testing.T) *fixture {
	t.Helper()
	db, clock := testdb.Open(t), testclock.New()
	f := &fixture{t: t, db: db, clock: clock, service: NewService(db, nil, clock.Now)}
	f.setTime(registrationTime)
	f.importMovie()
	return f
}

func (f *fixture) setTime(timestamp string) {
	f.t.Helper()
	f.clock.Set(parseTime(f.t, timestamp))
}

func (f *fixture) importMovie(releases ...catalogfile.Release) {
	f.t.Helper()
	catalogtest.Import(f.t, f.db, releasetest.BuildMovie(releases...))
}

func (f *fixture) createSession(userID string) model.Session {
	f.t.Helper()
	id := uuid.New()
	session := model.Session{ID: id.String(), UserID: userID, TokenHash: id[:], ExpiresAt: f.clock.Now().AddDate(5, 0, 0)}
	require.NoError(f.t, f.db.Create(&session).Error)
	return session
}

func (f *fixture) registerDevice(session model.Session, token, timeZone string) {
	f.t.Helper()
	require.NoError(f.t, f.service.SaveDeviceToken(f.t.Context(), session, Registration{Token: token, Platform: "ios", TimeZone: timeZone}))
}

// createFollower adds a user in UTC who follows the movie and has one device.
func (f *fixture) createFollower(token string) model.Session {
	f.t.Helper()
	session := f.createSession(testdb.CreateFreeUser(f.t, f.db))
	releasetest.CreateFollows(f.t, f.db, session.UserID, releasetest.BuildItemFollow(releasetest.MovieID))
	f.registerDevice(session, token, "UTC")
	return session
}

func (f *fixture) savePreferences(userID string, applyChange func(*model.Preferences)) {
	f.t.Helper()
	preferences := model.NewDefaultPreferences(userID)
	preferences.UpdatedAt = f.clock.Now()
	applyChange(&preferences)
	_, err := account.NewService(f.db, f.clock.Now).SavePreferences(f.t.Context(), userID, preferences)
	require.NoError(f.t, err)
}

func (f *fixture) setNotifyHour(userID string, hour int) {
	f.t.Helper()
	f.savePreferences(userID, func(preferences *model.Preferences) { preferences.NotifyHourLocal = hour })
}

// runPassWith uses a new Service, as a restarted server would.
func (f *fixture) runPassWith(sender PushSender, timestamp string) (Summary, error) {
	f.t.Helper()
	f.setTime(timestamp)
	return NewService(f.db, sender, f.clock.Now).RunPass(f.t.Context())
}

// runPass returns the tokens that were notified.
func (f *fixture) runPass(timestamp string) []string {
	f.t.Helper()
	sender := &recordingSender{}
	_, err := f.runPassWith(sender, timestamp)
	require.NoError(f.t, err)
	return sender.listTokens()
}

func (f *fixture) countRows(tableName, condition string) int {
	f.t.Helper()
	var rowCount int64
	require.NoError(f.t, f.db.Table(tableName).Where(condition).Count(&rowCount).Error)
	return int(rowCount)
}

func parseTime(t testing.TB, timestamp string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, timestamp)
	require.NoError(t, err)
	return instant
}
