import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPageItems, useListCentresQuery, type EmployeeProgress } from '@/api';
import { useDebouncedValue } from '@/components/form/useDebouncedValue';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { AlertsBell } from '@/features/alerts/AlertsBell';
import { CentreFilter, useCentreFilter } from '@/features/centres';
import { getQueryData, QueryFallback, SyncBanner, useRefresh } from '@/features/connection';
import { EmployeeRow } from '@/features/progress/EmployeeRow';
import {
  employeeSorts,
  EmployeeSortSelect,
  type EmployeeSortKey,
} from '@/features/progress/EmployeeSortSelect';
import { TeamFilters } from '@/features/progress/TeamFilters';
import { useCurrentDates, useRefetchAtMidnight } from '@/features/progress/useCurrentDates';
import { useEmployeePages } from '@/features/progress/useEmployeePages';
import { formatDate } from '@/i18n/format';
import type { RootScreenProps, TabScreenProps } from '@/navigation/routes';

export function TeamScreen({ route }: TabScreenProps<'Team'> | RootScreenProps<'TeamOnDate'>) {
  const navigation = useNavigation<TabScreenProps<'Team'>['navigation']>();
  const { t } = useTranslation('progress');
  const { centreId } = useCentreFilter();
  const { datesKey, today, earliestToday } = useCurrentDates(centreId);
  const { data: centreList } = useListCentresQuery(undefined, { refetchOnMountOrArgChange: 60 });
  const [sortKey, setSortKey] = useState<EmployeeSortKey>('lowest');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const date = route.params?.date;
  const isTab = route.name === 'Team';

  const { query, isSubscribed, pagingProps } = useEmployeePages({
    centreId,
    date,
    search,
    ...employeeSorts[sortKey],
  });
  const refreshProps = useRefresh(query);
  useRefetchAtMidnight(query, datesKey, isSubscribed);
  const data = getQueryData(query);
  const employees = getPageItems(data);

  // A saved list that was loaded as "today" can be from an earlier date.
  const shownDate = date ?? employees[0]?.date ?? today;
  const isToday = date === undefined ? shownDate >= earliestToday : date === today;
  const count = data?.pages[0]?.workingCount;

  function getSubtitle() {
    if (count === undefined) return formatDate(shownDate);
    return isToday
      ? t('team.workingToday', { count })
      : t('team.workedOn', { count, date: formatDate(shownDate, 'short') });
  }

  const openEmployee = useCallback(
    ({ id, displayName }: EmployeeProgress) =>
      navigation.navigate('EmployeeDetail', { userId: id, displayName, date }),
    [navigation, date],
  );

  return (
    <Screen
      title={t('team.title')}
      subtitle={getSubtitle()}
      leading={isTab ? undefined : 'back'}
      action={isTab && <AlertsBell />}
      headerContent={
        <Row gap="sm">
          <CentreFilter fill />
          <EmployeeSortSelect value={sortKey} onChange={setSortKey} />
        </Row>
      }
      banner={<SyncBanner query={query} />}
    >
      <List
        // A new filter or order starts at the top.
        key={`${centreId} ${sortKey}`}
        variant="grouped"
        data={employees}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EmployeeRow
            employee={item}
            threshold={centreList?.items.find(({ id }) => id === item.centreId)?.onTrackThreshold}
            isToday={isToday}
            onPress={openEmployee}
          />
        )}
        header={
          <TeamFilters
            search={searchText}
            onSearchChange={setSearchText}
            date={date}
            today={today}
            onDateChange={(chosenDate) => navigation.setParams({ date: chosenDate })}
          />
        }
        empty={
          <QueryFallback query={query}>
            <EmptyState
              icon={search ? 'search-line' : 'team-line'}
              title={t(search ? 'team.noMatchTitle' : 'team.emptyTitle')}
              body={t(search ? 'team.noMatchBody' : 'team.emptyBody')}
            />
          </QueryFallback>
        }
        {...pagingProps}
        {...refreshProps}
      />
    </Screen>
  );
}
