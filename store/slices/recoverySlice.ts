import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface CorruptValue {
  sliceName: string;
  text: string;
}

/** Stored user data that the app cannot load. It is saved in the write that replaces it, and exported. */
interface RecoveryState {
  corruptValues: CorruptValue[];
  isNoticeVisible: boolean;
}

const initialState: RecoveryState = { corruptValues: [], isNoticeVisible: false };

export const recoverySlice = createSlice({
  name: 'recovery',
  initialState,
  reducers: {
    corruptValuesFound(state, { payload }: PayloadAction<CorruptValue[]>) {
      state.corruptValues.push(...payload);
      state.isNoticeVisible = true;
    },
    corruptionNoticeDismissed(state) {
      state.isNoticeVisible = false;
    },
  },
  selectors: {
    selectIsCorruptionNoticeVisible: (state) => state.isNoticeVisible,
  },
});

export const { corruptValuesFound, corruptionNoticeDismissed } = recoverySlice.actions;
export const { selectIsCorruptionNoticeVisible } = recoverySlice.selectors;
