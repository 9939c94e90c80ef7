import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import { sessionStarted } from './actions';
import { PERSISTED_SLICE_NAMES } from './persistence/stateStorage';
import { selectHasFollows, selectTargetIds } from './selectors/follows';
import { selectFollowedReleases } from './selectors/releases';
import {
  selectLaunchStatus,
  selectNotificationPermission,
  selectTimeZone,
  selectToday,
} from './slices/deviceSlice';
import { preferencesChanged, selectPreferences, selectRegion } from './slices/preferencesSlice';
import { followChangeQueued } from './slices/queueSlice';
import { loadMissingEntries } from './sync/catalogSync';
import { syncAccount } from './sync/syncAccount';
import { reloadInNewTimeZone } from './thunks/lifecycle';
import {
  reconcileLocalNotifications,
  requestPermissionAfterFirstFollow,
} from './thunks/notifications';
import { saveState } from './thunks/storage';
import type { AppDispatch, AppThunk, RootState, ThunkContext } from './types';

type StateSelector = (state: RootState) => unknown;

/** Returns the middleware that keeps storage, the server and the operating system in step with the state. */
export function createListeners(context: ThunkContext) {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    ThunkContext
  >({ extra: context });

  function dispatchOnChange(selectors: StateSelector[], createThunk: () => AppThunk) {
    startListening({
      predicate: (_, state, previousState) =>
        selectLaunchStatus(state) === 'ready' &&
        selectors.some((select) => select(previousState) !== select(state)),
      effect: (_, { dispatch }) => dispatch(createThunk()),
    });
  }

  dispatchOnChange(
    PERSISTED_SLICE_NAMES.map((name) => (state) => state[name]),
    saveState,
  );
  dispatchOnChange([selectTargetIds, selectRegion], loadMissingEntries);
  dispatchOnChange([selectHasFollows], requestPermissionAfterFirstFollow);
  dispatchOnChange([selectNotificationPermission, selectTimeZone], syncAccount);
  dispatchOnChange([selectTimeZone], reloadInNewTimeZone);
  dispatchOnChange(
    [
      selectFollowedReleases,
      selectPreferences,
      selectNotificationPermission,
      selectTimeZone,
      selectToday,
      (state) => state.session.isRemotePushActive,
    ],
    reconcileLocalNotifications,
  );

  startListening({
    matcher: isAnyOf(sessionStarted, followChangeQueued, preferencesChanged),
    effect: (_, { dispatch }) => dispatch(syncAccount()),
  });

  return middleware;
}
