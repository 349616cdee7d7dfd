import { createSlice } from '@reduxjs/toolkit';

import { cacheCleared } from '@/store/savedQueriesSlice';

import { recordTypesByKind, type SyncedRecord, type SyncedRecordType } from './outboxItem';
import { itemAcknowledged } from './outboxSlice';

const maxEntryCount = 300;
const maxAgeMs = 24 * 60 * 60 * 1000;

/** The server's reply to an outbox item. It is shown in place of any lower cached version. */
export interface Acknowledgement {
  itemId: string;
  recordType: SyncedRecordType;
  record: SyncedRecord;
  acknowledgedAtMs: number;
}

export interface AcknowledgementsState {
  /** The latest reply for each record, newest first. */
  entries: Acknowledgement[];
}

const initialState: AcknowledgementsState = { entries: [] };

export const acknowledgementsSlice = createSlice({
  name: 'acknowledgements',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(cacheCleared, () => initialState)
      .addCase(itemAcknowledged, (state, { payload: { item, record, acknowledgedAtMs } }) => {
        const otherEntries = state.entries.filter(
          (entry) =>
            entry.record.id !== record.id && acknowledgedAtMs - entry.acknowledgedAtMs < maxAgeMs,
        );
        state.entries = [
          { itemId: item.id, recordType: recordTypesByKind[item.kind], record, acknowledgedAtMs },
          ...otherEntries.slice(0, maxEntryCount - 1),
        ];
      }),
});
