import type {
  ApiRequest,
  IssueInput,
  IssueUpdateInput,
  ServiceRequestInput,
  ServiceRequestStatusInput,
  TaskCompletionInput,
  TaskPhotoInput,
  TaskUndoInput,
  VisitorCheckOutInput,
  VisitorInput,
} from '@/api';

import type { OutboxItem } from './outboxItem';

const post = <Body>(url: string, body: Body): ApiRequest => ({ url, method: 'POST', body });
const put = <Body>(url: string, body: Body): ApiRequest => ({ url, method: 'PUT', body });

export function buildRequest(item: OutboxItem): ApiRequest {
  const { id: clientId, recordId, actionAt } = item;
  const photoKey = item.photo?.photoKey;
  switch (item.kind) {
    case 'task_completion':
      return post<TaskCompletionInput>(`/tasks/${recordId}/complete`, {
        clientId,
        completedAt: actionAt,
        photoKey,
      });
    case 'task_undo':
      return post<TaskUndoInput>(`/tasks/${recordId}/undo`, { clientId, undoneAt: actionAt });
    case 'task_photo':
      return put<Partial<TaskPhotoInput>>(`/tasks/${recordId}/photo`, {
        clientId,
        attachedAt: actionAt,
        photoKey,
      });
    case 'issue_create':
      return post<IssueInput>('/issues', {
        ...item.payload,
        clientId,
        raisedAt: actionAt,
        photoKey,
      });
    case 'issue_update':
      return post<IssueUpdateInput>(`/issues/${recordId}/updates`, {
        ...item.payload,
        clientId,
        postedAt: actionAt,
        photoKey,
      });
    case 'visitor_create':
      return post<VisitorInput>('/visitors', { ...item.payload, clientId, timeIn: actionAt });
    case 'visitor_check_out':
      return post<VisitorCheckOutInput>(`/visitors/${recordId}/check-out`, {
        clientId,
        timeOut: actionAt,
      });
    case 'service_request_create':
      return post<ServiceRequestInput>('/service-requests', {
        ...item.payload,
        clientId,
        createdAt: actionAt,
      });
    case 'service_request_status':
      return put<ServiceRequestStatusInput>(`/service-requests/${recordId}/status`, {
        clientId,
        status: item.payload.status,
        changedAt: actionAt,
      });
  }
}
