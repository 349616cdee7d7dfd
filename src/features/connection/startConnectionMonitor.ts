import { setupListeners } from '@reduxjs/toolkit/query';

import { api } from '@/api';
import { backoffSkipped } from '@/features/outbox/outboxSlice';
import { selectUserId } from '@/features/session/sessionSlice';
import type { StoreContext } from '@/store/types';

import { recordReachability, selectIsOffline } from './connectionSlice';
import { observeReconnect } from './observeReconnect';

const probeIntervalMs = 10_000;

/** Without it, a route that always fails and one that succeeds would refetch in a loop. */
const minRefetchIntervalMs = 5000;

/** Refetches queries and skips the outbox backoff on foreground and on reconnect. */
export function startConnectionMonitor({ store, services, signal }: StoreContext): void {
  const { dispatch, getState } = store;
  let isForeground = true;
  let lastRefetchAtMs = -Infinity;

  // The device reports no event when only the server or the Wi-Fi uplink returns.
  const probeTimer = setInterval(() => {
    if (!isForeground || !selectIsOffline(getState()) || !selectUserId(getState())) return;
    void dispatch(
      api.endpoints.getMe.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
  }, probeIntervalMs);
  signal.addEventListener('abort', () => clearInterval(probeTimer));

  const removeListeners = setupListeners(dispatch, (_, { onFocus, onFocusLost, onOnline }) => {
    function refetchQueries() {
      lastRefetchAtMs = Date.now();
      dispatch(onOnline());
    }

    observeReconnect({ store, signal }, () => {
      dispatch(backoffSkipped());
      if (Math.abs(Date.now() - lastRefetchAtMs) >= minRefetchIntervalMs) refetchQueries();
    });

    const removeNetworkListener = services.deviceEvents.onNetworkChange((isConnected) => {
      if (!isConnected) return dispatch(recordReachability(false));
      dispatch(backoffSkipped());
      refetchQueries();
    });

    const removeForegroundListener = services.deviceEvents.onForegroundChange((isActive) => {
      isForeground = isActive;
      dispatch(isActive ? onFocus() : onFocusLost());
      if (isActive) dispatch(backoffSkipped());
    });

    return () => {
      removeNetworkListener();
      removeForegroundListener();
    };
  });
  signal.addEventListener('abort', removeListeners);
}
