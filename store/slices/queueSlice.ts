import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Follow } from '@/lib/follows';

import { followChangeConfirmed, guestFollowsMerged, sessionStarted } from '../actions';

/** A member's follows that the server does not have. The app shows the first two lists over the saved follows. */
interface QueueState {
  /** Made as a guest, and not merged into the account yet. */
  unmergedFollows: Follow[];
  /** Unsent changes, oldest first. Removing one rolls it back. */
  changes: Follow[];
  /** Over the free limit, and kept until there is room or the user dismisses them. */
  rejectedFollows: Follow[];
}

export type RejectionCause = 'limit' | 'premium' | 'invalid';

const initialState: QueueState = { unmergedFollows: [], changes: [], rejectedFollows: [] };

function removeRejectedFollow(state: QueueState, targetId: string) {
  state.rejectedFollows = state.rejectedFollows.filter((follow) => follow.targetId !== targetId);
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    followChangeQueued(state, { payload }: PayloadAction<Follow>) {
      state.changes.push(payload);
      removeRejectedFollow(state, payload.targetId);
    },
    /** The server refused the first queued change. */
    followChangeRejected(
      state,
      { payload }: PayloadAction<{ targetId: string; cause: RejectionCause; isNewFollow: boolean }>,
    ) {
      const change = state.changes.shift();
      if (!change || payload.cause !== 'limit' || !payload.isNewFollow) return;

      removeRejectedFollow(state, change.targetId);
      const isUnfollowedLater = state.changes.some(
        ({ targetId, deletedAt }) => targetId === change.targetId && deletedAt,
      );
      if (!isUnfollowedLater) state.rejectedFollows.push(change);
    },
    /** The first queued change deletes a follow that the server never stored. */
    followChangeSkipped(state) {
      state.changes.shift();
    },
    rejectedFollowDismissed: (state, { payload }: PayloadAction<string>) =>
      removeRejectedFollow(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) =>
        payload.guestFollows ? { ...initialState, unmergedFollows: payload.guestFollows } : state,
      )
      .addCase(followChangeConfirmed, (state) => {
        state.changes.shift();
      })
      .addCase(guestFollowsMerged, (state, { payload }) => {
        const changedIds = state.changes.map((change) => change.targetId);
        state.rejectedFollows = state.unmergedFollows.filter(
          ({ targetId }) =>
            payload.rejectedTargetIds.includes(targetId) && !changedIds.includes(targetId),
        );
        state.unmergedFollows = [];
      }),
  selectors: {
    selectRejectedFollows: (state) => state.rejectedFollows,
  },
});

export const {
  followChangeQueued,
  followChangeRejected,
  followChangeSkipped,
  rejectedFollowDismissed,
} = queueSlice.actions;
export const { selectRejectedFollows } = queueSlice.selectors;
