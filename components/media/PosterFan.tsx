import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { shadows } from '@/constants/colors';
import { categoryByMediaType } from '@/constants/media';
import { useUpcomingEntries } from '@/hooks/useUpcomingEntries';
import type { MediaType } from '@/lib/api.gen';

import { Artwork } from './Artwork';

const MAX_POSTER_WIDTH = 104;

interface PosterFanProps {
  /** One poster for each, left to right. The middle one is in front. */
  mediaTypes: readonly MediaType[];
}

/** A decorative spread of coming titles, with generated covers where the catalog has none. */
export function PosterFan({ mediaTypes }: PosterFanProps) {
  const { t } = useTranslation();
  const { entries } = useUpcomingEntries();
  const posterWidth = Math.min(MAX_POSTER_WIDTH, useWindowDimensions().width * 0.25);
  const middleIndex = (mediaTypes.length - 1) / 2;

  return (
    <View style={[styles.fan, { height: posterWidth * 1.75 }]}>
      {mediaTypes.map((type, index) => {
        const offset = index - middleIndex;
        const distance = Math.abs(offset);
        const subject = entries?.find((entry) => entry.type === type) ?? {
          id: type,
          type,
          title: t(`category.${categoryByMediaType[type]}`),
        };
        const transform = [
          { translateX: offset * posterWidth * 0.58 },
          { translateY: distance * (distance + 1) * 4 },
          { rotate: `${offset * 8}deg` },
          { scale: 1 - distance * 0.06 },
        ];
        return (
          <Artwork
            key={type}
            subject={subject}
            width={posterWidth}
            style={[styles.poster, { zIndex: mediaTypes.length - distance, transform }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', paddingBottom: 20 },
  poster: { position: 'absolute', boxShadow: shadows.artwork },
});
