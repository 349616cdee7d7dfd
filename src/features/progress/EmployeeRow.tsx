import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EmployeeProgress } from '@/api';
import { Avatar } from '@/components/ui/Avatar';
import { Pill } from '@/components/ui/Pill';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatUserName } from '@/i18n/formatUserName';
import { spacing } from '@/theme';

import { getCompletionTone } from './completionTone';

interface EmployeeRowProps {
  employee: EmployeeProgress;
  /** The threshold of the employee's centre. */
  threshold: number | undefined;
  isToday: boolean;
  onPress: (employee: EmployeeProgress) => void;
}

export const EmployeeRow = memo(function EmployeeRow({
  employee,
  threshold,
  isToday,
  onPress,
}: EmployeeRowProps) {
  const { t } = useTranslation('progress');
  const { centreName, completionPercent: percent, absenceKind } = employee;
  const displayName = formatUserName(employee.displayName);
  const tone = getCompletionTone(percent ?? 0, threshold);
  const absence = absenceKind && t(`absence.${absenceKind}`);
  const percentText = percent !== null && `${percent}%`;
  const details =
    percent === null
      ? [centreName, !absence && t(isToday ? 'noTasksToday' : 'noTasks')]
      : [
          centreName,
          t('team.doneCount', { count: employee.doneCount }),
          t('team.pendingCount', { count: employee.pendingCount }),
        ];

  return (
    <Pressable
      label={[displayName, absence, percentText, ...details].filter(Boolean).join(', ')}
      onPress={() => onPress(employee)}
      style={styles.row}
    >
      <Avatar name={displayName} />
      <Stack gap="none" fill>
        <Row gap="sm">
          <Text variant="bodyMedium" style={styles.name}>
            {displayName}
          </Text>
          {absence ? <Pill label={absence} tone="neutral" /> : null}
          {percentText ? (
            <Text variant="bodyStrong" color={tone} style={styles.percent}>
              {percentText}
            </Text>
          ) : null}
        </Row>
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {percent !== null && (
          <View style={styles.bar}>
            <ProgressBar percent={percent} tone={tone} />
          </View>
        )}
      </Stack>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flex: 1 },
  percent: { flexShrink: 0 },
  bar: { paddingTop: 6 },
});
