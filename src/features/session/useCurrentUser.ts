import { useState } from 'react';

import type { User } from '@/api';
import { useAppSelector } from '@/store/hooks';

import { selectUser } from './sessionSlice';

/** Returns the signed-in user. A screen that outlives the session keeps the user it mounted with. */
export function useCurrentUser(): User {
  const user = useAppSelector(selectUser);
  const [initialUser] = useState(user);
  const currentUser = user ?? initialUser;
  if (!currentUser) throw new Error('useCurrentUser must be called while a user is signed in');
  return currentUser;
}
