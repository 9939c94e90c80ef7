package fakepush_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/dev/fakepush"
	"dueout.app/server/internal/notification"
)

func TestTakeMessagesRemovesOnlyMessagesOfToken(t *testing.T) {
	sender := fakepush.NewSender()
	messages := []notification.Message{{Token: "phone", Title: "A"}, {Token: "phone", Title: "B"}, {Token: "tablet", Title: "A"}}
	_, err := sender.SendMessages(t.Context(), messages)
	require.NoError(t, err)

	actual := sender.TakeMessages("phone")

	require.Equal(t, messages[:2], actual)
	require.Equal(t, []notification.Message{}, sender.TakeMessages("phone"))
	require.Equal(t, messages[2:], sender.TakeMessages("tablet"))
}
