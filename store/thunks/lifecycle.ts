import {
  notificationPermissionRead,
  selectHasStorageError,
  selectLaunchStatus,
} from '../slices/deviceSlice';
import { loadMissingEntries } from '../sync/catalogSync';
import { refreshAllData } from '../sync/polling';
import type { AppThunk } from '../types';
import { readClock } from './clock';
import { reconcileLocalNotifications } from './notifications';
import { restoreState, saveState } from './storage';

/** Picks up what can change while the app is away: the date, time zone, permission and free storage. */
export function refreshDeviceState(): AppThunk {
  return async (dispatch, _, { services }) => {
    dispatch(readClock());
    dispatch(notificationPermissionRead(await services.pushGateway.getPermission()));
    await dispatch(reconcileLocalNotifications());
    await dispatch(saveState());
  };
}

/** Picks up moved dates and tops up the local schedule. The system may suspend the app once it resolves. */
export function refreshInBackground(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(restoreState());
    if (selectLaunchStatus(getState()) !== 'ready') return;
    await dispatch(refreshAllData());
    await dispatch(loadMissingEntries());
    await dispatch(refreshDeviceState());
  };
}

/** On Hermes, Date keeps the time zone of the launch until the engine restarts. */
export function reloadInNewTimeZone(): AppThunk {
  return async (dispatch, getState, { services }) => {
    await dispatch(saveState());
    if (!selectHasStorageError(getState())) await services.reloadApp();
  };
}
