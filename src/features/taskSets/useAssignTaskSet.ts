import { useRef } from 'react';

import { type AssignmentInput, getErrorCode, useCreateAssignmentsMutation } from '@/api';
import { useClientId } from '@/api/useClientId';

/**
 * Returns a function that assigns a set. `hasUnconfirmedAttempt` means that an attempt with other
 * values got no reply, and may be stored too. It is not undone, as it may have replaced older ones.
 */
export function useAssignTaskSet(taskSetId: string) {
  const getClientId = useClientId();
  const [createAssignments] = useCreateAssignmentsMutation();
  const unconfirmedIds = useRef(new Set<string>());

  return async (body: Omit<AssignmentInput, 'clientId'>) => {
    const clientId = getClientId(body);
    const { error } = await createAssignments({
      id: taskSetId,
      assignmentInput: { ...body, clientId },
    });
    if (getErrorCode(error) === 'network_error') unconfirmedIds.current.add(clientId);
    else if (!error) unconfirmedIds.current.delete(clientId);
    return { error, hasUnconfirmedAttempt: unconfirmedIds.current.size > 0 };
  };
}
