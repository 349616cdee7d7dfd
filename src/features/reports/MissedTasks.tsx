import { useTranslation } from 'react-i18next';

import type { MissedTask } from '@/api';
import { AreaTile } from '@/components/ui/AreaTile';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';

export function MissedTasks({ tasks }: { tasks: MissedTask[] }) {
  const { t } = useTranslation('reports');
  return (
    <>
      <SectionHeading title={t('missed.title')} />
      <Group>
        {tasks.length === 0 ? (
          <ListRow
            title={t('missed.none')}
            leading={<IconTile icon="check-double-line" tone="success" />}
          />
        ) : (
          tasks.map(({ templateId, title, area, missedCount, totalCount }) => (
            <ListRow
              key={templateId}
              title={title}
              subtitle={t('missed.times', { missed: missedCount, count: totalCount })}
              leading={<AreaTile area={area} />}
            />
          ))
        )}
      </Group>
      <Text color="muted">{t('missed.note')}</Text>
    </>
  );
}
