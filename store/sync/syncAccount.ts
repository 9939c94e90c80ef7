import { changesReceived } from '../actions';
import { ignoreApiError } from '../api/apiError';
import { importEndpoints } from '../api/importEndpoints';
import { UNTRACKED } from '../api/serverApi';
import { syncEndpoints } from '../api/syncEndpoints';
import { selectToday } from '../slices/deviceSlice';
import { preferencesSent } from '../slices/preferencesSlice';
import {
  clockOffsetMeasured,
  selectIsPremium,
  selectIsSignedIn,
  wishlistSyncStarted,
} from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { updateDeviceRegistration } from './deviceRegistration';
import { mergeGuestFollows, replayQueuedChanges, retryRejectedFollows } from './followQueue';

const CLOCK_OFFSET_TOLERANCE_MS = 1_000;

/** Sends what is unsent, then receives what changed. It does nothing for a guest. */
export function syncAccount(): AppThunk {
  return (dispatch, getState, { runInSeries }) =>
    runInSeries('syncAccount', async () => {
      if (!selectIsSignedIn(getState())) return;
      await dispatch(mergeGuestFollows());
      await dispatch(replayQueuedChanges());
      await dispatch(sendPreferences());
      await dispatch(updateDeviceRegistration());
      await dispatch(receiveChanges());
      dispatch(retryRejectedFollows());
      await dispatch(startDailyWishlistSync());
    }).catch(ignoreApiError);
}

function sendPreferences(): AppThunk {
  return async (dispatch, getState) => {
    const { values, isUnsent } = getState().preferences;
    if (!isUnsent) return;
    await dispatch(syncEndpoints.savePreferences.initiate(values, UNTRACKED)).unwrap();
    dispatch(preferencesSent(values));
  };
}

function receiveChanges(): AppThunk {
  return async (dispatch, getState) => {
    const requestTimeMs = Date.now();
    const result = await dispatch(
      syncEndpoints.getChanges.initiate({ since: getState().follows.cursor }, UNTRACKED),
    ).unwrap();
    const latencyMs = (Date.now() - requestTimeMs) / 2;

    // A measurement is only as exact as the latency. Storing each one would persist on every poll.
    const clockOffsetMs = Math.round(Date.parse(result.serverTime) - requestTimeMs - latencyMs);
    if (
      Math.abs(clockOffsetMs - getState().session.clockOffsetMs) >
      latencyMs + CLOCK_OFFSET_TOLERANCE_MS
    ) {
      dispatch(clockOffsetMeasured(clockOffsetMs));
    }
    dispatch(changesReceived(result));
  };
}

/** The server knows whether the user turned the daily sync on. */
function startDailyWishlistSync(): AppThunk {
  return async (dispatch, getState) => {
    const state = getState();
    const today = selectToday(state);
    if (!selectIsPremium(state) || state.session.wishlistSyncDate === today) return;
    await dispatch(importEndpoints.startWishlistSync.initiate(undefined, UNTRACKED)).unwrap();
    dispatch(wishlistSyncStarted(today));
  };
}
