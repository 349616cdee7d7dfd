import { useTranslation } from 'react-i18next';

import type { DailyTask } from '@/api';
import { Screen, type ScreenProps } from '@/components/layout/Screen';
import { SyncBanner, type QueryResult } from '@/features/connection';

import { ChecklistSummary } from './ChecklistSummary';
import { getCompletionPercent, useTaskCounts } from './taskCounts';

interface ChecklistScreenFrameProps extends ScreenProps {
  fetchedTasks: readonly DailyTask[];
  query: QueryResult;
}

/**
 * A Screen with the ring of `fetchedTasks`, if there are any. It subscribes to the counts itself,
 * so a tick does not re-render the parent that creates `children`.
 */
export function ChecklistScreenFrame({
  fetchedTasks,
  query,
  ...screenProps
}: ChecklistScreenFrameProps) {
  const { t } = useTranslation('tasks');
  const counts = useTaskCounts(fetchedTasks);
  if (counts.totalCount === 0)
    return <Screen {...screenProps} banner={<SyncBanner query={query} />} />;

  const ring = {
    percent: getCompletionPercent(counts.doneCount, counts.totalCount),
    label: t('summary.ringLabel'),
    content: <ChecklistSummary counts={counts} query={query} />,
  };
  return <Screen {...screenProps} ring={ring} />;
}
