import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics } from '@/constants/metrics';

interface ScreenProps {
  children: ReactNode;
  /** The content is centered at this width on a tablet. */
  maxWidth?: number | '100%';
}

/** Keeps content clear of the status bar and side insets. Lists add the bottom inset to their own content. */
export function Screen({ children, maxWidth = metrics.maxListWidth }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.content, { maxWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
});
