import { attemptAsync } from 'es-toolkit';

import { getDeviceRegion } from '@/services/deviceLocale';

import { stateRestored } from '../rootReducer';
import { selectTargetIds } from '../selectors/follows';
import { catalogPruned } from '../slices/catalogSlice';
import {
  launchStatusChanged,
  selectLaunchStatus,
  storageWriteFinished,
} from '../slices/deviceSlice';
import { preferencesReset } from '../slices/preferencesSlice';
import { corruptValuesFound } from '../slices/recoverySlice';
import { selectIsSignedIn } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { readClock } from './clock';

/** Loads the saved state and session token once. After a failure, a later call tries again. */
export function restoreState(): AppThunk {
  return (dispatch, getState, { services, stateStorage, runInSeries }) =>
    runInSeries('restoreState', async () => {
      if (selectLaunchStatus(getState()) === 'ready') return;
      dispatch(readClock());
      try {
        const { state, corruptValues } = await stateStorage.readState();
        dispatch(stateRestored(state));
        if (!state.preferences) dispatch(preferencesReset({ region: getDeviceRegion() }));
        dispatch(catalogPruned(selectTargetIds(getState())));
        // The iOS keychain outlives an uninstall, so a token counts only with a saved session.
        if (selectIsSignedIn(getState())) {
          services.server.sessionToken = await services.sessionTokenStorage.readToken();
        }
        if (corruptValues.length > 0) dispatch(corruptValuesFound(corruptValues));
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
      // Before the state is restored, a write would replace the saved data with defaults.
      if (selectLaunchStatus(getState()) !== 'ready') return;
      const [error] = await attemptAsync(() => stateStorage.writeState(getState()));
      dispatch(storageWriteFinished({ hasError: error !== null }));
    });
}
