import { router } from 'expo-router';

import { hideToast } from '@/components/ui/toasts';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { type PaywallRequest, paywallRequested } from '@/store/slices/paywallSlice';
import { selectIsPremium } from '@/store/slices/sessionSlice';

export const premiumScreenRoutes = { import: '/import', muteList: '/muted' } as const;

export function useOpenPaywall() {
  const dispatch = useStoreDispatch();
  return function openPaywall(request: PaywallRequest) {
    hideToast();
    dispatch(paywallRequested(request));
    router.navigate('/paywall');
  };
}

/** Returns the function that opens a premium screen, by way of the Paywall for everyone else. */
export function useOpenPremiumScreen() {
  const openPaywall = useOpenPaywall();
  const isPremium = useStoreSelector(selectIsPremium);
  return function openPremiumScreen(screenName: keyof typeof premiumScreenRoutes) {
    if (isPremium) router.push(premiumScreenRoutes[screenName]);
    else openPaywall({ reason: screenName });
  };
}
