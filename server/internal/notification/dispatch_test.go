package notification

import (
	"context"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testdb"
)

const retryTime = "2027-03-19T09:01:00Z"

func newFailingSender(err error) *recordingSender {
	return &recordingSender{handleBatch: func(context.Context, []Message) ([]string, error) { return nil, err }}
}

// newRejectingSender rejects each batch that contains token.
func newRejectingSender(token string) *recordingSender {
	return &recordingSender{handleBatch: func(_ context.Context, messages []Message) ([]string, error) {
		if slices.ContainsFunc(messages, func(message Message) bool { return message.Token == token }) {
			return nil, ErrBatchRejected
		}
		return nil, nil
	}}
}

func (f *fixture) runFailingPass(sender PushSender) Summary {
	f.t.Helper()
	summary, err := f.runPassWith(sender, releaseHour)
	require.Error(f.t, err)
	return summary
}

func TestRejectedRecipientDoesNotBlockRestOfBatch(t *testing.T) {
	f, sender := newFixture(t), newRejectingSender("b")
	for _, token := range []string{"a", "b", "c", "d", "e"} {
		f.createFollower(token)
	}

	summary := f.runFailingPass(sender)

	require.Equal(t, Summary{SentCount: 4, RetryCount: 1}, summary)
	require.ElementsMatch(t, []string{"a", "c", "d", "e"}, sender.listTokens())
}

func TestRetrySendsOnlyToRejectedDevice(t *testing.T) {
	f := newFixture(t)
	f.registerDevice(f.createSession(f.createFollower("phone").UserID), "tablet", "UTC")
	f.runFailingPass(newRejectingSender("tablet"))

	require.Equal(t, []string{"tablet"}, f.runPass(retryTime))
}

func TestDefiniteFailureIsRetriedUntilLocalDayEnds(t *testing.T) {
	for passTime, expected := range map[string]Summary{
		"2027-03-19T18:14:00Z": {SentCount: 1},
		"2027-03-19T18:15:00Z": {ExpiredCount: 1},
	} {
		t.Run(passTime, func(t *testing.T) {
			f := newFixture(t)
			f.registerDevice(f.createFollower("phone"), "phone", "Asia/Kathmandu")
			f.runFailingPass(newFailingSender(ErrReceiverUnavailable))

			actual, err := f.runPassWith(&recordingSender{}, passTime)

			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func TestUnknownOutcomeIsNotResent(t *testing.T) {
	f := newFixture(t)
	f.createFollower("phone")
	require.Equal(t, Summary{UnknownCount: 1}, f.runFailingPass(newFailingSender(context.DeadlineExceeded)))

	require.Empty(t, f.runPass(retryTime))
}

func TestFirstAttemptsPrecedeRetries(t *testing.T) {
	f := newFixture(t)
	f.createFollower("retry")
	f.setNotifyHour(f.createFollower("first-attempt").UserID, 10)
	f.runFailingPass(newRejectingSender("retry"))

	require.Equal(t, []string{"first-attempt", "retry"}, f.runPass("2027-03-19T10:00:00Z"))
}

func TestOutageEndsPassWithoutLosingMessages(t *testing.T) {
	const messageCount = 4 * messageBatchSize
	f, sender := newFixture(t), newFailingSender(ErrReceiverUnavailable)
	seedUsers(t, f.db, 2*messageCount)

	f.runFailingPass(sender)

	require.Equal(t, maxFailedBatchCount, sender.requestCount)
	require.Len(t, f.runPass(retryTime), messageCount)
}

func TestRetryIsDiscardedAfterTokenMovesToSecondAccount(t *testing.T) {
	f := newFixture(t)
	f.createFollower("phone")
	f.runFailingPass(newRejectingSender("phone"))

	f.registerDevice(f.createSession(testdb.CreateFreeUser(t, f.db)), "phone", "UTC")

	require.Empty(t, f.runPass(retryTime))
}

func TestPassDeletesOnlyInvalidTokensOfItsBatch(t *testing.T) {
	f := newFixture(t)
	f.createFollower("valid")
	f.createFollower("invalid")
	f.setNotifyHour(f.createFollower("outside-batch").UserID, 18)
	sender := &recordingSender{handleBatch: func(context.Context, []Message) ([]string, error) {
		return []string{"invalid", "outside-batch"}, nil
	}}

	summary, err := f.runPassWith(sender, releaseHour)

	require.NoError(t, err)
	require.Equal(t, Summary{SentCount: 1, InvalidTokenCount: 1}, summary)
	var actualTokens []string
	require.NoError(t, f.db.Model(&model.DeviceToken{}).Pluck("token", &actualTokens).Error)
	require.ElementsMatch(t, []string{"valid", "outside-batch"}, actualTokens)
}

func TestShutdownDuringSendRequeuesUnsentMessages(t *testing.T) {
	f := newFixture(t)
	f.createFollower("a")
	f.createFollower("b")
	f.setTime(releaseHour)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	sender := &recordingSender{handleBatch: func(sendCtx context.Context, _ []Message) ([]string, error) {
		cancel()
		require.NoError(t, sendCtx.Err())
		return nil, ErrBatchRejected
	}}

	_, err := NewService(f.db, sender, f.clock.Now).RunPass(ctx)

	require.ErrorIs(t, err, context.Canceled)
	require.Equal(t, 1, sender.requestCount)
	require.ElementsMatch(t, []string{"a", "b"}, f.runPass(retryTime))
}

func TestAccountDeletionDuringSendKeepsOtherUsersRetries(t *testing.T) {
	f := newFixture(t)
	f.createFollower("remaining")
	userID := f.createFollower("deleted").UserID

	f.runFailingPass(&recordingSender{handleBatch: func(context.Context, []Message) ([]string, error) {
		require.NoError(t, f.db.Delete(&model.User{ID: userID}).Error)
		return nil, ErrReceiverUnavailable
	}})

	require.Equal(t, []string{"remaining"}, f.runPass(retryTime))
}
