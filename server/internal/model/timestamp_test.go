package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testclock"
)

func TestResolveUpdatedAt(t *testing.T) {
	now := testclock.New().Now()
	testCases := map[string]struct {
		requestedOffset, storedOffset, expectedOffset time.Duration
		expectedIsLater                               bool
	}{
		"a later change keeps its time":       {-time.Minute, -time.Hour, -time.Minute, true},
		"a future change is clamped to now":   {time.Hour, -time.Hour, 0, true},
		"a clamped change exceeds the stored": {time.Hour, 0, time.Millisecond, true},
		"an earlier change loses":             {-time.Hour, 0, time.Millisecond, false},
		"an equal change loses":               {0, 0, time.Millisecond, false},
		"microseconds do not make it later":   {999 * time.Microsecond, 0, time.Millisecond, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual, isLater := model.ResolveUpdatedAt(now.Add(testCase.requestedOffset), now.Add(testCase.storedOffset), now)

			require.Equal(t, testCase.expectedIsLater, isLater)
			require.Equal(t, now.Add(testCase.expectedOffset), actual)
		})
	}
}
