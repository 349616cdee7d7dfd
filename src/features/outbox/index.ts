export * from './enqueue';
export * from './outboxHooks';
export type { IssueFields, OutboxItem, ServiceRequestFields, VisitorFields } from './outboxItem';
export {
  selectCompletionAwaitingPhoto,
  selectFailedItems,
  selectOutboxItems,
  selectRecordItems,
  selectSyncState,
  selectUnsentCount,
  selectWaitingItems,
  type SyncState,
} from './outboxSelectors';
export { backoffSkipped, itemCorrected, itemRetried } from './outboxSlice';
export { selectRecord, selectRecordList, selectRecords } from './recordSelectors';
export { uploadPhoto } from './uploadPhoto';
export { RecordSyncLabel } from './RecordSyncLabel';
