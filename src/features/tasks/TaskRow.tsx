import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { getErrorMessage, type DailyTask } from '@/api';
import { Checkbox } from '@/components/ui/Checkbox';
import { GroupItem } from '@/components/ui/GroupItem';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { showToast } from '@/components/ui/showToast';
import { useRecord, useSyncState } from '@/features/outbox';
import { PhotoLink } from '@/features/photos';
import { sizes, spacing } from '@/theme';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

import { isPhotoOutstanding } from './taskCounts';
import { TaskRowText } from './TaskRowText';
import { getOwnStatusText, getPhotoCaption } from './taskText';
import type { TaskActions } from './useTaskActions';

interface TaskRowProps {
  /** The server's copy. The row applies the queued changes, so a tick re-renders no other row. */
  fetchedTask: DailyTask;
  actions: TaskActions;
  isLast: boolean;
  isSavingPhoto: boolean;
}

export const TaskRow = memo(function TaskRow({
  fetchedTask,
  actions,
  isLast,
  isSavingPhoto,
}: TaskRowProps) {
  const { t } = useTranslation(['tasks', 'common']);
  const navigation = useNavigation();
  const isWindowNarrow = useIsWindowNarrow();
  const task = useRecord(fetchedTask.id, fetchedTask) ?? fetchedTask;
  const syncState = useSyncState(task.id);
  const { id, title, photoKey } = task;
  const isDone = task.status === 'done';

  const completeTask = () => actions.completeTask(task);
  const undoTask = () => actions.undoTask(task);
  const openDetail = () => navigation.navigate('TaskDetail', { taskId: id });
  const undoProps: AccessibilityProps = {
    accessibilityActions: isDone ? [{ name: 'undo', label: t('common:actions.undo') }] : [],
    onAccessibilityAction: ({ nativeEvent }) => nativeEvent.actionName === 'undo' && undoTask(),
  };
  const rowLabel = [
    title,
    getOwnStatusText(task),
    syncState.status !== 'synced' && t(`common:syncStatus.${syncState.status}`),
    syncState.status === 'failed' && getErrorMessage(syncState.error),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <GroupItem isFirst={false} isLast={isLast}>
      {/* The key keeps a recycled row from animating its checkbox. */}
      <View key={id} style={[styles.row, isWindowNarrow && styles.narrowRow]}>
        {/* onLongPress stays set after an undo. Without it, lifting the finger would be a press. */}
        <Checkbox
          label={title}
          checked={isDone}
          disabled={isSavingPhoto}
          onPress={isDone ? () => showToast('info', t('undoHint')) : completeTask}
          onLongPress={isDone ? undoTask : completeTask}
          {...undoProps}
        />
        <Pressable
          label={rowLabel}
          onPress={openDetail}
          onLongPress={isDone ? undoTask : openDetail}
          style={styles.text}
          {...undoProps}
        >
          <TaskRowText task={task} syncState={syncState} />
        </Pressable>
        {photoKey && !isSavingPhoto ? (
          <PhotoLink
            photoKey={photoKey}
            isRemoved={task.photoRemoved}
            title={title}
            caption={getPhotoCaption(task)}
            thumbnailSize={sizes.target}
          />
        ) : (
          <IconButton
            icon="camera-line"
            variant={isPhotoOutstanding(task) ? 'tonal' : 'plain'}
            label={t(isPhotoOutstanding(task) ? 'takeRequiredPhoto' : 'addPhotoTo', { title })}
            loading={isSavingPhoto}
            onPress={() => actions.attachPhoto(task)}
          />
        )}
      </View>
    </GroupItem>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: spacing.md,
  },
  narrowRow: { gap: 6, paddingLeft: 10, paddingRight: spacing.sm },
  text: { flex: 1, justifyContent: 'center', minHeight: sizes.row, paddingVertical: spacing.md },
});
