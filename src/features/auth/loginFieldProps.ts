import type { TFunction } from 'i18next';

import { maxLengths } from '@/components/form/rules';

/** Identifies an account, without its password. */
export interface Login {
  organisationCode: string;
  email: string;
}

export function getOrganisationCodeProps(t: TFunction<'auth'>) {
  return {
    label: t('signIn.organisationCode'),
    required: t('signIn.organisationCodeRequired'),
    maxLength: maxLengths.title,
    hideCounter: true,
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
  } as const;
}

export function getEmailProps(t: TFunction<'auth'>) {
  return {
    label: t('signIn.email'),
    required: t('signIn.emailRequired'),
    maxLength: maxLengths.email,
    hideCounter: true,
    email: true,
    // Password managers pair a password with the field that is marked as its username.
    autoComplete: 'username',
  } as const;
}
