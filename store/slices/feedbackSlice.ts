import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState: { draft: '' },
  reducers: {
    feedbackDraftChanged(state, { payload }: PayloadAction<string>) {
      state.draft = payload;
    },
  },
  selectors: {
    selectFeedbackDraft: (state) => state.draft,
  },
});

export const { feedbackDraftChanged } = feedbackSlice.actions;
export const { selectFeedbackDraft } = feedbackSlice.selectors;
