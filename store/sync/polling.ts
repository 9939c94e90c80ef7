import {
  CATALOG_REFRESH_INTERVAL_MS,
  MAX_RETRY_INTERVAL_MS,
  SYNC_INTERVAL_MS,
} from '@/constants/limits';

import { UNTRACKED } from '../api/serverApi';
import { syncEndpoints } from '../api/syncEndpoints';
import { selectIsOffline } from '../slices/deviceSlice';
import { selectIsSignedIn } from '../slices/sessionSlice';
import { readClock } from '../thunks/clock';
import type { AppThunk } from '../types';
import { loadMissingEntries, refreshCatalog } from './catalogSync';
import { syncAccount } from './syncAccount';

const CLOCK_INTERVAL_MS = 1_000;

/** Brings the account and the whole cached catalog up to date. */
export function refreshAllData(): AppThunk {
  return async (dispatch) => {
    await Promise.all([dispatch(contactServer()), dispatch(refreshCatalog())]);
  };
}

/** Starts the foreground timers with a full refresh. Returns the function that stops them. */
export function startPolling(): AppThunk<() => void> {
  return (dispatch, getState) => {
    let pollTimer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;
    let failureCount = 0;
    let nextRefreshTimeMs = 0;

    async function pollServer() {
      if (selectIsOffline(getState()) || Date.now() >= nextRefreshTimeMs) {
        await dispatch(refreshAllData());
        if (!selectIsOffline(getState())) {
          nextRefreshTimeMs = Date.now() + CATALOG_REFRESH_INTERVAL_MS;
        }
      } else {
        await Promise.all([dispatch(syncAccount()), dispatch(loadMissingEntries())]);
      }
    }

    function runPollCycle() {
      void pollServer().finally(() => {
        failureCount = selectIsOffline(getState()) ? failureCount + 1 : 0;
        if (!isStopped) pollTimer = setTimeout(runPollCycle, getPollDelayMs(failureCount));
      });
    }

    runPollCycle();
    const clockTimer = setInterval(() => dispatch(readClock()), CLOCK_INTERVAL_MS);
    return () => {
      isStopped = true;
      clearTimeout(pollTimer);
      clearInterval(clockTimer);
    };
  };
}

/** Doubles the delay with each consecutive failure after the first. */
function getPollDelayMs(failureCount: number): number {
  return Math.min(SYNC_INTERVAL_MS * 2 ** Math.max(failureCount - 1, 0), MAX_RETRY_INTERVAL_MS);
}

/** A guest has nothing to sync, and needs a request only to learn whether the server is reachable. */
function contactServer(): AppThunk {
  return async (dispatch, getState) => {
    if (selectIsSignedIn(getState())) await dispatch(syncAccount());
    else await dispatch(syncEndpoints.getHealth.initiate(undefined, UNTRACKED));
  };
}
