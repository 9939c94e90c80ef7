import { chunk, partition } from 'es-toolkit';

import { MAX_LOOKUP_ID_COUNT } from '@/constants/limits';
import type { LookupRequest } from '@/lib/api.gen';

import { ignoreApiError, isAbortError } from '../api/apiError';
import { catalogEndpoints } from '../api/catalogEndpoints';
import { UNTRACKED } from '../api/serverApi';
import { selectTargetIds } from '../selectors/follows';
import { lookupsReceived } from '../slices/catalogSlice';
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
    const requests = buildLookupRequests(getState(), ids);
    const pendingLookups = requests.map(async (request) => ({
      ...request,
      ...(await dispatch(catalogEndpoints.lookUpCatalog.initiate(request, UNTRACKED)).unwrap()),
    }));

    // One action for all batches, because each action copies and saves the whole cache.
    const results = await Promise.allSettled(pendingLookups);
    const isCleared = results.some(
      (result) => result.status === 'rejected' && isAbortError(result.reason),
    );
    const lookups = results
      .flatMap((result) => (result.status === 'fulfilled' ? result.value : []))
      .filter((lookup) => isStillApplicable(getState(), lookup));
    if (lookups.length > 0 && !isCleared) dispatch(lookupsReceived(lookups));
    await Promise.all(pendingLookups);
  };
}

function buildLookupRequests(state: RootState, ids: string[]): Required<LookupRequest>[] {
  // One uncached id in a batch would make the server resend the whole batch.
  return partition(ids, (id) => getCachedRevision(state, id) === undefined)
    .flatMap((group) => chunk(group, MAX_LOOKUP_ID_COUNT))
    .map((batch) => ({
      ids: batch,
      region: selectRegion(state),
      sinceRevision: getOldestRevision(state, batch),
    }));
}

/** False when the region changed or the cache was cleared during `request`. */
function isStillApplicable(state: RootState, request: Required<LookupRequest>): boolean {
  const { ids, region, sinceRevision } = request;
  return selectRegion(state) === region && getOldestRevision(state, ids) >= sinceRevision;
}

function getOldestRevision(state: RootState, ids: string[]): number {
  return Math.min(...ids.map((id) => getCachedRevision(state, id) ?? 0));
}

function getCachedRevision(state: RootState, id: string): number | undefined {
  const version = state.catalog.versionsById[id];
  return version?.region === selectRegion(state) ? version.revision : undefined;
}
