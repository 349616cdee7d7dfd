import type { DailyTask, TaskStatus } from '@/api';

export type TaskSectionItem =
  | { type: 'heading'; id: TaskStatus; taskCount: number }
  | { type: 'task'; id: string; task: DailyTask; isFirst: boolean; isLast: boolean };

function buildSection(status: TaskStatus, tasks: DailyTask[]): TaskSectionItem[] {
  const rows = tasks.map((task, index): TaskSectionItem => {
    return {
      type: 'task',
      id: task.id,
      task,
      isFirst: index === 0,
      isLast: index === tasks.length - 1,
    };
  });
  return [{ type: 'heading', id: status, taskCount: tasks.length }, ...rows];
}

const getCompletionTimeMs = ({ completedAt }: DailyTask) => Date.parse(completedAt ?? '');

/** Returns Pending in checklist order, then Done with the latest first. */
export function buildTaskSections(tasks: DailyTask[]): TaskSectionItem[] {
  if (tasks.length === 0) return [];
  const pendingTasks = tasks.filter(({ status }) => status === 'pending');
  const doneTasks = tasks
    .filter(({ status }) => status === 'done')
    .sort((a, b) => getCompletionTimeMs(b) - getCompletionTimeMs(a));
  return [...buildSection('pending', pendingTasks), ...buildSection('done', doneTasks)];
}
