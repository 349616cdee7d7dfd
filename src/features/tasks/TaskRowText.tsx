import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getErrorMessage, type DailyTask } from '@/api';
import { SyncStatusLabel } from '@/components/ui/SyncStatusLabel';
import { Text } from '@/components/ui/Text';
import type { SyncState } from '@/features/outbox';
import { formatTime } from '@/i18n/format';
import { typography } from '@/theme';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

import { getOwnStatusText } from './taskText';

interface TaskRowTextProps {
  task: DailyTask;
  syncState: SyncState;
}

/** The title and one status line. The line is reserved when empty, so a tick moves no row. */
export function TaskRowText({ task, syncState }: TaskRowTextProps) {
  const { fontScale } = useWindowDimensions();
  const hasStatus = syncState.status !== 'synced' || getOwnStatusText(task) !== '';
  const centringOffset = hasStatus ? 0 : (typography.caption.lineHeight * fontScale) / 2;

  return (
    <View style={{ transform: [{ translateY: centringOffset }] }}>
      <Text variant="bodyMedium" color={task.status === 'done' ? 'muted' : 'default'}>
        {task.title}
      </Text>
      {hasStatus ? (
        <StatusLine task={task} syncState={syncState} />
      ) : (
        <Text aria-hidden variant="caption" style={styles.reservedLine}>
          {'\u00A0'}
        </Text>
      )}
    </View>
  );
}

function StatusLine({ task, syncState }: TaskRowTextProps) {
  const isWindowNarrow = useIsWindowNarrow();
  switch (syncState.status) {
    case 'failed':
      return (
        <Text variant="caption" color="danger" numberOfLines={1}>
          {getErrorMessage(syncState.error)}
        </Text>
      );
    case 'synced':
      return (
        <Text variant="caption" color={task.completedAt ? 'muted' : 'primary'}>
          {getOwnStatusText(task)}
        </Text>
      );
    default: {
      const time = task.completedAt && !isWindowNarrow ? formatTime(task.completedAt) : undefined;
      return <SyncStatusLabel status={syncState.status} prefix={time} />;
    }
  }
}

const styles = StyleSheet.create({ reservedLine: { opacity: 0 } });
