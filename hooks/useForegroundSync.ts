import NetInfo from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useStoreDispatch } from '@/store/hooks';
import { connectivityChanged } from '@/store/slices/deviceSlice';
import { startPolling } from '@/store/sync/polling';
import { refreshDeviceState } from '@/store/thunks/lifecycle';

// NetInfo's reachability check would contact a third party. The app's own requests show reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Polls while the app is in the foreground, and starts over on each return and each network change. */
export function useForegroundSync(): void {
  const dispatch = useStoreDispatch();
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  const [hasNetwork, setHasNetwork] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () => NetInfo.addEventListener(({ isConnected }) => setHasNetwork(isConnected !== false)),
    [],
  );

  useEffect(() => {
    if (!isForeground) return undefined;
    if (!hasNetwork) dispatch(connectivityChanged({ isOffline: true }));
    void dispatch(refreshDeviceState());
    return dispatch(startPolling());
  }, [dispatch, isForeground, hasNetwork]);
}
