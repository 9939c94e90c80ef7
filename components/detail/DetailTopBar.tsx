import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FollowMenuButton } from '@/components/follow/FollowMenuButton';
import { ArtworkBackdrop } from '@/components/media/ArtworkBackdrop';
import { navigateBack } from '@/components/navigation/routing';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { metrics } from '@/constants/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { EntrySummary, MediaType } from '@/lib/api.gen';

interface DetailTopBarProps {
  entry: EntrySummary;
  contextType?: MediaType;
  /** Gives the bar a background and the title, once the header has scrolled away. */
  hasTitle?: boolean;
}

export function DetailTopBar({ entry, contextType, hasTitle }: DetailTopBarProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { height: top + metrics.headerHeight, paddingTop: top }]}>
      {hasTitle && (
        <Animated.View
          aria-hidden
          entering={FadeIn.duration(150)}
          style={[StyleSheet.absoluteFill, styles.titleLayer, { paddingTop: top }]}
        >
          <ArtworkBackdrop subject={entry} />
          <AppText
            variant="section"
            color="onArtwork"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {entry.title}
          </AppText>
        </Animated.View>
      )}
      <IconButton
        icon="chevron-back"
        variant="onArtwork"
        label={t('common.back')}
        onPress={navigateBack}
      />
      <FollowMenuButton entry={entry} contextType={contextType} variant="onArtwork" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: metrics.screenMargin - 2,
    pointerEvents: 'box-none',
  },
  titleLayer: { justifyContent: 'center' },
  title: { marginHorizontal: 68 },
});
