import { useTranslation } from 'react-i18next';

import type { AreaProgress } from '@/api';
import { AreaTile } from '@/components/ui/AreaTile';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';

import { BarRow } from './BarRow';
import { ChartHeading } from './ChartHeading';
import { getCompletionTone } from './completionTone';

export function AreaChart({ areas, threshold }: { areas: AreaProgress[]; threshold: number }) {
  const { t } = useTranslation(['progress', 'common']);
  return (
    <Card>
      <ChartHeading title={t('chart.areasTitle')} threshold={null} />
      {areas.map(({ area, doneCount, totalCount, completionPercent }) => (
        <Row key={area}>
          <AreaTile area={area} />
          <Stack fill>
            <BarRow
              name={t(`common:areas.${area}`)}
              status={t('fraction', { part: doneCount, whole: totalCount })}
              percent={completionPercent}
              tone={getCompletionTone(completionPercent ?? 0, threshold)}
            />
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
