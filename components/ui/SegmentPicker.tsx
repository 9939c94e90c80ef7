import { StyleSheet, View } from 'react-native';

import { shadows } from '@/constants/colors';
import { metrics } from '@/constants/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';

import { AppText } from './AppText';
import type { ChoiceProps } from './ChipGroup';
import { TapTarget } from './TapTarget';

export function SegmentPicker<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>) {
  const palette = usePalette();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: palette.fill }]}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <TapTarget
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: palette.background, boxShadow: shadows.control },
              ]}
            >
              <AppText
                variant="control"
                color={isSelected ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {label}
              </AppText>
            </View>
          </TapTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: 4, borderRadius: metrics.pillRadius },
  target: { height: metrics.touchTarget, paddingVertical: 4 },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: metrics.pillRadius,
  },
});
