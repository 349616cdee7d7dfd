import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DailyTask } from '@/api';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Pill } from '@/components/ui/Pill';
import { AlertsBell } from '@/features/alerts/AlertsBell';
import { toCentreDate, useCentres } from '@/features/centres';
import { QueryFallback, useRefresh } from '@/features/connection';
import { useCurrentUser } from '@/features/session';
import { ChecklistList, ChecklistScreenFrame, NoTasksState, useChecklist } from '@/features/tasks';
import { formatDate } from '@/i18n/format';

const noTasks: DailyTask[] = [];

export function TodayScreen() {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [centre] = useCentres();
  const { query, checklist, today, nextWorkingDay, nowMs } = useChecklist();
  const refreshProps = useRefresh(query);

  const tasks = today?.tasks ?? noTasks;
  // A saved checklist whose days have all ended says nothing about today.
  const isTodayKnown = today !== undefined || nextWorkingDay !== undefined;
  const todayQuery = isTodayKnown ? query : { ...query, currentData: undefined };
  const date = today?.date ?? toCentreDate(nowMs, centre?.utcOffsetMinutes ?? 0);
  const [firstName] = user.displayName.split(/\s+/);

  return (
    <ChecklistScreenFrame
      fetchedTasks={tasks}
      query={todayQuery}
      title={t('greeting', { name: firstName })}
      subtitle={[formatDate(date), today?.centreName ?? centre?.name].filter(Boolean).join(' · ')}
      action={<AlertsBell />}
      ring={!isTodayKnown && !query.error ? { percent: null } : undefined}
      headerContent={
        isTodayKnown &&
        tasks.length === 0 && <Pill icon="calendar-line" label={t('noTasksToday')} />
      }
      floatingButton={
        <FloatingButton
          icon="flag-line"
          label={t('raiseIssue')}
          onPress={() => navigation.navigate('RaiseIssue')}
        />
      }
    >
      {tasks.length > 0 ? (
        <ChecklistList key={date} fetchedTasks={tasks} {...refreshProps} />
      ) : (
        <ScrollBody {...refreshProps}>
          {checklist && isTodayKnown ? (
            <NoTasksState
              hasAssignments={checklist.hasAssignments}
              today={today}
              nextWorkingDay={nextWorkingDay}
            />
          ) : (
            <QueryFallback query={todayQuery} />
          )}
        </ScrollBody>
      )}
    </ChecklistScreenFrame>
  );
}
