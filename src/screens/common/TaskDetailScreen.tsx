import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { IconButton } from '@/components/ui/IconButton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { QueryFallback, SyncBanner, useRefresh } from '@/features/connection';
import { useSyncState } from '@/features/outbox';
import {
  TaskDetails,
  TaskFooter,
  TaskPhotoActions,
  useTask,
  useTaskActions,
} from '@/features/tasks';
import type { RootScreenProps } from '@/navigation/routes';

export function TaskDetailScreen({ navigation, route }: RootScreenProps<'TaskDetail'>) {
  const { taskId } = route.params;
  const { t } = useTranslation('tasks');
  const { task, query, nowMs, isOwn, isEditable } = useTask(taskId);
  const { actions, isSavingPhoto, captureSheet } = useTaskActions();
  const hasFailedChange = useSyncState(taskId).status === 'failed';
  const refreshProps = useRefresh(query);
  const controlProps = task &&
    isEditable && { task, actions, isSavingPhoto: isSavingPhoto(taskId) };

  return (
    <Screen
      title={t('detail.title')}
      leading="back"
      action={
        <IconButton
          variant="header"
          icon="flag-line"
          label={t('raiseIssue')}
          onPress={() => navigation.navigate('RaiseIssue', { area: task?.area })}
        />
      }
      banner={!hasFailedChange && <SyncBanner query={query} />}
      footer={controlProps && <TaskFooter {...controlProps} />}
    >
      <ScrollBody {...refreshProps}>
        {task ? (
          <TaskDetails task={task} isOwn={isOwn} nowMs={nowMs} />
        ) : (
          <QueryFallback query={query} skeleton={<SkeletonList rowCount={3} />} />
        )}
        {controlProps && <TaskPhotoActions {...controlProps} />}
        {isOwn && !isEditable && (
          <Text color="muted" align="center">
            {t('detail.readOnly')}
          </Text>
        )}
      </ScrollBody>
      {captureSheet}
    </Screen>
  );
}
