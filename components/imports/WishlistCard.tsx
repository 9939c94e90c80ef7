import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { showErrorToast } from '@/components/ui/toasts';
import { metrics } from '@/constants/metrics';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween, getLocalDate } from '@/lib/dates';
import { joinLabels } from '@/lib/releaseLabels';
import { useGetWishlistQuery, useSaveWishlistSettingsMutation } from '@/store/api/importEndpoints';
import { useStoreSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/slices/deviceSlice';

import { ImportCard } from './ImportCard';
import { ImportTextForm } from './ImportTextForm';

export function WishlistCard() {
  const { t } = useTranslation();
  const today = useToday();
  const isOffline = useStoreSelector(selectIsOffline);
  const { data: wishlist } = useGetWishlistQuery(undefined, {
    skip: isOffline,
    refetchOnMountOrArgChange: true,
  });
  const [saveSettings] = useSaveWishlistSettingsMutation();
  const [typedProfileId, setTypedProfileId] = useState<string>();
  const profileId = typedProfileId ?? wishlist?.profileId ?? '';

  const description = wishlist?.syncedAt
    ? joinLabels(
        t('imports.wishlist.lastSynced', {
          count: Math.max(0, countDaysBetween(getLocalDate(wishlist.syncedAt), today)),
        }),
        t('imports.wishlist.gameCount', { count: wishlist.gameCount }),
      )
    : t('imports.wishlist.description');

  return (
    <ImportCard
      icon="game-controller"
      iconColor="game"
      title={t('imports.wishlist.title')}
      description={description}
    >
      <ImportTextForm
        label={t('imports.wishlist.label')}
        placeholder={t('imports.wishlist.placeholder')}
        submitLabel={t(
          profileId === wishlist?.profileId
            ? 'imports.wishlist.syncAgain'
            : 'imports.wishlist.findGames',
        )}
        value={profileId}
        onChangeText={setTypedProfileId}
        onImported={() => setTypedProfileId(undefined)}
        request={{ kind: 'wishlist', profileId }}
      />
      {wishlist?.profileId && (
        <SwitchRow
          label={t('imports.wishlist.dailySync')}
          isOn={wishlist.isDailySyncEnabled}
          onChange={(isDailySyncEnabled) =>
            void saveSettings({ isDailySyncEnabled }).unwrap().catch(showErrorToast)
          }
          style={styles.switchRow}
        />
      )}
    </ImportCard>
  );
}

const styles = StyleSheet.create({
  switchRow: {
    minHeight: metrics.touchTarget,
    marginVertical: -4,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});
