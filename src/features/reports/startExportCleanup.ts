import { selectAccessScope } from '@/features/session/sessionSlice';
import { observeStore } from '@/store/observeStore';
import type { StoreContext } from '@/store/types';

/** Deletes exports at start, in case the app was ended during one, and when access changes. */
export function startExportCleanup(context: StoreContext): void {
  observeStore(context, selectAccessScope, () => context.services.fileSharer.discardAll());
}
