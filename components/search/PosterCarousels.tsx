import { range } from 'es-toolkit';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { MEDIA_TYPES } from '@/constants/media';
import { metrics } from '@/constants/metrics';
import type { EntrySummary, MediaType } from '@/lib/api.gen';

import { PosterCard } from './PosterCard';

const POSTER_WIDTH = 132;

interface PosterCarouselsProps {
  entries: EntrySummary[];
  onSeeAll: (type: MediaType) => void;
}

/** One horizontal list for each media type. */
export const PosterCarousels = memo(function PosterCarousels({
  entries,
  onSeeAll,
}: PosterCarouselsProps) {
  const { t } = useTranslation();
  const mediaTypes = MEDIA_TYPES.filter((type) => entries.some((entry) => entry.type === type));
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {mediaTypes.map((type) => (
        <View key={type}>
          <SectionHeading
            title={t(`search.comingSoon.${type}`)}
            note={t('search.seeAll')}
            onNotePress={() => onSeeAll(type)}
          />
          <FlatList
            horizontal
            data={entries.filter((entry) => entry.type === type)}
            renderItem={({ item }) => <PosterCard entry={item} width={POSTER_WIDTH} />}
            initialNumToRender={4}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.carousel}
          />
        </View>
      ))}
    </ScrollView>
  );
});

export function PosterCarouselsPlaceholder() {
  return (
    <LoadingPlaceholder>
      {range(3).map((rowIndex) => (
        <Fragment key={rowIndex}>
          <PlaceholderBlock width={170} height={20} />
          <View style={styles.placeholderRow}>
            {range(6).map((columnIndex) => (
              <PlaceholderBlock
                key={columnIndex}
                width={POSTER_WIDTH}
                height={POSTER_WIDTH * 1.5}
              />
            ))}
          </View>
        </Fragment>
      ))}
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: metrics.listEndPadding },
  carousel: { gap: 12, paddingHorizontal: metrics.screenMargin },
  placeholderRow: { flexDirection: 'row', gap: 12, marginBottom: 40 },
});
