import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { getErrorText } from '@/components/ui/errorText';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { metrics } from '@/constants/metrics';
import { getRegionName } from '@/lib/regions';
import { useListProvidersQuery } from '@/store/api/catalogEndpoints';
import { useStoreSelector } from '@/store/hooks';
import { selectProviders } from '@/store/slices/catalogSlice';
import { selectIsOffline } from '@/store/slices/deviceSlice';
import { selectRegion } from '@/store/slices/preferencesSlice';

import { ProviderCard } from './ProviderCard';

interface ProviderListProps {
  itemId: string;
}

export function ProviderList({ itemId }: ProviderListProps) {
  const { t } = useTranslation();
  const region = useStoreSelector(selectRegion);
  const isOffline = useStoreSelector(selectIsOffline);
  // The query fills the persisted cache, which is what the list shows.
  const { error, refetch } = useListProvidersQuery(
    { id: itemId, region },
    { skip: isOffline, refetchOnMountOrArgChange: true },
  );
  const providers = useStoreSelector((state) => selectProviders(state, itemId, region));

  function renderContent() {
    if (providers?.length) {
      return (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.carousel}
          contentContainerStyle={styles.cards}
        >
          {providers.map((provider) => (
            <ProviderCard key={`${provider.name}/${provider.offer}`} provider={provider} />
          ))}
        </ScrollView>
      );
    }
    if (!providers && !isOffline && !error) {
      return (
        <LoadingPlaceholder style={[styles.cards, styles.placeholder]}>
          <PlaceholderBlock width={140} height={56} borderRadius={metrics.cardRadius} />
          <PlaceholderBlock width={140} height={56} borderRadius={metrics.cardRadius} />
        </LoadingPlaceholder>
      );
    }
    return <Card style={styles.message}>{renderMessageRow()}</Card>;
  }

  function renderMessageRow() {
    if (providers) return <ListRow icon="globe-outline" label={t('detail.notStreaming')} />;
    if (isOffline) {
      return <ListRow icon="cloud-offline-outline" label={t('detail.providersOffline')} />;
    }
    return (
      <ListRow
        icon="refresh"
        label={t('common.retry')}
        description={getErrorText(error)}
        onPress={() => void refetch()}
      />
    );
  }

  return (
    <>
      <SectionHeading
        title={t('detail.whereToWatch')}
        note={getRegionName(region)}
        onNotePress={() => router.push('/region')}
      />
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0 },
  cards: { flexDirection: 'row', gap: 8, paddingHorizontal: metrics.screenMargin },
  placeholder: { paddingVertical: 0 },
  message: { marginHorizontal: metrics.screenMargin },
});
