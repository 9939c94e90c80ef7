import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/navigation/FormScreen';
import { NotificationPermissionBanner } from '@/components/notices/NotificationPermissionBanner';
import { PremiumPill } from '@/components/paywall/PremiumPill';
import { useOpenPaywall } from '@/components/paywall/useOpenPaywall';
import { MediaTypeSwitches } from '@/components/settings/MediaTypeSwitches';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { formatHour } from '@/lib/dateLabels';
import { has24HourClock } from '@/services/deviceLocale';
import { useStoreSelector } from '@/store/hooks';
import { selectMutedEntries } from '@/store/selectors/collection';
import { selectPreferences } from '@/store/slices/preferencesSlice';
import { selectIsPremium } from '@/store/slices/sessionSlice';

import { HourSheet } from './HourSheet';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const { notifyHourLocal } = useStoreSelector(selectPreferences);
  const mutedCount = useStoreSelector((state) => selectMutedEntries(state).length);
  // After a downgrade the list stays open, because unmuting is free.
  const canOpenMuteList = useStoreSelector(selectIsPremium) || mutedCount > 0;
  const [isHourSheetOpen, setIsHourSheetOpen] = useState(false);

  return (
    <FormScreen title={t('notifications.title')} banner={<NotificationPermissionBanner />}>
      <MediaTypeSwitches title={t('notifications.types')} listName="notifyTypes" />
      <ListSection title={t('notifications.delivery')} footnote={t('notifications.footnote')}>
        <ListRow
          icon="time-outline"
          label={t('notifications.time')}
          value={formatHour(notifyHourLocal, has24HourClock())}
          onPress={() => setIsHourSheetOpen(true)}
        />
        {canOpenMuteList ? (
          <ListRow
            icon="volume-mute-outline"
            label={t('notifications.muted.title')}
            value={String(mutedCount)}
            onPress={() => router.push('/muted')}
          />
        ) : (
          <ListRow
            icon="volume-mute-outline"
            label={t('notifications.muted.title')}
            trailing={<PremiumPill />}
            onPress={() => openPaywall({ reason: 'muteList' })}
          />
        )}
      </ListSection>
      {isHourSheetOpen && (
        <HourSheet selectedHour={notifyHourLocal} onClose={() => setIsHourSheetOpen(false)} />
      )}
    </FormScreen>
  );
}
