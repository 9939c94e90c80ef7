import type { LocalNotification } from '@/lib/notificationSchedule';
import type { NotificationScheduler } from '@/services/notificationScheduler';

export class FakeNotificationScheduler implements NotificationScheduler {
  readonly pendingById = new Map<string, LocalNotification>();

  listScheduledIds() {
    return Promise.resolve([...this.pendingById.keys()]);
  }

  scheduleNotification(notification: LocalNotification) {
    this.pendingById.set(notification.releaseId, notification);
    return Promise.resolve();
  }

  cancelNotification(releaseId: string) {
    this.pendingById.delete(releaseId);
    return Promise.resolve();
  }

  /** Removes and returns what the operating system would have delivered by `nowMs`. */
  takeDueNotifications(nowMs: number): LocalNotification[] {
    const due = [...this.pendingById.values()].filter(({ timeMs }) => timeMs <= nowMs);
    for (const { releaseId } of due) this.pendingById.delete(releaseId);
    return due;
  }
}
