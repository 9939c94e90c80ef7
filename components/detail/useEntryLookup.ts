import { useEffect, useState } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { entryViewed, selectVersionsById } from '@/store/slices/catalogSlice';
import { selectIsOffline } from '@/store/slices/deviceSlice';
import { selectRegion } from '@/store/slices/preferencesSlice';
import { loadEntries } from '@/store/sync/catalogSync';

/** Keeps the cached data of `id` current. It loads again after a region change and after reconnecting. */
export function useEntryLookup(id: string) {
  const dispatch = useStoreDispatch();
  const region = useStoreSelector(selectRegion);
  const isOffline = useStoreSelector(selectIsOffline);
  const isLookedUp = useStoreSelector((state) => id in selectVersionsById(state));
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    dispatch(entryViewed(id));
    if (!isOffline) dispatch(loadEntries([id])).catch(setError);
  }, [dispatch, id, region, isOffline]);

  return {
    isLookedUp,
    hasFailed: isOffline || error !== undefined,
    error,
    retryLookup: () => dispatch(loadEntries([id])).catch(setError),
  };
}
