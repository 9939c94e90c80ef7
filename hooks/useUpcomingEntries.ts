import type { EntryType } from '@/lib/api.gen';
import { useListUpcomingQuery } from '@/store/api/catalogEndpoints';
import { useStoreSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/slices/deviceSlice';
import { selectRegion } from '@/store/slices/preferencesSlice';

import { useToday } from './useToday';

/** Loads what is coming soon in the user's region. */
export function useUpcomingEntries(type?: EntryType) {
  const region = useStoreSelector(selectRegion);
  const isOffline = useStoreSelector(selectIsOffline);
  const today = useToday();
  const { currentData, error, refetch } = useListUpcomingQuery(
    { type, region, from: today },
    { skip: isOffline },
  );
  return { entries: currentData?.results, error, refetch };
}
