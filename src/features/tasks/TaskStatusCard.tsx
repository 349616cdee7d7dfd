import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, type DailyTask } from '@/api';
import { Banner } from '@/components/ui/Banner';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RecordSyncLabel, useSyncState } from '@/features/outbox';
import { formatDateTime, formatDate } from '@/i18n/format';
import { formatUserName } from '@/i18n/formatUserName';

import { getReviewNotes } from './taskText';

interface TaskStatusCardProps {
  task: DailyTask;
  isOwn: boolean;
  nowMs: number;
}

/** Who completed the task and when, and why a change to it was not accepted. */
export function TaskStatusCard({ task, isOwn, nowMs }: TaskStatusCardProps) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const syncState = useSyncState(task.id);
  const { completedAt } = task;
  const userName = formatUserName(task.userName);
  const details = completedAt
    ? [formatDateTime(completedAt, nowMs)]
    : [userName, formatDate(task.date)];

  return (
    <>
      {syncState.status === 'failed' && (
        <Banner
          tone="danger"
          icon="error-warning-line"
          text={getErrorMessage(syncState.error)}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      <Group>
        <ListRow
          title={completedAt ? t('detail.doneBy', { name: userName }) : t('detail.notDone')}
          leading={
            completedAt ? (
              <IconTile round icon="check-line" />
            ) : (
              <IconTile round icon="time-line" tone="neutral" />
            )
          }
        >
          <RecordSyncLabel
            recordId={task.id}
            prefix={[...details, ...(isOwn ? [] : getReviewNotes(task))].join(' · ')}
          />
        </ListRow>
      </Group>
    </>
  );
}
