import type { EmailSessionRequest, OidcSessionRequest, Session } from '@/lib/api.gen';
import { getDeviceRegion } from '@/services/deviceLocale';

import { localDataCleared, sessionStarted } from '../actions';
import { accountEndpoints } from '../api/accountEndpoints';
import { serverApi, UNTRACKED } from '../api/serverApi';
import { colorSchemeChosen } from '../slices/appearanceSlice';
import { selectHasStorageError } from '../slices/deviceSlice';
import {
  buildDefaultPreferences,
  preferencesReset,
  selectPreferences,
} from '../slices/preferencesSlice';
import { clockOffsetMeasured, selectIsSignedIn, selectUser } from '../slices/sessionSlice';
import type { AppThunk, RootState } from '../types';
import { saveState } from './storage';

// These thunks reject with an ApiError, which the calling screen shows.

export function signInWithEmailCode(request: Omit<EmailSessionRequest, 'preferences'>): AppThunk {
  return async (dispatch, getState) => {
    const body = { ...request, preferences: getNewAccountPreferences(getState()) };
    const session = await dispatch(
      accountEndpoints.createEmailSession.initiate(body, UNTRACKED),
    ).unwrap();
    await dispatch(startSession(session));
  };
}

export function signInWithOidcCode(request: Omit<OidcSessionRequest, 'preferences'>): AppThunk {
  return async (dispatch, getState) => {
    const body = { ...request, preferences: getNewAccountPreferences(getState()) };
    const session = await dispatch(
      accountEndpoints.createOidcSession.initiate(body, UNTRACKED),
    ).unwrap();
    await dispatch(startSession(session));
  };
}

/** Also works offline. The session on the server then lasts until it expires. */
export function signOut(): AppThunk {
  return async (dispatch, getState) => {
    if (selectIsSignedIn(getState())) {
      await dispatch(accountEndpoints.deleteSession.initiate(undefined, UNTRACKED));
    }
    await dispatch(clearLocalData());
  };
}

/** Deletes a member's account, then everything on the device. */
export function deleteAllData(): AppThunk {
  return async (dispatch, getState) => {
    if (selectUser(getState())) {
      await dispatch(accountEndpoints.deleteAccount.initiate(undefined, UNTRACKED)).unwrap();
    }
    dispatch(colorSchemeChosen('system'));
    await dispatch(clearLocalData());
  };
}

/** A new account takes a guest's preferences, but not those of a user whose session expired. */
function getNewAccountPreferences(state: RootState) {
  return selectUser(state) ? buildDefaultPreferences(getDeviceRegion()) : selectPreferences(state);
}

function startSession({ token, user, serverTime }: Session): AppThunk {
  return async (dispatch, getState, { services }) => {
    const clockOffsetMs = Date.parse(serverTime) - Date.now();
    const previousUser = selectUser(getState());
    const isResumed = previousUser?.id === user.id;
    if (previousUser && !isResumed) await dispatch(clearLocalData());

    // After a failed write, the storage can still hold another user's queue, which the next
    // launch would replay with this token.
    await dispatch(saveState());
    if (selectHasStorageError(getState())) await services.sessionTokenStorage.deleteToken();
    else await services.sessionTokenStorage.writeToken(token);
    services.server.sessionToken = token;

    // A follow with an id came from an account, and is never merged into another.
    const guestFollows = Object.values(getState().follows.savedByTargetId).filter(
      (follow) => !follow.id && !follow.deletedAt,
    );
    dispatch(sessionStarted({ user, guestFollows: isResumed ? undefined : guestFollows }));
    dispatch(clockOffsetMeasured(clockOffsetMs));
  };
}

function clearLocalData(): AppThunk {
  return async (dispatch, _, { services }) => {
    services.server.sessionToken = null;
    dispatch(localDataCleared());
    dispatch(preferencesReset({ region: getDeviceRegion() }));
    dispatch(serverApi.util.resetApiState());
    await dispatch(saveState());
    await services.sessionTokenStorage.deleteToken();
    services.systemUi.deleteSharedFiles();
  };
}
