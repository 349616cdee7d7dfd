import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetDashboardQuery } from '@/api';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { AlertsBell } from '@/features/alerts/AlertsBell';
import { CentreFilter, useCentreFilter } from '@/features/centres';
import { getQueryData, QueryFallback, SyncBanner, useRefresh } from '@/features/connection';
import { CentreChartRow } from '@/features/progress/CentreChartRow';
import { CentreDetails } from '@/features/progress/CentreDetails';
import { DashboardStats } from '@/features/progress/DashboardStats';
import { DashboardSummary } from '@/features/progress/DashboardSummary';
import {
  getDashboardDates,
  getSharedThreshold,
  needsSetup,
} from '@/features/progress/dashboardView';
import { SetupGuide } from '@/features/progress/SetupGuide';
import { useCurrentDates, useRefetchAtMidnight } from '@/features/progress/useCurrentDates';
import { useCurrentUser } from '@/features/session';
import { formatDate, formatDateRange } from '@/i18n/format';
import type { TabScreenProps } from '@/navigation/routes';

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>) {
  const { t } = useTranslation('progress');
  const { displayName } = useCurrentUser();
  const { centreId, setCentreId } = useCentreFilter();
  const { datesKey, today } = useCurrentDates(centreId);
  const query = useGetDashboardQuery({ centreId });
  const refreshProps = useRefresh(query);
  useRefetchAtMidnight(query, datesKey);

  const dashboard = getQueryData(query);
  const setup = dashboard && needsSetup(dashboard) ? dashboard.setup : undefined;
  const totals = setup ? undefined : dashboard;
  const centres = totals?.centres ?? [];
  const onlyCentre = centres.length === 1 ? centres[0] : undefined;
  const sharedThreshold = getSharedThreshold(centres);
  const [firstDate, lastDate] = getDashboardDates(centres, today);

  // The setup steps are done on other screens, and must show as done without a live connection.
  const { refetch } = query;
  useEffect(() => setup && navigation.addListener('focus', refetch), [navigation, refetch, setup]);

  const isLoading = !dashboard && !query.error;
  const ring = {
    percent: dashboard?.completionPercent ?? null,
    label: t('dashboard.overall'),
    content: totals && <DashboardSummary dashboard={totals} />,
  };

  return (
    <Screen
      title={t('dashboard.greeting', { name: displayName.split(' ')[0] })}
      subtitle={
        firstDate === lastDate ? formatDate(lastDate) : formatDateRange(firstDate, lastDate)
      }
      action={<AlertsBell />}
      headerContent={<CentreFilter />}
      ring={totals || isLoading ? ring : undefined}
      banner={<SyncBanner query={query} />}
    >
      <List
        // A new filter starts at the top.
        key={centreId}
        variant="plain"
        data={centres}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CentreChartRow
            centre={item}
            isFirst={index === 0}
            isLast={index === centres.length - 1}
            sharedThreshold={sharedThreshold}
            onSelect={onlyCentre ? undefined : setCentreId}
          />
        )}
        header={totals && <DashboardStats dashboard={totals} />}
        footer={totals && onlyCentre && <CentreDetails centre={onlyCentre} areas={totals.areas} />}
        empty={<QueryFallback query={query}>{setup && <SetupGuide setup={setup} />}</QueryFallback>}
        {...refreshProps}
      />
    </Screen>
  );
}
