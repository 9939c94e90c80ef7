import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AccountCard } from '@/components/account/AccountCard';
import { AccountDataSection } from '@/components/account/AccountDataSection';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NotificationPermissionBanner } from '@/components/notices/NotificationPermissionBanner';
import { useOpenPremiumScreen } from '@/components/paywall/useOpenPaywall';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { metrics } from '@/constants/metrics';
import { formatHour } from '@/lib/dateLabels';
import { getRegionName } from '@/lib/regions';
import { getAppVersion } from '@/services/appVersion';
import { has24HourClock } from '@/services/deviceLocale';
import { useStoreSelector } from '@/store/hooks';
import { selectColorSchemePreference } from '@/store/slices/appearanceSlice';
import { selectHasRequestedPermission } from '@/store/slices/notificationsSlice';
import { selectPreferences } from '@/store/slices/preferencesSlice';
import { selectIsPremium } from '@/store/slices/sessionSlice';

import { MediaTypeSwitches } from './MediaTypeSwitches';

export function SettingsScreen() {
  const { t } = useTranslation();
  const openPremiumScreen = useOpenPremiumScreen();
  const { region, notifyTypes, notifyHourLocal } = useStoreSelector(selectPreferences);
  const colorScheme = useStoreSelector(selectColorSchemePreference);
  const isPremium = useStoreSelector(selectIsPremium);
  const hasRequestedPermission = useStoreSelector(selectHasRequestedPermission);
  const notificationSummary = t('notifications.summary', {
    count: notifyTypes.length,
    time: formatHour(notifyHourLocal, has24HourClock()),
  });

  return (
    <Screen maxWidth={metrics.maxFormWidth}>
      <ScreenHeader title={t('settings.title')} />
      {hasRequestedPermission && <NotificationPermissionBanner />}
      <ScrollView contentContainerStyle={styles.content}>
        <AccountCard />
        <MediaTypeSwitches title={t('settings.feedTypes')} listName="feedTypes" />
        <ListSection title={t('settings.releaseDay')}>
          <ListRow
            icon="notifications-outline"
            label={t('notifications.title')}
            value={notificationSummary}
            onPress={() => router.push('/notifications')}
          />
          <ListRow
            icon="globe-outline"
            label={t('settings.region.title')}
            value={getRegionName(region)}
            onPress={() => router.push('/region')}
          />
          <ListRow
            icon="calendar-outline"
            label={t('settings.calendarFeed.title')}
            onPress={() => router.push('/calendar-feed')}
          />
        </ListSection>
        <ListSection title={t('settings.more')}>
          <ListRow
            icon="sparkles-outline"
            label={t('paywall.subscription.title')}
            value={t(isPremium ? 'paywall.tier.premium' : 'paywall.tier.free')}
            onPress={() => router.push('/subscription')}
          />
          <ListRow
            icon="download-outline"
            label={t('imports.title')}
            onPress={() => openPremiumScreen('import')}
          />
          <ListRow
            icon="contrast-outline"
            label={t('settings.appearance.title')}
            value={t(`settings.appearance.${colorScheme}.label`)}
            onPress={() => router.push('/appearance')}
          />
          <ListRow
            icon="chatbubble-ellipses-outline"
            label={t('settings.feedback.title')}
            onPress={() => router.push('/feedback')}
          />
        </ListSection>
        <AccountDataSection />
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t('settings.footer', { version: getAppVersion() })}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 18,
    paddingHorizontal: metrics.screenMargin,
    paddingBottom: metrics.listEndPadding,
  },
});
