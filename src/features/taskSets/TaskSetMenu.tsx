import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TaskSet, useDeleteTaskSetMutation } from '@/api';
import { ActionSheet, type SheetAction } from '@/components/layout/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/showToast';
import { ConfirmWriteSheet } from '@/features/connection/ConfirmWriteSheet';

interface TaskSetMenuProps {
  taskSet: TaskSet;
  /** Called before the screen closes. */
  onDeleted?: () => void;
}

/** The header button of a saved set, with its actions. */
export function TaskSetMenu({ taskSet, onDeleted }: TaskSetMenuProps) {
  const { t } = useTranslation(['taskSets', 'common']);
  const navigation = useNavigation();
  const [deleteTaskSet] = useDeleteTaskSetMutation();
  const [isMenuVisible, setMenuVisible] = useState(false);
  const [isDeleteVisible, setDeleteVisible] = useState(false);

  function closeDeletedSet() {
    showToast('success', t('delete.done'));
    onDeleted?.();
    navigation.goBack();
  }

  const actions: SheetAction[] = [
    {
      label: t('assignments.title'),
      icon: 'group-line',
      onPress: () => navigation.navigate('TaskSetAssignments', { taskSetId: taskSet.id }),
    },
    {
      label: t('editor.duplicate'),
      icon: 'file-copy-line',
      onPress: () =>
        navigation.dispatch(
          StackActions.push('TaskSetEditor', { duplicatedTaskSetId: taskSet.id }),
        ),
    },
  ];
  const deleteAction: SheetAction = {
    label: t('delete.action'),
    icon: 'delete-bin-line',
    tone: 'danger',
    onPress: () => setDeleteVisible(true),
  };

  return (
    <>
      <IconButton
        icon="more-2-line"
        label={t('common:actions.more')}
        onPress={() => setMenuVisible(true)}
      />
      <ActionSheet
        visible={isMenuVisible}
        onClose={() => setMenuVisible(false)}
        title={taskSet.name}
        actions={taskSet.canEdit ? [...actions, deleteAction] : actions}
      />
      <ConfirmWriteSheet
        visible={isDeleteVisible}
        onClose={() => setDeleteVisible(false)}
        danger
        icon="delete-bin-line"
        title={t('delete.title', { name: taskSet.name })}
        body={t('delete.body')}
        confirmLabel={t('delete.action')}
        write={() => deleteTaskSet({ id: taskSet.id })}
        onSuccess={closeDeletedSet}
      />
    </>
  );
}
