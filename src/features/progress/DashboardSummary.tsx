import { useTranslation } from 'react-i18next';

import type { Dashboard } from '@/api';
import { Text } from '@/components/ui/Text';

import { LiveStatusPill } from './LiveStatusPill';

/** The text beside the dashboard's ring. */
export function DashboardSummary({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('progress');
  const { doneCount, totalCount } = dashboard;
  return (
    <>
      <Text variant="heading">{t('dashboard.overall')}</Text>
      <Text color="headerMuted">
        {totalCount === 0
          ? t('noTasksToday')
          : t('dashboard.tasksDone', { done: doneCount, count: totalCount })}
      </Text>
      <LiveStatusPill />
    </>
  );
}
