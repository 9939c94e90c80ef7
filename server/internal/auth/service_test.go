package auth_test

import (
	"context"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dueout.app/server/dev/fakemail"
	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/auth"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testclock"
	"dueout.app/server/internal/testdb"
)

const (
	testEmail = "sam@example.com"
	day       = 24 * time.Hour

	successCode apperror.Code = "success"
)

func TestMain(m *testing.M) {
	slog.SetDefault(slog.New(slog.DiscardHandler))
	testdb.RunTests(m)
}

type testService struct {
	*auth.Service
	t          *testing.T
	db         *gorm.DB
	clock      *testclock.Clock
	mailSender *fakemail.Sender
}

type mailSenderFunc func(ctx context.Context, email, code string) error

func (f mailSenderFunc) SendSignInCode(ctx context.Context, email, code string) error {
	return f(ctx, email, code)
}

func newTestService(t *testing.T) *testService {
	t.Helper()
	db, clock, mailSender := testdb.Open(t), testclock.New(), fakemail.NewSender()
	service := auth.NewService(db, mailSender, auth.OIDCSettings{}, clock.Now)
	return &testService{Service: service, t: t, db: db, clock: clock, mailSender: mailSender}
}

// createInstance returns a second service on the same database.
func (s *testService) createInstance(sendMail mailSenderFunc) *auth.Service {
	return auth.NewService(s.db, sendMail, auth.OIDCSettings{}, s.clock.Now)
}

func (s *testService) requestCode(email string) string {
	s.t.Helper()
	require.NoError(s.t, s.SendEmailCode(s.t.Context(), email))
	code, isFound := s.mailSender.GetLatestCode(email)
	require.True(s.t, isFound)
	return code
}

func (s *testService) submitCode(code string) error {
	_, err := s.SignInWithEmailCode(s.t.Context(), auth.EmailSignIn{Email: testEmail, Code: code})
	return err
}

func (s *testService) createSessionToken() string {
	s.t.Helper()
	token, err := s.CreateSession(s.t.Context(), testdb.CreateFreeUser(s.t, s.db))
	require.NoError(s.t, err)
	return token
}

func listRows[Row any](s *testService) []Row {
	s.t.Helper()
	var rows []Row
	require.NoError(s.t, s.db.Find(&rows).Error)
	return rows
}

// runConcurrently returns how many of the calls ended with each error code, or with successCode.
func runConcurrently(callCount int, operation func(index int) error) map[apperror.Code]int {
	errs := make([]error, callCount)
	var calls sync.WaitGroup
	for index := range callCount {
		calls.Go(func() { errs[index] = operation(index) })
	}
	calls.Wait()

	countByCode := map[apperror.Code]int{}
	for _, err := range errs {
		if err == nil {
			countByCode[successCode]++
		} else {
			countByCode[apperror.GetCode(err)]++
		}
	}
	return countByCode
}

func requireErrorCode(t *testing.T, err error, expectedCode apperror.Code) {
	t.Helper()
	require.Equal(t, expectedCode, apperror.GetCode(err), "error: %v", err)
}

func TestCleanupDeletesOnlyExpiredSessions(t *testing.T) {
	service := newTestService(t)
	service.createSessionToken()
	service.clock.Advance(90 * day)
	service.createSessionToken()

	require.NoError(t, service.DeleteExpiredRows(t.Context()))

	sessions := listRows[model.Session](service)
	require.Len(t, sessions, 1)
	require.Equal(t, service.clock.Now(), sessions[0].CreatedAt)
}

func TestCleanupKeepsExpiredCodesThatCountTowardDailyLimit(t *testing.T) {
	service := newTestService(t)
	service.requestCode("earlier@example.com")
	service.clock.Advance(23 * time.Hour)
	service.requestCode(testEmail)
	service.clock.Advance(time.Hour)

	require.NoError(t, service.DeleteExpiredRows(t.Context()))

	codes := listRows[model.EmailCode](service)
	require.Len(t, codes, 1)
	require.Equal(t, testEmail, codes[0].Email)
}
