import { observeStore } from './observeStore';
import type { StoreContext } from './types';

/**
 * Flushes on entering the background, and at each change of unsent work while there.
 * redux-persist writes on a timer, and Android pauses timers in the background.
 */
export function startBackgroundFlush(context: StoreContext): void {
  const { services, flushStorage, signal } = context;
  let isForeground = true;

  function flushInBackground() {
    if (!isForeground) void flushStorage();
  }

  const removeListener = services.deviceEvents.onForegroundChange((isActive) => {
    isForeground = isActive;
    void flushStorage();
  });
  signal.addEventListener('abort', removeListener);
  observeStore(context, (state) => state.outbox.items, flushInBackground);
  observeStore(context, (state) => state.drafts.entries, flushInBackground);
}
