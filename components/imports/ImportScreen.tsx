import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/navigation/FormScreen';
import { DataBanners } from '@/components/notices/DataBanners';
import { useOpenPaywall } from '@/components/paywall/useOpenPaywall';
import { ActionButton } from '@/components/ui/ActionButton';
import { CenteredMessage } from '@/components/ui/CenteredMessage';
import { useStoreSelector } from '@/store/hooks';
import { selectIsPremium } from '@/store/slices/sessionSlice';

import { MusicLibraryCard } from './MusicLibraryCard';
import { PlaylistCard } from './PlaylistCard';
import { WishlistCard } from './WishlistCard';

export function ImportScreen() {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const isPremium = useStoreSelector(selectIsPremium);

  if (!isPremium) {
    return (
      <FormScreen title={t('imports.title')}>
        <CenteredMessage
          icon="download-outline"
          title={t('imports.premiumTitle')}
          body={t('imports.premiumBody')}
        />
        <ActionButton
          icon="sparkles"
          label={t('paywall.seePremium')}
          onPress={() => openPaywall({ reason: 'upgrade' })}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen title={t('imports.title')} banner={<DataBanners />}>
      <MusicLibraryCard />
      <PlaylistCard />
      <WishlistCard />
    </FormScreen>
  );
}
