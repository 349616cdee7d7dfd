import { QueryStatus } from '@reduxjs/toolkit/query';

import { api } from '@/api';
import { selectAccessScope } from '@/features/session/sessionSlice';

import { observeStore } from './observeStore';
import { cacheCleared, querySaved, type SavedQuery } from './savedQueriesSlice';
import type { RootState, StoreContext } from './types';

const maxSavedPageCount = 4;
const entryOverheadByteCount = 400;

type Queries = RootState['api']['queries'];

/**
 * Fills RTK Query's cache with the saved results that it lacks. It lacks them at a cold start,
 * and it deletes an unused result when that expires or its tag is invalidated.
 */
export function restoreSavedQueries(state: RootState): RootState {
  const { scope, entries } = state.savedQueries;
  if (scope !== selectAccessScope(state)) return state;
  const missingQueries = Object.entries(entries)
    .filter(([cacheKey]) => !state.api.queries[cacheKey])
    .map(([cacheKey, query]) => [cacheKey, { ...query, status: QueryStatus.fulfilled }]);
  if (missingQueries.length === 0) return state;
  const queries = { ...state.api.queries, ...(Object.fromEntries(missingQueries) as Queries) };
  return { ...state, api: { ...state.api, queries } };
}

function limitPageCount(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams || pages.length <= maxSavedPageCount) return data;
  return {
    pages: pages.slice(0, maxSavedPageCount),
    pageParams: pageParams.slice(0, maxSavedPageCount),
  };
}

/** Returns null for a result that is not kept: none yet, a search, or the session's own user. */
function toSavedQuery(query: Queries[string]): SavedQuery | null {
  if (query?.status !== QueryStatus.fulfilled || !query.data) return null;
  const { endpointName, originalArgs, requestId, startedTimeStamp, fulfilledTimeStamp } = query;
  if (endpointName === 'getMe' || (originalArgs as { search?: string } | undefined)?.search) {
    return null;
  }
  const data = limitPageCount(query.data);
  return {
    endpointName,
    originalArgs,
    requestId,
    startedTimeStamp,
    fulfilledTimeStamp,
    data,
    byteCount: new TextEncoder().encode(JSON.stringify(data)).length + entryOverheadByteCount,
  };
}

/** Saves each query result, and clears all cached data when the access scope changes. */
export function startQueryCache(context: StoreContext): void {
  const { store, services, signal } = context;

  observeStore(context, selectAccessScope, (scope) => {
    if (scope !== store.getState().savedQueries.scope) {
      store.dispatch(cacheCleared({ scope }));
      store.dispatch(api.util.resetApiState());
      // Cached images are reachable only through the records that were just cleared.
      services.clearImageCache().catch(() => undefined);
    }
    // This subscription refetches the user on foreground, on reconnect and on its tags.
    if (scope) void store.dispatch(api.endpoints.getMe.initiate(undefined, { forceRefetch: true }));
  });

  observeStore(
    context,
    (state) => state.api.queries,
    (queries, previousQueries = queries) => {
      for (const [cacheKey, query] of Object.entries(queries)) {
        if (query === previousQueries[cacheKey]) continue;
        const saved = store.getState().savedQueries.entries[cacheKey];
        const isSaved = saved?.data === query?.data && saved?.requestId === query?.requestId;
        const savedQuery = !isSaved && toSavedQuery(query);
        if (savedQuery) store.dispatch(querySaved({ cacheKey, query: savedQuery }));
      }
    },
  );

  signal.addEventListener('abort', () => store.dispatch(api.util.resetApiState()));
}
