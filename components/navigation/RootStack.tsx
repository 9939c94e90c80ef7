import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useRejectionNotices } from '@/components/follow/useRejectionNotices';
import { ToastHost } from '@/components/ui/ToastHost';
import { darkPalette } from '@/constants/colors';
import { useForegroundSync } from '@/hooks/useForegroundSync';
import { useNotificationListeners } from '@/hooks/useNotificationListeners';
import { usePalette } from '@/hooks/usePalette';

// Not presented as native modals, which would cover sheets and toasts on iOS.
const slideUpOptions = { animation: 'slide_from_bottom' } as const;

export function RootStack() {
  const palette = usePalette();
  useForegroundSync();
  useNotificationListeners();
  useRejectionNotices();

  return (
    <GestureHandlerRootView>
      <StatusBar style={palette === darkPalette ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: palette.background },
          }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="paywall" options={slideUpOptions} />
          <Stack.Screen name="sign-in" options={slideUpOptions} />
        </Stack>
        <ToastHost />
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}
