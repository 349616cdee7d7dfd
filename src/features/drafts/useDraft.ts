import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';

import { createClientId } from '@/api';
import { useAppStore } from '@/store/hooks';

import { removeDraft, saveDraft, selectDraft } from './draftsSlice';

/**
 * The signed-in user's persisted draft under `key`, which must not change while mounted.
 * `clientId` is constant while mounted, also after `clear`, so repeated taps submit once.
 */
export function useDraft<Values extends object>(key: string) {
  const store = useAppStore();
  const [{ clientId, restoredValues }] = useState(() => {
    const draft = selectDraft<Values>(store.getState(), key);
    return { clientId: draft?.clientId ?? createClientId(), restoredValues: draft?.values };
  });

  const save = useCallback(
    (values: Values) => store.dispatch(saveDraft(key, values, clientId)),
    [clientId, key, store],
  );
  const clear = useCallback(() => store.dispatch(removeDraft(key)), [key, store]);

  return { clientId, restoredValues, save, clear };
}

/** A react-hook-form form that starts from the draft under `key` and saves every edit to it. */
export function useDraftForm<Values extends FieldValues>(key: string, defaultValues: Values) {
  const { clientId, restoredValues, save, clear } = useDraft<Values>(key);
  const form = useForm<Values>({
    defaultValues: { ...defaultValues, ...restoredValues } as DefaultValues<Values>,
  });
  const { subscribe, getValues } = form;
  const savedJson = useRef<string>(undefined);

  useEffect(() => {
    savedJson.current = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // Submitting also notifies subscribers, which must not restore a cleared draft.
        const json = JSON.stringify(values);
        if (json === savedJson.current) return;
        savedJson.current = json;
        save(values);
      },
    });
  }, [getValues, save, subscribe]);

  return { form, clientId, isRestored: restoredValues !== undefined, clearDraft: clear };
}
