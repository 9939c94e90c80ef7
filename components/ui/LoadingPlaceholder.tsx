import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { metrics } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

const pulseAnimation = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface LoadingPlaceholderProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses PlaceholderBlocks that are laid out in the shape of the coming content. */
export function LoadingPlaceholder({ children, style }: LoadingPlaceholderProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, !isMotionReduced && pulseAnimation, style]}
    >
      {children}
    </Animated.View>
  );
}

interface PlaceholderBlockProps {
  width: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function PlaceholderBlock({ width, height, borderRadius = 10 }: PlaceholderBlockProps) {
  const palette = usePalette();
  return <View style={{ width, height, borderRadius, backgroundColor: palette.fill }} />;
}

export function RowListPlaceholder() {
  return (
    <LoadingPlaceholder>
      {range(7).map((index) => (
        <View key={index} style={styles.row}>
          <PlaceholderBlock width={metrics.rowArtworkWidth} height={84} />
          <View style={styles.lines}>
            <PlaceholderBlock width={index % 2 ? '55%' : '72%'} height={16} />
            <PlaceholderBlock width={68} height={20} />
            <PlaceholderBlock width="36%" height={12} />
          </View>
        </View>
      ))}
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: 14, padding: metrics.screenMargin, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, gap: 8 },
});
