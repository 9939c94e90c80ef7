import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette } from '@/constants/colors';
import { PaletteContext } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/store/hooks';
import { selectColorSchemePreference } from '@/store/slices/appearanceSlice';

interface PaletteProviderProps {
  children: ReactNode;
}

export function PaletteProvider({ children }: PaletteProviderProps) {
  const { systemUi } = useServices();
  const preference = useStoreSelector(selectColorSchemePreference);
  const systemScheme = useColorScheme();
  const palette =
    (preference === 'system' ? systemScheme : preference) === 'dark' ? darkPalette : lightPalette;

  useEffect(() => {
    systemUi.setColorScheme(preference);
  }, [systemUi, preference]);

  // The root view shows during rotations and screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette]);

  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
