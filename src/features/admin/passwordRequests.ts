import { api, type UserInput } from '@/api';

/** Keeps the reply, which holds a temporary password, out of the store. */
const untracked = { track: false };

export function inviteUser(userInput: UserInput) {
  return api.endpoints.inviteUser.initiate({ userInput }, untracked);
}

export function resetUserPassword(userId: string, clientId: string) {
  return api.endpoints.resetUserPassword.initiate(
    { id: userId, clientWrite: { clientId } },
    untracked,
  );
}
