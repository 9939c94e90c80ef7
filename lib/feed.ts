import { groupBy, partition } from 'es-toolkit';

import { RECENT_DAY_COUNT } from '@/constants/limits';

import type { CalendarDate } from './api.gen';
import { addCalendarDays, getMonthStart } from './dates';
import type { FollowedRelease } from './followedReleases';
import { hasExactDate, isUpcoming } from './releaseGroups';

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

  const upcoming = releases.filter(({ release }) => isUpcoming(release, today));
  const [exact, imprecise] = partition(upcoming, ({ release }) => hasExactDate(release));
  const [outToday, afterToday] = splitAfterDate(exact, today);
  const [outTomorrow, afterTomorrow] = splitAfterDate(collapseShows(afterToday), tomorrow);
  const [outThisWeek, afterThisWeek] = splitAfterDate(afterTomorrow, weekEnd);
  const releasesByMonth = groupBy(afterThisWeek, ({ release }) => getMonthStart(release.periodEnd));

  return omitEmptySections([
    { period: 'today', releases: outToday },
    { period: 'tomorrow', releases: outTomorrow },
    { period: 'nextWeek', releases: outThisWeek },
    ...Object.entries(releasesByMonth).map(([monthStart, monthReleases]): FeedSection => ({
      period: 'month',
      monthStart,
      releases: monthReleases,
    })),
    { period: 'later', releases: collapseShows(imprecise) },
  ]);
}

/** Groups `releases`, which are in date order, from yesterday backward. */
export function buildRecentSections(
  releases: readonly FollowedRelease[],
  today: CalendarDate,
): FeedSection[] {
  const firstDate = addCalendarDays(today, -RECENT_DAY_COUNT);
  const recent = releases
    .filter(
      ({ release }) =>
        hasExactDate(release) && release.periodEnd >= firstDate && release.periodEnd < today,
    )
    .reverse();
  const [beforeYesterday, outYesterday] = splitAfterDate(recent, addCalendarDays(today, -2));
  const [outEarlier, outLastWeek] = splitAfterDate(beforeYesterday, addCalendarDays(today, -8));

  return omitEmptySections([
    { period: 'yesterday', releases: outYesterday },
    { period: 'lastWeek', releases: outLastWeek },
    { period: 'earlier', releases: outEarlier },
  ]);
}

/** Returns the releases up to and including `date`, and those after it. */
function splitAfterDate(releases: FeedRelease[], date: CalendarDate) {
  return partition(releases, ({ release }) => release.periodEnd <= date);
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
