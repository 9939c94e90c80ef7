import { useRoute } from 'expo-router';
import { StyleSheet } from 'react-native';

import { BackHeader } from '@/components/navigation/BackHeader';
import { UnknownLinkScreen } from '@/components/navigation/UnknownLinkScreen';
import { LoadFailureMessage } from '@/components/ui/LoadFailureMessage';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { MEDIA_TYPES } from '@/constants/media';
import { metrics } from '@/constants/metrics';
import type { MediaType } from '@/lib/api.gen';
import { isCatalogId } from '@/lib/catalog';
import { useStoreSelector } from '@/store/hooks';
import { selectItemsById, selectPeopleById } from '@/store/slices/catalogSlice';

import { PersonDetail } from './PersonDetail';
import { TitleDetail } from './TitleDetail';
import { useEntryLookup } from './useEntryLookup';

export function DetailScreen() {
  // useLocalSearchParams would decode the id a second time.
  const params = useRoute().params as { id: string; contextType?: string };
  if (!isCatalogId(params.id)) return <UnknownLinkScreen />;
  return (
    <EntryDetail
      key={params.id}
      id={params.id}
      contextType={MEDIA_TYPES.find((type) => type === params.contextType)}
    />
  );
}

function EntryDetail({ id, contextType }: { id: string; contextType?: MediaType }) {
  const { isLookedUp, hasFailed, error, retryLookup } = useEntryLookup(id);
  const item = useStoreSelector((state) => selectItemsById(state)[id]);
  const person = useStoreSelector((state) => selectPeopleById(state)[id]);

  if (item) return <TitleDetail item={item} />;
  if (person) return <PersonDetail person={person} contextType={contextType} />;
  if (isLookedUp) return <UnknownLinkScreen />;
  return (
    <Screen>
      <BackHeader />
      {hasFailed ? (
        <LoadFailureMessage error={error} onRetry={retryLookup} />
      ) : (
        <DetailPlaceholder />
      )}
    </Screen>
  );
}

function DetailPlaceholder() {
  return (
    <LoadingPlaceholder style={styles.placeholder}>
      <PlaceholderBlock width={140} height={210} />
      <PlaceholderBlock width="55%" height={28} />
      <PlaceholderBlock width="35%" height={20} />
      <PlaceholderBlock
        width="100%"
        height={metrics.buttonHeight}
        borderRadius={metrics.cardRadius}
      />
      <PlaceholderBlock width="100%" height={120} borderRadius={metrics.cardRadius} />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  // The poster starts beside the back button, as it does once loaded.
  placeholder: { alignItems: 'center', marginTop: -metrics.headerHeight, pointerEvents: 'none' },
});
