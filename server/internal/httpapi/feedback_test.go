package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/openapi"
)

func (f *memberFixture) storeFeedback(token string) model.Feedback {
	f.t.Helper()
	response := f.sendJSON(http.MethodPost, "/feedback", token, openapi.FeedbackRequest{Text: "Please add podcasts", AppVersion: "1.2.3"})
	require.Equal(f.t, http.StatusNoContent, response.Code)
	var stored model.Feedback
	require.NoError(f.t, f.db.Take(&stored).Error)
	return stored
}

func TestGuestFeedbackIsStoredWithoutUser(t *testing.T) {
	f := newFreeMemberFixture(t)

	actual := f.storeFeedback(guestToken)

	require.Equal(t, model.Feedback{ID: actual.ID, Text: "Please add podcasts", AppVersion: "1.2.3", CreatedAt: f.clock.Now()}, actual)
}

func TestMemberFeedbackIsStoredWithUserID(t *testing.T) {
	f := newFreeMemberFixture(t)

	actual := f.storeFeedback(f.token)

	require.Equal(t, &f.userID, actual.UserID)
}
