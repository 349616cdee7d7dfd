import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createClientId,
  getWriteErrorMessage,
  isRequestError,
  type User,
  useUpdateUserMutation,
} from '@/api';
import { showToast } from '@/components/ui/showToast';
import { useAppDispatch } from '@/store';

import { cacheUser } from './userQueries';

interface AccessChange {
  user: User;
  active: boolean;
}

/** Shows a change of `active` at once, and drops it with the reason if the server refuses it. */
export function useAccessChanges() {
  const { t } = useTranslation('admin');
  const dispatch = useAppDispatch();
  const [updateUser] = useUpdateUserMutation();
  // Newest first.
  const [pendingChanges, setPendingChanges] = useState<AccessChange[]>([]);
  // Requests go one at a time, so that the server applies the last tap last.
  const queueRef = useRef(Promise.resolve());

  async function sendChange(change: AccessChange) {
    const { user, active } = change;
    const { data: updatedUser, error } = await updateUser({
      id: user.id,
      userUpdateInput: { clientId: createClientId(), active },
    });
    if (updatedUser) {
      dispatch(cacheUser(updatedUser));
    } else {
      const hasInactiveCentre = isRequestError(error) && error.fields?.centreIds === 'invalid';
      const reason = hasInactiveCentre ? t('people.centreInactive') : getWriteErrorMessage(error);
      showToast('error', t('people.accessUnchanged', { name: user.displayName, reason }));
    }
    setPendingChanges((changes) => changes.filter((otherChange) => otherChange !== change));
  }

  function setActive(user: User, active: boolean) {
    const change = { user, active };
    setPendingChanges((changes) => [change, ...changes]);
    queueRef.current = queueRef.current.then(() => sendChange(change));
  }

  function isActive(user: User): boolean {
    return pendingChanges.find((change) => change.user.id === user.id)?.active ?? user.active;
  }

  return { isActive, setActive };
}
