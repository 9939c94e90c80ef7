import type { Page } from '@playwright/test';

import type { FakeNotificationScheduler } from '@/dev/fakes/notificationScheduler';
import type { FakePushGateway } from '@/dev/fakes/pushGateway';

declare const dueoutDev: {
  pushGateway: FakePushGateway;
  notificationScheduler: FakeNotificationScheduler;
};

/** The titles of the notifications that arrived on either channel since the page loaded. */
export function listReceivedTitles(page: Page) {
  return page.evaluate(() => dueoutDev.pushGateway.receivedMessages.map(({ title }) => title));
}

export function listScheduledNotifications(page: Page) {
  return page.evaluate(() => [...dueoutDev.notificationScheduler.pendingById.values()]);
}

export async function listScheduledTitles(page: Page) {
  return (await listScheduledNotifications(page)).map(({ title }) => title);
}
