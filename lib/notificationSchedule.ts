import { uniqBy } from 'es-toolkit';
import { t } from 'i18next';

import { MAX_SCHEDULED_NOTIFICATION_COUNT } from '@/constants/limits';

import type { Preferences } from './api.gen';
import { getLocalDate, getLocalTimeMs } from './dates';
import { buildTitleLink } from './deepLinks';
import type { FollowedRelease } from './followedReleases';
import { hasExactDate, isUpcoming, type ReleaseGroup } from './releaseGroups';

/** The operating system rejects a time in the past, so a missed hour is made up this much later. */
const MISSED_HOUR_DELAY_MS = 5_000;

export interface LocalNotification {
  releaseId: string;
  title: string;
  url: string;
  timeMs: number;
}

/** What was handed to the operating system, by release id. An entry in the past counts as delivered. */
export type NotificationLog = Record<string, LocalNotification>;

interface ScheduleInput {
  /** In date order. */
  releases: readonly FollowedRelease[];
  preferences: Pick<Preferences, 'notifyTypes' | 'notifyHourLocal'>;
  log: NotificationLog;
  nowMs: number;
}

/** Returns the notifications that should be pending on this device, soonest first. */
export function buildNotificationSchedule(input: ScheduleInput): LocalNotification[] {
  const schedule: LocalNotification[] = [];
  for (const release of listNotifiableReleases(input)) {
    const timeMs = getNotificationTimeMs(release, input);
    if (timeMs === undefined) continue;
    schedule.push({
      releaseId: release.id,
      title: t('notifications.outToday', { title: release.item.title }),
      url: buildTitleLink(release.item.id),
      timeMs,
    });
    if (schedule.length === MAX_SCHEDULED_NOTIFICATION_COUNT) break;
  }
  return schedule;
}

function listNotifiableReleases({ releases, preferences, nowMs }: ScheduleInput): ReleaseGroup[] {
  const today = getLocalDate(nowMs);
  const notifiable = releases
    .filter(({ isMuted }) => !isMuted)
    .map(({ release }) => release)
    .filter((release) => hasExactDate(release) && isUpcoming(release, today))
    .filter((release) => preferences.notifyTypes.includes(release.item.type));
  // A movie that opens in theaters and on digital on one day notifies once.
  return uniqBy(notifiable, (release) => `${release.item.id}/${release.periodEnd}`);
}

function getNotificationTimeMs(release: ReleaseGroup, { preferences, log, nowMs }: ScheduleInput) {
  const logged = log[release.id];
  if (logged && logged.timeMs <= nowMs) return undefined;

  const hourMs = getLocalTimeMs(release.periodEnd, preferences.notifyHourLocal);
  if (hourMs > nowMs) return hourMs;

  // Today's hour has passed. A pending entry means that the hour or the time zone just changed;
  // no entry means that the title was followed too late.
  return logged && Math.min(logged.timeMs, nowMs + MISSED_HOUR_DELAY_MS);
}
