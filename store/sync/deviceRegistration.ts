import { attemptAsync, isEqual } from 'es-toolkit';

import { UNTRACKED } from '../api/serverApi';
import { syncEndpoints } from '../api/syncEndpoints';
import { deviceRegistrationChanged } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

/** Registers the push token when it or the time zone changed, and removes it when permission is withdrawn. */
export function updateDeviceRegistration(): AppThunk {
  return async (dispatch, getState, { services: { pushGateway, server } }) => {
    const { device, session } = getState();
    if (device.notificationPermission === null) return;

    const { sessionToken } = server;
    const token = device.notificationPermission === 'granted' ? await pushGateway.getToken() : null;
    const registration = token ? { token, timeZone: device.timeZone } : null;
    if (isEqual(registration, session.deviceRegistration)) return;

    // A failure must not hold up the follows. The next sync tries again.
    const [error] = await attemptAsync(async () => {
      if (token) await pushGateway.register(token);
      else await dispatch(syncEndpoints.deleteDeviceToken.initiate(undefined, UNTRACKED)).unwrap();
    });
    if (!error && server.sessionToken === sessionToken) {
      dispatch(deviceRegistrationChanged(registration));
    }
  };
}
