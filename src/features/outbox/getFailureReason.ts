import { getErrorMessage } from '@/api';
import { i18n } from '@/i18n';

import type { OutboxItem } from './outboxItem';

export function getFailureReason({ kind, lastError }: OutboxItem): string {
  // The only record that a new issue refers to is its centre.
  const isCentreLost = kind === 'issue_create' && lastError === 'not_found';
  return isCentreLost ? i18n.t('issues:failed.centreLost') : getErrorMessage({ code: lastError });
}
