import { useEffect } from 'react';

import { useGetChecklistQuery } from '@/api';
import { getQueryData, useNow } from '@/features/connection';

import { getCurrentDays, isChecklistOutdated } from './checklistDays';

/** The signed-in user's checklist. It moves to the next day at the centre's midnight. */
export function useChecklist() {
  const query = useGetChecklistQuery();
  const nowMs = useNow();
  const checklist = getQueryData(query);
  const isOutdated = isChecklistOutdated(checklist, nowMs);
  const { refetch } = query;

  // `nowMs` repeats the request each minute until the server's new day arrives.
  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, nowMs, refetch]);

  return { query, checklist, nowMs, ...getCurrentDays(checklist, nowMs) };
}
