import { observeStore } from '@/store/observeStore';
import type { StoreContext } from '@/store/types';

import { selectIsOffline } from './connectionSlice';

/** Calls `onReconnect` whenever the server becomes reachable again, until `context.signal` aborts. */
export function observeReconnect(
  context: Pick<StoreContext, 'store' | 'signal'>,
  onReconnect: () => void,
): void {
  observeStore(context, selectIsOffline, (isOffline, wasOffline) => {
    if (wasOffline && !isOffline) onReconnect();
  });
}
