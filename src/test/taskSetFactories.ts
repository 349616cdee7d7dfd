import type { TaskSet, TaskSetSummary } from '@/api';
import type { Template } from '@/features/taskSets/content';

export function buildTemplate(title: string, fields: Partial<Template> = {}): Template {
  return { id: title, area: 'washrooms', title, instructions: '', photoRequired: false, ...fields };
}

export function buildTaskSet(titles: string[], fields: Partial<TaskSet> = {}): TaskSet {
  return {
    id: 'set-1',
    orgId: 'organisation-1',
    name: 'Morning round',
    version: 1,
    updatedAt: '2027-01-08T12:00:00Z',
    canEdit: true,
    templates: titles.map((title, sortOrder) => ({
      ...buildTemplate(title),
      taskSetId: 'set-1',
      sortOrder,
    })),
    ...fields,
  };
}

export function buildTaskSetSummary(fields: Partial<TaskSetSummary> = {}): TaskSetSummary {
  return {
    id: 'set-1',
    name: 'Morning round',
    version: 1,
    updatedAt: '2027-01-08T12:00:00Z',
    canEdit: true,
    taskCount: 10,
    areaCounts: [{ area: 'washrooms', taskCount: 10 }],
    wholeCentreCount: 0,
    personCount: 0,
    weekdays: [],
    ...fields,
  };
}
