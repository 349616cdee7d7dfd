import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AreaProgress, CentreProgress } from '@/api';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useCentreFilter } from '@/features/centres';

import { AreaChart } from './AreaChart';

/** What the dashboard adds when one centre is in view. */
export function CentreDetails({
  centre,
  areas,
}: {
  centre: CentreProgress;
  areas: AreaProgress[];
}) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { centres, setCentreId } = useCentreFilter();

  return (
    <>
      {areas.length > 0 && <AreaChart areas={areas} threshold={centre.onTrackThreshold} />}
      <Group>
        <ListRow
          chevron
          title={t('centre.people')}
          leading={<IconTile icon="team-line" />}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Team', params: { date: undefined } })
          }
        />
        <ListRow
          chevron
          title={t(centre.closed ? 'centre.changeClosed' : 'centre.markClosed')}
          leading={<IconTile icon="calendar-close-line" tone="orange" />}
          onPress={() =>
            navigation.navigate('Absences', { centreId: centre.id, name: centre.name })
          }
        />
      </Group>
      {centres.length > 1 && (
        <Button variant="text" label={t('centre.showAll')} onPress={() => setCentreId(undefined)} />
      )}
    </>
  );
}
