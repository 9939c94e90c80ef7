import { router } from 'expo-router';
import { useEffect } from 'react';

import { getTitleRoute } from '@/lib/deepLinks';
import { useStoreDispatch } from '@/store/hooks';
import { refreshCatalog } from '@/store/sync/catalogSync';

import { useServices } from './useServices';

/** Opens Detail for a tapped notification. Call it where the root navigator is mounted, so that a cold start can navigate. */
export function useNotificationListeners(): void {
  const dispatch = useStoreDispatch();
  const { pushGateway } = useServices();

  // The server can notify of a date that this device has not loaded yet.
  useEffect(
    () => pushGateway.onReceive(() => void dispatch(refreshCatalog())),
    [dispatch, pushGateway],
  );

  useEffect(
    () =>
      pushGateway.onOpen(({ url }) => {
        const route = getTitleRoute(url);
        if (route) router.push(route);
      }),
    [pushGateway],
  );
}
