import { selectAccessScope, selectUser } from '@/features/session/sessionSlice';
import { observeStore } from '@/store/observeStore';
import type { RootState, StoreContext } from '@/store/types';

import { keepStreamOpen } from './keepStreamOpen';

const selectStreamScope = (state: RootState) =>
  selectUser(state)?.mustChangePassword ? null : selectAccessScope(state);

/** Keeps cached data current while a user is signed in and the app is in the foreground. */
export function startLiveUpdates(context: StoreContext): void {
  const { store, services, signal } = context;
  let isForeground = true;
  let controller: AbortController | undefined;

  function restartStream() {
    controller?.abort();
    controller = undefined;
    if (!isForeground || !selectStreamScope(store.getState())) return;
    controller = new AbortController();
    keepStreamOpen({ ...context, signal: controller.signal });
  }

  const removeForegroundListener = services.deviceEvents.onForegroundChange((isActive) => {
    // iOS reports the foreground again after each system dialog.
    if (isActive === isForeground) return;
    isForeground = isActive;
    restartStream();
  });
  // A connection made on the previous network can stay open and deliver nothing.
  const removeNetworkListener = services.deviceEvents.onNetworkChange((isConnected) => {
    if (isConnected) restartStream();
  });
  signal.addEventListener('abort', () => {
    removeForegroundListener();
    removeNetworkListener();
    controller?.abort();
  });
  observeStore(context, selectStreamScope, restartStream);
}
