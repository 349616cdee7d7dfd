import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Centre, CentreList as CentrePage } from '@/api';
import { List } from '@/components/layout/List';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { getQueryData, QueryFallback, type QueryResult, useRefresh } from '@/features/connection';

import { getTimezoneCity } from './timezones';

export function CentreList({ query }: { query: QueryResult<CentrePage> }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();

  function describeCentre({ active, staffCount, onTrackThreshold, timezone }: Centre): string {
    const details = active
      ? [t('centres.staffCount', { count: staffCount }), t('centres.target', { onTrackThreshold })]
      : [t('centres.inactive')];
    return [...details, getTimezoneCity(timezone)].join(' · ');
  }

  return (
    <List
      variant="grouped"
      data={getQueryData(query)?.items ?? []}
      keyExtractor={(centre) => centre.id}
      renderItem={({ item: centre }) => (
        <ListRow
          title={centre.name}
          titleColor={centre.active ? 'default' : 'muted'}
          subtitle={describeCentre(centre)}
          leading={<IconTile icon="building-line" tone={centre.active ? 'primary' : 'neutral'} />}
          chevron
          onPress={() => navigation.navigate('CentreForm', { centreId: centre.id })}
        />
      )}
      empty={
        <QueryFallback query={query}>
          <EmptyState
            icon="building-line"
            title={t('centres.emptyTitle')}
            body={t('centres.emptyBody')}
          />
        </QueryFallback>
      }
      {...useRefresh(query)}
    />
  );
}
