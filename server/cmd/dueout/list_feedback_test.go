package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/feedback"
	"dueout.app/server/internal/testclock"
	"dueout.app/server/internal/testdb"
)

func TestListFeedbackPrintsNewestFirstWithSender(t *testing.T) {
	db, clock := testdb.Open(t), testclock.New()
	service, userID := feedback.NewService(db, clock.Now), testdb.CreateFreeUser(t, db)
	require.NoError(t, service.SaveFeedback(t.Context(), "", "Please add podcasts", "1.0.0"))
	clock.Advance(time.Hour)
	require.NoError(t, service.SaveFeedback(t.Context(), userID, "Amélie is \"missing\"\r\nin France 🎬", "1.1.0"))

	result := runCommand(t, nil, "list-feedback")

	require.NoError(t, result.err)
	require.Equal(t, `2027-01-08T13:00:00Z  `+userID+`@example.com  version 1.1.0
    Amélie is "missing"
    in France 🎬

2027-01-08T12:00:00Z  guest  version 1.0.0
    Please add podcasts

`, result.stdout)
}

func TestListFeedbackEscapesControlCharacters(t *testing.T) {
	service := feedback.NewService(testdb.Open(t), testclock.New().Now)
	require.NoError(t, service.SaveFeedback(t.Context(), "", "a\x1b[2J b\r c\x00 d\u009b e\u202e f", "1.0\n\a"))

	result := runCommand(t, nil, "list-feedback")

	require.NoError(t, result.err)
	require.Equal(t, `2027-01-08T12:00:00Z  guest  version 1.0\n\a
    a\x1b[2J b\r c\x00 d\u009b e\u202e f

`, result.stdout)
}

func TestListFeedbackRejectsLimitBelowOne(t *testing.T) {
	result := runCommand(t, nil, "list-feedback", "--limit", "0")

	require.EqualError(t, result.err, "invalid --limit 0: expected at least 1")
}
