import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RequestStatus, ServiceRequest } from '@/api';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RecordSyncLabel } from '@/features/outbox';
import { formatShortDateTime } from '@/i18n/format';

import { categoryAppearances } from './categories';

interface ServiceRequestSummaryProps {
  request: ServiceRequest;
  nowMs: number;
  showsCentre?: boolean;
  disabled?: boolean;
  onStatusChange: (status: RequestStatus) => void;
}

/** The content of a request's card or sheet. */
export function ServiceRequestSummary({
  request,
  nowMs,
  showsCentre,
  disabled,
  onStatusChange,
}: ServiceRequestSummaryProps) {
  const { t } = useTranslation('serviceRequests');
  const { id, category, description, status, requester, centreName, createdAt, doneAt } = request;
  const isOpen = status === 'open';
  const time = formatShortDateTime(doneAt ?? createdAt, nowMs);
  const action = t(isOpen ? 'markDone' : 'reopen');

  return (
    <>
      <Row align="flex-start">
        <IconTile {...categoryAppearances[category]} />
        <Stack gap="none" fill>
          <Row justify="space-between" gap="sm" wrap>
            <Text variant="bodyStrong">{t(`categories.${category}`)}</Text>
            <Pill
              label={t(`statuses.${status}`)}
              tone={isOpen ? 'warning' : 'success'}
              icon={isOpen ? undefined : 'check-line'}
            />
          </Row>
          <Text>{description}</Text>
        </Stack>
      </Row>
      <Row justify="flex-end" gap="sm" wrap>
        <Stack gap="none" style={styles.details}>
          <Text variant="caption" color="muted">
            {`${requester} · ${isOpen ? time : t('doneAt', { time })}`}
          </Text>
          <RecordSyncLabel recordId={id} prefix={showsCentre ? centreName : undefined} />
        </Stack>
        <Button
          variant={isOpen ? 'tonal' : 'text'}
          compact
          label={action}
          accessibilityLabel={`${action}: ${description}`}
          disabled={disabled}
          onPress={() => onStatusChange(isOpen ? 'done' : 'open')}
        />
      </Row>
    </>
  );
}

// Below this width the button wraps to its own line.
const styles = StyleSheet.create({ details: { flexGrow: 1, flexShrink: 1 } });
