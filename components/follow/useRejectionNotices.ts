import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showWarningToast } from '@/components/ui/toasts';
import { useStoreSelector } from '@/store/hooks';
import { selectLastRejection } from '@/store/slices/deviceSlice';

/** Tells the user when the server refuses a queued change. It never opens the Paywall. */
export function useRejectionNotices(): void {
  const { t } = useTranslation();
  const rejection = useStoreSelector(selectLastRejection);
  useEffect(() => {
    if (rejection) showWarningToast(t(`follow.rejected.notice.${rejection.cause}`));
  }, [rejection, t]);
}
