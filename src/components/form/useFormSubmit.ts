import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

/**
 * Submits `form` from a button or the return key, one submission at a time. `save` resolves to the
 * message to show for the whole form, or to null.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<string | null>,
) {
  const isSavingRef = useRef(false);

  async function saveValues(values: Values) {
    Keyboard.dismiss();
    const message = await save(values);
    if (message) form.setError('root.server', { message });
  }

  function submit() {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    void form
      .handleSubmit(saveValues)()
      .finally(() => {
        isSavingRef.current = false;
      });
  }

  const { isSubmitting, errors } = form.formState;
  return { submit, isSubmitting, errorMessage: errors.root?.server?.message };
}
