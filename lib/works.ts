import { partition } from 'es-toolkit';

import type { CalendarDate, MediaItem } from './api.gen';
import {
  compareReleaseGroups,
  getNextRelease,
  hasExactDate,
  isUpcoming,
  listReleaseGroups,
} from './releaseGroups';

/** Represents each work by its next release, or else its last, and groups those for a person's Detail. */
export function groupWorksByTiming(works: MediaItem[], today: CalendarDate) {
  const releases = works
    .flatMap((work) => getNextRelease(work, today) ?? listReleaseGroups(work).slice(-1))
    .sort(compareReleaseGroups);
  const [coming, released] = partition(releases, (release) => isUpcoming(release, today));
  const [upcoming, later] = partition(coming, hasExactDate);
  return { upcoming, later, released: released.reverse() };
}
