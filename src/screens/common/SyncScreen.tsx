import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Stack } from '@/components/ui/Stack';
import {
  backoffSkipped,
  selectFailedItems,
  selectWaitingItems,
  type OutboxItem,
} from '@/features/outbox';
import { DiscardItemSheet } from '@/features/outbox/DiscardItemSheet';
import { FailedItemCard } from '@/features/outbox/FailedItemCard';
import { NextTryText } from '@/features/outbox/NextTryText';
import { selectSendableItems } from '@/features/outbox/outboxSelectors';
import { WaitingItemRow } from '@/features/outbox/WaitingItemRow';
import { selectStorageFailure, useAppDispatch, useAppSelector } from '@/store';

export function SyncScreen() {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const failedItems = useAppSelector(selectFailedItems);
  const waitingItems = useAppSelector(selectWaitingItems);
  const canSend = useAppSelector((state) => selectSendableItems(state).length > 0);
  const storageFailure = useAppSelector(selectStorageFailure);
  // The item outlives `isVisible`, so that the sheet keeps its text while it closes.
  const [discardRequest, setDiscardRequest] = useState<{ item: OutboxItem; isVisible: boolean }>();

  const hasFailedItems = failedItems.length > 0;
  const hasWaitingItems = waitingItems.length > 0;
  const isAllSent = !hasFailedItems && !hasWaitingItems && storageFailure !== 'read';

  const header = (
    <Stack>
      {hasFailedItems && <SectionHeading title={t('failedHeading')} />}
      {failedItems.map((failedItem) => (
        <FailedItemCard
          key={failedItem.id}
          item={failedItem}
          onDiscard={(item) => setDiscardRequest({ item, isVisible: true })}
        />
      ))}
      {hasWaitingItems && <SectionHeading title={t('waitingHeading')} />}
    </Stack>
  );

  return (
    <Screen
      title={t('title')}
      leading="back"
      banner={
        storageFailure && (
          <Banner tone="danger" icon="alert-line" text={t(`storage.${storageFailure}`)} />
        )
      }
      footer={
        canSend && (
          <Button
            label={t('sendNow')}
            icon="refresh-line"
            onPress={() => dispatch(backoffSkipped())}
          />
        )
      }
    >
      <List
        variant="grouped"
        data={waitingItems}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <WaitingItemRow item={item} />}
        header={isAllSent ? undefined : header}
        footer={hasWaitingItems ? <NextTryText /> : undefined}
        empty={
          isAllSent ? (
            <EmptyState icon="check-double-line" title={t('empty.title')} body={t('empty.body')} />
          ) : undefined
        }
      />
      {discardRequest && (
        <DiscardItemSheet
          item={discardRequest.item}
          visible={discardRequest.isVisible}
          onClose={() => setDiscardRequest({ ...discardRequest, isVisible: false })}
        />
      )}
    </Screen>
  );
}
