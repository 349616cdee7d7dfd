import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { RequestErrorCode } from '@/api';
import { selectUserId } from '@/features/session/sessionSlice';
import type { RootState } from '@/store/types';

import { hasFailed, needsNewPhoto, type OutboxItem } from './outboxItem';

export type SyncState =
  | { status: 'synced' | 'sending' | 'pending' }
  | { status: 'failed'; error: { code: RequestErrorCode }; item: OutboxItem };

const synced: SyncState = { status: 'synced' };
const sending: SyncState = { status: 'sending' };
const pending: SyncState = { status: 'pending' };
const noItems: OutboxItem[] = [];

/** The signed-in user's items, oldest first. */
export const selectOutboxItems = createSelector(
  (state: RootState) => state.outbox.items,
  selectUserId,
  (items, userId) => items.filter((item) => item.userId === userId),
);

export const selectFailedItems = createSelector(selectOutboxItems, (items) =>
  items.filter(hasFailed),
);

export const selectWaitingItems = createSelector(selectOutboxItems, (items) =>
  items.filter((item) => !hasFailed(item)),
);

export const selectUnsentCount = (state: RootState) => selectOutboxItems(state).length;

const selectItemsByRecordId = createSelector(selectOutboxItems, (items) => {
  const itemsByRecordId = new Map<string, OutboxItem[]>();
  for (const item of items) {
    itemsByRecordId.set(item.recordId, [...(itemsByRecordId.get(item.recordId) ?? []), item]);
  }
  return itemsByRecordId;
});

export function selectRecordItems(state: RootState, recordId: string): OutboxItem[] {
  return selectItemsByRecordId(state).get(recordId) ?? noItems;
}

/** The task's last item, if that is a completion that a new photo can correct. */
export function selectCompletionAwaitingPhoto(
  state: RootState,
  taskId: string,
): OutboxItem | undefined {
  const item = selectRecordItems(state, taskId).at(-1);
  return item?.kind === 'task_completion' && needsNewPhoto(item) ? item : undefined;
}

/** The oldest item of each record, unless it has failed. Only these may be sent. */
export const selectSendableItems = createSelector(selectItemsByRecordId, (itemsByRecordId) =>
  [...itemsByRecordId.values()].flatMap(([item]) => (item && !hasFailed(item) ? [item] : [])),
);

/** The device time of the next retry. Null when an item is being sent or none can be. */
export function selectNextRetryAtMs(state: RootState): number | null {
  const timesMs = selectSendableItems(state).map((item) => state.outbox.retryTimesMs[item.id] ?? 0);
  return timesMs.length > 0 ? Math.min(...timesMs) || null : null;
}

const getFailedState = weakMapMemoize((item: OutboxItem, code: RequestErrorCode): SyncState => ({
  status: 'failed',
  error: { code },
  item,
}));

function getSyncState(state: RootState, items: OutboxItem[]): SyncState {
  const failedItem = items.find(hasFailed);
  if (failedItem?.lastError) return getFailedState(failedItem, failedItem.lastError);
  const attempts = items.map((item) => state.outbox.firstAttempts[item.id]);
  if (attempts.includes(undefined)) return pending;
  return attempts.includes('slow') ? sending : synced;
}

/** The state to show on a record. It stays `synced` throughout a fast first attempt. */
export function selectSyncState(state: RootState, recordId: string): SyncState {
  return getSyncState(state, selectRecordItems(state, recordId));
}

/** The state of one write, such as an issue update, whose event id is `itemId`. */
export function selectItemSyncState(state: RootState, itemId: string): SyncState {
  return getSyncState(
    state,
    selectOutboxItems(state).filter((item) => item.id === itemId),
  );
}
