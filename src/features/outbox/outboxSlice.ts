import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RequestErrorCode } from '@/api';
import type { LocalPhoto } from '@/services';

import {
  getDependants,
  hasFailed,
  recordTypesByKind,
  type OutboxItem,
  type SyncedRecord,
} from './outboxItem';

export interface OutboxState {
  /** The items of all users, oldest first. Only this field is persisted. */
  items: OutboxItem[];
  /** By item id: the device time before which the item is not sent again. */
  retryTimesMs: Record<string, number>;
  /** By item id: the progress of a first attempt that is not yet shown as pending. */
  firstAttempts: Record<string, 'started' | 'slow'>;
  /** Increases at every skip, so that a request in flight at that time is retried at once. */
  skipCount: number;
}

const initialState: OutboxState = { items: [], retryTimesMs: {}, firstAttempts: {}, skipCount: 0 };

const findItem = (state: OutboxState, id: string) => state.items.find((item) => item.id === id);

function clearProgress(state: OutboxState, id: string): void {
  delete state.retryTimesMs[id];
  delete state.firstAttempts[id];
}

function removeItems(state: OutboxState, removedItems: { id: string }[]): void {
  if (removedItems.length === 0) return;
  const ids = new Set(removedItems.map((item) => item.id));
  state.items = state.items.filter((item) => !ids.has(item.id));
  ids.forEach((id) => clearProgress(state, id));
}

function requeueItem(state: OutboxState, item: OutboxItem): void {
  item.attempts = 0;
  item.lastError = null;
  clearProgress(state, item.id);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemQueued(state, action: PayloadAction<{ item: OutboxItem; isOffline: boolean }>) {
      const { item, isOffline } = action.payload;
      if (findItem(state, item.id)) return;
      // A new state of a record supersedes its failed ones. Typed text is never superseded.
      if (recordTypesByKind[item.kind] !== 'issue') {
        const supersededItems = state.items.filter(
          (other) =>
            other.userId === item.userId &&
            other.recordId === item.recordId &&
            other.id !== other.recordId &&
            hasFailed(other),
        );
        removeItems(state, supersededItems);
      }
      state.items.push(item);
      if (!isOffline) state.firstAttempts[item.id] = 'started';
    },
    firstAttemptSlowed(state, { payload: id }: PayloadAction<string>) {
      if (state.firstAttempts[id]) state.firstAttempts[id] = 'slow';
    },
    firstAttemptOverran(state, { payload: id }: PayloadAction<string>) {
      delete state.firstAttempts[id];
    },
    photoUploadChanged(state, action: PayloadAction<{ id: string; isPhotoUploaded: boolean }>) {
      const item = findItem(state, action.payload.id);
      if (item) item.isPhotoUploaded = action.payload.isPhotoUploaded;
    },
    itemAcknowledged(
      state,
      action: PayloadAction<{ item: OutboxItem; record: SyncedRecord; acknowledgedAtMs: number }>,
    ) {
      removeItems(state, [action.payload.item]);
    },
    itemDeferred(state, action: PayloadAction<{ id: string; retryAtMs: number }>) {
      const item = findItem(state, action.payload.id);
      if (!item) return;
      item.attempts += 1;
      clearProgress(state, item.id);
      state.retryTimesMs[item.id] = action.payload.retryAtMs;
    },
    itemFailed(state, action: PayloadAction<{ id: string; code: RequestErrorCode }>) {
      const item = findItem(state, action.payload.id);
      if (!item) return;
      item.attempts += 1;
      item.lastError = action.payload.code;
      clearProgress(state, item.id);
    },
    itemRetried(state, { payload: id }: PayloadAction<string>) {
      const item = findItem(state, id);
      if (item && hasFailed(item)) requeueItem(state, item);
    },
    /** Corrects a failed item with a new photo or none. It keeps its action time. */
    itemPhotoReplaced(state, action: PayloadAction<{ id: string; photo: LocalPhoto | null }>) {
      const item = findItem(state, action.payload.id);
      if (!item || !hasFailed(item)) return;
      item.photo = action.payload.photo;
      item.isPhotoUploaded = false;
      requeueItem(state, item);
    },
    /** Replaces a failed item with an edited copy. It keeps its position before its dependants. */
    itemCorrected(state, { payload: correctedItem }: PayloadAction<OutboxItem>) {
      const item = findItem(state, correctedItem.id);
      if (!item || !hasFailed(item)) return;
      requeueItem(state, Object.assign(item, correctedItem, { isPhotoUploaded: false }));
    },
    /** Removes a failed item and its dependants. */
    itemDiscarded(state, { payload: id }: PayloadAction<string>) {
      const item = findItem(state, id);
      if (item && hasFailed(item)) removeItems(state, [item, ...getDependants(state.items, item)]);
    },
    backoffSkipped(state) {
      if (state.items.length === 0) return;
      state.retryTimesMs = {};
      state.skipCount += 1;
    },
  },
});

export const {
  itemQueued,
  firstAttemptSlowed,
  firstAttemptOverran,
  photoUploadChanged,
  itemAcknowledged,
  itemDeferred,
  itemFailed,
  itemRetried,
  itemPhotoReplaced,
  itemCorrected,
  itemDiscarded,
  backoffSkipped,
} = outboxSlice.actions;
