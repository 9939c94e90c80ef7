import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntrySummary } from '@/lib/api.gen';
import type { FollowChange, FollowRestriction } from '@/lib/follows';

/** The action that opened the Paywall, which completes after a purchase. */
export type PaywallRequest =
  | { reason: FollowRestriction; entry: EntrySummary; change: FollowChange }
  | { reason: 'import' | 'muteList' | 'upgrade' };

const initialState: { request: PaywallRequest } = { request: { reason: 'upgrade' } };

export const paywallSlice = createSlice({
  name: 'paywall',
  initialState,
  reducers: {
    paywallRequested(state, { payload }: PayloadAction<PaywallRequest>) {
      state.request = payload;
    },
    paywallClosed: () => initialState,
  },
  selectors: {
    selectPaywallRequest: (state) => state.request,
  },
});

export const { paywallRequested, paywallClosed } = paywallSlice.actions;
export const { selectPaywallRequest } = paywallSlice.selectors;
