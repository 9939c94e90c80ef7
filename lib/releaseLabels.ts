import { compact } from 'es-toolkit';
import { t } from 'i18next';

import { MOVED_NOTICE_DAY_COUNT } from '@/constants/limits';

import type { CalendarDate, EntrySummary, MediaItem, Release } from './api.gen';
import { formatNearDate, formatReleaseDate } from './dateLabels';
import { countDaysBetween, getPeriodEnd, getYear } from './dates';
import { getNextRelease, hasExactDate, type ReleaseGroup } from './releaseGroups';

/** Joins the present `labels` with a middle dot. */
export function joinLabels(...labels: (string | false | undefined)[]): string {
  return compact(labels).join(t('common.separator'));
}

/** Returns "In theaters", "S1 E3" or the like, or undefined when the type badge says it all. */
export function describeRelease(release: ReleaseGroup): string | undefined {
  if (release.kind === 'theatrical' || release.kind === 'digital') {
    return t(`release.kind.${release.kind}`);
  }
  return release.kind === 'episode' ? describeEpisodes(release) : undefined;
}

function describeEpisodes({ season, episode, releases }: ReleaseGroup): string | undefined {
  const count = releases.length;
  const isOneSeason =
    season !== undefined && releases.every((release) => release.season === season);
  if (isOneSeason && season === 0) return t('release.special', { count });

  const seasonLabel = isOneSeason ? t('release.season', { season }) : undefined;
  if (count > 1) return joinLabels(seasonLabel, t('release.episodeCount', { count }));
  if (episode === undefined) return seasonLabel;
  if (season === undefined) return t('release.episode', { episode });
  return joinLabels(
    t('release.seasonEpisode', { season, episode }),
    episode === 1 && t('release.premiere'),
  );
}

/** Formats the date, and names its region when that is not the user's. */
export function formatRegionalDate(
  release: Release,
  today: CalendarDate,
  pattern: 'medium' | 'long',
): string {
  return joinLabels(formatReleaseDate(release, today, pattern), describeFallbackRegion(release));
}

export function describeFallbackRegion({ fallbackRegion }: Release): string | undefined {
  return fallbackRegion && t('release.regionDate', { region: fallbackRegion });
}

/** Returns "Today: Salt Meridian" or "Jan 12: Porch Light". */
export function describeNextRelease(release: ReleaseGroup, today: CalendarDate): string {
  return t('release.datedTitle', {
    date: formatNearDate(release, today),
    title: release.item.title,
  });
}

/** Returns the date of a coming title, or the year of one that is out. */
export function formatEntryDate(entry: EntrySummary, today: CalendarDate): string {
  const { releaseDate: date, releaseDatePrecision: precision = 'day' } = entry;
  const isReleased = date && getPeriodEnd(date, precision) < today;
  return isReleased ? getYear(date) : formatNearDate({ date, precision }, today);
}

/** Returns "Moved from Jan 15" while that change is recent. */
export function describeDateChange(
  { previousDate, dateChangedOn }: Release,
  today: CalendarDate,
): string | undefined {
  if (
    !previousDate ||
    !dateChangedOn ||
    countDaysBetween(dateChangedOn, today) >= MOVED_NOTICE_DAY_COUNT
  ) {
    return undefined;
  }
  return t('release.movedFrom', {
    date: formatReleaseDate({ date: previousDate }, today, 'short'),
  });
}

/** Returns "Out today", "Feb 12 · in 35 days", or the year of a title that is out. */
export function describeItemTiming(item: MediaItem, today: CalendarDate): string {
  const release = getNextRelease(item, today);
  if (!release) return formatEntryDate(item, today);

  const dateText = formatReleaseDate(release, today, 'short');
  if (!hasExactDate(release)) return dateText;

  const count = countDaysBetween(today, release.periodEnd);
  return count === 0
    ? t('feed.period.today')
    : t('release.dateWithCountdown', { date: dateText, count });
}
