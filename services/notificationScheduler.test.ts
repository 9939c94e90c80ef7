import * as Notifications from 'expo-notifications';

import { deviceNotificationScheduler } from './notificationScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const releaseId = 'film:1/theatrical/2027-03-19';

it('schedules a DATE trigger on a channel that it has created, under the release id', async () => {
  const title = 'Out today: Dune';
  const url = 'dueout://title/film%3A1';
  const timeMs = Date.parse('2027-03-19T09:00:00Z');

  await deviceNotificationScheduler.scheduleNotification({ releaseId, title, url, timeMs });

  const [channelId] = notifications.setNotificationChannelAsync.mock.lastCall;
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: releaseId,
    content: { title, data: { url }, sound: true },
    trigger: { type: 'date', date: timeMs, channelId },
  });
});

it('lists pending notifications by release id', async () => {
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: releaseId }]);

  expect(await deviceNotificationScheduler.listScheduledIds()).toEqual([releaseId]);
});

it('cancels a notification by release id', async () => {
  await deviceNotificationScheduler.cancelNotification(releaseId);

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(releaseId);
});
