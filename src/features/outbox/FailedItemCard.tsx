import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/features/connection/useNow';
import { usePhotoCapture } from '@/features/photos';
import { formatDateTime } from '@/i18n/format';
import { useAppDispatch } from '@/store';

import { getFailureReason } from './getFailureReason';
import { needsNewPhoto, recordTypesByKind, type OutboxItem } from './outboxItem';
import { OutboxItemTile } from './OutboxItemTile';
import { itemPhotoReplaced, itemRetried } from './outboxSlice';

/** Returns what the user typed besides the title. */
function getDetailTexts(item: OutboxItem): string[] {
  switch (item.kind) {
    case 'issue_create':
    case 'issue_update':
      return [item.payload.note];
    case 'visitor_create':
      return [item.payload.company, item.payload.host, item.payload.purpose];
    case 'service_request_create':
      return [item.payload.requester];
    default:
      return [];
  }
}

interface FailedItemCardProps {
  item: OutboxItem;
  onDiscard(item: OutboxItem): void;
}

export function FailedItemCard({ item, onDiscard }: FailedItemCardProps) {
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const nowMs = useNow();
  const { capturePhoto, busyTargets, captureSheet } = usePhotoCapture();
  const isPhotoFailure = needsNewPhoto(item);
  const isPhotoOptional = recordTypesByKind[item.kind] === 'issue';
  const detailText = getDetailTexts(item).filter(Boolean).join(' · ');
  const getLabels = (action: string) => ({
    label: action,
    accessibilityLabel: t('actionOnItem', { action, title: item.title }),
  });

  return (
    <Card>
      <Row>
        <OutboxItemTile item={item} />
        <Stack gap="none" fill>
          <Text variant="bodyMedium">{item.title}</Text>
          <Text color="danger">{getFailureReason(item)}</Text>
        </Stack>
      </Row>
      {detailText ? <Text selectable>{detailText}</Text> : null}
      <Text variant="caption" color="muted">
        {`${t(`kinds.${item.kind}`)} · ${formatDateTime(item.actionAt, nowMs)}`}
      </Text>
      <Row gap="sm" wrap>
        <Button
          {...getLabels(isPhotoFailure ? t('retakePhoto') : t('common:actions.retry'))}
          variant="tonal"
          compact
          fill
          loading={busyTargets.length > 0}
          onPress={() =>
            isPhotoFailure
              ? void capturePhoto({ kind: 'outboxItem', itemId: item.id })
              : dispatch(itemRetried(item.id))
          }
        />
        {item.kind === 'issue_create' && !isPhotoFailure && (
          <Button
            {...getLabels(t('common:actions.edit'))}
            variant="tonal"
            compact
            fill
            onPress={() => navigation.navigate('RaiseIssue', { failedIssueId: item.id })}
          />
        )}
        <Button
          {...getLabels(t('discard.action'))}
          variant="danger"
          compact
          onPress={() => onDiscard(item)}
        />
      </Row>
      {isPhotoFailure && isPhotoOptional && (
        <Button
          {...getLabels(t('sendWithoutPhoto'))}
          variant="text"
          compact
          onPress={() => dispatch(itemPhotoReplaced({ id: item.id, photo: null }))}
        />
      )}
      {captureSheet}
    </Card>
  );
}
