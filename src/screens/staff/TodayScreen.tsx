import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DailyTask } from '@/api';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Pill } from '@/components/ui/Pill';
import { AlertsBell } from '@/features/alerts/AlertsBell';
import { toCentreDate, useCentres } from '@/features/centres';
import { QueryFallback, useRefresh } from '@/features/connection';
import { useCurrentUser } from '@/features/session';
import {
  ChecklistList,
  ChecklistScreenFrame,
  NoTasksState,
  TodayDock,
  useChecklist,
} from '@/features/tasks';
import { formatDate } from '@/i18n/format';
import { sizes, spacing } from '@/theme';

const noTasks: DailyTask[] = [];

export function TodayScreen() {
  const { t } = useTranslation('tasks');
  const user = useCurrentUser();
  const [centre] = useCentres();
  const { query, checklist, today, nextWorkingDay, nowMs } = useChecklist();
  const refreshProps = useRefresh(query);
  // Room for the dock with its banner. It never shrinks, which would move rows at the list's end.
  const [dockHeight, setDockHeight] = useState(sizes.control + spacing.lg + sizes.target);

  const tasks = today?.tasks ?? noTasks;
  // A saved checklist whose days have all ended says nothing about today.
  const isTodayKnown = today !== undefined || nextWorkingDay !== undefined;
  const date = today?.date ?? toCentreDate(nowMs, centre?.utcOffsetMinutes ?? 0);
  const [firstName] = user.displayName.split(/\s+/);
  const dockSpacer = <View style={{ height: dockHeight - sizes.control }} />;

  return (
    <ChecklistScreenFrame
      fetchedTasks={tasks}
      title={t('greeting', { name: firstName })}
      subtitle={[formatDate(date), today?.centreName ?? centre?.name].filter(Boolean).join(' · ')}
      action={<AlertsBell />}
      ring={!isTodayKnown && !query.error ? { percent: null } : undefined}
      headerContent={
        isTodayKnown &&
        tasks.length === 0 && <Pill icon="calendar-line" label={t('noTasksToday')} />
      }
      floatingButton={
        <TodayDock
          query={isTodayKnown ? query : undefined}
          onHeightChange={(height) => height > dockHeight && setDockHeight(height)}
        />
      }
    >
      {tasks.length > 0 ? (
        <ChecklistList key={date} fetchedTasks={tasks} footer={dockSpacer} {...refreshProps} />
      ) : (
        <ScrollBody {...refreshProps}>
          {checklist && isTodayKnown ? (
            <NoTasksState
              hasAssignments={checklist.hasAssignments}
              today={today}
              nextWorkingDay={nextWorkingDay}
            />
          ) : (
            <QueryFallback query={{ ...query, currentData: undefined }} />
          )}
          {dockSpacer}
        </ScrollBody>
      )}
    </ChecklistScreenFrame>
  );
}
