import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { metrics } from '@/constants/metrics';
import type { FollowedRelease } from '@/lib/followedReleases';

import { OutTodayCard } from './OutTodayCard';

const CARD_GAP = 12;
const MAX_CARD_WIDTH = 336;
/** How much narrower than the list a card is when another follows, so that the next one shows. */
const NEXT_CARD_INSET = 40;

interface OutTodayCarouselProps {
  releases: FollowedRelease[];
}

export function OutTodayCarousel({ releases }: OutTodayCarouselProps) {
  const contentWidth =
    Math.min(useWindowDimensions().width, metrics.maxListWidth) - 2 * metrics.screenMargin;
  const cardWidth =
    releases.length === 1 ? contentWidth : Math.min(contentWidth - NEXT_CARD_INSET, MAX_CARD_WIDTH);
  return (
    <FlatList
      horizontal
      data={releases}
      keyExtractor={({ release }) => release.id}
      renderItem={({ item }) => (
        <OutTodayCard release={item.release} viaPerson={item.viaPerson} width={cardWidth} />
      )}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: metrics.screenMargin },
});
