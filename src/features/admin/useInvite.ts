import { useRef, useState } from 'react';

import { createClientId, isRequestError, useUpdateUserMutation } from '@/api';
import { useAppDispatch } from '@/store';

import { getChangedFields } from './getChangedFields';
import { inviteUser } from './passwordRequests';
import {
  type InviteValues,
  toChecklistFields,
  toComparableFields,
  toUserFields,
} from './userValues';

/**
 * Returns a function that creates one login, however often it is retried. After a lost reply the
 * server answers with the earlier attempt, so the edits made since are sent as an update.
 */
export function useInvite() {
  const dispatch = useAppDispatch();
  const [clientId] = useState(createClientId);
  const [updateUser] = useUpdateUserMutation();
  /** The checklists, as JSON, of the attempts that the server may have stored. */
  const sentChecklists = useRef(new Set<string>());

  async function sendInvite(values: InviteValues) {
    const checklist = toChecklistFields(values);
    const result = await dispatch(inviteUser({ clientId, ...toUserFields(values), ...checklist }));
    const isRejected = isRequestError(result.error) && result.error.fields !== undefined;
    if (!isRejected) sentChecklists.current.add(JSON.stringify(checklist));
    return result;
  }

  async function sendInviteAndEdits(values: InviteValues) {
    const result = await sendInvite(values);
    if (!result.data) return result;
    const { user } = result.data;
    const changes = getChangedFields(toComparableFields(user), toComparableFields(values));
    if (Object.keys(changes).length === 0) return result;

    const { error } = await updateUser({
      id: user.id,
      userUpdateInput: { clientId: createClientId(), ...changes },
    });
    // The replay replaces the password, which may have been mailed to a mistyped address.
    return error ? { data: undefined, error } : sendInvite(values);
  }

  return async (values: InviteValues) => {
    const result = await sendInviteAndEdits(values);
    // The reply does not say which attempt's task sets were assigned.
    const isChecklistUncertain = result.data !== undefined && sentChecklists.current.size > 1;
    return { ...result, isChecklistUncertain };
  };
}
