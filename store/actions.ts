import { createAction } from '@reduxjs/toolkit';

import type { SyncResult, User } from '@/lib/api.gen';
import type { Follow } from '@/lib/follows';

// Events that several slices handle.

/** `guestFollows` is absent when the same user resumes after an expired session. */
export const sessionStarted = createAction<{ user: User; guestFollows?: Follow[] }>(
  'sessionStarted',
);

export const changesReceived = createAction<SyncResult>('changesReceived');

/** The server answered the first queued change with its stored follow. */
export const followChangeConfirmed = createAction<Follow>('followChangeConfirmed');

export const guestFollowsMerged = createAction<{ follows: Follow[]; rejectedTargetIds: string[] }>(
  'guestFollowsMerged',
);

/** Resets everything that belongs to a user or a guest. */
export const localDataCleared = createAction('localDataCleared');
