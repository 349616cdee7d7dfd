import { selectStorageFailure } from './storageSlice';
import type { StoreContext } from './types';

const retryIntervalMs = 5000;

/** Repeats failed storage reads and writes, and flushes before the app is suspended. */
export function startStorageRetry({ store, services, flushStorage, signal }: StoreContext): void {
  const timer = setInterval(() => {
    if (selectStorageFailure(store.getState())) void flushStorage();
  }, retryIntervalMs);
  const removeListener = services.deviceEvents.onForegroundChange(() => void flushStorage());

  signal.addEventListener('abort', () => {
    clearInterval(timer);
    removeListener();
  });
}
