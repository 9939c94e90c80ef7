import { useState } from 'react';

import { useStoreDispatch } from '@/store/hooks';
import { refreshAllData } from '@/store/sync/polling';

import { usePalette } from './usePalette';

/** Returns the props of a RefreshControl that syncs the account and the catalog. */
export function usePullToRefresh() {
  const dispatch = useStoreDispatch();
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    void dispatch(refreshAllData()).finally(() => setRefreshing(false));
  }

  return {
    refreshing,
    onRefresh,
    tintColor: palette.accent,
    colors: [palette.accent],
    progressBackgroundColor: palette.card,
  };
}
