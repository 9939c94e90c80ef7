import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarDate } from '@/lib/api.gen';
import { getLocalDate } from '@/lib/dates';
import type { NotificationPermission } from '@/services/pushGateway';

import { followChangeRejected, type RejectionCause } from './queueSlice';

/** What holds only until the app closes. */
interface DeviceState {
  launchStatus: 'loading' | 'ready' | 'failed';
  today: CalendarDate;
  timeZone: string;
  /** The device has no network, or the last request did not reach a working server. */
  isOffline: boolean;
  hasStorageError: boolean;
  /** Null until it is read. */
  notificationPermission: NotificationPermission | null;
  /** A new object for each queued change that the server refuses. */
  lastRejection: { targetId: string; cause: RejectionCause } | null;
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({
    today: getLocalDate(Date.now()),
    timeZone: 'UTC',
    launchStatus: 'loading',
    isOffline: false,
    hasStorageError: false,
    notificationPermission: null,
    lastRejection: null,
  }),
  reducers: {
    launchStatusChanged(state, { payload }: PayloadAction<DeviceState['launchStatus']>) {
      state.launchStatus = payload;
    },
    clockRead(state, { payload }: PayloadAction<Pick<DeviceState, 'today' | 'timeZone'>>) {
      Object.assign(state, payload);
    },
    connectivityChanged(state, { payload }: PayloadAction<{ isOffline: boolean }>) {
      state.isOffline = payload.isOffline;
    },
    storageWriteFinished(state, { payload }: PayloadAction<{ hasError: boolean }>) {
      state.hasStorageError = payload.hasError;
    },
    notificationPermissionRead(state, { payload }: PayloadAction<NotificationPermission>) {
      state.notificationPermission = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(followChangeRejected, (state, { payload }) => {
      state.lastRejection = { targetId: payload.targetId, cause: payload.cause };
    }),
  selectors: {
    selectLastRejection: (state) => state.lastRejection,
    selectLaunchStatus: (state) => state.launchStatus,
    selectToday: (state) => state.today,
    selectTimeZone: (state) => state.timeZone,
    selectIsOffline: (state) => state.isOffline,
    selectHasStorageError: (state) => state.hasStorageError,
    selectNotificationPermission: (state) => state.notificationPermission,
  },
});

export const {
  launchStatusChanged,
  clockRead,
  connectivityChanged,
  storageWriteFinished,
  notificationPermissionRead,
} = deviceSlice.actions;
export const {
  selectLastRejection,
  selectLaunchStatus,
  selectToday,
  selectTimeZone,
  selectIsOffline,
  selectHasStorageError,
  selectNotificationPermission,
} = deviceSlice.selectors;
