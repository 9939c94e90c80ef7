import { partition, takeWhile } from 'es-toolkit';

import { RECENT_DAY_COUNT } from '@/constants/limits';

import type { CalendarDate } from './api.gen';
import { addCalendarDays, getMonthStart, getPeriodEnd } from './dates';
import type { FollowedRelease } from './followedReleases';
import { hasExactDate } from './releaseGroups';

export interface FeedRelease extends FollowedRelease {
  /** The number of later dates of the same show that this row stands for. */
  laterDateCount?: number;
}

export type FeedSection = { releases: FeedRelease[] } & (
  | { period: 'today' | 'tomorrow' | 'nextWeek' | 'later' | 'yesterday' | 'lastWeek' | 'earlier' }
  | { period: 'month'; monthStart: CalendarDate }
);

/** Groups `releases`, which are in date order, from today onward. */
export function buildUpcomingSections(
  releases: readonly FollowedRelease[],
  today: CalendarDate,
): FeedSection[] {
  const tomorrow = addCalendarDays(today, 1);
  const weekEnd = addCalendarDays(today, 7);

  const [, upcoming] = splitAfterDate(releases, addCalendarDays(today, -1));
  const [exact, imprecise] = partition(upcoming, ({ release }) => hasExactDate(release));
  const [outToday, afterToday] = splitAfterDate(exact, today);
  const [outTomorrow, afterTomorrow] = splitAfterDate(collapseShows(afterToday), tomorrow);
  const [outThisWeek, afterThisWeek] = splitAfterDate(afterTomorrow, weekEnd);

  return omitEmptySections([
    { period: 'today', releases: outToday },
    { period: 'tomorrow', releases: outTomorrow },
    { period: 'nextWeek', releases: outThisWeek },
    ...buildMonthSections(afterThisWeek),
    { period: 'later', releases: collapseShows(imprecise) },
  ]);
}

/** Groups `releases`, which are in date order, from yesterday backward. */
export function buildRecentSections(
  releases: readonly FollowedRelease[],
  today: CalendarDate,
): FeedSection[] {
  const [past] = splitAfterDate(releases, addCalendarDays(today, -1));
  const [, recent] = splitAfterDate(past, addCalendarDays(today, -RECENT_DAY_COUNT - 1));
  const exact = recent.filter(({ release }) => hasExactDate(release));
  const [beforeYesterday, outYesterday] = splitAfterDate(exact, addCalendarDays(today, -2));
  const [outEarlier, outLastWeek] = splitAfterDate(beforeYesterday, addCalendarDays(today, -8));

  return omitEmptySections([
    { period: 'yesterday', releases: outYesterday.reverse() },
    { period: 'lastWeek', releases: outLastWeek.reverse() },
    { period: 'earlier', releases: outEarlier.reverse() },
  ]);
}

function buildMonthSections(releases: FeedRelease[]): FeedSection[] {
  const sections: FeedSection[] = [];
  let remaining = releases;
  while (remaining[0]) {
    const monthStart = getMonthStart(remaining[0].release.periodEnd);
    const [inMonth, afterMonth] = splitAfterDate(remaining, getPeriodEnd(monthStart, 'month'));
    sections.push({ period: 'month', monthStart, releases: inMonth });
    remaining = afterMonth;
  }
  return sections;
}

/** Returns the releases up to and including `date`, and those after it. `releases` are in date order. */
function splitAfterDate(
  releases: readonly FeedRelease[],
  date: CalendarDate,
): [FeedRelease[], FeedRelease[]] {
  const untilDate = takeWhile(releases, ({ release }) => release.periodEnd <= date);
  return [untilDate, releases.slice(untilDate.length)];
}

/** Keeps the first episode date of each show and counts its later ones. */
function collapseShows(releases: FollowedRelease[]): FeedRelease[] {
  const rows: FeedRelease[] = [];
  const rowsByShowId = new Map<string, { laterDateCount: number }>();
  for (const followed of releases) {
    const { kind, item } = followed.release;
    if (kind !== 'episode') {
      rows.push(followed);
      continue;
    }
    const showRow = rowsByShowId.get(item.id);
    if (showRow) {
      showRow.laterDateCount += 1;
    } else {
      const row = { laterDateCount: 0, ...followed };
      rowsByShowId.set(item.id, row);
      rows.push(row);
    }
  }
  return rows;
}

function omitEmptySections(sections: FeedSection[]): FeedSection[] {
  return sections.filter((section) => section.releases.length > 0);
}
