import { useTranslation } from 'react-i18next';

import type { DailyTask } from '@/api';
import { AreaPill } from '@/components/ui/AreaPill';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PhotoLink } from '@/features/photos';

import { TaskStatusCard } from './TaskStatusCard';
import { getPhotoCaption } from './taskText';

interface TaskDetailsProps {
  task: DailyTask;
  isOwn: boolean;
  nowMs: number;
}

export function TaskDetails({ task, isOwn, nowMs }: TaskDetailsProps) {
  const { t } = useTranslation('tasks');
  return (
    <>
      <Row gap="sm" wrap>
        <AreaPill area={task.area} />
        {task.photoRequired && <Pill icon="camera-line" label={t('photoRequired')} />}
      </Row>
      <Text role="heading" variant="title">
        {task.title}
      </Text>
      {task.photoKey && (
        <PhotoLink
          photoKey={task.photoKey}
          isRemoved={task.photoRemoved}
          title={task.title}
          caption={getPhotoCaption(task)}
        />
      )}
      <TaskStatusCard task={task} isOwn={isOwn} nowMs={nowMs} />
      {task.instructions !== '' && (
        <Card>
          <Stack gap="xs">
            <Text role="heading" variant="bodyStrong">
              {t('detail.instructions')}
            </Text>
            <Text color="muted" selectable>
              {task.instructions}
            </Text>
          </Stack>
        </Card>
      )}
    </>
  );
}
