import { pick } from 'es-toolkit';

import type { EntrySummary, EntryType } from '@/lib/api.gen';
import {
  applyFollowChange,
  findFreeTierRestriction,
  type FollowChange,
  type FollowRestriction,
  type FollowValues,
  getFollowTarget,
  getUndoValues,
} from '@/lib/follows';

import { selectFollowsByTargetId, selectLiveFollow, selectLiveFollows } from '../selectors/follows';
import { summaryCached } from '../slices/catalogSlice';
import { guestFollowChanged } from '../slices/followsSlice';
import { followChangeQueued } from '../slices/queueSlice';
import { selectIsPremium, selectUser } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

/** Applies `change` at once, or returns the restriction that forbids it. */
export function changeFollow(change: FollowChange): AppThunk<FollowRestriction | undefined> {
  return (dispatch, getState) => {
    const state = getState();
    const current = selectFollowsByTargetId(state).get(change.targetId);
    const next = applyFollowChange(current, change, Date.now() + state.session.clockOffsetMs);

    const restriction = selectIsPremium(state)
      ? undefined
      : findFreeTierRestriction(current, next, selectLiveFollows(state));
    if (!restriction) {
      dispatch(selectUser(state) ? followChangeQueued(next) : guestFollowChanged(next));
    }
    return restriction;
  };
}

interface EntryChangeResult {
  change: FollowChange;
  restriction?: FollowRestriction;
  undoValues: FollowValues;
}

/** Changes the follow of `entry`, and creates one if there is none. See getFollowTarget for `contextType`. */
export function changeEntryFollow(
  entry: EntrySummary,
  values: FollowValues,
  contextType?: EntryType,
): AppThunk<EntryChangeResult> {
  return (dispatch, getState) => {
    const previous = selectLiveFollow(getState(), entry.id);
    const target = previous
      ? pick(previous, ['targetKind', 'targetId', 'category'])
      : getFollowTarget(entry, contextType);
    const change = { ...target, ...values };

    const restriction = dispatch(changeFollow(change));
    if (!restriction && !previous) dispatch(summaryCached(entry));
    return { change, restriction, undoValues: getUndoValues(previous) };
  };
}
