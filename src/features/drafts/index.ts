export { removeDraft, saveDraft, selectDraft, type Draft } from './draftsSlice';
export { useDraft, useDraftForm } from './useDraft';
