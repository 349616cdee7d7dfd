import { selectStorageFailure } from './storageSlice';
import type { StoreContext } from './types';

const retryIntervalMs = 5000;

/** Repeats failed storage reads and writes. */
export function startStorageRetry({ store, flushStorage, signal }: StoreContext): void {
  const timer = setInterval(() => {
    if (selectStorageFailure(store.getState())) void flushStorage();
  }, retryIntervalMs);
  signal.addEventListener('abort', () => clearInterval(timer));
}
