import { StyleSheet, View, type ViewProps } from 'react-native';

import { metrics } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

export function Card({ style, ...viewProps }: ViewProps) {
  const palette = usePalette();
  return (
    <View
      style={[styles.card, { backgroundColor: palette.card, borderColor: palette.border }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: metrics.cardRadius, overflow: 'hidden' },
});
