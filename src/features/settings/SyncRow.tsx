import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { selectFailedItems, selectUnsentCount } from '@/features/outbox';
import { useAppSelector } from '@/store';

export function SyncRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('settings');
  const failedCount = useAppSelector((state) => selectFailedItems(state).length);
  const unsentCount = useAppSelector(selectUnsentCount);

  function getStatus() {
    if (failedCount > 0) {
      return { tone: 'danger', text: t('sync.failed', { count: failedCount }) } as const;
    }
    if (unsentCount > 0) {
      return { tone: 'warning', text: t('sync.waiting', { count: unsentCount }) } as const;
    }
    return { tone: 'primary', text: t('sync.sent') } as const;
  }

  const { tone, text } = getStatus();
  return (
    <ListRow
      title={t('sync.title')}
      subtitle={text}
      leading={<IconTile icon="refresh-line" tone={tone} />}
      chevron
      onPress={onPress}
    />
  );
}
