import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { api, type SignOutReason, type User } from '@/api';
import type { RootState } from '@/store/types';

export interface SessionState {
  user: User | null;
  /** Why the server ended the last session. Null after a voluntary sign-out. */
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = { user: null, signOutReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<{ user: User; organisationCode: string }>) => ({
      user: action.payload.user,
      signOutReason: null,
    }),
    signedOut: (_state, action: PayloadAction<SignOutReason | null>) => ({
      user: null,
      signOutReason: action.payload,
    }),
    signOutReasonDismissed(state) {
      state.signOutReason = null;
    },
    userReceived: (state, action: PayloadAction<User>) => updateUser(state, action.payload),
    passwordChangeRequired(state) {
      if (state.user) state.user.mustChangePassword = true;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(api.endpoints.getMe.matchFulfilled, api.endpoints.changePassword.matchFulfilled),
      (state, action) => updateUser(state, action.payload),
    ),
});

/** Keeps the references of unchanged values, so that a refetch re-renders nothing. */
function updateUser(state: SessionState, user: User): void {
  if (state.user?.id === user.id) state.user = copyWithStructuralSharing(state.user, user);
}

export const { signedIn, signedOut, signOutReasonDismissed, userReceived, passwordChangeRequired } =
  sessionSlice.actions;

export const selectUser = (state: RootState) => state.session.user;
export const selectUserId = (state: RootState) => state.session.user?.id;
export const selectSignOutReason = (state: RootState) => state.session.signOutReason;

/** Identifies what the user may see. Cached data is valid for one scope only. */
export const selectAccessScope = createSelector(selectUser, (user) =>
  user ? [user.id, user.role, ...[...user.centreIds].sort()].join(':') : null,
);
