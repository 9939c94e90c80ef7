import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Follow } from '@/lib/follows';

import {
  changesReceived,
  followChangeConfirmed,
  guestFollowsMerged,
  sessionStarted,
} from '../actions';

interface FollowsState {
  /** A member's follows as the server last reported them, or a guest's follows. Deleted ones included. */
  savedByTargetId: Record<string, Follow>;
  /** Absent until the first sync. */
  cursor?: number;
}

const initialState: FollowsState = { savedByTargetId: {} };

function saveFollows(state: FollowsState, follows: Follow[]) {
  for (const follow of follows) state.savedByTargetId[follow.targetId] = follow;
}

export const followsSlice = createSlice({
  name: 'follows',
  initialState,
  reducers: {
    guestFollowChanged: (state, { payload }: PayloadAction<Follow>) =>
      saveFollows(state, [payload]),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) =>
        payload.guestFollows ? initialState : state,
      )
      .addCase(followChangeConfirmed, (state, { payload }) => saveFollows(state, [payload]))
      .addCase(guestFollowsMerged, (state, { payload }) => saveFollows(state, payload.follows))
      .addCase(changesReceived, (state, { payload }) => {
        if (payload.isFullSync) state.savedByTargetId = {};
        saveFollows(state, payload.follows);
        state.cursor = payload.cursor;
      }),
});

export const { guestFollowChanged } = followsSlice.actions;
