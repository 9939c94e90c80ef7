import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

interface ProgressMeterProps {
  fraction: number;
  color: string;
}

/** Decorative: the text beside it gives the numbers. */
export function ProgressMeter({ fraction, color }: ProgressMeterProps) {
  const palette = usePalette();
  return (
    <View style={[styles.bar, { backgroundColor: palette.fill }]}>
      <View
        style={[styles.bar, { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: 2 },
});
