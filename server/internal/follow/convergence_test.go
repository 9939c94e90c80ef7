package follow_test

import (
	"flag"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dueout.app/server/internal/follow"
	"dueout.app/server/internal/model"
	"dueout.app/server/internal/testdb"
)

// operation is a save or a deletion that a device has queued. A deletion has no state or notify value.
type operation struct {
	targetID   string
	isDeletion bool
	state      model.FollowState
	notify     bool
	updatedAt  time.Time
}

func (f *fixture) drawOperation(t *rapid.T, targets []follow.Target) operation {
	drawn := operation{
		targetID:   rapid.SampledFrom(targets).Draw(t, "target").ID,
		isDeletion: rapid.Bool().Draw(t, "isDeletion"),
		updatedAt:  f.advanceClock(),
	}
	if !drawn.isDeletion {
		states := []model.FollowState{model.FollowStateActive, model.FollowStateCompleted, model.FollowStateHidden}
		drawn.state, drawn.notify = rapid.SampledFrom(states).Draw(t, "state"), rapid.Bool().Draw(t, "notify")
	}
	return drawn
}

func (f *fixture) applyOperation(queued operation) (model.Follow, error) {
	target := follow.Target{Kind: model.TargetKindItem, ID: queued.targetID, Category: model.CategoryMovie}
	if queued.isDeletion {
		return f.DeleteFollow(f.t.Context(), f.userID, target.BuildFollowID(), queued.updatedAt)
	}
	return f.saveChange(follow.Change{Target: target, State: queued.state, Notify: queued.notify, UpdatedAt: queued.updatedAt})
}

func convertToOperation(stored model.Follow) operation {
	if !stored.IsLive() {
		return operation{targetID: stored.TargetID, isDeletion: true, updatedAt: stored.UpdatedAt}
	}
	return operation{targetID: stored.TargetID, state: stored.State, notify: stored.Notify, updatedAt: stored.UpdatedAt}
}

func TestLatestOperationWinsInAnyDeliveryOrderWithReplays(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "20270108"))
	require.NoError(t, flag.Set("rapid.checks", "30"))
	f, targets := newPremiumUserFixture(t), buildMovieTargets(2)

	rapid.Check(t, func(t *rapid.T) {
		f.userID = testdb.CreatePremiumUser(f.t, f.db)
		expected := map[string]operation{}
		for _, target := range targets {
			expected[target.ID] = convertToOperation(f.followTarget(target))
		}
		operations := make([]operation, rapid.IntRange(2, 10).Draw(t, "operationCount"))
		for index := range operations {
			operations[index] = f.drawOperation(t, targets)
			expected[operations[index].targetID] = operations[index]
		}
		operations = append(operations, rapid.SliceOfN(rapid.SampledFrom(operations), 0, 3).Draw(t, "replays")...)

		for _, delivered := range rapid.Permutation(operations).Draw(t, "deliveryOrder") {
			_, err := f.applyOperation(delivered)
			require.NoError(t, err)
		}

		actual := map[string]operation{}
		for _, stored := range f.listStoredFollows() {
			actual[stored.TargetID] = convertToOperation(stored)
		}
		require.Equal(t, expected, actual)
	})
}
