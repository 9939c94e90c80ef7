import { useSegments } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { darkPalette, shadows } from '@/constants/colors';
import { metrics } from '@/constants/metrics';
import { PaletteContext } from '@/hooks/usePalette';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ToastActions } from './toasts';

const TAB_BAR_CLEARANCE = 92;

const toastConfig: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost() {
  return <Toast config={toastConfig} position="bottom" bottomOffset={0} />;
}

function renderToast(params: ToastConfigParams<ToastActions>) {
  return <ToastContent {...params} />;
}

/** Dark in both color schemes. */
function ToastContent({
  type,
  text1,
  isVisible,
  hide,
  props: { onUndo },
}: ToastConfigParams<ToastActions>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  // The library fixes its own offset when a toast appears, but a toast can outlast its screen.
  const hasTabBar = useSegments()[0] === '(tabs)';
  const marginBottom = bottom + (hasTabBar ? TAB_BAR_CLEARANCE : metrics.screenMargin);

  function undoAction() {
    hide();
    onUndo?.();
  }

  return (
    <PaletteContext value={darkPalette}>
      <View role="status" aria-hidden={!isVisible} style={[styles.toast, { marginBottom }]}>
        {type === 'success' ? (
          <Icon name="checkmark-circle" color="success" />
        ) : (
          <Icon name="alert-circle" color="warning" />
        )}
        <AppText weight="semiBold" numberOfLines={3} style={styles.message}>
          {text1}
        </AppText>
        {onUndo && (
          <ActionButton
            variant="text"
            isCompact
            label={t('common.undo')}
            onPress={undoAction}
            // Otherwise the toast's swipe gesture takes the touch when the finger moves slightly.
            cancelable={false}
          />
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '92%',
    maxWidth: metrics.maxFormWidth,
    minHeight: 50,
    paddingLeft: 16,
    paddingRight: 6,
    paddingVertical: 6,
    borderRadius: 14,
    backgroundColor: darkPalette.border,
    boxShadow: shadows.artwork,
  },
  message: { flex: 1 },
});
