import { useTranslation } from 'react-i18next';

import type { DailyTask } from '@/api';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';

import type { TaskActions } from './useTaskActions';

interface TaskFooterProps {
  task: DailyTask;
  actions: TaskActions;
  isSavingPhoto: boolean;
}

export function TaskFooter({ task, actions, isSavingPhoto }: TaskFooterProps) {
  const { t } = useTranslation(['tasks', 'photos', 'common']);
  const photoProps = {
    icon: 'camera-line',
    variant: 'tonal',
    label: t(task.photoKey ? 'photos:replace' : 'photos:add'),
    loading: isSavingPhoto,
    onPress: () => actions.attachPhoto(task),
  } as const;

  return task.status === 'done' ? (
    <Row gap="sm" wrap>
      <Button fill {...photoProps} />
      <Button
        variant="text"
        icon="arrow-go-back-line"
        label={t('common:actions.undo')}
        disabled={isSavingPhoto}
        onPress={() => actions.undoTask(task)}
      />
    </Row>
  ) : (
    <Row gap="sm">
      <Button
        fill
        icon="check-line"
        label={t('detail.markDone')}
        disabled={isSavingPhoto}
        onPress={() => actions.completeTask(task)}
      />
      <IconButton large {...photoProps} />
    </Row>
  );
}
