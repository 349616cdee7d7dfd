import {
  createClientId,
  type DailyTask,
  type Issue,
  type RequestStatus,
  type ServiceRequest,
  type Visitor,
} from '@/api';
import { selectCentre } from '@/features/centres/centresSlice';
import { toCentreTimestamp } from '@/features/centres/centreTime';
import { getServerTimeMs, selectIsOffline } from '@/features/connection/connectionSlice';
import { selectUser } from '@/features/session/sessionSlice';
import type { LocalPhoto } from '@/services';
import type { AppThunk } from '@/store/types';

import {
  type IssueFields,
  type OutboxItem,
  type OutboxOperation,
  type ServiceRequestFields,
  type VisitorFields,
} from './outboxItem';
import { selectCompletionAwaitingPhoto, selectRecordItems } from './outboxSelectors';
import { itemPhotoReplaced, itemQueued } from './outboxSlice';

interface WriteOptions {
  clientId?: string;
  /** Absent when the write creates the record. */
  recordId?: string;
  centreId: string;
  title: string;
  photo?: LocalPhoto | null;
  /** The action time. Defaults to the current server time. */
  timeMs?: number;
  /** The record's latest action time, which the new one must exceed. */
  previousActionAt?: string | null;
}

function enqueue(operation: OutboxOperation, options: WriteOptions): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const user = selectUser(state);
    const { clientId = createClientId(), recordId = clientId } = options;
    if (!user || state.acknowledgements.entries.some(({ itemId }) => itemId === clientId)) return;

    const previousTimesMs = [
      options.previousActionAt,
      ...selectRecordItems(state, recordId).map((item) => (item.lastError ? null : item.actionAt)),
    ].flatMap((timestamp) => (timestamp ? [Date.parse(timestamp) + 1] : []));
    const timeMs = Math.max(options.timeMs ?? getServerTimeMs(state), ...previousTimesMs);
    const centre = selectCentre(state, options.centreId) ?? user.centres[0];

    const item: OutboxItem = {
      ...operation,
      id: clientId,
      userId: user.id,
      recordId,
      title: options.title,
      centreName: centre?.name ?? '',
      actionAt: toCentreTimestamp(timeMs, centre?.utcOffsetMinutes ?? 0),
      photo: options.photo ? { ...options.photo } : null,
      isPhotoUploaded: false,
      attempts: 0,
      lastError: null,
    };
    dispatch(itemQueued({ item, isOffline: selectIsOffline(state) }));
  };
}

/** The task fields that a write needs. */
export type TaskTarget = Pick<DailyTask, 'id' | 'centreId' | 'title' | 'lastActionAt'>;

function enqueueTaskAction(
  kind: 'task_completion' | 'task_undo' | 'task_photo',
  task: TaskTarget,
  photo?: LocalPhoto,
  timeMs?: number,
): AppThunk {
  return (dispatch, getState) => {
    const failedCompletion = selectCompletionAwaitingPhoto(getState(), task.id);
    if (photo && failedCompletion) {
      dispatch(itemPhotoReplaced({ id: failedCompletion.id, photo }));
      return;
    }
    const { id: recordId, centreId, title, lastActionAt: previousActionAt } = task;
    dispatch(
      enqueue(
        { kind, payload: null },
        { recordId, centreId, title, photo, timeMs, previousActionAt },
      ),
    );
  };
}

/** With a photo, corrects a completion that failed over its photo and keeps its `completedAt`. */
export const enqueueCompletion = (task: TaskTarget, photo?: LocalPhoto, timeMs?: number) =>
  enqueueTaskAction('task_completion', task, photo, timeMs);

export const enqueueUndo = (task: TaskTarget) => enqueueTaskAction('task_undo', task);

/** Corrects a completion that failed over its photo. Otherwise the status does not change. */
export const enqueueTaskPhoto = (task: TaskTarget, photo: LocalPhoto, timeMs?: number) =>
  enqueueTaskAction('task_photo', task, photo, timeMs);

export function enqueueIssue(
  clientId: string,
  { centreId, area, title, note, photo }: IssueFields & { photo?: LocalPhoto | null },
): AppThunk {
  const payload = { centreId, area, title: title.trim(), note: note.trim() };
  return enqueue(
    { kind: 'issue_create', payload },
    { clientId, centreId, title: payload.title, photo },
  );
}

export function enqueueIssueUpdate(
  clientId: string,
  issue: Pick<Issue, 'id' | 'centreId' | 'title'>,
  { note, photo }: { note: string; photo?: LocalPhoto | null },
): AppThunk {
  return enqueue(
    { kind: 'issue_update', payload: { note: note.trim() } },
    { clientId, recordId: issue.id, centreId: issue.centreId, title: issue.title, photo },
  );
}

export function enqueueVisitor(clientId: string, fields: VisitorFields): AppThunk {
  const payload = {
    centreId: fields.centreId,
    name: fields.name.trim(),
    company: fields.company.trim(),
    host: fields.host.trim(),
    purpose: fields.purpose.trim(),
  };
  return enqueue(
    { kind: 'visitor_create', payload },
    { clientId, centreId: payload.centreId, title: payload.name },
  );
}

/** `timeOutMs` defaults to now. It is raised to just after the time in if it is earlier. */
export function enqueueCheckOut(visitor: Visitor, timeOutMs?: number): AppThunk {
  return enqueue(
    { kind: 'visitor_check_out', payload: null },
    {
      recordId: visitor.id,
      centreId: visitor.centreId,
      title: visitor.name,
      timeMs: timeOutMs,
      previousActionAt: visitor.timeIn,
    },
  );
}

export function enqueueServiceRequest(clientId: string, fields: ServiceRequestFields): AppThunk {
  const payload = {
    centreId: fields.centreId,
    requester: fields.requester.trim(),
    category: fields.category,
    description: fields.description.trim(),
  };
  return enqueue(
    { kind: 'service_request_create', payload },
    { clientId, centreId: payload.centreId, title: payload.description },
  );
}

export function enqueueRequestStatus(request: ServiceRequest, status: RequestStatus): AppThunk {
  return enqueue(
    { kind: 'service_request_status', payload: { status, request } },
    {
      recordId: request.id,
      centreId: request.centreId,
      title: request.description,
      previousActionAt: request.changedAt,
    },
  );
}
