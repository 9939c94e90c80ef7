import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { TaskRunner } from '@/lib/taskRunner';
import type { AppServices } from '@/services/appServices';

import type { StateStorage } from './persistence/stateStorage';
import type { RootState } from './rootReducer';

export type { RootState };

export interface ThunkContext {
  services: AppServices;
  stateStorage: StateStorage;
  runInSeries: TaskRunner;
  /** Scheduled since launch. After Force stop, Android still lists notifications that it will not deliver. */
  scheduledReleaseIds: Set<string>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
