import type { LoginInput, RequestResult, User } from '@/api';
import type { AppThunk } from '@/store/types';

import { signedIn, signedOut } from './sessionSlice';

export function signIn(input: LoginInput): AppThunk<Promise<RequestResult<User>>> {
  return async (dispatch, _getState, { apiClient }) => {
    const organisationCode = input.organisationCode.trim();
    const result = await apiClient.logIn({ ...input, organisationCode, email: input.email.trim() });
    if (result.data) dispatch(signedIn({ user: result.data, organisationCode }));
    return result;
  };
}

/** Takes effect at once, also offline. The user's outbox items and drafts are kept. */
export function signOut(): AppThunk {
  return (dispatch, _getState, { apiClient }) => {
    void apiClient.logOut();
    dispatch(signedOut(null));
  };
}
