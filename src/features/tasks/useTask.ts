import { useGetChecklistQuery, useGetTaskQuery } from '@/api';
import { getQueryData, useNow, type QueryResult } from '@/features/connection';
import { useRecord } from '@/features/outbox';
import { useCurrentUser } from '@/features/session';

import { getCurrentDays } from './checklistDays';

/** Reads a task from the user's saved checklist, so that it opens offline, or else fetches it. */
export function useTask(taskId: string) {
  const user = useCurrentUser();
  const nowMs = useNow();
  const checklistQuery = useGetChecklistQuery(undefined, {
    skip: user.role !== 'staff',
    refetchOnMountOrArgChange: false,
  });
  const checklist = getQueryData(checklistQuery);
  const listedTask = checklist?.days.flatMap((day) => day.tasks).find(({ id }) => id === taskId);
  const taskQuery = useGetTaskQuery({ id: taskId }, { skip: listedTask !== undefined });
  const task = useRecord(taskId, listedTask ?? getQueryData(taskQuery));

  const query: QueryResult = listedTask ? checklistQuery : taskQuery;
  const { today } = getCurrentDays(checklist, nowMs);
  return {
    task,
    query,
    nowMs,
    isOwn: task?.userId === user.id,
    isEditable: listedTask !== undefined && listedTask.date === today?.date,
  };
}
