import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import { MEDIA_TYPES } from '@/constants/media';
import type { Preferences } from '@/lib/api.gen';
import { DEFAULT_REGION } from '@/lib/regions';

import { changesReceived, sessionStarted } from '../actions';

interface PreferencesState {
  values: Preferences;
  isUnsent: boolean;
}

export function buildDefaultPreferences(region: string): Preferences {
  return {
    region,
    feedTypes: [...MEDIA_TYPES],
    notifyTypes: [...MEDIA_TYPES],
    notifyHourLocal: 9,
    updatedAt: new Date(0).toISOString(),
  };
}

function buildInitialState(region: string): PreferencesState {
  return { values: buildDefaultPreferences(region), isUnsent: false };
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: buildInitialState(DEFAULT_REGION),
  reducers: {
    preferencesReset: (_, { payload }: PayloadAction<{ region: string }>) =>
      buildInitialState(payload.region),
    preferencesChanged: (_, { payload }: PayloadAction<Preferences>) => ({
      values: payload,
      isUnsent: true,
    }),
    preferencesSent(state, { payload }: PayloadAction<Preferences>) {
      // They may have changed again during the request.
      state.isUnsent = state.values.updatedAt !== payload.updatedAt;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        // A guest's preferences never replace those of an existing account.
        if (payload.guestFollows) state.isUnsent = false;
      })
      .addCase(changesReceived, (state, { payload }) => {
        if (!state.isUnsent && !isEqual(state.values, payload.preferences)) {
          state.values = payload.preferences;
        }
      }),
  selectors: {
    selectPreferences: (state) => state.values,
    selectRegion: (state) => state.values.region,
    selectFeedTypes: (state) => state.values.feedTypes,
  },
});

export const { preferencesReset, preferencesChanged, preferencesSent } = preferencesSlice.actions;
export const { selectPreferences, selectRegion, selectFeedTypes } = preferencesSlice.selectors;
