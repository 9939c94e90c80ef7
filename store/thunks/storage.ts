import { attemptAsync } from 'es-toolkit';

import { stateRestored } from '../rootReducer';
import { selectTargetIds } from '../selectors/follows';
import { catalogPruned } from '../slices/catalogSlice';
import {
  launchStatusChanged,
  selectLaunchStatus,
  storageWriteFinished,
} from '../slices/deviceSlice';
import { selectIsSignedIn } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

/** Loads the saved state and session token once. After a failure, a later call tries again. */
export function restoreState(): AppThunk {
  return (dispatch, getState, { services, stateStorage, runInSeries }) =>
    runInSeries('restoreState', async () => {
      if (selectLaunchStatus(getState()) === 'ready') return;
      try {
        dispatch(stateRestored(await stateStorage.readState()));
        dispatch(catalogPruned(selectTargetIds(getState())));
        // The iOS keychain outlives an uninstall, so a token counts only with a saved session.
        if (selectIsSignedIn(getState()))
          services.server.sessionToken = await services.sessionTokenStorage.readToken();
        dispatch(launchStatusChanged('ready'));
      } catch (error) {
        console.warn('Cannot restore the saved state', error);
        dispatch(launchStatusChanged('failed'));
      }
    });
}

export function saveState(): AppThunk {
  return (dispatch, getState, { stateStorage, runInSeries }) =>
    runInSeries('saveState', async () => {
      const [error] = await attemptAsync(() => stateStorage.writeState(getState()));
      dispatch(storageWriteFinished({ hasError: error !== null }));
    });
}
