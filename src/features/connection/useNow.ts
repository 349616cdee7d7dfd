import { useEffect, useState } from 'react';

import { useServices } from '@/services';
import { useAppStore } from '@/store/hooks';
import { observeStore } from '@/store/observeStore';

import { getServerTimeMs, selectClockSkewMs } from './connectionSlice';

/**
 * Returns the server time in Unix milliseconds. Updates on foreground and at each multiple of
 * `intervalMs`, so the default reports a centre's midnight as it happens.
 */
export function useNow(intervalMs = 60_000): number {
  const { deviceEvents } = useServices();
  const store = useAppStore();
  const [nowMs, setNowMs] = useState(() => getServerTimeMs(store.getState()));

  useEffect(() => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleUpdate() {
      clearTimeout(timer);
      timer = setTimeout(update, intervalMs - (getServerTimeMs(store.getState()) % intervalMs));
    }
    function update() {
      setNowMs(getServerTimeMs(store.getState()));
      scheduleUpdate();
    }

    observeStore({ store, signal: controller.signal }, selectClockSkewMs, (_, previousSkewMs) =>
      previousSkewMs === undefined ? scheduleUpdate() : update(),
    );
    const removeListener = deviceEvents.onForegroundChange(update);
    return () => {
      controller.abort();
      clearTimeout(timer);
      removeListener();
    };
  }, [deviceEvents, intervalMs, store]);

  return nowMs;
}
