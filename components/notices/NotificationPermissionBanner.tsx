import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useServices } from '@/hooks/useServices';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { selectNotificationPermission } from '@/store/slices/deviceSlice';
import { selectHasRequestedPermission } from '@/store/slices/notificationsSlice';
import { requestNotificationPermission } from '@/store/thunks/notifications';

interface NotificationPermissionBannerProps {
  onDismiss?: () => void;
}

export function NotificationPermissionBanner({ onDismiss }: NotificationPermissionBannerProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { systemUi } = useServices();
  const permission = useStoreSelector(selectNotificationPermission);
  const hasRequestedPermission = useStoreSelector(selectHasRequestedPermission);
  if (permission === null || permission === 'granted') return null;

  // Android can report `denied` before it has ever shown the prompt.
  const action =
    permission === 'denied' && hasRequestedPermission
      ? { label: t('common.openSettings'), onPress: () => void systemUi.openAppSettings() }
      : {
          label: t('notifications.turnOn'),
          onPress: () => void dispatch(requestNotificationPermission()),
        };

  return (
    <NoticeBanner
      icon="notifications-off-outline"
      message={t('notifications.permissionOff')}
      action={action}
      onDismiss={onDismiss}
    />
  );
}
