import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetEmployeeTasksQuery } from '@/api';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupItem } from '@/components/ui/GroupItem';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useCentreFilter } from '@/features/centres';
import { getQueryData, QueryFallback, SyncBanner, useRefresh } from '@/features/connection';
import { DateStepper } from '@/features/progress/DateStepper';
import { EmployeeTaskRow } from '@/features/progress/EmployeeTaskRow';
import { buildTaskSections, type TaskSectionItem } from '@/features/progress/taskSections';
import { useCurrentDates, useRefetchAtMidnight } from '@/features/progress/useCurrentDates';
import { formatUserName } from '@/i18n/formatUserName';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

export function EmployeeDetailScreen({ navigation, route }: RootScreenProps<'EmployeeDetail'>) {
  const { t } = useTranslation('progress');
  const { userId, displayName } = route.params;
  const { centreId } = useCentreFilter();
  const [date, setDate] = useState(route.params.date);
  const query = useGetEmployeeTasksQuery({ id: userId, centreId, date });
  const refreshProps = useRefresh(query);
  const data = getQueryData(query);
  const items = useMemo(() => buildTaskSections(data?.tasks ?? []), [data]);

  // The previous date's result keeps the centre in the header while another date loads.
  const employee = query.data?.employee;
  const { datesKey, today } = useCurrentDates(employee?.centreId ?? centreId);
  useRefetchAtMidnight(query, datesKey);
  const shownDate = date ?? data?.employee.date ?? today;
  const absenceKind = data?.employee.absenceKind;
  const absence = absenceKind && t(`absence.${absenceKind}`);

  function renderItem({ item, index }: { item: TaskSectionItem; index: number }) {
    if (item.type === 'heading') {
      return (
        <SectionHeading
          title={t(`employee.${item.id}`)}
          count={item.taskCount}
          style={[item.taskCount > 0 && styles.heading, index > 0 && styles.laterHeading]}
        />
      );
    }
    return (
      <GroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <EmployeeTaskRow task={item.task} />
      </GroupItem>
    );
  }

  return (
    <Screen
      leading="back"
      title={formatUserName(employee?.displayName ?? displayName)}
      action={
        employee && (
          <IconButton
            variant="header"
            icon="calendar-close-line"
            label={t('employee.markAway')}
            onPress={() =>
              navigation.navigate('Absences', {
                centreId: employee.centreId,
                userId,
                name: employee.displayName,
              })
            }
          />
        )
      }
      ring={{
        percent: data?.employee.completionPercent ?? null,
        isEmpty: Boolean(data) || query.isError,
        content: (
          <>
            <Text color="headerMuted" numberOfLines={1}>
              {[absence, employee?.centreName].filter(Boolean).join(' · ') || ' '}
            </Text>
            <DateStepper
              date={shownDate}
              today={today}
              onChange={(chosenDate) => setDate(chosenDate === today ? undefined : chosenDate)}
            />
          </>
        ),
      }}
      banner={<SyncBanner query={query} />}
    >
      <List
        variant="plain"
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        empty={
          <QueryFallback query={query}>
            <EmptyState
              icon={absence ? 'calendar-close-line' : 'list-check-3'}
              title={absence ?? t(shownDate === today ? 'noTasksToday' : 'noTasks')}
              body={t(absence ? 'employee.absentBody' : 'employee.emptyBody')}
            />
          </QueryFallback>
        }
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.md },
  laterHeading: { paddingTop: spacing.lg },
});
