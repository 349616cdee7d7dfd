import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '@/store';

import { getDependants, type OutboxItem } from './outboxItem';
import { selectOutboxItems } from './outboxSelectors';
import { itemDiscarded } from './outboxSlice';

interface DiscardItemSheetProps {
  item: OutboxItem;
  visible: boolean;
  onClose(): void;
}

export function DiscardItemSheet({ item, visible, onClose }: DiscardItemSheetProps) {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const count = useAppSelector((state) => getDependants(selectOutboxItems(state), item).length);
  const { title } = item;

  function discardItem() {
    dispatch(itemDiscarded(item.id));
    onClose();
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      danger
      icon="delete-bin-line"
      title={t('discard.title')}
      body={
        count > 0 ? t('discard.bodyWithDependants', { title, count }) : t('discard.body', { title })
      }
      confirmLabel={t('discard.action')}
      cancelLabel={t('discard.keep')}
      onConfirm={discardItem}
    />
  );
}
