import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { api } from '@/api';
import { createApiClient } from '@/api/apiClient';
import { recordClockSample, recordReachability } from '@/features/connection/connectionSlice';
import { startConnectionMonitor } from '@/features/connection/startConnectionMonitor';
import { startLiveUpdates } from '@/features/liveUpdates/startLiveUpdates';
import { startOutboxSender } from '@/features/outbox/startOutboxSender';
import { startPhotoCleanup } from '@/features/outbox/startPhotoCleanup';
import { startLanguageSync } from '@/features/preferences/startLanguageSync';
import { startExportCleanup } from '@/features/reports/startExportCleanup';
import {
  passwordChangeRequired,
  selectUserId,
  signedOut,
  userReceived,
} from '@/features/session/sessionSlice';
import type { Services } from '@/services';

import { createPersistence } from './persistence';
import { startQueryCache } from './queryCache';
import { createRootReducer } from './rootReducer';
import { startBackgroundFlush } from './startBackgroundFlush';
import { startStorageRetry } from './startStorageRetry';
import { storeStarted } from './storageSlice';
import type { AppStore, StoreContext, ThunkExtra } from './types';

const backgroundProcesses: ((context: StoreContext) => void)[] = [
  startLanguageSync,
  startQueryCache,
  startConnectionMonitor,
  startLiveUpdates,
  startOutboxSender,
  startPhotoCleanup,
  startExportCleanup,
  startStorageRetry,
  startBackgroundFlush,
];

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** Creates the store and the API client, and begins loading stored state. */
export function createAppRuntime(services: Services, apiBaseUrl: string) {
  const dispatch: AppStore['dispatch'] = (action: Parameters<AppStore['dispatch']>[0]) =>
    appStore.dispatch(action);

  const persistence = createPersistence(services.storage, dispatch);
  const extra: ThunkExtra = {
    services,
    apiClient: createApiClient({
      baseUrl: apiBaseUrl,
      fetch: services.fetch,
      tokenStore: services.tokenStore,
      getUserId: () => selectUserId(appStore.getState()),
      onUserReceived: (user) => dispatch(userReceived(user)),
      onPasswordChangeRequired: () => dispatch(passwordChangeRequired()),
      onSessionEnded: (reason) => dispatch(signedOut(reason)),
      onReachabilityChange: (isReachable) => dispatch(recordReachability(isReachable)),
      onClockSample: (sample) => dispatch(recordClockSample(sample)),
    }),
    async flushStorage() {
      await persistor.flush();
      await persistence.retryFailures();
    },
  };

  const store = configureStore({
    reducer: createRootReducer(persistence.reducers),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  const appStore: AppStore = store;

  let resolveLoaded: () => void;
  const loaded = new Promise<void>((resolve) => (resolveLoaded = resolve));
  const persistor = persistStore(store, null, () => resolveLoaded());

  /** Runs the background processes, from when stored state is loaded until `signal` aborts. */
  async function start(signal: AbortSignal): Promise<void> {
    await loaded;
    if (signal.aborted) return;
    backgroundProcesses.forEach((startProcess) => startProcess({ ...extra, store, signal }));
    dispatch(storeStarted());
  }

  return { ...extra, store, start };
}
