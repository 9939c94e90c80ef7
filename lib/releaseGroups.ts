import { weakMapMemoize } from '@reduxjs/toolkit';

import { MEDIA_TYPES } from '@/constants/media';

import type { CalendarDate, MediaItem, Release, ReleaseKind } from './api.gen';
import { getPeriodEnd } from './dates';

/** The server's order. Of a title's releases on one date, only the first notifies. */
const KIND_ORDER: readonly ReleaseKind[] = [
  'theatrical',
  'digital',
  'episode',
  'album',
  'game',
  'book',
];

/**
 * The releases of one title that share a kind and a date, such as a season that arrives at once.
 * It is one row, one dot and one notification. The inherited fields are those of its first release.
 */
export interface ReleaseGroup extends Release {
  /** `<itemId>/<kind>/<date>` for an exact date, as in the server's notification log. */
  id: string;
  item: MediaItem;
  periodEnd: CalendarDate;
  releases: Release[];
}

/** Memoized by `item`, so a row's props keep their identity until the catalog changes that title. */
export const listReleaseGroups = weakMapMemoize((item: MediaItem): ReleaseGroup[] => {
  const groupsById = new Map<string, ReleaseGroup>();
  for (const release of item.releases) {
    const id = getGroupId(item, release);
    const group = groupsById.get(id);
    if (group) {
      group.releases.push(release);
    } else {
      const periodEnd = getPeriodEnd(release.date, release.precision);
      groupsById.set(id, { id, item, periodEnd, releases: [release], ...release });
    }
  }
  return [...groupsById.values()].sort(compareReleaseGroups);
});

function getGroupId(item: MediaItem, { kind, date = '', precision }: Release): string {
  const id = `${item.id}/${kind}/${date}`;
  return precision === 'day' ? id : `${id}/${precision}`;
}

/** Orders by date, media type, title and kind. Undated releases come last. */
export function compareReleaseGroups(a: ReleaseGroup, b: ReleaseGroup): number {
  return (
    compareStrings(a.periodEnd, b.periodEnd) ||
    MEDIA_TYPES.indexOf(a.item.type) - MEDIA_TYPES.indexOf(b.item.type) ||
    compareStrings(a.item.title, b.item.title) ||
    KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind)
  );
}

/** Compares code units. On Hermes, localeCompare is too slow for thousands of rows. */
export function compareStrings(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** With an exact date, `periodEnd` is that date. */
export function hasExactDate(release: Release): boolean {
  return release.precision === 'day';
}

export function isUpcoming(release: ReleaseGroup, today: CalendarDate): boolean {
  return release.periodEnd >= today;
}

export function getNextRelease(item: MediaItem, today: CalendarDate): ReleaseGroup | undefined {
  return listReleaseGroups(item).find((release) => isUpcoming(release, today));
}
