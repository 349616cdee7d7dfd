export { removeDraft, saveDraft, saveDraftOfUser, selectDraft } from './draftsSlice';
export { useDraft, useDraftForm } from './useDraft';
export { useDraftGuard } from './useDraftGuard';
