import type { Path, UseFormReturn } from 'react-hook-form';

import { applyFormError, isRequestError, type Role, type UserInput } from '@/api';
import { i18n } from '@/i18n';

export type UserValues = Pick<UserInput, 'displayName' | 'email' | 'role' | 'centreIds'>;

export interface InviteValues extends UserValues {
  taskSetIds: string[];
  weekdays: number[];
}

/** Returns the values as the API takes them. An admin covers every centre, so has none. */
export function toUserFields({ displayName, email, role, centreIds }: UserValues): UserValues {
  return {
    displayName: displayName.trim(),
    email: email.trim(),
    role,
    centreIds: role === 'admin' ? [] : centreIds,
  };
}

/** Also applies the server's normalisation, so that equal values compare as equal. */
export function toComparableFields(values: UserValues): UserValues {
  const { email, centreIds, ...fields } = toUserFields(values);
  return { ...fields, email: email.toLowerCase(), centreIds: [...centreIds].sort() };
}

export function toChecklistFields({ role, taskSetIds, weekdays }: InviteValues) {
  return role === 'staff' && taskSetIds.length > 0 ? { taskSetIds, weekdays } : {};
}

export function getCentreIdsError(centreIds: string[], role: Role): string | undefined {
  if (role === 'staff' && centreIds.length !== 1) return i18n.t('admin:user.oneCentre');
  if (role === 'manager' && centreIds.length === 0) return i18n.t('admin:user.someCentres');
  return undefined;
}

/** Extends applyFormError with a specific message for a duplicate email. */
export function applyUserFormError<Values extends UserValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): string | null {
  const message = applyFormError(form, error);
  if (isRequestError(error) && error.fields?.email === 'taken') {
    form.setError('email' as Path<Values>, { message: i18n.t('admin:user.emailTaken') });
  }
  return message;
}
