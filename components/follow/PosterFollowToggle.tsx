import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { TapTarget } from '@/components/ui/TapTarget';
import { lightPalette, overlayColors } from '@/constants/colors';
import { metrics } from '@/constants/metrics';
import { PaletteContext } from '@/hooks/usePalette';
import type { EntrySummary } from '@/lib/api.gen';

import { useFollowToggle } from './useFollowToggle';

interface PosterFollowToggleProps {
  entry: EntrySummary;
}

/** The round toggle in a poster's corner. It looks the same in both color schemes. */
export function PosterFollowToggle({ entry }: PosterFollowToggleProps) {
  const { isFollowed, accessibilityLabel, springStyle, onPress } = useFollowToggle(entry);
  const backgroundColor = isFollowed ? lightPalette.background : overlayColors.darkControl;
  return (
    <TapTarget aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      <Animated.View style={[styles.circle, { backgroundColor }, springStyle]}>
        <PaletteContext value={lightPalette}>
          {isFollowed ? (
            <Icon name="checkmark" color="accent" />
          ) : (
            <Icon name="add" color="onArtwork" />
          )}
        </PaletteContext>
      </Animated.View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, right: 0, width: 46, height: 46, padding: 6 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: overlayColors.lightControl,
    borderRadius: metrics.pillRadius,
  },
});
