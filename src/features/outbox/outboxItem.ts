import type {
  Area,
  DailyTask,
  Issue,
  RequestErrorCode,
  RequestStatus,
  ServiceCategory,
  ServiceRequest,
  Visitor,
} from '@/api';
import type { LocalPhoto } from '@/services';

export interface RecordsByType {
  task: DailyTask;
  issue: Issue;
  visitor: Visitor;
  serviceRequest: ServiceRequest;
}

export type SyncedRecordType = keyof RecordsByType;
export type SyncedRecord = RecordsByType[SyncedRecordType];

export interface IssueFields {
  centreId: string;
  area: Area;
  title: string;
  note: string;
}

export interface VisitorFields {
  centreId: string;
  name: string;
  company: string;
  host: string;
  purpose: string;
}

export interface ServiceRequestFields {
  centreId: string;
  requester: string;
  category: ServiceCategory;
  description: string;
}

export type OutboxOperation =
  | { kind: 'task_completion' | 'task_undo' | 'task_photo' | 'visitor_check_out'; payload: null }
  | { kind: 'issue_create'; payload: IssueFields }
  | { kind: 'issue_update'; payload: { note: string } }
  | { kind: 'visitor_create'; payload: VisitorFields }
  | { kind: 'service_request_create'; payload: ServiceRequestFields }
  | {
      kind: 'service_request_status';
      /** `request` lets the list of the new status show the record before it is fetched. */
      payload: { status: RequestStatus; request: ServiceRequest };
    };

export type OutboxKind = OutboxOperation['kind'];

/** This type is stored on phones. A change needs a migration in store/persistence.ts. */
export type OutboxItem = OutboxOperation & {
  /** The `clientId` of the write. */
  id: string;
  userId: string;
  /** Equals `id` for an item that creates its record. */
  recordId: string;
  /** The record's title and centre, for display. */
  title: string;
  centreName: string;
  /** The action time, in RFC 3339 at the centre's offset. */
  actionAt: string;
  photo: LocalPhoto | null;
  isPhotoUploaded: boolean;
  attempts: number;
  /** Why the item failed for good. Null while it is still being sent. */
  lastError: RequestErrorCode | null;
};

export const recordTypesByKind = {
  task_completion: 'task',
  task_undo: 'task',
  task_photo: 'task',
  issue_create: 'issue',
  issue_update: 'issue',
  visitor_create: 'visitor',
  visitor_check_out: 'visitor',
  service_request_create: 'serviceRequest',
  service_request_status: 'serviceRequest',
} as const satisfies Record<OutboxKind, SyncedRecordType>;

export function hasFailed(item: OutboxItem): boolean {
  return item.lastError !== null;
}

/** Reports whether a new photo can correct the failure of `item`. */
export function needsNewPhoto(item: OutboxItem): boolean {
  return item.lastError?.startsWith('photo_') ?? false;
}

/** Returns the items that cannot be sent without `item`: later writes to a record it creates. */
export function getDependants(items: OutboxItem[], item: OutboxItem): OutboxItem[] {
  return items.filter((other) => other.recordId === item.id && other.id !== item.id);
}
