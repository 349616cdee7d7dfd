import { useState } from 'react';

import { getErrorCode } from '@/api';
import { backoffSkipped } from '@/features/outbox/outboxSlice';
import { useAppDispatch } from '@/store/hooks';

/** The fields that the results of query hooks and infinite query hooks share. */
export interface QueryResult<Data = unknown> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  fulfilledTimeStamp?: number;
  refetch(): PromiseLike<unknown>;
}

/**
 * Returns the data of the query's current arguments. `query.data` can belong to earlier ones.
 * Saved data is withheld once the server denies access to it.
 */
export function getQueryData<Data>({ currentData, error }: QueryResult<Data>): Data | undefined {
  const code = getErrorCode(error);
  return code === 'not_found' || code === 'forbidden' ? undefined : currentData;
}

/** Returns the pull-to-refresh props of List and ScrollBody. A pull also sends queued changes. */
export function useRefresh(...queries: QueryResult[]) {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);

  async function refreshQueries() {
    dispatch(backoffSkipped());
    setRefreshing(true);
    const activeQueries = queries.filter((query) => !query.isUninitialized);
    await Promise.all(activeQueries.map((query) => query.refetch()));
    setRefreshing(false);
  }

  return { refreshing, onRefresh: () => void refreshQueries() };
}
