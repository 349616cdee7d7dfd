import { countCodePoints } from '@/components/form/rules';
import { i18n } from '@/i18n';

export const minPasswordLength = 10;
/** bcrypt ignores later bytes, so the server rejects a longer password. */
const maxPasswordByteCount = 72;

/** A password is taken exactly as typed, so it is not trimmed. */
export function getNewPasswordError(password: string): string | undefined {
  if (countCodePoints(password) < minPasswordLength) {
    return i18n.t('auth:password.tooShort', { minLength: minPasswordLength });
  }
  if (new TextEncoder().encode(password).length > maxPasswordByteCount) {
    return i18n.t('auth:password.tooLong');
  }
  return undefined;
}
