import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetReportSummaryQuery } from '@/api';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { CentreFilter, useCentreFilter } from '@/features/centres';
import { getQueryData, QueryFallback, SyncBanner, useRefresh } from '@/features/connection';
import { useCurrentDates } from '@/features/progress';
import { DayChart } from '@/features/reports/DayChart';
import { ExportSheet } from '@/features/reports/ExportSheet';
import { MissedTasks } from '@/features/reports/MissedTasks';
import { PeriodSelect } from '@/features/reports/PeriodSelect';
import {
  formatReportRange,
  getPeriodRange,
  type ReportPeriod,
} from '@/features/reports/reportPeriod';
import { ReportStats } from '@/features/reports/ReportStats';
import type { RootScreenProps } from '@/navigation/routes';

export function ReportsScreen({ navigation }: RootScreenProps<'Reports'>) {
  const { t } = useTranslation(['reports', 'common']);
  const { centreId, defaultCentre } = useCentreFilter();
  const { today } = useCurrentDates(centreId);
  const [period, setPeriod] = useState<ReportPeriod>('week');
  const [isExportVisible, setExportVisible] = useState(false);

  const range = getPeriodRange(period, today);
  const query = useGetReportSummaryQuery({ ...range, centreId });
  const summary = getQueryData(query);
  const rangeText = formatReportRange(range, today);

  return (
    <Screen
      leading="back"
      title={t('title')}
      subtitle={rangeText}
      action={
        <IconButton
          variant="header"
          icon="share-forward-line"
          label={t('export.title')}
          onPress={() => setExportVisible(true)}
        />
      }
      headerContent={
        <Row gap="sm">
          <CentreFilter fill />
          <PeriodSelect period={period} today={today} onChange={setPeriod} />
        </Row>
      }
      banner={<SyncBanner query={query} />}
    >
      <ScrollBody {...useRefresh(query)}>
        {summary && (summary.totalCount > 0 || summary.resolvedIssueCount > 0) && (
          <ReportStats summary={summary} />
        )}
        {summary && summary.totalCount > 0 ? (
          <>
            <DayChart
              key={`${summary.startDate} ${summary.endDate}`}
              days={summary.days}
              threshold={summary.onTrackThreshold}
              today={today}
              onDayPress={(date) => navigation.navigate('TeamOnDate', { date })}
            />
            <MissedTasks tasks={summary.mostMissedTasks} />
          </>
        ) : (
          <QueryFallback query={query}>
            <EmptyState icon="bar-chart-2-line" title={t('empty.title')} body={t('empty.body')} />
          </QueryFallback>
        )}
      </ScrollBody>
      <ExportSheet
        visible={isExportVisible}
        onClose={() => setExportVisible(false)}
        subtitle={`${defaultCentre?.name ?? t('common:allCentres')} · ${rangeText}`}
        filter={{ ...range, centreId }}
      />
    </Screen>
  );
}
