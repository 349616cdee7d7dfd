import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { get } from 'react-hook-form';

import { i18n } from '@/i18n';

import { getErrorCode, isRequestError } from './requestError';

/** Words any error for the user. A code from a newer server gets the general message. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('errors:unknown');
  const code = getErrorCode(error);
  return code ? i18n.t(`errors:codes.${code}`, { defaultValue }) : defaultValue;
}

/** Words the failure of a write that is not queued, and so needs a connection. */
export function getWriteErrorMessage(error: unknown): string {
  return getErrorCode(error) === 'network_error'
    ? i18n.t('errors:needsConnection')
    : getErrorMessage(error);
}

/**
 * Sets each rejected field's error on `form`. Returns the message to show for the whole form, or
 * null when the field errors say everything.
 */
export function applyFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): string | null {
  const fieldErrors = Object.entries((isRequestError(error) && error.fields) || {});
  const formFieldErrors = fieldErrors.filter(([path]) => get(form.getValues(), path) !== undefined);

  formFieldErrors.forEach(([path, type], index) => {
    const message = i18n.t(`errors:fields.${type}`, {
      defaultValue: i18n.t('errors:fields.invalid'),
    });
    form.setError(path as Path<Values>, { type, message }, { shouldFocus: index === 0 });
  });

  const isExplained = fieldErrors.length > 0 && formFieldErrors.length === fieldErrors.length;
  return isExplained ? null : getWriteErrorMessage(error);
}
