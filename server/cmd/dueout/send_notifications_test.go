package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/notification"
	"dueout.app/server/internal/release/releasetest"
	"dueout.app/server/internal/testclock"
	"dueout.app/server/internal/testdb"
)

// setUpNotification schedules one notification for 2027-03-19T09:00:00Z, to a webhook that answers responseStatus.
func setUpNotification(t *testing.T, responseStatus int) {
	t.Helper()
	db, clock := testdb.Open(t), testclock.New()
	userID := releasetest.CreateFollower(t, db, releasetest.BuildMovie())
	session := model.Session{ID: uuid.NewString(), UserID: userID, TokenHash: []byte("hash"), ExpiresAt: clock.Now().AddDate(1, 0, 0)}
	require.NoError(t, db.Create(&session).Error)
	registration := notification.Registration{Token: "phone", Platform: "ios", TimeZone: "UTC"}
	require.NoError(t, notification.NewService(db, nil, clock.Now).SaveDeviceToken(t.Context(), session, registration))
	startPushReceiver(t, responseStatus)
}

func startPushReceiver(t *testing.T, responseStatus int) {
	receiver := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(responseStatus) }))
	t.Cleanup(receiver.Close)
	t.Setenv("PUSH_WEBHOOK_URL", receiver.URL)
}

func TestSendNotificationsPrintsCountsOfPassAtGivenTime(t *testing.T) {
	setUpNotification(t, http.StatusNoContent)

	result := runCommand(t, nil, "send-notifications", "--at", "2027-03-19T02:00:00-07:00")

	require.NoError(t, result.err)
	require.Equal(t, "Sent: 1. Queued for retry: 0. Unknown outcome: 0. Expired: 0. Invalid token: 0.\n", result.stdout)
}

func TestSendNotificationsRunsWithoutTimeFlag(t *testing.T) {
	testdb.Open(t)
	startPushReceiver(t, http.StatusNoContent)

	result := runCommand(t, nil, "send-notifications")

	require.NoError(t, result.err)
	require.Contains(t, result.stdout, "Sent: 0.")
}

func TestSendNotificationsFailsWhenWebhookRejectsMessage(t *testing.T) {
	setUpNotification(t, http.StatusInternalServerError)

	result := runCommand(t, nil, "send-notifications", "--at", "2027-03-19T09:00:00Z")

	require.ErrorIs(t, result.err, notification.ErrBatchRejected)
	require.Contains(t, result.stdout, "Queued for retry: 1.")
}

func TestSendNotificationsRejectsInvalidTime(t *testing.T) {
	result := runCommand(t, nil, "send-notifications", "--at", "2027-03-19")

	require.ErrorContains(t, result.err, `invalid --at "2027-03-19"`)
}

func TestSendNotificationsRequiresValidWebhookURL(t *testing.T) {
	for _, webhookURL := range []string{"", "not-a-url"} {
		t.Setenv("PUSH_WEBHOOK_URL", webhookURL)

		require.ErrorContains(t, runCommand(t, nil, "send-notifications").err, "PUSH_WEBHOOK_URL")
	}
}
