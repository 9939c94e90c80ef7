import { chunk, partition } from 'es-toolkit';

import { MAX_LOOKUP_ID_COUNT } from '@/constants/limits';

import { ignoreApiError } from '../api/apiError';
import { catalogEndpoints } from '../api/catalogEndpoints';
import { UNTRACKED } from '../api/serverApi';
import { selectTargetIds } from '../selectors/follows';
import { lookupReceived } from '../slices/catalogSlice';
import { selectRegion } from '../slices/preferencesSlice';
import type { AppThunk, RootState } from '../types';

/** Brings every followed title and person up to date. */
export function refreshCatalog(): AppThunk {
  return (dispatch, getState, { runInSeries }) =>
    runInSeries('refreshCatalog', () =>
      dispatch(loadEntries(selectTargetIds(getState()))).catch(ignoreApiError),
    );
}

/** Loads the followed titles and people that are not cached for the current region. */
export function loadMissingEntries(): AppThunk {
  return (dispatch, getState, { runInSeries }) =>
    runInSeries('loadMissingEntries', () => {
      const state = getState();
      const missingIds = selectTargetIds(state).filter(
        (id) => getCachedRevision(state, id) === undefined,
      );
      return dispatch(loadEntries(missingIds)).catch(ignoreApiError);
    });
}

/** Loads what changed for `ids`. Rejects with an ApiError. */
export function loadEntries(ids: string[]): AppThunk {
  return async (dispatch, getState) => {
    // One uncached id in a batch would make the server resend the whole batch.
    const idGroups = partition(ids, (id) => getCachedRevision(getState(), id) === undefined);
    const batches = idGroups.flatMap((group) => chunk(group, MAX_LOOKUP_ID_COUNT));
    await Promise.all(batches.map((batch) => dispatch(lookUpBatch(batch))));
  };
}

function lookUpBatch(ids: string[]): AppThunk {
  return async (dispatch, getState) => {
    const state = getState();
    const region = selectRegion(state);
    const sinceRevision = getOldestRevision(state, ids);

    const result = await dispatch(
      catalogEndpoints.lookUpCatalog.initiate({ ids, region, sinceRevision }, UNTRACKED),
    ).unwrap();

    // The response no longer applies if the region changed or the cache was cleared during the request.
    const isApplicable =
      selectRegion(getState()) === region && getOldestRevision(getState(), ids) >= sinceRevision;
    if (isApplicable) dispatch(lookupReceived({ ...result, ids, region }));
  };
}

function getOldestRevision(state: RootState, ids: string[]): number {
  return Math.min(...ids.map((id) => getCachedRevision(state, id) ?? 0));
}

function getCachedRevision(state: RootState, id: string): number | undefined {
  const version = state.catalog.versionsById[id];
  return version?.region === selectRegion(state) ? version.revision : undefined;
}
