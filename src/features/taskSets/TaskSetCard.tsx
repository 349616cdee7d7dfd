import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TaskSetSummary } from '@/api';
import { AreaPill } from '@/components/ui/AreaPill';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toCentreDate } from '@/features/centres';
import { formatDate, formatWeekdays } from '@/i18n/format';
import { spacing } from '@/theme';

interface TaskSetCardProps {
  taskSet: TaskSetSummary;
  onAssign: () => void;
}

export function TaskSetCard({ taskSet, onAssign }: TaskSetCardProps) {
  const { t } = useTranslation('taskSets');
  const navigation = useNavigation();
  const { id: taskSetId, name, wholeCentreCount, personCount } = taskSet;

  // A set belongs to no centre, so its date is the phone's.
  const updatedAt = new Date(taskSet.updatedAt);
  const updatedDate = toCentreDate(updatedAt.getTime(), -updatedAt.getTimezoneOffset());
  const caption = [
    t('taskCount', { count: taskSet.taskCount }),
    t('list.updated', { date: formatDate(updatedDate, 'short') }),
  ].join(' · ');

  const assignees = [
    wholeCentreCount > 0 && t('centreCount', { count: wholeCentreCount }),
    personCount > 0 && t('personCount', { count: personCount }),
  ].filter(Boolean);
  const assignmentText =
    assignees.length > 0
      ? `${assignees.join(', ')} · ${formatWeekdays(taskSet.weekdays)}`
      : t(taskSet.canEdit ? 'list.notAssigned' : 'list.assignedElsewhere');

  return (
    <Card>
      <Pressable
        label={`${name}, ${caption}`}
        style={styles.summary}
        onPress={() => navigation.navigate('TaskSetEditor', { taskSetId })}
      >
        <Row>
          <Stack fill gap="none">
            <Text variant="heading">{name}</Text>
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          </Stack>
          <Icon name="arrow-right-s-line" color="muted" />
        </Row>
        <Row gap="sm" wrap>
          {taskSet.areaCounts.map(({ area, taskCount }) => (
            <AreaPill key={area} area={area} count={taskCount} />
          ))}
        </Row>
      </Pressable>
      <Row wrap justify="flex-end">
        <Pressable
          label={`${t('list.assignmentsOf', { name })}, ${assignmentText}`}
          style={styles.assignments}
          onPress={() => navigation.navigate('TaskSetAssignments', { taskSetId })}
        >
          <Text color={assignees.length > 0 ? 'primary' : 'muted'}>{assignmentText}</Text>
        </Pressable>
        <Button
          compact
          variant="tonal"
          label={t('assign.action')}
          accessibilityLabel={t('assign.title', { name })}
          onPress={onAssign}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  assignments: { flexGrow: 1, flexBasis: 120, justifyContent: 'center' },
});
