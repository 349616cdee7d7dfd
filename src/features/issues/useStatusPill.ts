import { useTranslation } from 'react-i18next';

import type { Issue } from '@/api';
import { useSyncState } from '@/features/outbox';

import { isQueued, statusAppearances } from './statuses';

const syncAppearances = {
  sending: { icon: 'refresh-line', tone: 'warning' },
  pending: { icon: 'refresh-line', tone: 'warning' },
  failed: { icon: 'error-warning-line', tone: 'danger' },
} as const;

/** Returns the Pill props of the issue's status, or of its sync state until it is sent. */
export function useStatusPill(issue: Issue) {
  const { t } = useTranslation(['issues', 'common']);
  const { status } = useSyncState(issue.id);
  return isQueued(issue) && status !== 'synced'
    ? { label: t(`common:syncStatus.${status}`), ...syncAppearances[status] }
    : { label: t(`statuses.${issue.status}`), ...statusAppearances[issue.status] };
}
