import { shallowEqual } from 'react-redux';

import type { DailyTask } from '@/api';
import { selectRecords } from '@/features/outbox';
import { useAppSelector, type RootState } from '@/store';

export interface TaskCounts {
  doneCount: number;
  totalCount: number;
  /** Pending tasks that cannot be completed without a new photo. */
  needsPhotoCount: number;
}

/** Rounds half up, as the server does. `totalCount` must be positive. */
export function getCompletionPercent(doneCount: number, totalCount: number): number {
  return Math.round((100 * doneCount) / totalCount);
}

export function isPhotoOutstanding(task: DailyTask): boolean {
  return task.status === 'pending' && task.photoRequired && task.photoKey === null;
}

/** Counts `fetchedTasks` with the queued changes applied. */
export function selectTaskCounts(state: RootState, fetchedTasks: readonly DailyTask[]): TaskCounts {
  const tasks = selectRecords(state, fetchedTasks);
  return {
    doneCount: tasks.filter((task) => task.status === 'done').length,
    totalCount: tasks.length,
    needsPhotoCount: tasks.filter(isPhotoOutstanding).length,
  };
}

export function useTaskCounts(fetchedTasks: readonly DailyTask[]): TaskCounts {
  return useAppSelector((state) => selectTaskCounts(state, fetchedTasks), shallowEqual);
}

export const isAllDone = ({ doneCount, totalCount }: TaskCounts) => doneCount === totalCount;
