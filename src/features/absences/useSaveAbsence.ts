import { useRef } from 'react';

import {
  type AbsenceInput,
  getErrorCode,
  useCancelAbsenceMutation,
  useCreateAbsenceMutation,
} from '@/api';
import { useClientId } from '@/api/useClientId';

/**
 * Returns a function that leaves one absence, however often it is retried. An attempt whose reply
 * was lost may be stored, so it is cancelled before one with other dates is sent.
 */
export function useSaveAbsence() {
  const getClientId = useClientId();
  const [createAbsence] = useCreateAbsenceMutation();
  const [cancelAbsence] = useCancelAbsenceMutation();
  const sentId = useRef<string>(undefined);

  return async (body: Omit<AbsenceInput, 'clientId'>) => {
    const clientId = getClientId(body);
    if (sentId.current && sentId.current !== clientId) {
      const { error } = await cancelAbsence({ id: sentId.current });
      if (error && getErrorCode(error) !== 'not_found') return { error };
    }
    sentId.current = clientId;
    return createAbsence({ absenceInput: { ...body, clientId } });
  };
}
