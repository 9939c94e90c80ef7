import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { selectHasStorageError } from '@/store/slices/deviceSlice';
import { selectRejectedFollows } from '@/store/slices/queueSlice';
import {
  corruptionNoticeDismissed,
  selectIsCorruptionNoticeVisible,
} from '@/store/slices/recoverySlice';
import { selectIsSessionExpired } from '@/store/slices/sessionSlice';
import { saveState } from '@/store/thunks/storage';

import { OfflineBanner } from './OfflineBanner';

/** Every reason why the follows on screen may be out of date, unsent or unsaved. */
export function DataBanners() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const hasStorageError = useStoreSelector(selectHasStorageError);
  const isCorruptionNoticeVisible = useStoreSelector(selectIsCorruptionNoticeVisible);
  const isSessionExpired = useStoreSelector(selectIsSessionExpired);
  const rejectedCount = useStoreSelector((state) => selectRejectedFollows(state).length);

  return (
    <>
      <OfflineBanner />
      {hasStorageError && (
        <NoticeBanner
          icon="save-outline"
          message={t('common.storageError')}
          action={{ label: t('common.retry'), onPress: () => void dispatch(saveState()) }}
        />
      )}
      {isCorruptionNoticeVisible && (
        <NoticeBanner
          icon="warning-outline"
          message={t('common.corruptData')}
          onDismiss={() => dispatch(corruptionNoticeDismissed())}
        />
      )}
      {isSessionExpired && (
        <NoticeBanner
          icon="person-circle-outline"
          message={t('account.sessionExpired')}
          action={{ label: t('account.signIn'), onPress: () => router.push('/sign-in') }}
        />
      )}
      {rejectedCount > 0 && (
        <NoticeBanner
          icon="hourglass-outline"
          message={t('follow.rejected.banner', { count: rejectedCount })}
          action={{
            label: t('follow.rejected.review'),
            onPress: () => router.push('/rejected-follows'),
          }}
        />
      )}
    </>
  );
}
