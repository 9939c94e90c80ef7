import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import type { NotificationLog } from '@/lib/notificationSchedule';

interface NotificationsState {
  log: NotificationLog;
  hasRequestedPermission: boolean;
  isFeedBannerDismissed: boolean;
}

const initialState: NotificationsState = {
  log: {},
  hasRequestedPermission: false,
  isFeedBannerDismissed: false,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationLogChanged(state, { payload }: PayloadAction<NotificationLog>) {
      if (!isEqual(state.log, payload)) state.log = payload;
    },
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
    feedBannerDismissed(state) {
      state.isFeedBannerDismissed = true;
    },
  },
  selectors: {
    selectHasRequestedPermission: (state) => state.hasRequestedPermission,
    selectIsFeedBannerDismissed: (state) => state.isFeedBannerDismissed,
  },
});

export const { notificationLogChanged, permissionRequested, feedBannerDismissed } =
  notificationsSlice.actions;
export const { selectHasRequestedPermission, selectIsFeedBannerDismissed } =
  notificationsSlice.selectors;
