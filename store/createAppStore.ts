import { configureStore } from '@reduxjs/toolkit';

import { createTaskRunner } from '@/lib/taskRunner';
import type { AppServices } from '@/services/appServices';

import { serverApi } from './api/serverApi';
import { createListeners } from './listeners';
import { createStateStorage } from './persistence/stateStorage';
import { rootReducer } from './rootReducer';
import type { ThunkContext } from './types';

export function createAppStore(services: AppServices) {
  const context: ThunkContext = {
    services,
    stateStorage: createStateStorage(services.storage),
    runInSeries: createTaskRunner(),
    scheduledReleaseIds: new Set(),
  };
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      // Both checks would walk the whole catalog cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(context))
        .concat(serverApi.middleware),
  });
}
