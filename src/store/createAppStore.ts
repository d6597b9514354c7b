import { configureStore, type Store } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import { createPublicApiClient } from '~/common/api/createApiClient';
import type { AppSagaContext } from '~/common/saga/context';
import type { Services } from '~/common/services/Services';

import { rootReducer, type RootState } from './rootReducer';
import { runRootSaga } from './rootSaga';

export type AppStore = Store<RootState> & {
  /** Starts the sagas, and returns a function that cancels them. */
  startSagas(): () => void;
};

export function createAppStore(services: Services): AppStore {
  const sagaMiddleware = createSagaMiddleware<AppSagaContext>({
    context: { services, api: createPublicApiClient(services.httpTransport) },
  });
  const store = configureStore({
    reducer: rootReducer,
    // The two development checks walk the whole state on each action, 5,000 sensors included.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: false,
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
    // Actions carry the password.
    devTools: false,
  });
  return {
    ...store,
    startSagas: () => {
      const rootTask = sagaMiddleware.run(runRootSaga);
      return () => rootTask.cancel();
    },
  };
}
