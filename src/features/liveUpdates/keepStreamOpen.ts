import { api, type EventType } from '@/api';
import { observeReconnect } from '@/features/connection/observeReconnect';
import type { StoreContext } from '@/store/types';

import { createTagThrottle } from './createTagThrottle';
import { streamingChanged } from './liveUpdatesSlice';
import { readEventStream } from './readEventStream';

const pollIntervalMs = 30_000;
const minReconnectDelayMs = 1000;
const maxReconnectDelayMs = 20_000;
/** A stream that lasted this long resets the reconnect delay. */
const stableDurationMs = 10_000;

const eventTypes = Object.keys({
  tasks: true,
  progress: true,
  issues: true,
  visitors: true,
  service_requests: true,
  alerts: true,
  task_sets: true,
  centres: true,
  users: true,
} satisfies Record<EventType, true>) as EventType[];

/** The jitter spreads out the reconnections of all phones after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(minReconnectDelayMs * 2 ** failureCount, maxReconnectDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps one stream open until `signal` aborts, and polls while it is down. */
export function keepStreamOpen({ store, apiClient, signal }: StoreContext): void {
  const { dispatch } = store;
  // RTK Query refetches only the invalidated queries that a mounted component subscribes to.
  const invalidate = createTagThrottle((tags) => dispatch(api.util.invalidateTags(tags)), signal);
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function startPolling() {
    pollTimer ??= setInterval(() => invalidate(eventTypes), pollIntervalMs);
  }

  function stopPolling() {
    clearInterval(pollTimer);
    pollTimer = undefined;
  }

  async function connect() {
    clearTimeout(reconnectTimer);
    reconnectTimer = undefined;
    let openedAtMs = Infinity;

    await readEventStream(apiClient, {
      signal,
      onOpen() {
        openedAtMs = Date.now();
        stopPolling();
        dispatch(streamingChanged(true));
        // Events are not replayed, so anything loaded before the stream opened may be stale.
        invalidate(eventTypes);
      },
      onEvent({ type }) {
        // A newer server can send a type that this version does not know.
        if (eventTypes.includes(type)) invalidate([type]);
      },
    });
    if (signal.aborted) return;

    const wasStable = Date.now() - openedAtMs >= stableDurationMs;
    failureCount = wasStable ? 0 : failureCount + 1;
    // The server ends a stream whenever its token expires. The status changes only if reopening fails.
    if (!wasStable) dispatch(streamingChanged(false));
    startPolling();
    reconnectTimer = setTimeout(() => void connect(), getReconnectDelayMs(failureCount));
  }

  observeReconnect({ store, signal }, () => {
    if (reconnectTimer !== undefined) void connect();
  });
  signal.addEventListener('abort', () => {
    stopPolling();
    clearTimeout(reconnectTimer);
    dispatch(streamingChanged(false));
  });

  startPolling();
  void connect();
}
