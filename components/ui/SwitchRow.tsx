import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { shadows } from '@/constants/colors';
import { metrics } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing' | 'value'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const palette = usePalette();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? palette.accent : palette.border }]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: palette.onArtwork }, thumbPosition]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 30 + THUMB_TRAVEL, padding: 2, borderRadius: metrics.pillRadius },
  thumb: { width: 26, height: 26, borderRadius: metrics.pillRadius, boxShadow: shadows.control },
});
