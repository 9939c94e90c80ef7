import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useStoreSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/slices/deviceSlice';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOffline = useStoreSelector(selectIsOffline);
  return isOffline ? (
    <NoticeBanner icon="cloud-offline-outline" message={t('common.offline')} />
  ) : null;
}
