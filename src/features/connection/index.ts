export { getServerTimeMs, selectIsOffline } from './connectionSlice';
export { QueryFallback } from './QueryFallback';
export { getQueryData, useRefresh, type QueryResult } from './queryView';
export { SyncBanner } from './SyncBanner';
export { useNow } from './useNow';
