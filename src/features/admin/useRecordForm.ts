import { type FieldValues, useForm } from 'react-hook-form';

/** When `savedValues` change while the form is open, only its unedited fields follow them. */
export function useRecordForm<Values extends FieldValues>(savedValues: Values) {
  const form = useForm({ values: savedValues, resetOptions: { keepDirtyValues: true } });
  // keepDirtyValues requires this subscription to dirtyFields.
  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;
  return { form, isDirty };
}
