import { pick, sortBy } from 'es-toolkit';

import type { FollowInput } from '@/lib/api.gen';
import type { Follow } from '@/lib/follows';

import { followChangeConfirmed, guestFollowsMerged } from '../actions';
import { type ApiError, isApiError } from '../api/apiError';
import { UNTRACKED } from '../api/serverApi';
import { syncEndpoints } from '../api/syncEndpoints';
import { selectLiveFollow } from '../selectors/follows';
import {
  followChangeRejected,
  followChangeSkipped,
  rejectedFollowDismissed,
  type RejectionCause,
  selectRejectedFollows,
} from '../slices/queueSlice';
import { changeFollow } from '../thunks/follows';
import type { AppThunk } from '../types';

/** Sending a change again cannot cure these errors. After any other, it stays queued. */
const rejectionCauses: Partial<Record<ApiError['code'], RejectionCause>> = {
  follow_limit_reached: 'limit',
  premium_required: 'premium',
  invalid_category: 'invalid',
  invalid_request: 'invalid',
  unknown_target: 'invalid',
};

export function mergeGuestFollows(): AppThunk {
  return async (dispatch, getState) => {
    const { unmergedFollows } = getState().queue;
    if (unmergedFollows.length === 0) return;

    const request = { follows: unmergedFollows.map(buildFollowInput) };
    const { follows, rejectedFollows } = await dispatch(
      syncEndpoints.mergeFollows.initiate(request, UNTRACKED),
    ).unwrap();
    dispatch(
      guestFollowsMerged({
        follows,
        rejectedTargetIds: rejectedFollows.map((follow) => follow.targetId),
      }),
    );
  };
}

/** Sends the queue in order, because an unfollow can be what makes room for the next follow. */
export function replayQueuedChanges(): AppThunk {
  return async (dispatch, getState) => {
    for (let change = getState().queue.changes[0]; change; change = getState().queue.changes[0]) {
      const saved = getState().follows.savedByTargetId[change.targetId];
      try {
        const stored = await dispatch(sendChange(change, saved?.id ?? change.id));
        dispatch(stored ? followChangeConfirmed(stored) : followChangeSkipped());
      } catch (error) {
        const cause = isApiError(error) ? rejectionCauses[error.code] : undefined;
        if (!cause) throw error;
        const isNewFollow = !saved || saved.deletedAt !== undefined;
        dispatch(followChangeRejected({ targetId: change.targetId, cause, isNewFollow }));
      }
    }
  };
}

/** Queues the rejected follows that now fit, oldest first. */
export function retryRejectedFollows(): AppThunk<void> {
  return (dispatch, getState) => {
    for (const follow of sortBy(selectRejectedFollows(getState()), ['createdAt'])) {
      if (selectLiveFollow(getState(), follow.targetId)) {
        dispatch(rejectedFollowDismissed(follow.targetId));
      } else {
        dispatch(changeFollow(pick(follow, ['targetKind', 'targetId', 'category', 'createdAt'])));
      }
    }
  };
}

/** Resolves to the stored follow, or to undefined when `change` deletes a follow that the server does not have. */
function sendChange(
  change: Follow,
  followId: string | undefined,
): AppThunk<Promise<Follow | undefined>> {
  return async (dispatch) => {
    const { saveFollow, deleteFollow } = syncEndpoints;
    if (!change.deletedAt) {
      return dispatch(saveFollow.initiate(buildFollowInput(change), UNTRACKED)).unwrap();
    }
    if (!followId) return undefined;
    return dispatch(deleteFollow.initiate({ id: followId, updatedAt: change.updatedAt }, UNTRACKED))
      .unwrap()
      .catch(ignoreNotFound);
  };
}

function ignoreNotFound(error: unknown): undefined {
  if (!isApiError(error) || error.code !== 'not_found') throw error;
}

function buildFollowInput(follow: Follow): FollowInput {
  return pick(follow, [
    'targetKind',
    'targetId',
    'category',
    'state',
    'notify',
    'createdAt',
    'updatedAt',
  ]);
}
