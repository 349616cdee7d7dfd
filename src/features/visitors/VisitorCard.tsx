import { useTranslation } from 'react-i18next';

import type { Visitor } from '@/api';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RecordSyncLabel } from '@/features/outbox';
import { formatDate, formatTime, getDate } from '@/i18n/format';

interface VisitorCardProps {
  visitor: Visitor;
  /** The current date at the visitor's centre. */
  today: string;
  showsCentre: boolean;
  /** Keeps the button, disabled, after the check-out, so that the card's height is unchanged. */
  isPinned: boolean;
  onCheckOut: () => void;
}

export function VisitorCard({
  visitor,
  today,
  showsCentre,
  isPinned,
  onCheckOut,
}: VisitorCardProps) {
  const { t } = useTranslation('visitors');
  const { id, name, company, purpose, host, centreName, timeOut } = visitor;
  const details = [
    [company, purpose].filter(Boolean).join(' · '),
    host && t('card.host', { host }),
    showsCentre && centreName,
  ].filter(Boolean);

  return (
    <Card testID="visitor-card">
      <Row align={details.length > 0 ? 'flex-start' : 'center'}>
        <Avatar name={name} />
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{name}</Text>
          {details.map((detail, index) => (
            <Text key={index} variant="caption" color="muted">
              {detail}
            </Text>
          ))}
          <RecordSyncLabel recordId={id} />
        </Stack>
      </Row>
      {!timeOut && visitor.date < today && <Text color="warning">{t('card.earlierDay')}</Text>}
      <Row justify="space-between" gap="sm" wrap>
        <TimePill visitor={visitor} today={today} />
        {(!timeOut || isPinned) && (
          <Button
            variant="tonal"
            compact
            label={t('checkOut')}
            accessibilityLabel={t('card.checkOutVisitor', { name })}
            disabled={isPinned}
            onPress={onCheckOut}
          />
        )}
      </Row>
    </Card>
  );
}

function TimePill({ visitor, today }: Pick<VisitorCardProps, 'visitor' | 'today'>) {
  const { t } = useTranslation(['visitors', 'common']);
  const { date, timeIn, timeOut } = visitor;

  /** Adds the date unless it is `impliedDate`. */
  function formatTimestamp(timestamp: string, impliedDate: string): string {
    const time = formatTime(timestamp);
    const day = getDate(timestamp);
    return day === impliedDate ? time : `${formatDate(day, 'short')}, ${time}`;
  }

  if (timeOut) {
    const range = { start: formatTime(timeIn), end: formatTimestamp(timeOut, date) };
    return <Pill icon="time-line" tone="neutral" label={t('common:time.range', range)} />;
  }
  const label = t('card.timeIn', { time: formatTimestamp(timeIn, today) });
  return <Pill icon="time-line" tone={date < today ? 'warning' : 'primary'} label={label} />;
}
