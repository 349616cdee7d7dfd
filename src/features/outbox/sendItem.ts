import { api, type EventType, type RequestError } from '@/api';
import type { AppThunk } from '@/store/types';

import { buildRequest } from './buildRequest';
import {
  recordTypesByKind,
  type OutboxItem,
  type SyncedRecord,
  type SyncedRecordType,
} from './outboxItem';
import { itemAcknowledged, itemDeferred, itemFailed, photoUploadChanged } from './outboxSlice';
import { uploadPhoto } from './uploadPhoto';

const initialRetryDelaysMs = [5000, 30_000, 120_000];
const maxRetryDelayMs = 600_000;

/** Lists carry counts that a reply lacks. The checklist has none, so a tick refetches nothing. */
const tagsByRecordType: Record<SyncedRecordType, EventType | null> = {
  task: null,
  issue: 'issues',
  visitor: 'visitors',
  serviceRequest: 'service_requests',
};

function getRetryDelayMs(previousAttemptCount: number): number {
  return initialRetryDelaysMs[previousAttemptCount] ?? maxRetryDelayMs;
}

/** Reports whether repeating the same request cannot succeed. */
function isPermanent({ code, status = 0 }: RequestError): boolean {
  if (code === 'photo_file_missing') return true;
  if (code === 'access_removed' || code === 'password_change_required') return false;
  return status >= 400 && status < 500 && status !== 401;
}

/** Sends the next request of `item`: its photo upload if that is due, or else the write itself. */
export function sendItem(item: OutboxItem): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const { id, photo } = item;
    const { skipCount } = getState().outbox;

    function deferItem() {
      const isSkipped = getState().outbox.skipCount !== skipCount;
      const delayMs = isSkipped ? 0 : getRetryDelayMs(item.attempts);
      dispatch(itemDeferred({ id, retryAtMs: Date.now() + delayMs }));
    }

    function handleError(error: RequestError) {
      if (isPermanent(error)) dispatch(itemFailed({ id, code: error.code }));
      else deferItem();
    }

    if (photo && !item.isPhotoUploaded) {
      const { error } = await dispatch(uploadPhoto(photo));
      if (error) handleError(error);
      else dispatch(photoUploadChanged({ id, isPhotoUploaded: true }));
      return;
    }

    const { data: record, error } = await apiClient.fetchJson<SyncedRecord>(buildRequest(item));
    if (photo && error?.code === 'photo_missing') {
      dispatch(photoUploadChanged({ id, isPhotoUploaded: false }));
      deferItem();
    } else if (error) {
      handleError(error);
    } else {
      dispatch(itemAcknowledged({ item, record, acknowledgedAtMs: Date.now() }));
      const tag = tagsByRecordType[recordTypesByKind[item.kind]];
      if (tag) dispatch(api.util.invalidateTags([tag]));
    }
  };
}
