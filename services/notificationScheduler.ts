import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import type { LocalNotification } from '@/lib/notificationSchedule';

/** The operating system's list of pending local notifications, keyed by release id. */
export interface NotificationScheduler {
  listScheduledIds(): Promise<string[]>;
  /** Replaces any pending notification with the same release id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(releaseId: string): Promise<void>;
}

const RELEASE_CHANNEL_ID = 'release-day';

/** Creates the Android channel. It has no effect on iOS. */
export async function createReleaseChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(RELEASE_CHANNEL_ID, {
    name: t('notifications.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const deviceNotificationScheduler: NotificationScheduler = {
  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  async scheduleNotification({ releaseId, title, url, timeMs }) {
    // Before Android 13 the permission needs no prompt, so no channel exists yet.
    await createReleaseChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: releaseId,
      content: { title, data: { url }, sound: true },
      // A CALENDAR trigger throws on Android.
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: timeMs,
        channelId: RELEASE_CHANNEL_ID,
      },
    });
  },

  cancelNotification: (releaseId) => Notifications.cancelScheduledNotificationAsync(releaseId),
};
