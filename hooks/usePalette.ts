import { createContext, use } from 'react';

import { lightPalette, type Palette } from '@/constants/colors';

export const PaletteContext = createContext(lightPalette);

export function usePalette(): Palette {
  return use(PaletteContext);
}
