import { selectUserId } from '@/features/session/sessionSlice';
import { observeStore } from '@/store/observeStore';
import { selectStorageFailure } from '@/store/storageSlice';
import type { RootState, StoreContext } from '@/store/types';

/** Covers a photo that an open form holds, and keeps today's thumbnails available offline. */
const retentionMs = 24 * 60 * 60 * 1000;

/** Searches the items and drafts of every user. A draft's values have no fixed shape. */
function isReferenced(state: RootState, photoKey: string): boolean {
  return (
    state.outbox.items.some((item) => item.photo?.photoKey === photoKey) ||
    JSON.stringify(state.drafts.entries).includes(photoKey)
  );
}

/** Deletes the photo files that nothing refers to: at start, at sign-in and out, on foreground. */
export function startPhotoCleanup(context: StoreContext): void {
  const { store, services, signal } = context;

  async function deleteUnreferencedPhotos() {
    for (const { photoKey, savedAtMs } of await services.photoStore.list()) {
      const state = store.getState();
      // After a storage failure, stored items can refer to files that the state does not.
      if (signal.aborted || selectStorageFailure(state)) return;
      const isRetained = selectUserId(state) !== undefined && Date.now() - savedAtMs < retentionMs;
      if (!isRetained && !isReferenced(state, photoKey)) await services.photoStore.remove(photoKey);
    }
  }

  // A file that cannot be deleted now is deleted by a later run.
  const runCleanup = () => void deleteUnreferencedPhotos().catch(() => undefined);

  observeStore(context, selectUserId, runCleanup);
  const removeListener = services.deviceEvents.onForegroundChange((isForeground) => {
    if (isForeground) runCleanup();
  });
  signal.addEventListener('abort', removeListener);
}
