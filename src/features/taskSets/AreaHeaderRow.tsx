import { useTranslation } from 'react-i18next';

import type { Area } from '@/api';
import { AreaTile } from '@/components/ui/AreaTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

export function AreaHeaderRow({ area, taskCount }: { area: Area; taskCount: number }) {
  const { t } = useTranslation(['taskSets', 'common']);
  return (
    <ListRow
      title={t(`common:areas.${area}`)}
      titleVariant="heading"
      leading={<AreaTile area={area} />}
      trailing={
        <Text variant="bodyStrong" color="muted" aria-label={t('taskCount', { count: taskCount })}>
          {taskCount}
        </Text>
      }
    />
  );
}
