package feedback_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/apperror"
	"dueout.app/server/internal/feedback"
	"dueout.app/server/internal/testclock"
	"dueout.app/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.RunTests(m) }

func TestSaveFeedbackStoresTrimmedText(t *testing.T) {
	texts := map[string]string{
		"10 characters":           "0123456789",
		"2,000 four-byte symbols": strings.Repeat("🎬", 2000),
		"SQL syntax":              `'); DROP TABLE feedback; -- \ ?`,
	}
	for name, expected := range texts {
		t.Run(name, func(t *testing.T) {
			service := feedback.NewService(testdb.Open(t), testclock.New().Now)

			require.NoError(t, service.SaveFeedback(t.Context(), "", " \n"+expected+"\u00a0\n", "1.0.0"))

			entries, err := service.ListFeedback(t.Context(), 10)
			require.NoError(t, err)
			require.Len(t, entries, 1)
			require.Equal(t, expected, entries[0].Text)
		})
	}
}

func TestSaveFeedbackRejectsTextOutsideLengthRange(t *testing.T) {
	texts := map[string]string{
		"9 characters after trimming": "   012345678   ",
		"only white space":            strings.Repeat(" \n", 10),
		"2,001 characters":            strings.Repeat("a", 2001),
	}
	service := feedback.NewService(testdb.Open(t), testclock.New().Now)
	for name, text := range texts {
		t.Run(name, func(t *testing.T) {
			err := service.SaveFeedback(t.Context(), "", text, "1.0.0")

			require.Equal(t, apperror.InvalidRequest, apperror.GetCode(err))
		})
	}
}

func TestListFeedbackKeepsNewestEntriesWithinLimit(t *testing.T) {
	clock := testclock.New()
	service := feedback.NewService(testdb.Open(t), clock.Now)
	require.NoError(t, service.SaveFeedback(t.Context(), "", "The older message", "1.0.0"))
	clock.Advance(time.Minute)
	require.NoError(t, service.SaveFeedback(t.Context(), "", "The newer message", "1.0.0"))

	entries, err := service.ListFeedback(t.Context(), 1)

	require.NoError(t, err)
	require.Len(t, entries, 1)
	require.Equal(t, "The newer message", entries[0].Text)
}
