import type { DailyTask, Issue, IssueEvent, ServiceRequest, User, Visitor } from '@/api';

import { hasFailed, type OutboxItem, type SyncedRecord } from './outboxItem';

function getPhotoFields({ photo }: OutboxItem) {
  return {
    photoKey: photo?.photoKey ?? null,
    photoSource: photo?.photoSource ?? null,
    photoRemoved: false,
  };
}

function buildEvent(item: OutboxItem, user: User) {
  return {
    id: item.id,
    issueId: item.recordId,
    fromStatus: null,
    byUserId: user.id,
    byUserName: user.displayName,
    at: item.actionAt,
    note: '',
    photoKey: null,
    photoSource: null,
    photoRemoved: false,
    assigneeName: null,
  } satisfies Partial<IssueEvent>;
}

/** Returns the record that `item` carries, for use while no server copy is cached. */
export function buildLocalRecord(item: OutboxItem, user: User): SyncedRecord | undefined {
  const identity = { id: item.recordId, centreName: item.centreName, version: 0 };
  switch (item.kind) {
    case 'issue_create':
      return {
        ...identity,
        ...item.payload,
        ...getPhotoFields(item),
        orgId: user.orgId,
        status: 'raised',
        raisedBy: user.id,
        raisedByName: user.displayName,
        raisedAt: item.actionAt,
        assigneeId: null,
        assigneeName: null,
        resolutionNote: null,
        resolvedAt: null,
        allowedTransitions: [],
        canAddUpdate: true,
        events: [{ ...buildEvent(item, user), type: 'raised', toStatus: 'raised' }],
      } satisfies Issue;
    case 'visitor_create':
      return {
        ...identity,
        ...item.payload,
        date: item.actionAt.slice(0, 10),
        timeIn: item.actionAt,
        timeOut: null,
        loggedBy: user.id,
      } satisfies Visitor;
    case 'service_request_create':
      return {
        ...identity,
        ...item.payload,
        status: 'open',
        createdBy: user.id,
        createdAt: item.actionAt,
        changedAt: item.actionAt,
        doneAt: null,
      } satisfies ServiceRequest;
    case 'service_request_status':
      return item.payload.request;
    default:
      return undefined;
  }
}

function applyTaskItem(task: DailyTask, item: OutboxItem): DailyTask {
  const photoFields = item.photo && { ...getPhotoFields(item), photoAttachedAt: item.actionAt };
  const changedTask = { ...task, ...photoFields, lastActionAt: item.actionAt };
  if (item.kind === 'task_photo') return changedTask;
  const isDone = item.kind === 'task_completion';
  return {
    ...changedTask,
    status: isDone ? 'done' : 'pending',
    completedAt: isDone ? item.actionAt : null,
    receivedAt: null,
    clientId: item.id,
  };
}

function appendUpdate(issue: Issue, item: OutboxItem, note: string, user: User): Issue {
  const events = issue.events ?? [];
  if (events.some((event) => event.id === item.id)) return issue;
  const event: IssueEvent = {
    ...buildEvent(item, user),
    ...getPhotoFields(item),
    type: 'update',
    toStatus: issue.status,
    note,
  };
  return { ...issue, events: [...events, event] };
}

/** Returns `record` as it will be once the server accepts `item`. */
export function applyItem(record: SyncedRecord, item: OutboxItem, user: User): SyncedRecord {
  // A failed update stays on the timeline with its text. Any other failed change has no effect.
  if (hasFailed(item) && item.kind !== 'issue_update') return record;
  switch (item.kind) {
    case 'task_completion':
    case 'task_undo':
    case 'task_photo':
      return applyTaskItem(record as DailyTask, item);
    case 'issue_update':
      return appendUpdate(record as Issue, item, item.payload.note, user);
    case 'visitor_check_out':
      return { ...(record as Visitor), timeOut: (record as Visitor).timeOut ?? item.actionAt };
    case 'service_request_status':
      return {
        ...(record as ServiceRequest),
        status: item.payload.status,
        changedAt: item.actionAt,
        doneAt: item.payload.status === 'done' ? item.actionAt : null,
      };
    case 'issue_create':
    case 'visitor_create':
    case 'service_request_create':
      return record;
  }
}
