import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TaskSetSummary, useListTaskSetsQuery } from '@/api';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { AlertsBell } from '@/features/alerts/AlertsBell';
import { getQueryData, QueryFallback, SyncBanner, useRefresh } from '@/features/connection';
import { AssignSheet } from '@/features/taskSets/AssignSheet';
import { TaskSetCard } from '@/features/taskSets/TaskSetCard';
import type { TabScreenProps } from '@/navigation/routes';

export function TaskSetsScreen({ navigation }: TabScreenProps<'TaskSets'>) {
  const { t } = useTranslation('taskSets');
  const query = useListTaskSetsQuery();
  const [assignTarget, setAssignTarget] = useState<TaskSetSummary>();
  const [isAssignVisible, setAssignVisible] = useState(false);

  function openAssignSheet(taskSet: TaskSetSummary) {
    setAssignTarget(taskSet);
    setAssignVisible(true);
  }

  return (
    <Screen
      title={t('list.title')}
      subtitle={t('list.subtitle')}
      action={<AlertsBell />}
      banner={<SyncBanner query={query} />}
      floatingButton={
        <FloatingButton
          icon="add-line"
          label={t('editor.newTitle')}
          onPress={() => navigation.navigate('TaskSetEditor')}
        />
      }
    >
      <List
        data={getQueryData(query)?.items ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TaskSetCard taskSet={item} onAssign={() => openAssignSheet(item)} />
        )}
        empty={
          <QueryFallback query={query}>
            <EmptyState icon="task-line" title={t('list.emptyTitle')} body={t('list.emptyBody')} />
          </QueryFallback>
        }
        {...useRefresh(query)}
      />
      <AssignSheet
        visible={isAssignVisible}
        onClose={() => setAssignVisible(false)}
        taskSet={assignTarget}
      />
    </Screen>
  );
}
