import { i18n } from '@/i18n';

export const maxLengths = { title: 80, note: 500, email: 254 } as const;

export interface TextRules {
  /** Rejects text that is empty after trimming. A string replaces the default message. */
  required?: boolean | string;
  /** Maximum number of code points after trimming. */
  maxLength?: number;
  email?: boolean;
}

/** Counts as the server does: String.length counts an emoji as two UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the message of the first rule that `text` breaks. */
export function getTextError(
  text: string,
  { required, maxLength, email }: TextRules,
): string | undefined {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    if (!required) return undefined;
    return required === true ? i18n.t('form.required') : required;
  }
  if (maxLength !== undefined && countCodePoints(trimmedText) > maxLength) {
    return i18n.t('form.tooLong', { maxLength });
  }
  if (email && !/^[^\s@]+@[^\s@]+$/.test(trimmedText)) return i18n.t('form.invalidEmail');
  return undefined;
}
