import { selectUser } from '@/features/session/sessionSlice';
import { observeStore } from '@/store/observeStore';
import type { RootState, StoreContext } from '@/store/types';

import type { OutboxItem } from './outboxItem';
import { selectSendableItems } from './outboxSelectors';
import { backoffSkipped, firstAttemptOverran, firstAttemptSlowed } from './outboxSlice';
import { sendItem } from './sendItem';

/** Uploads have their own pool, so that they never delay a write with no photo. */
const concurrencyLimits = { upload: 2, write: 4 };
type Pool = keyof typeof concurrencyLimits;

const spinnerDelayMs = 1000;
const pendingDelayMs = 5000;

const getPool = (item: OutboxItem): Pool =>
  item.photo && !item.isPhotoUploaded ? 'upload' : 'write';

/** The user whose items may be sent. Null pauses the queue. */
function selectSenderId(state: RootState): string | null {
  const user = selectUser(state);
  return user && !user.mustChangePassword ? user.id : null;
}

/** Sends the signed-in user's items: in order for one record, and in parallel across records. */
export function startOutboxSender(context: StoreContext): void {
  const { store, signal } = context;
  const poolsByItemId = new Map<string, Pool>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRun(delayMs = 0) {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(sendDueItems, delayMs);
  }

  function hasCapacity(pool: Pool) {
    const activeCount = [...poolsByItemId.values()].filter((other) => other === pool).length;
    return activeCount < concurrencyLimits[pool];
  }

  function sendDueItems() {
    const state = store.getState();
    if (!selectSenderId(state)) return;
    let nextDelayMs = Infinity;

    for (const item of selectSendableItems(state)) {
      const delayMs = (state.outbox.retryTimesMs[item.id] ?? 0) - Date.now();
      if (delayMs > 0) {
        nextDelayMs = Math.min(nextDelayMs, delayMs);
      } else if (!poolsByItemId.has(item.id) && hasCapacity(getPool(item))) {
        poolsByItemId.set(item.id, getPool(item));
        void store.dispatch(sendItem(item)).finally(() => {
          poolsByItemId.delete(item.id);
          // No timer: Android pauses timers in the background, where an upload can finish.
          if (!signal.aborted) sendDueItems();
        });
      }
    }
    if (nextDelayMs < Infinity) scheduleRun(nextDelayMs);
  }

  // The run is deferred by a timer, so that a tap renders before its request is built.
  observeStore(
    context,
    (state) => state.outbox,
    () => scheduleRun(),
  );
  observeStore(context, selectSenderId, () => store.dispatch(backoffSkipped()));
  signal.addEventListener('abort', () => clearTimeout(timer));
  trackFirstAttempts(context);
}

/** Moves each new item from no indicator to a spinner, and then to pending. */
function trackFirstAttempts(context: StoreContext): void {
  const { store, signal } = context;
  const timersByItemId = new Map<string, ReturnType<typeof setTimeout>[]>();

  function updateTimers(itemIds: string[]) {
    for (const [id, timers] of timersByItemId) {
      if (itemIds.includes(id)) continue;
      timers.forEach(clearTimeout);
      timersByItemId.delete(id);
    }
    for (const id of itemIds.filter((itemId) => !timersByItemId.has(itemId))) {
      timersByItemId.set(id, [
        setTimeout(() => store.dispatch(firstAttemptSlowed(id)), spinnerDelayMs),
        setTimeout(() => store.dispatch(firstAttemptOverran(id)), pendingDelayMs),
      ]);
    }
  }

  observeStore(
    context,
    (state) => state.outbox.firstAttempts,
    (firstAttempts) => updateTimers(Object.keys(firstAttempts)),
  );
  signal.addEventListener('abort', () => updateTimers([]));
}
