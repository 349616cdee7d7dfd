import type { RequestResult, UploadedPhoto } from '@/api';
import { selectUserId } from '@/features/session/sessionSlice';
import type { LocalPhoto } from '@/services';
import type { AppThunk } from '@/store/types';

export const uploadTimeoutMs = 120_000;

/** Uploads a photo from the PhotoStore at once. Repeating it stores no second copy. */
export function uploadPhoto(photo: LocalPhoto): AppThunk<Promise<RequestResult<UploadedPhoto>>> {
  return async (_dispatch, getState, { apiClient, services }) => {
    const userId = selectUserId(getState());
    const file = await services.photoStore.read(photo.photoKey).catch(() => undefined);
    if (selectUserId(getState()) !== userId) return { error: { code: 'session_changed' } };
    if (file === undefined) return { error: { code: 'storage_unreadable' } };
    if (file === null) return { error: { code: 'photo_file_missing' } };

    const body = new FormData();
    body.append('clientId', photo.photoKey);
    body.append('photoSource', photo.photoSource);
    body.append('file', file);
    return apiClient.fetchJson({ url: '/media', method: 'POST', body, timeoutMs: uploadTimeoutMs });
  };
}
