import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import type { CalendarDate, User } from '@/lib/api.gen';

import { changesReceived, sessionStarted } from '../actions';

export interface DeviceRegistration {
  token: string;
  timeZone: string;
}

interface SessionState {
  /** The owner of the local data. It stays set after the session expires. */
  user: User | null;
  isExpired: boolean;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
  isRemotePushActive: boolean;
  deviceRegistration: DeviceRegistration | null;
  wishlistSyncDate: CalendarDate | null;
}

const initialState: SessionState = {
  user: null,
  isExpired: false,
  clockOffsetMs: 0,
  isRemotePushActive: false,
  deviceRegistration: null,
  wishlistSyncDate: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionExpired(state) {
      state.isExpired = state.user !== null;
      state.isRemotePushActive = false;
    },
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
    deviceRegistrationChanged(state, { payload }: PayloadAction<DeviceRegistration | null>) {
      state.deviceRegistration = payload;
    },
    wishlistSyncStarted(state, { payload }: PayloadAction<CalendarDate>) {
      state.wishlistSyncDate = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_, { payload }) => ({ ...initialState, user: payload.user }))
      .addCase(changesReceived, (state, { payload }) => {
        // An equal value keeps its identity, so an idle poll renders and persists nothing.
        if (!isEqual(state.user, payload.user)) state.user = payload.user;
        state.isRemotePushActive = payload.isRemotePushActive;
      }),
  selectors: {
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.user !== null && !state.isExpired,
    selectIsSessionExpired: (state) => state.isExpired,
    selectIsPremium: (state) => state.user?.tier === 'premium',
  },
});

export const {
  sessionExpired,
  clockOffsetMeasured,
  deviceRegistrationChanged,
  wishlistSyncStarted,
} = sessionSlice.actions;
export const { selectUser, selectIsSignedIn, selectIsSessionExpired, selectIsPremium } =
  sessionSlice.selectors;
