package follow

import (
	"cmp"
	"time"

	"dueout.app/server/internal/model"
)

// Change is a follow as a device last saved it.
type Change struct {
	Target Target
	State  model.FollowState
	Notify bool
	// CreatedAt defaults to UpdatedAt.
	CreatedAt *time.Time
	UpdatedAt time.Time
}

func (c Change) getCreatedAt() time.Time {
	return *cmp.Or(c.CreatedAt, &c.UpdatedAt)
}

// indexChanges returns the distinct follow ids of changes in order, and the first change for each.
func indexChanges(changes []Change) (followIDs []string, changesByID map[string]Change) {
	changesByID = make(map[string]Change, len(changes))
	for _, change := range changes {
		followID := change.Target.BuildFollowID()
		if _, isDuplicate := changesByID[followID]; !isDuplicate {
			followIDs = append(followIDs, followID)
			changesByID[followID] = change
		}
	}
	return followIDs, changesByID
}

// applyChange returns the follow that change makes of stored, which is the zero Follow when there is no row.
// isLater is false when change loses the conflict with stored.
func (tx userTransaction) applyChange(stored model.Follow, change Change) (changed model.Follow, isLater bool) {
	changed = model.Follow{
		UserID:     tx.user.ID,
		ID:         change.Target.BuildFollowID(),
		TargetKind: change.Target.Kind,
		TargetID:   change.Target.ID,
		Category:   change.Target.Category,
		State:      change.State,
		Origin:     model.OriginManual,
		Notify:     change.Notify,
		Revision:   tx.revision,
		CreatedAt:  model.ClampTimestamp(change.getCreatedAt(), tx.now),
	}
	if continuesFollow(stored, change) {
		changed.CreatedAt, changed.Origin = stored.CreatedAt, stored.Origin
	}
	changed.UpdatedAt, isLater = model.ResolveUpdatedAt(change.UpdatedAt, stored.UpdatedAt, tx.now)
	return changed, isLater
}

// continuesFollow reports whether change edits stored or undoes its deletion, and so starts no new follow.
// An undo repeats the createdAt of the deleted row.
func continuesFollow(stored model.Follow, change Change) bool {
	isUndo := stored.DeletedAt != nil && change.CreatedAt != nil && model.TruncateTimestamp(*change.CreatedAt).Equal(stored.CreatedAt)
	return stored.IsLive() || isUndo
}

// requiresPremium reports whether change completes, hides or mutes a follow.
// Keeping such a value is free, so a follow stays editable after a downgrade.
func requiresPremium(stored model.Follow, change Change) bool {
	previousState, wasMuted := model.FollowStateActive, false
	if continuesFollow(stored, change) {
		previousState, wasMuted = stored.State, !stored.Notify
	}
	entersPremiumState := change.State != model.FollowStateActive && change.State != previousState
	return entersPremiumState || (!change.Notify && !wasMuted)
}
