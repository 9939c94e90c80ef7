import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyListMessage } from '@/components/ui/EmptyListMessage';
import { usePalette } from '@/hooks/usePalette';

/** Shown after a render error or a failed launch. It reports nothing to anyone. */
export function FatalErrorScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.screen, { backgroundColor: palette.background }]}>
      <EmptyListMessage
        icon="warning-outline"
        title={t('common.fatalErrorTitle')}
        body={t('common.fatalErrorBody')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void retry() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
