import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/store/hooks';

import type { RecordsByType, SyncedRecord, SyncedRecordType } from './outboxItem';
import { selectItemSyncState, selectSyncState, type SyncState } from './outboxSelectors';
import {
  getRequestedAtMs,
  selectRecord,
  selectRecordList,
  type QueryTimes,
} from './recordSelectors';

/** Returns one record with local changes applied. It also finds a record that is still queued. */
export function useRecord<Value extends SyncedRecord>(
  recordId: string,
  fetchedRecord: Value | undefined,
): Value | undefined {
  return useAppSelector((state) => selectRecord(state, recordId, fetchedRecord));
}

/**
 * Returns `fetchedRecords` with local changes applied, and the local records that `query` has not
 * fetched yet. The caller applies the list's filter and order to the result.
 */
export function useRecordList<Type extends SyncedRecordType>(
  recordType: Type,
  fetchedRecords: readonly RecordsByType[Type][] | undefined,
  query: QueryTimes,
): RecordsByType[Type][] {
  const requestedAtMs = getRequestedAtMs(query);
  return useAppSelector(
    (state) => selectRecordList(state, recordType, fetchedRecords, requestedAtMs),
    shallowEqual,
  );
}

export function useSyncState(recordId: string): SyncState {
  return useAppSelector((state) => selectSyncState(state, recordId));
}

export function useItemSyncState(itemId: string): SyncState {
  return useAppSelector((state) => selectItemSyncState(state, itemId));
}
