import { isEqual, keyBy } from 'es-toolkit';

import { buildNotificationSchedule } from '@/lib/notificationSchedule';

import { selectHasFollows } from '../selectors/follows';
import { selectFollowedReleases } from '../selectors/releases';
import { notificationPermissionRead, selectNotificationPermission } from '../slices/deviceSlice';
import {
  notificationLogChanged,
  permissionRequested,
  selectHasRequestedPermission,
} from '../slices/notificationsSlice';
import { selectPreferences } from '../slices/preferencesSlice';
import type { AppThunk } from '../types';

/** After this long, a delivered release's day has ended in every time zone. */
const LOG_RETENTION_MS = 3 * 24 * 60 * 60_000;

export function requestNotificationPermission(): AppThunk {
  return async (dispatch, _, { services }) => {
    dispatch(notificationPermissionRead(await services.pushGateway.requestPermission()));
    dispatch(permissionRequested());
  };
}

export function requestPermissionAfterFirstFollow(): AppThunk {
  return (dispatch, getState, { runInSeries }) =>
    runInSeries('requestPermission', async () => {
      const state = getState();
      if (selectHasFollows(state) && !selectHasRequestedPermission(state)) {
        await dispatch(requestNotificationPermission());
      }
    });
}

/** Makes the operating system's pending notifications match the state. With remote push there are none. */
export function reconcileLocalNotifications(): AppThunk {
  return (dispatch, getState, { services, runInSeries, scheduledReleaseIds }) =>
    runInSeries('reconcileLocalNotifications', async () => {
      const scheduler = services.notificationScheduler;
      const pendingIds = await scheduler.listScheduledIds();
      const state = getState();
      const permission = selectNotificationPermission(state);
      if (permission === null) return;

      const nowMs = Date.now();
      const { log } = state.notifications;
      const isLocalChannelActive = permission === 'granted' && !state.session.isRemotePushActive;
      const releases = isLocalChannelActive ? selectFollowedReleases(state) : [];
      const schedule = buildNotificationSchedule({
        releases,
        preferences: selectPreferences(state),
        log,
        nowMs,
      });

      // Android can deliver up to an hour late, so an entry that is due stays in the log and is not cancelled.
      const dueEntries = Object.values(log).filter(
        ({ timeMs }) => timeMs <= nowMs && timeMs > nowMs - LOG_RETENTION_MS,
      );
      const nextLog = keyBy([...dueEntries, ...schedule], (notification) => notification.releaseId);

      for (const releaseId of pendingIds) {
        if (!nextLog[releaseId]) await scheduler.cancelNotification(releaseId);
      }
      for (const notification of schedule) {
        const { releaseId } = notification;
        const isCurrent =
          pendingIds.includes(releaseId) &&
          scheduledReleaseIds.has(releaseId) &&
          isEqual(log[releaseId], notification);
        if (!isCurrent) await scheduler.scheduleNotification(notification);
        scheduledReleaseIds.add(releaseId);
      }
      // A sign-out in the meantime has cleared the log and started another run.
      if (getState().notifications.log === log) dispatch(notificationLogChanged(nextLog));
    });
}
