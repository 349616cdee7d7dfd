import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { requestTimeoutMs, type User } from '@/api';
import { selectUser } from '@/features/session/sessionSlice';
import type { RootState } from '@/store/types';

import { applyItem, buildLocalRecord } from './applyItem';
import {
  recordTypesByKind,
  type OutboxItem,
  type RecordsByType,
  type SyncedRecord,
  type SyncedRecordType,
} from './outboxItem';
import { selectOutboxItems, selectRecordItems } from './outboxSelectors';

/** The fields of an RTK Query result that tell how old its data is. */
export interface QueryTimes {
  status: string;
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
}

const selectAcknowledgedRecords = createSelector(
  (state: RootState) => state.acknowledgements.entries,
  (entries) => new Map(entries.map(({ record }) => [record.id, record])),
);

// Memoised on the identity of each argument, so a record changes only with its own items.
const applyItems = weakMapMemoize(
  (user: User, serverRecord: SyncedRecord | undefined, ...items: OutboxItem[]) =>
    items.reduce<SyncedRecord | undefined>((previousRecord, item) => {
      const record = previousRecord ?? buildLocalRecord(item, user);
      return record && applyItem(record, item, user);
    }, serverRecord),
);

/**
 * Returns a record as the user should see it: the highest version of `fetchedRecord` and the last
 * acknowledged reply, with the queued items applied. The reference is stable.
 */
export function selectRecord<Value extends SyncedRecord>(
  state: RootState,
  recordId: string,
  fetchedRecord: Value | undefined,
): Value | undefined {
  const acknowledgedRecord = selectAcknowledgedRecords(state).get(recordId);
  const isFetchOlder = (fetchedRecord?.version ?? -1) < (acknowledgedRecord?.version ?? -1);
  const serverRecord = isFetchOlder ? acknowledgedRecord : fetchedRecord;
  const items = selectRecordItems(state, recordId);
  const user = selectUser(state);
  const record = user && items.length > 0 ? applyItems(user, serverRecord, ...items) : serverRecord;
  return record as Value | undefined;
}

/** Applies selectRecord to each record. The array is new, so compare it with shallowEqual. */
export function selectRecords<Value extends SyncedRecord>(
  state: RootState,
  fetchedRecords: readonly Value[] = [],
): Value[] {
  return fetchedRecords.map((record) => selectRecord(state, record.id, record) ?? record);
}

/** Returns the earliest time at which the request behind the query's data can have started. */
export function getRequestedAtMs(query: QueryTimes): number {
  if (query.status === 'fulfilled') return query.startedTimeStamp ?? 0;
  // `startedTimeStamp` now belongs to a later request.
  return (query.fulfilledTimeStamp ?? 0) - requestTimeoutMs;
}

/**
 * Returns the records that were written on this phone after `requestedAtMs` and are not in
 * `fetchedRecords`, newest first, followed by selectRecords of `fetchedRecords`.
 */
export function selectRecordList<Type extends SyncedRecordType>(
  state: RootState,
  recordType: Type,
  fetchedRecords: readonly RecordsByType[Type][] = [],
  requestedAtMs = 0,
): RecordsByType[Type][] {
  // An update changes no list, and the last reply for its issue can be long out of date.
  const queuedIds = selectOutboxItems(state)
    .filter(({ kind }) => recordTypesByKind[kind] === recordType && kind !== 'issue_update')
    .map((item) => item.recordId)
    .reverse();
  const acknowledgedIds = state.acknowledgements.entries
    .filter((entry) => entry.recordType === recordType && entry.acknowledgedAtMs >= requestedAtMs)
    .map((entry) => entry.record.id);

  const addedIds = new Set([...queuedIds, ...acknowledgedIds]);
  fetchedRecords.forEach((record) => addedIds.delete(record.id));
  const addedRecords = [...addedIds].flatMap(
    (id) => selectRecord<RecordsByType[Type]>(state, id, undefined) ?? [],
  ) as RecordsByType[Type][];
  return [...addedRecords, ...selectRecords(state, fetchedRecords)];
}
