import { lruMemoize } from '@reduxjs/toolkit';

import type { CalendarDate, MediaItem, Person } from './api.gen';
import { type Catalog, listWorks } from './catalog';
import { getLocalDate } from './dates';
import type { Follow } from './follows';
import {
  compareReleaseGroups,
  compareStrings,
  listReleaseGroups,
  type ReleaseGroup,
} from './releaseGroups';

export interface FollowedRelease {
  release: ReleaseGroup;
  /** Set when the title is followed only through people. */
  viaPerson?: Person;
  isMuted: boolean;
}

/** An active follow that yields a title. A follow of a `person` yields releases from `startDate`. */
interface ReleaseSource {
  notify: boolean;
  person?: Person;
  startDate?: CalendarDate;
}

/**
 * Lists the releases that `liveFollows` yield, in date order. A follow of a title overrides every
 * follow of its people. The server has the same rule in internal/release.
 */
export function listFollowedReleases(
  liveFollows: readonly Follow[],
  catalog: Catalog,
): FollowedRelease[] {
  const sourcesByItem = mapSourcesByItem(liveFollows, catalog);
  const followedReleases: FollowedRelease[] = [];
  for (const release of listCatalogReleases(catalog.itemsById)) {
    const followed = applySources(release, sourcesByItem.get(release.item) ?? []);
    if (followed) followedReleases.push(followed);
  }
  return followedReleases;
}

function mapSourcesByItem(liveFollows: readonly Follow[], catalog: Catalog) {
  const sourcesByItem = new Map<MediaItem, ReleaseSource[]>();
  for (const { targetKind, targetId, state, notify, createdAt } of liveFollows) {
    const person = targetKind === 'person' && state === 'active' && catalog.peopleById[targetId];
    if (!person) continue;
    const source = { notify, person, startDate: getLocalDate(createdAt) };
    for (const work of listWorks(person, catalog)) {
      sourcesByItem.set(work, [...(sourcesByItem.get(work) ?? []), source]);
    }
  }
  for (const { targetKind, targetId, state, notify } of liveFollows) {
    const item = targetKind === 'item' && catalog.itemsById[targetId];
    if (item) sourcesByItem.set(item, state === 'active' ? [{ notify }] : []);
  }
  return sourcesByItem;
}

function applySources(release: ReleaseGroup, sources: ReleaseSource[]) {
  let followed: FollowedRelease | undefined;
  for (const { notify, person, startDate } of sources) {
    if (startDate && (!release.date || release.periodEnd < startDate)) continue;
    followed ??= { release, viaPerson: person, isMuted: true };
    if (notify) followed.isMuted = false;
  }
  return followed;
}

/** Memoized, so that a change of follows sorts nothing. */
const listCatalogReleases = lruMemoize((itemsById: Catalog['itemsById']): ReleaseGroup[] => {
  // Sorting each date on its own takes a fraction of the comparisons of one sort.
  const releasesByDate = new Map<CalendarDate, ReleaseGroup[]>();
  for (const item of Object.values(itemsById)) {
    for (const release of listReleaseGroups(item)) {
      const dateReleases = releasesByDate.get(release.periodEnd);
      if (dateReleases) dateReleases.push(release);
      else releasesByDate.set(release.periodEnd, [release]);
    }
  }
  const sorted: ReleaseGroup[] = [];
  for (const [, dateReleases] of [...releasesByDate].sort(([a], [b]) => compareStrings(a, b))) {
    sorted.push(...dateReleases.sort(compareReleaseGroups));
  }
  return sorted;
});
