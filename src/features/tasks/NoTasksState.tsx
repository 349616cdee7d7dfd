import { useTranslation } from 'react-i18next';

import type { TaskDay } from '@/api';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatDate } from '@/i18n/format';

const iconsByReason = {
  away: 'flight-takeoff-line',
  closed: 'calendar-close-line',
  dayOff: 'calendar-check-line',
} as const;

interface NoTasksStateProps {
  hasAssignments: boolean;
  today?: TaskDay;
  nextWorkingDay?: TaskDay;
}

/** Says why there are no tasks today, and when there are next. */
export function NoTasksState({ hasAssignments, today, nextWorkingDay }: NoTasksStateProps) {
  const { t } = useTranslation('tasks');
  if (!hasAssignments && !today?.absenceKind) {
    return <EmptyState icon="list-check-3" title={t('empty.unassigned')} body={t('empty.hint')} />;
  }
  const reason = today?.absenceKind ?? 'dayOff';
  const body = nextWorkingDay
    ? t('empty.nextWorkingDay', { date: formatDate(nextWorkingDay.date) })
    : t('empty.hint');
  return <EmptyState icon={iconsByReason[reason]} title={t(`empty.${reason}`)} body={body} />;
}
