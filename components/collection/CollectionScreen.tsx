import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { DataBanners } from '@/components/notices/DataBanners';
import { useOpenPremiumScreen } from '@/components/paywall/useOpenPaywall';
import { ActionButton } from '@/components/ui/ActionButton';
import { Screen } from '@/components/ui/Screen';
import { CATEGORIES } from '@/constants/media';
import { metrics } from '@/constants/metrics';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useStoreSelector } from '@/store/hooks';
import { selectEntriesByCategory } from '@/store/selectors/collection';

import { CategoryCard } from './CategoryCard';

export function CollectionScreen() {
  const { t } = useTranslation();
  const openPremiumScreen = useOpenPremiumScreen();
  const refreshProps = usePullToRefresh();
  const entriesByCategory = useStoreSelector(selectEntriesByCategory);

  return (
    <Screen>
      <ScreenHeader title={t('collection.title')}>
        <ActionButton
          variant="outline"
          isCompact
          icon="download-outline"
          label={t('imports.title')}
          onPress={() => openPremiumScreen('import')}
        />
      </ScreenHeader>
      <DataBanners />
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        {CATEGORIES.map((category) => (
          <CategoryCard
            key={category}
            category={category}
            entries={entriesByCategory[category] ?? []}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 10,
    paddingHorizontal: metrics.screenMargin,
    paddingBottom: metrics.listEndPadding,
  },
});
