import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ColorSchemePreference } from '@/services/systemUi';

const initialState: { colorScheme: ColorSchemePreference } = { colorScheme: 'system' };

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState,
  reducers: {
    colorSchemeChosen(state, { payload }: PayloadAction<ColorSchemePreference>) {
      state.colorScheme = payload;
    },
  },
  selectors: {
    selectColorSchemePreference: (state) => state.colorScheme,
  },
});

export const { colorSchemeChosen } = appearanceSlice.actions;
export const { selectColorSchemePreference } = appearanceSlice.selectors;
