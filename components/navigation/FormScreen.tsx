import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { metrics } from '@/constants/metrics';

import { BackHeader } from './BackHeader';

interface FormScreenProps extends ComponentProps<typeof BackHeader> {
  banner?: ReactNode;
  children: ReactNode;
}

/** A scrolling stack screen that stays usable with the keyboard open. */
export function FormScreen({ banner, children, ...headerProps }: FormScreenProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen maxWidth={metrics.maxFormWidth}>
        <BackHeader {...headerProps} />
        {banner}
        <ScrollView
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + metrics.screenMargin }]}
        >
          {children}
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: metrics.screenMargin, paddingTop: 4 },
});
