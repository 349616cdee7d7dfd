import { useTranslation } from 'react-i18next';

import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { FilterChips } from '@/components/ui/FilterChips';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AlertsBell } from '@/features/alerts/AlertsBell';
import { CentreFilter, useCentreFilter } from '@/features/centres';
import {
  getQueryData,
  PartialListFooter,
  QueryFallback,
  SyncBanner,
  useNow,
  useRefresh,
} from '@/features/connection';
import { DraftBanner } from '@/features/issues/DraftBanner';
import { IssueCard } from '@/features/issues/IssueCard';
import { IssueListEmptyState } from '@/features/issues/IssueListEmptyState';
import { getFilterCount, statusFilters } from '@/features/issues/statuses';
import { useIssueList } from '@/features/issues/useIssueList';
import { useCurrentUser } from '@/features/session';
import type { TabScreenProps } from '@/navigation/routes';

const scopes = ['mine', 'all'] as const;

export function IssuesScreen({ navigation, route }: TabScreenProps<'Issues'>) {
  const { t } = useTranslation('issues');
  const isStaff = useCurrentUser().role === 'staff';
  const { centres, centreId, defaultCentre } = useCentreFilter();
  const nowMs = useNow();
  const status = route.params?.status ?? 'open';
  const scope = isStaff ? (route.params?.scope ?? 'mine') : 'all';
  const { query, issues, counts, pagingProps } = useIssueList({
    status,
    scope,
    centreId,
  });

  function getSubtitle() {
    if (isStaff || !counts)
      return defaultCentre?.name ?? t('list.centreCount', { count: centres.length });
    const openCount = getFilterCount(counts, 'open');
    return defaultCentre
      ? t('list.openAtCentre', { openCount, centre: defaultCentre.name })
      : t('list.openAcrossCentres', { openCount, count: centres.length });
  }

  const filters = (
    <>
      <DraftBanner />
      {isStaff && (
        <SegmentedControl
          label={t('list.scopeFilter')}
          options={scopes.map((value) => ({ value, label: t(`list.scopes.${value}`) }))}
          value={scope}
          onChange={(value) => navigation.setParams({ scope: value })}
        />
      )}
      <FilterChips
        label={t('list.statusFilter')}
        options={statusFilters.map((value) => ({
          value,
          label: t(`statuses.${value}`),
          count: counts && getFilterCount(counts, value),
        }))}
        value={status}
        onChange={(value) => navigation.setParams({ status: value })}
      />
    </>
  );
  const hasOnlyLocalIssues = issues.length > 0 && !getQueryData(query);

  return (
    <Screen
      title={t('list.title')}
      subtitle={getSubtitle()}
      action={<AlertsBell />}
      headerContent={centres.length > 1 && <CentreFilter />}
      banner={<SyncBanner query={query} />}
      floatingButton={
        <FloatingButton
          label={t('raise.title')}
          icon="flag-line"
          onPress={() => navigation.navigate('RaiseIssue')}
        />
      }
    >
      <List
        testID="issue-list"
        data={issues}
        extraData={nowMs}
        keyExtractor={(issue) => issue.id}
        renderItem={({ item }) => <IssueCard issue={item} nowMs={nowMs} />}
        header={filters}
        footer={hasOnlyLocalIssues && <PartialListFooter query={query} />}
        empty={
          <QueryFallback query={query}>
            <IssueListEmptyState status={status} counts={counts} />
          </QueryFallback>
        }
        {...pagingProps}
        {...useRefresh(query)}
      />
    </Screen>
  );
}
