import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Assignment, getPageItems, useEndAssignmentMutation, useGetTaskSetQuery } from '@/api';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { showToast } from '@/components/ui/showToast';
import {
  getQueryData,
  QueryFallback,
  SyncBanner,
  usePaging,
  useRefresh,
} from '@/features/connection';
import { ConfirmWriteSheet } from '@/features/connection/ConfirmWriteSheet';
import { useAssignmentPagesInfiniteQuery } from '@/features/taskSets/assignmentPages';
import { AssignmentRow, getAssigneeName } from '@/features/taskSets/AssignmentRow';
import { AssignSheet } from '@/features/taskSets/AssignSheet';
import type { RootScreenProps } from '@/navigation/routes';

export function TaskSetAssignmentsScreen({ route }: RootScreenProps<'TaskSetAssignments'>) {
  const { t } = useTranslation('taskSets');
  const { taskSetId } = route.params;
  const taskSetQuery = useGetTaskSetQuery({ id: taskSetId });
  const taskSet = getQueryData(taskSetQuery);
  const query = useAssignmentPagesInfiniteQuery({ taskSetId });
  const [endAssignment] = useEndAssignmentMutation();
  const [isAssignVisible, setAssignVisible] = useState(false);
  const [endTarget, setEndTarget] = useState<Assignment>();
  const [isEndVisible, setEndVisible] = useState(false);

  function confirmEnd(assignment: Assignment) {
    setEndTarget(assignment);
    setEndVisible(true);
  }

  return (
    <Screen
      title={t('assignments.title')}
      subtitle={taskSet?.name}
      leading="back"
      banner={<SyncBanner query={query} />}
      floatingButton={
        taskSet && (
          <FloatingButton
            icon="user-add-line"
            label={t('assign.action')}
            onPress={() => setAssignVisible(true)}
          />
        )
      }
    >
      <List
        variant="grouped"
        data={getPageItems(getQueryData(query))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AssignmentRow assignment={item} onEnd={() => confirmEnd(item)} />
        )}
        empty={
          <QueryFallback query={query}>
            <QueryFallback query={taskSetQuery}>
              <EmptyState
                icon="group-line"
                title={t('assignments.emptyTitle')}
                body={t('assignments.emptyBody')}
              />
            </QueryFallback>
          </QueryFallback>
        }
        {...usePaging(query)}
        {...useRefresh(query, taskSetQuery)}
      />
      <AssignSheet
        visible={isAssignVisible}
        onClose={() => setAssignVisible(false)}
        taskSet={taskSet && { ...taskSet, taskCount: taskSet.templates.length }}
      />
      {endTarget && (
        <ConfirmWriteSheet
          visible={isEndVisible}
          onClose={() => setEndVisible(false)}
          danger
          icon="user-unfollow-line"
          title={t('assignments.endTitle')}
          body={t('assignments.endBody', { name: getAssigneeName(endTarget) })}
          confirmLabel={t('assignments.endConfirm')}
          write={() => endAssignment({ id: endTarget.id })}
          onSuccess={() => showToast('success', t('assignments.ended'))}
        />
      )}
    </Screen>
  );
}
