export { CompactSyncBanner } from './CompactSyncBanner';
export { getServerTimeMs, selectIsOffline } from './connectionSlice';
export { PartialListFooter } from './PartialListFooter';
export { QueryFallback } from './QueryFallback';
export { getQueryData, useRefresh, type QueryResult } from './queryView';
export { SyncBanner } from './SyncBanner';
export { useNow } from './useNow';
export { usePaging } from './usePaging';
export { useSyncNotice } from './useSyncNotice';
