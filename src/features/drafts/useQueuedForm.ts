import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useWatch, type DefaultValues, type FieldValues } from 'react-hook-form';

import { useAppDispatch, type AppThunk } from '@/store';

import { useDraftForm } from './useDraft';
import { useDraftGuard } from './useDraftGuard';

interface QueuedFormOptions<Values> {
  draftKey: string;
  /** May omit a required choice that has no default. */
  defaultValues: DefaultValues<Values>;
  /** Whether leaving the form would lose something that the user entered. */
  hasInput(values: Values): boolean;
  enqueue(clientId: string, values: Values): AppThunk;
}

/** A form screen that keeps a draft, asks before discarding it, queues one record and closes. */
export function useQueuedForm<Values extends FieldValues>({
  draftKey,
  defaultValues,
  hasInput,
  enqueue,
}: QueuedFormOptions<Values>) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { form, clientId, clearDraft } = useDraftForm(draftKey, defaultValues as Values);
  const isDirty = useWatch({ control: form.control, compute: hasInput });
  const { discardSheet, allowLeave } = useDraftGuard(isDirty, clearDraft);
  const isQueuedRef = useRef(false);

  function queueRecord(values: Values) {
    // A repeated tap would go back a second time.
    if (isQueuedRef.current) return;
    isQueuedRef.current = true;
    dispatch(enqueue(clientId, values));
    clearDraft();
    allowLeave();
    navigation.goBack();
  }

  return { form, discardSheet, submitForm: () => void form.handleSubmit(queueRecord)() };
}
