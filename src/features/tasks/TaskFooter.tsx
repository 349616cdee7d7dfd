import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';

import type { TaskControlProps } from './useTaskActions';

export function TaskFooter({ task, actions, isSavingPhoto }: TaskControlProps) {
  const { t } = useTranslation(['tasks', 'photos', 'common']);
  const hasPhoto = task.photoKey !== null;
  const replaceProps = {
    icon: 'camera-line',
    variant: 'tonal',
    label: t('photos:replace'),
    loading: isSavingPhoto,
    onPress: () => actions.attachPhoto(task),
  } as const;

  // Undo does not fill the footer, so a double tap on "Mark done" is unlikely to land on it.
  return task.status === 'done' ? (
    <Row gap="sm" justify="flex-end" wrap>
      {hasPhoto && <Button fill {...replaceProps} />}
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
      {hasPhoto && <IconButton large {...replaceProps} />}
    </Row>
  );
}
