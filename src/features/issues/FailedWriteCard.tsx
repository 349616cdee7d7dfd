import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Issue } from '@/api';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { itemRetried, type OutboxItem } from '@/features/outbox';
import { DiscardItemSheet } from '@/features/outbox/DiscardItemSheet';
import { getFailureReason } from '@/features/outbox/getFailureReason';
import { useAppDispatch } from '@/store';

import { UpdateSheet } from './UpdateSheet';

/** Shows why a new issue or an update failed, with the choice to retry, correct or discard it. */
export function FailedWriteCard({ issue, item }: { issue: Issue; item: OutboxItem }) {
  const { t } = useTranslation(['issues', 'common', 'sync']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'edit' | 'discard' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isUpdate = item.kind === 'issue_update';

  function editItem() {
    if (isUpdate) setOpenSheet('edit');
    else navigation.navigate('RaiseIssue', { failedIssueId: item.id });
  }

  return (
    <Card>
      <Row>
        <IconTile icon="error-warning-line" tone="danger" />
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{t(isUpdate ? 'failed.update' : 'failed.issue')}</Text>
          <Text color="danger">{getFailureReason(item)}</Text>
        </Stack>
      </Row>
      <Row gap="sm" wrap>
        <Button
          label={t('common:actions.retry')}
          variant="tonal"
          compact
          fill
          onPress={() => dispatch(itemRetried(item.id))}
        />
        <Button label={t('common:actions.edit')} variant="tonal" compact fill onPress={editItem} />
        <Button
          label={t('sync:discard.action')}
          variant="danger"
          compact
          fill
          onPress={() => setOpenSheet('discard')}
        />
      </Row>
      {isUpdate && (
        <UpdateSheet
          issue={issue}
          failedItem={item}
          visible={openSheet === 'edit'}
          onClose={closeSheet}
        />
      )}
      <DiscardItemSheet item={item} visible={openSheet === 'discard'} onClose={closeSheet} />
    </Card>
  );
}
