import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RowList } from '@/components/ui/RowList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { metrics } from '@/constants/metrics';
import type { EntrySummary } from '@/lib/api.gen';

import { PosterCard } from './PosterCard';

const TARGET_CELL_WIDTH = 140;
const CELL_PADDING = 6;
const GRID_PADDING = metrics.screenMargin - CELL_PADDING;

interface PosterGridProps {
  entries: EntrySummary[];
  title: string;
}

export const PosterGrid = memo(function PosterGrid({ entries, title }: PosterGridProps) {
  const { left, right } = useSafeAreaInsets();
  const gridWidth = useWindowDimensions().width - left - right - 2 * GRID_PADDING;
  const columnCount = Math.round(gridWidth / TARGET_CELL_WIDTH);
  const posterWidth = gridWidth / columnCount - 2 * CELL_PADDING;

  return (
    <RowList
      data={entries}
      numColumns={columnCount}
      keyExtractor={(entry) => entry.id}
      ListHeaderComponent={<SectionHeading title={title} />}
      ListHeaderComponentStyle={styles.heading}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <PosterCard entry={item} width={posterWidth} />
        </View>
      )}
      contentContainerStyle={styles.grid}
    />
  );
});

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_PADDING },
  heading: { marginHorizontal: -GRID_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: 16 },
});
