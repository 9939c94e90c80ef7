import { createSelector } from '@reduxjs/toolkit';

import type { Follow } from '@/lib/follows';

import { selectVersionsById } from '../slices/catalogSlice';
import { selectRejectedFollows } from '../slices/queueSlice';
import { selectIsSignedIn } from '../slices/sessionSlice';
import type { RootState } from '../types';

/** The saved follows with the queue applied, deleted ones included. */
export const selectFollowsByTargetId = createSelector(
  [
    (state: RootState) => state.follows.savedByTargetId,
    (state: RootState) => state.queue.unmergedFollows,
    (state: RootState) => state.queue.changes,
  ],
  (saved, unmergedFollows, changes): ReadonlyMap<string, Follow> =>
    new Map(
      [...Object.values(saved), ...unmergedFollows, ...changes].map((follow) => [
        follow.targetId,
        follow,
      ]),
    ),
);

/** The follows that are not deleted, in any state. */
export const selectLiveFollows = createSelector([selectFollowsByTargetId], (followsByTargetId) =>
  [...followsByTargetId.values()].filter((follow) => !follow.deletedAt),
);

export function selectLiveFollow(state: RootState, targetId: string): Follow | undefined {
  const follow = selectFollowsByTargetId(state).get(targetId);
  return follow?.deletedAt ? undefined : follow;
}

export function selectHasFollows(state: RootState): boolean {
  return selectLiveFollows(state).length > 0;
}

/** The ids whose catalog data the device keeps current. */
export const selectTargetIds = createSelector(
  [selectLiveFollows, selectRejectedFollows],
  (liveFollows, rejectedFollows) =>
    [...liveFollows, ...rejectedFollows].map((follow) => follow.targetId),
);

export function selectUnsentChangeCount({ queue, preferences }: RootState): number {
  return queue.unmergedFollows.length + queue.changes.length + (preferences.isUnsent ? 1 : 0);
}

const selectHasUnloadedTargets = createSelector(
  [selectTargetIds, selectVersionsById],
  (targetIds, versionsById) => targetIds.some((id) => !versionsById[id]),
);

/** True until the account's follows and their catalog data have arrived once. */
export function selectIsAwaitingData(state: RootState): boolean {
  return (
    (selectIsSignedIn(state) && state.follows.cursor === undefined) ||
    selectHasUnloadedTargets(state)
  );
}
