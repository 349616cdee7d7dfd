import { useEffect, useEffectEvent } from 'react';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';

/** Asks before a form screen with input closes. A discarded or blank form leaves no draft. */
export function useDraftGuard(isDirty: boolean, clearDraft: () => void) {
  // A draft of only a centre or an area would override the defaults of the next form.
  const clearBlankDraft = useEffectEvent(() => {
    if (!isDirty) clearDraft();
  });
  useEffect(() => () => clearBlankDraft(), []);

  return useDiscardGuard(isDirty, clearDraft);
}
