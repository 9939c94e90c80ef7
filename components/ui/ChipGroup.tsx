import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { metrics } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

export interface ChoiceProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChipGroup<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>) {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const isSelectionNearEnd =
    options.findIndex(({ value }) => value === selectedValue) > options.length / 2;

  // The selection can also change from outside, to a chip that is off screen.
  useEffect(() => {
    const animated = !isMotionReduced;
    if (isSelectionNearEnd) scrollViewRef.current?.scrollToEnd({ animated });
    else scrollViewRef.current?.scrollTo({ x: 0, animated });
  }, [isSelectionNearEnd, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        const colors = isSelected
          ? { backgroundColor: palette.accent, borderColor: palette.accent }
          : { borderColor: palette.border };
        return (
          <TapTarget
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.chip, colors]}>
              <AppText variant="control" color={isSelected ? 'onAccent' : 'text'}>
                {label}
              </AppText>
            </View>
          </TapTarget>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginTop: 8, marginBottom: 2 },
  content: { gap: 8, paddingHorizontal: metrics.screenMargin },
  target: { minHeight: metrics.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: metrics.chipHeight,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: metrics.pillRadius,
  },
});
