import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/media/Artwork';
import { ArtworkBackdrop } from '@/components/media/ArtworkBackdrop';
import { TypeBadge } from '@/components/media/TypeBadge';
import { openDetail } from '@/components/navigation/routing';
import { AppText } from '@/components/ui/AppText';
import { TapTarget } from '@/components/ui/TapTarget';
import { shadows } from '@/constants/colors';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { summarizePerson } from '@/lib/catalog';
import type { FollowedRelease } from '@/lib/followedReleases';
import { describeFallbackRegion, describeRelease, joinLabels } from '@/lib/releaseLabels';

const MIN_WIDTH_FOR_LARGE_CONTENT = 300;
const MAX_LENGTH_FOR_LARGE_TITLE = 30;

interface OutTodayCardProps extends Pick<FollowedRelease, 'release' | 'viaPerson'> {
  width: number;
}

export const OutTodayCard = memo(function OutTodayCard({
  release,
  viaPerson,
  width,
}: OutTodayCardProps) {
  const { item } = release;
  const isLarge = width >= MIN_WIDTH_FOR_LARGE_CONTENT;
  const description = joinLabels(describeRelease(release), describeFallbackRegion(release));

  return (
    <TapTarget onPress={() => openDetail(item)} style={[styles.card, { width }]}>
      <ArtworkBackdrop subject={item} />
      <Artwork subject={item} width={isLarge ? 96 : 72} style={styles.artwork} />
      <View style={styles.lines}>
        <TypeBadge type={item.type} isOnArtwork />
        <AppText
          variant={
            isLarge && item.title.length <= MAX_LENGTH_FOR_LARGE_TITLE ? 'headline' : 'section'
          }
          color="onArtwork"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {item.title}
        </AppText>
        {description !== '' && (
          <AppText variant="control" weight="regular" color="onArtwork">
            {description}
          </AppText>
        )}
        {viaPerson && (
          <View style={styles.person}>
            <Artwork subject={summarizePerson(viaPerson)} width={18} />
            <AppText
              variant="secondary"
              color="onArtwork"
              numberOfLines={1}
              style={styles.personName}
            >
              {viaPerson.name}
            </AppText>
          </View>
        )}
      </View>
    </TapTarget>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 136,
    padding: 14,
    borderRadius: 20,
    overflow: 'hidden',
  },
  artwork: { boxShadow: shadows.artwork },
  lines: { flex: 1, gap: 4 },
  person: { flexDirection: 'row', alignItems: 'center', gap: 5, marginTop: 2 },
  personName: { flexShrink: 1 },
});
