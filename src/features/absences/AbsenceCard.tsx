import { useTranslation } from 'react-i18next';

import type { Absence, LocalDate } from '@/api';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/features/connection';
import { formatDateTime } from '@/i18n/format';
import { formatUserName } from '@/i18n/formatUserName';

import { countDays, formatAbsenceDates } from './absenceDates';

const periodTones = { past: 'neutral', current: 'warning', upcoming: 'info' } as const;

function getPeriod({ startDate, endDate }: Absence, today: LocalDate) {
  if (endDate < today) return 'past';
  return startDate > today ? 'upcoming' : 'current';
}

interface AbsenceCardProps {
  absence: Absence;
  today: LocalDate;
  onUndo: () => void;
}

export function AbsenceCard({ absence, today, onUndo }: AbsenceCardProps) {
  const { t } = useTranslation(['absences', 'common']);
  const nowMs = useNow();
  const dates = formatAbsenceDates(absence, today);
  const period = getPeriod(absence, today);

  return (
    <Card>
      <Text variant="heading">{dates}</Text>
      <Row gap="sm" wrap>
        <Pill tone={periodTones[period]} label={t(`periods.${period}`)} />
        <Pill tone="neutral" label={t('dayCount', { count: countDays(absence) })} />
      </Row>
      <Row>
        <Stack fill gap="none">
          <Text color="muted">
            {t('markedBy', { name: formatUserName(absence.createdByName) })}
          </Text>
          <Text variant="caption" color="muted">
            {formatDateTime(absence.createdAt, nowMs)}
          </Text>
        </Stack>
        <Button
          compact
          variant="tonal"
          label={t('common:actions.undo')}
          accessibilityLabel={t('undo.label', { dates })}
          onPress={onUndo}
        />
      </Row>
    </Card>
  );
}
