import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { showErrorToast, showSuccessToast } from '@/components/ui/toasts';
import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import { useDeleteCalendarFeedMutation } from '@/store/api/accountEndpoints';

interface CalendarFeedLinkProps {
  url: string;
}

export function CalendarFeedLink({ url }: CalendarFeedLinkProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { systemUi } = useServices();
  const [deleteFeed] = useDeleteCalendarFeedMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  // webcal:// opens Apple's subscription dialog. Android has no handler for it.
  function openSubscriptionDialog() {
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(showErrorToast);
  }

  function copyLink() {
    Clipboard.setStringAsync(url).then(
      () => showSuccessToast(t('settings.calendarFeed.copied')),
      showErrorToast,
    );
  }

  function shareLink() {
    systemUi.shareText(url).catch(showErrorToast);
  }

  return (
    <>
      <Card style={[styles.link, { backgroundColor: palette.surface }]}>
        <AppText
          variant="secondary"
          weight="semiBold"
          numberOfLines={1}
          ellipsizeMode="middle"
          selectable
        >
          {url}
        </AppText>
      </Card>
      {Platform.OS === 'ios' && (
        <ActionButton
          icon="calendar-outline"
          label={t('settings.calendarFeed.subscribe')}
          onPress={openSubscriptionDialog}
        />
      )}
      <ListSection footnote={t('settings.calendarFeed.footnote')}>
        <ListRow
          icon="copy-outline"
          label={t('settings.calendarFeed.copy')}
          trailing={null}
          onPress={copyLink}
        />
        <ListRow
          icon="share-outline"
          label={t('settings.calendarFeed.share')}
          trailing={null}
          onPress={shareLink}
        />
        <ListRow
          icon="close-circle-outline"
          isDestructive
          label={t('settings.calendarFeed.revoke')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>

      {isConfirming && (
        <ConfirmationSheet
          title={t('settings.calendarFeed.revokeTitle')}
          body={t('settings.calendarFeed.revokeBody')}
          confirmLabel={t('settings.calendarFeed.revoke')}
          onConfirm={() => deleteFeed().unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { padding: 14 },
});
