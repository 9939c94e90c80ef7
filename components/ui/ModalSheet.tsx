import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

interface ModalSheetProps {
  label: string;
  children: ReactNode;
  /** Called when the user closes the sheet. The parent then stops rendering it. */
  onClose: () => void;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function ModalSheet({ label, children, onClose }: ModalSheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isScreenFocused = useIsFocused();
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.dismiss();
      return true;
    });
    return () => backSubscription.remove();
  }, []);

  // A tapped notification can open another screen, which the sheet would cover.
  useEffect(() => {
    if (!isScreenFocused) onClose();
  }, [isScreenFocused, onClose]);

  // An unmounted sheet also reports the end of its closing animation, which must not close the next one.
  function handleDismiss() {
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      // An accessible container would hide the controls inside it from VoiceOver.
      accessible={false}
      topInset={insets.top}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      style={{ marginHorizontal: Math.max(0, (width - metrics.maxFormWidth) / 2) }}
      backgroundStyle={[styles.background, { backgroundColor: palette.background }]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: palette.border }]}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + 20 }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver out of the screen behind the sheet. */
function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.dismiss')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: metrics.panelRadius,
    borderTopRightRadius: metrics.panelRadius,
  },
  handle: { width: 36 },
  content: { gap: 14, paddingHorizontal: 20, paddingTop: 8 },
});
