import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import type { BillingResult } from '@/services/billing';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { selectIsPremium, selectIsSignedIn } from '@/store/slices/sessionSlice';
import { syncAccount } from '@/store/sync/syncAccount';

type BillingAction = 'purchase' | 'restore';

/** Runs a purchase or a restore. A guest signs in first, and the action continues on their return. */
export function useBillingAction() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { billing } = useServices();
  const isFocused = useIsFocused();
  const isSignedIn = useStoreSelector(selectIsSignedIn);
  const isPremium = useStoreSelector(selectIsPremium);
  const [pendingAction, setPendingAction] = useState<BillingAction>();
  const [result, setResult] = useState<BillingResult>();
  const actionAfterSignIn = useRef<BillingAction>(undefined);

  async function runBillingAction(action: BillingAction) {
    setResult(undefined);
    setPendingAction(action);
    const nextResult = await billing[action]().catch((): BillingResult => 'failed');
    await dispatch(syncAccount());
    setPendingAction(undefined);
    setResult(nextResult);
  }

  function startBillingAction(action: BillingAction) {
    if (pendingAction) return;
    if (isSignedIn) {
      void runBillingAction(action);
    } else {
      actionAfterSignIn.current = action;
      router.push('/sign-in');
    }
  }

  const resumeAction = useEffectEvent(() => {
    const action = actionAfterSignIn.current;
    actionAfterSignIn.current = undefined;
    if (action && isSignedIn && !isPremium) void runBillingAction(action);
  });
  useEffect(() => {
    if (isFocused) resumeAction();
  }, [isFocused]);

  const notice = result && {
    message: t(`paywall.result.${result}`),
    isError: result !== 'success' && result !== 'cancelled',
  };
  return { startBillingAction, pendingAction, notice };
}
