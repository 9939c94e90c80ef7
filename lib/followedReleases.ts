import type { Person } from './api.gen';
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
  const followedByRelease = new Map<ReleaseGroup, FollowedRelease>();

  function addRelease(release: ReleaseGroup, follow: Follow, viaPerson?: Person) {
    const existing = followedByRelease.get(release);
    if (existing) existing.isMuted &&= !follow.notify;
    else followedByRelease.set(release, { release, viaPerson, isMuted: !follow.notify });
  }

  function addPersonReleases(person: Person, follow: Follow) {
    const followDate = getLocalDate(follow.createdAt);
    const works = listWorks(person, catalog).filter((work) => !followedIds.has(work.id));
    for (const release of works.flatMap((work) => listReleaseGroups(work))) {
      if (release.date && release.periodEnd >= followDate) addRelease(release, follow, person);
    }
  }

  for (const follow of liveFollows) {
    if (follow.state !== 'active') continue;
    const item = catalog.itemsById[follow.targetId];
    const person = catalog.peopleById[follow.targetId];
    if (item) listReleaseGroups(item).forEach((release) => addRelease(release, follow));
    if (person) addPersonReleases(person, follow);
  }

  return [...followedByRelease.values()].sort((a, b) => compareReleaseGroups(a.release, b.release));
}
