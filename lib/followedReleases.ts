import { groupBy } from 'es-toolkit';

import type { MediaItem, Person } from './api.gen';
import { type Catalog, listWorks } from './catalog';
import { getLocalDate } from './dates';
import type { Follow } from './follows';
import { compareReleaseGroups, listReleaseGroups, type ReleaseGroup } from './releaseGroups';

export interface FollowedRelease {
  release: ReleaseGroup;
  /** Set when the title is followed only through people. */
  viaPerson?: Person;
  isMuted: boolean;
}

/**
 * Lists the releases that `liveFollows` yield, in date order. A follow of a title overrides every
 * follow of its people. The server has the same rule in internal/release.
 */
export function listFollowedReleases(
  liveFollows: readonly Follow[],
  catalog: Catalog,
): FollowedRelease[] {
  const followedIds = new Set(liveFollows.map((follow) => follow.targetId));
  const titleReleases: FollowedRelease[] = [];
  const personReleases = new Map<ReleaseGroup, FollowedRelease>();

  function addTitleReleases(item: MediaItem, follow: Follow) {
    for (const release of listReleaseGroups(item)) {
      titleReleases.push({ release, viaPerson: undefined, isMuted: !follow.notify });
    }
  }

  function addPersonReleases(person: Person, follow: Follow) {
    const followDate = getLocalDate(follow.createdAt);
    for (const work of listWorks(person, catalog)) {
      if (followedIds.has(work.id)) continue;
      for (const release of listReleaseGroups(work)) {
        if (!release.date || release.periodEnd < followDate) continue;
        const existing = personReleases.get(release);
        if (existing) existing.isMuted &&= !follow.notify;
        else personReleases.set(release, { release, viaPerson: person, isMuted: !follow.notify });
      }
    }
  }

  for (const follow of liveFollows) {
    if (follow.state !== 'active') continue;
    const item = catalog.itemsById[follow.targetId];
    const person = catalog.peopleById[follow.targetId];
    if (item) addTitleReleases(item, follow);
    if (person) addPersonReleases(person, follow);
  }

  return sortReleases([...titleReleases, ...personReleases.values()]);
}

/** Sorting each date on its own takes a fraction of the comparisons of one sort. */
function sortReleases(releases: FollowedRelease[]): FollowedRelease[] {
  const releasesByDate = groupBy(releases, ({ release }) => release.periodEnd);
  const sorted: FollowedRelease[] = [];
  for (const date of Object.keys(releasesByDate).sort()) {
    const dateReleases = releasesByDate[date] ?? [];
    sorted.push(...dateReleases.sort((a, b) => compareReleaseGroups(a.release, b.release)));
  }
  return sorted;
}
