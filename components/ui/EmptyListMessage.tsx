import { ScrollView, StyleSheet } from 'react-native';

import { metrics } from '@/constants/metrics';

import { ActionButton } from './ActionButton';
import { CenteredMessage, type CenteredMessageProps } from './CenteredMessage';
import type { IconName } from './Icon';

interface EmptyListMessageProps extends CenteredMessageProps {
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** Fills a screen that has nothing to list, and says what to do next. */
export function EmptyListMessage({ action, ...messageProps }: EmptyListMessageProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
    >
      <CenteredMessage {...messageProps} />
      {action && <ActionButton {...action} style={styles.button} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 32,
    paddingBottom: metrics.listEndPadding * 2,
  },
  button: { minWidth: 218 },
});
