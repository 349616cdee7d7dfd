export {
  selectSignOutReason,
  selectUser,
  selectUserId,
  signOutReasonDismissed,
} from './sessionSlice';
export { signIn, signOut } from './sessionThunks';
export { TestLoginsContext, useTestLogins, type TestLogin } from './TestLoginsContext';
export { useCurrentUser } from './useCurrentUser';
