import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SyncStatusLabel } from '@/components/ui/SyncStatusLabel';

import { useItemSyncState } from './outboxHooks';
import type { OutboxItem } from './outboxItem';
import { OutboxItemTile } from './OutboxItemTile';

export const WaitingItemRow = memo(function WaitingItemRow({ item }: { item: OutboxItem }) {
  const { t } = useTranslation('sync');
  const { status } = useItemSyncState(item.id);
  return (
    <ListRow title={item.title} leading={<OutboxItemTile item={item} />}>
      <SyncStatusLabel
        status={status === 'pending' ? 'pending' : 'sending'}
        prefix={t(`kinds.${item.kind}`)}
      />
    </ListRow>
  );
});
