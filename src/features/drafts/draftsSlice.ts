import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createClientId } from '@/api';
import { selectUserId } from '@/features/session/sessionSlice';
import type { AppThunk, RootState } from '@/store/types';

export interface Draft<Values = unknown> {
  /** The `clientId` of the write that submits the draft. */
  clientId: string;
  /** JSON values. A LocalPhoto among them keeps its file in the PhotoStore. */
  values: Values;
}

export interface DraftsState {
  /** Keyed by `userId/key`. */
  entries: Record<string, Draft>;
}

const initialState: DraftsState = { entries: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, action: PayloadAction<{ draftId: string; draft: Draft }>) {
      state.entries[action.payload.draftId] = action.payload.draft;
    },
    draftRemoved(state, action: PayloadAction<string>) {
      delete state.entries[action.payload];
    },
  },
});

const { draftSaved, draftRemoved } = draftsSlice.actions;

const getDraftId = (userId: string | undefined, key: string) => `${userId}/${key}`;

const selectDraftId = (state: RootState, key: string) => getDraftId(selectUserId(state), key);

export function selectDraft<Values>(state: RootState, key: string): Draft<Values> | undefined {
  return state.drafts.entries[selectDraftId(state, key)] as Draft<Values> | undefined;
}

/** Saves a copy of `values` for the signed-in user. `clientId` defaults to the draft's own. */
export function saveDraft(key: string, values: object, clientId?: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectUserId(state)) return;
    const draft = {
      clientId: clientId ?? selectDraft(state, key)?.clientId ?? createClientId(),
      // The store freezes its state, and react-hook-form mutates its values.
      values: JSON.parse(JSON.stringify(values)) as unknown,
    };
    dispatch(draftSaved({ draftId: selectDraftId(state, key), draft }));
  };
}

/** Saves `values` for a user whose session has ended. */
export const saveDraftOfUser = (userId: string | undefined, key: string, values: object) =>
  draftSaved({ draftId: getDraftId(userId, key), draft: { clientId: createClientId(), values } });

export function removeDraft(key: string): AppThunk {
  return (dispatch, getState) => void dispatch(draftRemoved(selectDraftId(getState(), key)));
}
