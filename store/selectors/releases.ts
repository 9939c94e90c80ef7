import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';

import { MEDIA_TYPES } from '@/constants/media';
import type { CalendarDate } from '@/lib/api.gen';
import type { Catalog } from '@/lib/catalog';
import { buildRecentSections, buildUpcomingSections } from '@/lib/feed';
import { type FollowedRelease, listFollowedReleases } from '@/lib/followedReleases';
import { hasExactDate, isUpcoming } from '@/lib/releaseGroups';

import { selectLiveFollows } from './follows';
import { selectItemsById, selectPeopleById } from '../slices/catalogSlice';
import { selectToday } from '../slices/deviceSlice';
import { selectFeedTypes } from '../slices/preferencesSlice';

export const selectCatalog = createSelector(
  [selectItemsById, selectPeopleById],
  (itemsById, peopleById): Catalog => ({ itemsById, peopleById }),
);

export const selectFollowedReleases = createSelector(
  [selectLiveFollows, selectCatalog],
  listFollowedReleases,
);

const selectVisibleReleases = createSelector(
  [selectFollowedReleases, selectFeedTypes],
  (releases, feedTypes) =>
    feedTypes.length === MEDIA_TYPES.length
      ? releases
      : releases.filter(({ release }) => feedTypes.includes(release.item.type)),
);

export const selectUpcomingSections = createSelector(
  [selectVisibleReleases, selectToday],
  buildUpcomingSections,
);

export const selectRecentSections = createSelector(
  [selectVisibleReleases, selectToday],
  buildRecentSections,
);

/** True when the follows have releases and the feed types hide them all. */
export const selectIsFilteredToNothing = createSelector(
  [selectFollowedReleases, selectVisibleReleases],
  (followed, visible) => followed.length > 0 && visible.length === 0,
);

export const selectReleasesByDate = createSelector(
  [selectVisibleReleases],
  (releases): Record<CalendarDate, FollowedRelease[]> =>
    groupBy(
      releases.filter(({ release }) => hasExactDate(release)),
      ({ release }) => release.periodEnd,
    ),
);

export const selectImpreciseReleases = createSelector(
  [selectVisibleReleases, selectToday],
  (releases, today) =>
    releases.filter(({ release }) => !hasExactDate(release) && isUpcoming(release, today)),
);

export const selectFirstReleaseAfter = createSelector(
  [selectVisibleReleases, (_, date: CalendarDate) => date],
  (releases, date) =>
    releases.find(({ release }) => hasExactDate(release) && release.periodEnd > date)?.release,
);

/** Returns the followed person who brings `itemId` into the feed, when the title has no follow of its own. */
export const selectSourcePerson = createSelector(
  [selectFollowedReleases, (_, itemId: string) => itemId],
  (releases, itemId) => releases.find(({ release }) => release.item.id === itemId)?.viaPerson,
);
