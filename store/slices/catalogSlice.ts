import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual, uniq } from 'es-toolkit';

import { MAX_RECENTLY_VIEWED_COUNT } from '@/constants/limits';
import type { EntrySummary, LookupResult, Provider } from '@/lib/api.gen';
import type { Catalog } from '@/lib/catalog';

import { catalogEndpoints } from '../api/catalogEndpoints';

interface CatalogState extends Catalog {
  /** What a list showed when a target was followed. It stands in until the lookup succeeds. */
  summariesById: Record<string, EntrySummary>;
  providersByItemId: Record<string, { region: string; providers: Provider[] }>;
  /** The region and catalog revision of each id's last lookup. */
  versionsById: Record<string, { region: string; revision: number }>;
  /** Latest first. These stay cached without a follow. */
  recentlyViewedIds: string[];
}

const initialState: CatalogState = {
  itemsById: {},
  peopleById: {},
  summariesById: {},
  providersByItemId: {},
  versionsById: {},
  recentlyViewedIds: [],
};

type Lookup = LookupResult & { ids: string[]; region: string };

function saveLookup(state: CatalogState, { items, people, ids, region, revision }: Lookup) {
  for (const item of items) state.itemsById[item.id] = item;
  for (const person of people) state.peopleById[person.id] = person;
  // A person's works are stamped too, because they replace what was cached for another region.
  for (const id of new Set([...ids, ...items.map((item) => item.id)])) {
    const version = state.versionsById[id];
    if (version?.region !== region || version.revision !== revision) {
      state.versionsById[id] = { region, revision };
    }
  }
}

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    lookupsReceived(state, { payload }: PayloadAction<Lookup[]>) {
      for (const lookup of payload) saveLookup(state, lookup);
    },
    summaryCached(state, { payload }: PayloadAction<EntrySummary>) {
      if (!state.itemsById[payload.id] && !state.peopleById[payload.id]) {
        state.summariesById[payload.id] = payload;
      }
    },
    entryViewed(state, { payload }: PayloadAction<string>) {
      if (state.recentlyViewedIds[0] === payload) return;
      state.recentlyViewedIds = uniq([payload, ...state.recentlyViewedIds]).slice(
        0,
        MAX_RECENTLY_VIEWED_COUNT,
      );
    },
    /** Evicts everything except the given target ids, the recently viewed ids and those people's works. */
    catalogPruned(state, { payload }: PayloadAction<string[]>) {
      const targetIds = [...payload, ...state.recentlyViewedIds];
      const keptIds = new Set(
        targetIds.flatMap((id) => [id, ...(state.peopleById[id]?.workIds ?? [])]),
      );
      const { itemsById, peopleById, summariesById, providersByItemId, versionsById } = state;
      for (const table of [itemsById, peopleById, summariesById, providersByItemId, versionsById]) {
        for (const id of Object.keys(table)) {
          if (!keptIds.has(id)) delete table[id];
        }
      }
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      catalogEndpoints.listProviders.matchFulfilled,
      (state, { payload, meta }) => {
        const { id, region } = meta.arg.originalArgs;
        const cached = { region, providers: payload.providers };
        if (!isEqual(state.providersByItemId[id], cached)) state.providersByItemId[id] = cached;
      },
    ),
  selectors: {
    selectItemsById: (state) => state.itemsById,
    selectPeopleById: (state) => state.peopleById,
    selectSummariesById: (state) => state.summariesById,
    selectVersionsById: (state) => state.versionsById,
    selectProviders(state, itemId: string, region: string) {
      const cached = state.providersByItemId[itemId];
      return cached?.region === region ? cached.providers : undefined;
    },
  },
});

export const { lookupsReceived, summaryCached, entryViewed, catalogPruned } = catalogSlice.actions;
export const {
  selectItemsById,
  selectPeopleById,
  selectSummariesById,
  selectVersionsById,
  selectProviders,
} = catalogSlice.selectors;
