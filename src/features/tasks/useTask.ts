import { api, useGetChecklistQuery, useGetTaskQuery } from '@/api';
import { getQueryData, useNow, type QueryResult } from '@/features/connection';
import { useRecord } from '@/features/outbox';
import { useCurrentUser } from '@/features/session';
import { useAppSelector, type RootState } from '@/store';

import { getCurrentDays } from './checklistDays';

/** Finds a task in the lists that a manager has loaded. */
function selectEmployeeTask(state: RootState, taskId: string) {
  return api.util
    .selectCachedArgsForQuery(state, 'getEmployeeTasks')
    .flatMap((args) => api.endpoints.getEmployeeTasks.select(args)(state).data?.tasks ?? [])
    .find(({ id }) => id === taskId);
}

/** Reads a task from the list that showed it, so that it opens at once and offline. */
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
  const employeeTask = useAppSelector((state) => selectEmployeeTask(state, taskId));
  // getQueryData withholds the employee's copy too, once the server denies access.
  const fetchedTask = getQueryData({
    ...taskQuery,
    currentData: taskQuery.currentData ?? employeeTask,
  });
  const task = useRecord(taskId, listedTask ?? fetchedTask);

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
