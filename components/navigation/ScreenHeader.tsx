import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { metrics } from '@/constants/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

interface ScreenHeaderProps {
  title: string;
  children?: ReactNode;
}

/** A tab's large title, with its controls as `children`. */
export function ScreenHeader({ title, children }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="screenTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: metrics.headerHeight,
    paddingHorizontal: metrics.screenMargin,
  },
  title: { flex: 1 },
});
