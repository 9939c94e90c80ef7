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

const groupsByItem = new WeakMap<MediaItem, ReleaseGroup[]>();

/** Memoized by `item`, so a row's props keep their identity until the catalog changes that title. */
export function listReleaseGroups(item: MediaItem): ReleaseGroup[] {
  let groups = groupsByItem.get(item);
  if (!groups) {
    groups = groupReleases(item);
    groupsByItem.set(item, groups);
  }
  return groups;
}

function groupReleases(item: MediaItem): ReleaseGroup[] {
  const unmergedGroups = item.releases.map((release) => createGroup(item, release));
  if (unmergedGroups.length === 1) return unmergedGroups;

  // `item.releases` is in date order and the sort is stable, so the releases of a group are adjacent.
  const groups: ReleaseGroup[] = [];
  for (const group of unmergedGroups.sort(compareReleaseGroups)) {
    const previous = groups.at(-1);
    const isSameGroup = previous?.periodEnd === group.periodEnd && previous.id === group.id;
    if (isSameGroup) previous.releases.push(...group.releases);
    else groups.push(group);
  }
  return groups;
}

/** Names each field: a spread gives the groups many object shapes, which slows every pass over them. */
function createGroup(item: MediaItem, release: Release): ReleaseGroup {
  const { kind, date, precision } = release;
  const id = `${item.id}/${kind}/${date ?? ''}`;
  return {
    id: precision === 'day' ? id : `${id}/${precision}`,
    item,
    periodEnd: getPeriodEnd(date, precision),
    releases: [release],
    kind,
    date,
    precision,
    season: release.season,
    episode: release.episode,
    title: release.title,
    fallbackRegion: release.fallbackRegion,
    previousDate: release.previousDate,
    dateChangedOn: release.dateChangedOn,
  } satisfies Record<keyof ReleaseGroup, unknown>;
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
