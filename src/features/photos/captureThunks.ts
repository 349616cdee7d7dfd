import { createClientId, type PhotoSource } from '@/api';
import { getServerTimeMs } from '@/features/connection/connectionSlice';
import { removeDraft, saveDraft, saveDraftOfUser, selectDraft } from '@/features/drafts';
import { enqueueCompletion, enqueueTaskPhoto, type TaskTarget } from '@/features/outbox/enqueue';
import { itemPhotoReplaced } from '@/features/outbox/outboxSlice';
import { selectUserId } from '@/features/session';
import type { LocalPhoto } from '@/services';
import type { AppThunk, RootState } from '@/store';

import { importPhoto, type ImportResult } from './importPhoto';

const captureDraftKey = 'photoCapture';

/** Where a photo goes. It is plain data, so that it outlives the process. */
export type CaptureTarget =
  | { kind: 'task'; task: TaskTarget; completesTask: boolean }
  /** A failed outbox item that needs a new photo. */
  | { kind: 'outboxItem'; itemId: string }
  /** The `photo` value of a form's draft. */
  | { kind: 'draft'; draftKey: string };

export interface CaptureRequest {
  target: CaptureTarget;
  source: PhotoSource;
  /** The screen that opened the picker. */
  route?: { name: string; params?: object };
}

export interface Capture extends CaptureRequest {
  id: string;
  userId: string | undefined;
  startedAtMs: number;
  /** A photo that arrived after the session ended. It is delivered at the next sign-in. */
  photo?: LocalPhoto;
}

/** Returns the signed-in user's capture whose photo has not reached its target yet. */
export const selectUnfinishedCapture = (state: RootState) =>
  selectDraft<Capture>(state, captureDraftKey)?.values;

/** Stores the capture and every draft, since Android may end the process behind the picker. */
export function beginCapture(request: CaptureRequest): AppThunk<Promise<Capture>> {
  return async (dispatch, getState, { flushStorage }) => {
    const capture: Capture = {
      ...request,
      id: createClientId(),
      userId: selectUserId(getState()),
      startedAtMs: getServerTimeMs(getState()),
    };
    dispatch(saveDraft(captureDraftKey, capture));
    await flushStorage();
    return capture;
  };
}

function deliverPhoto({ target, startedAtMs }: Capture, photo: LocalPhoto): AppThunk {
  return (dispatch, getState) => {
    switch (target.kind) {
      case 'task': {
        const enqueue = target.completesTask ? enqueueCompletion : enqueueTaskPhoto;
        // The tap's time is on the task's date, even if the photo arrives after midnight.
        dispatch(enqueue(target.task, photo, startedAtMs));
        break;
      }
      case 'outboxItem':
        dispatch(itemPhotoReplaced({ id: target.itemId, photo }));
        break;
      case 'draft': {
        const values = selectDraft<object>(getState(), target.draftKey)?.values;
        dispatch(saveDraft(target.draftKey, { ...values, photo }));
        break;
      }
    }
  };
}

/**
 * Hands the picked file to the capture's target. Resolves with null when nothing was picked, or
 * when the user who began the capture is no longer signed in.
 */
export function finishCapture(
  capture: Capture,
  pickedUri: string | null,
): AppThunk<Promise<ImportResult | null>> {
  return async (dispatch, getState, { services }) => {
    const imported = pickedUri ? await importPhoto(services, pickedUri, capture.source) : null;
    const result = capture.photo ? { photo: capture.photo } : imported;
    if (selectUserId(getState()) !== capture.userId) {
      dispatch(
        saveDraftOfUser(capture.userId, captureDraftKey, { ...capture, photo: result?.photo }),
      );
      return null;
    }

    if (result?.photo) dispatch(deliverPhoto(capture, result.photo));
    // A later capture can have begun during the import.
    if (selectUnfinishedCapture(getState())?.id === capture.id) {
      dispatch(removeDraft(captureDraftKey));
    }
    return result;
  };
}
