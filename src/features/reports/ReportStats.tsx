import { useTranslation } from 'react-i18next';

import type { ReportSummary } from '@/api';
import { Row } from '@/components/ui/Row';
import { StatCard } from '@/components/ui/StatCard';

import { formatDuration } from './formatDuration';

export function ReportStats({ summary }: { summary: ReportSummary }) {
  const { t } = useTranslation('reports');
  const { completionPercent, medianResolutionMinutes: minutes } = summary;
  return (
    <Row align="stretch">
      <StatCard
        icon="checkbox-circle-line"
        value={completionPercent === null ? '–' : `${completionPercent}%`}
        label={t('stats.tasksDone')}
      />
      <StatCard
        icon="timer-flash-line"
        tone="info"
        value={minutes === null ? '–' : formatDuration(minutes)}
        label={t(minutes === null ? 'stats.noneResolved' : 'stats.timeToFix')}
      />
    </Row>
  );
}
