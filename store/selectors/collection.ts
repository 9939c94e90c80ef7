import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';
import { t } from 'i18next';

import { mediaTypeByCategory } from '@/constants/media';
import type { CalendarDate, Category, EntrySummary } from '@/lib/api.gen';
import { type Catalog, listWorks, summarizeItem, summarizePerson } from '@/lib/catalog';
import type { Follow } from '@/lib/follows';
import {
  compareReleaseGroups,
  compareStrings,
  getNextRelease,
  type ReleaseGroup,
} from '@/lib/releaseGroups';

import { selectLiveFollows } from './follows';
import { selectCatalog } from './releases';
import { selectSummariesById } from '../slices/catalogSlice';
import { selectToday } from '../slices/deviceSlice';
import { selectRejectedFollows } from '../slices/queueSlice';

export interface FollowedEntry {
  follow: Follow;
  entry: EntrySummary;
  nextRelease?: ReleaseGroup;
}

/** Every live follow with its title or person, ordered by next release. */
export const selectFollowedEntries = createSelector(
  [selectLiveFollows, selectCatalog, selectSummariesById, selectToday],
  listFollowedEntries,
);

export const selectRejectedEntries = createSelector(
  [selectRejectedFollows, selectCatalog, selectSummariesById, selectToday],
  listFollowedEntries,
);

export const selectEntriesByCategory = createSelector(
  [selectFollowedEntries],
  (entries): Partial<Record<Category, FollowedEntry[]>> =>
    groupBy(entries, ({ follow }) => follow.category),
);

export const selectMutedEntries = createSelector([selectFollowedEntries], (entries) =>
  entries.filter(({ follow }) => !follow.notify),
);

export const selectCachedEntries = createSelector([selectCatalog], ({ itemsById, peopleById }) => [
  ...Object.values(itemsById).map((item) => summarizeItem(item)),
  ...Object.values(peopleById).map((person) => summarizePerson(person)),
]);

function listFollowedEntries(
  follows: Follow[],
  catalog: Catalog,
  summariesById: Record<string, EntrySummary>,
  today: CalendarDate,
): FollowedEntry[] {
  const entries = follows.map((follow): FollowedEntry => {
    const item = catalog.itemsById[follow.targetId];
    if (item) {
      return { follow, entry: summarizeItem(item), nextRelease: getNextRelease(item, today) };
    }

    const person = catalog.peopleById[follow.targetId];
    if (!person) {
      return { follow, entry: summariesById[follow.targetId] ?? buildUnloadedEntry(follow) };
    }

    const nextRelease = listWorks(person, catalog)
      .flatMap((work) => getNextRelease(work, today) ?? [])
      .sort(compareReleaseGroups)
      .find((release) => release.date);
    return { follow, entry: summarizePerson(person), nextRelease };
  });
  return entries.sort(compareByNextRelease);
}

/** Stands in for a follow that arrived by sync before its catalog data. */
function buildUnloadedEntry({ targetId, targetKind, category }: Follow): EntrySummary {
  const type = targetKind === 'person' ? 'person' : mediaTypeByCategory[category];
  return { id: targetId, type, title: t('collection.notLoaded') };
}

function compareByNextRelease(a: FollowedEntry, b: FollowedEntry): number {
  if (a.nextRelease && b.nextRelease) return compareReleaseGroups(a.nextRelease, b.nextRelease);
  if (a.nextRelease) return -1;
  if (b.nextRelease) return 1;
  return compareStrings(a.entry.title.toLowerCase(), b.entry.title.toLowerCase());
}
