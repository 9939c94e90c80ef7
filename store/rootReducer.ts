import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';

import { localDataCleared } from './actions';
import { serverApi } from './api/serverApi';
import { appearanceSlice } from './slices/appearanceSlice';
import { catalogSlice } from './slices/catalogSlice';
import { deviceSlice } from './slices/deviceSlice';
import { feedbackSlice } from './slices/feedbackSlice';
import { followsSlice } from './slices/followsSlice';
import { notificationsSlice } from './slices/notificationsSlice';
import { paywallSlice } from './slices/paywallSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { queueSlice } from './slices/queueSlice';
import { recoverySlice } from './slices/recoverySlice';
import { sessionSlice } from './slices/sessionSlice';

const combinedReducer = combineSlices(
  appearanceSlice,
  catalogSlice,
  deviceSlice,
  feedbackSlice,
  followsSlice,
  notificationsSlice,
  paywallSlice,
  preferencesSlice,
  queueSlice,
  recoverySlice,
  serverApi,
  sessionSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export const stateRestored = createAction<Partial<RootState>>('stateRestored');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (stateRestored.match(action)) return combinedReducer({ ...state, ...action.payload }, action);
  if (state && localDataCleared.match(action)) {
    return combinedReducer(pick(state, ['appearance', 'device']), action);
  }
  return combinedReducer(state, action);
}
