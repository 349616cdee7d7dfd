import { useTranslation } from 'react-i18next';

import { getErrorMessage, useListCentresQuery } from '@/api';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { EmptyState } from '@/components/ui/EmptyState';
import { CentreForm } from '@/features/admin/CentreForm';
import { getQueryData, QueryFallback } from '@/features/connection';
import type { RootScreenProps } from '@/navigation/routes';

export function CentreFormScreen({ route }: RootScreenProps<'CentreForm'>) {
  const { t } = useTranslation('admin');
  const centreId = route.params?.centreId;
  const query = useListCentresQuery();
  const centre = getQueryData(query)?.items.find(({ id }) => id === centreId);

  if (!centreId || centre) return <CentreForm key={centreId} centre={centre} />;
  return (
    <Screen title={t('centre.editTitle')} leading="close">
      <ScrollBody>
        <QueryFallback query={query}>
          <EmptyState icon="building-line" title={getErrorMessage({ code: 'not_found' })} />
        </QueryFallback>
      </ScrollBody>
    </Screen>
  );
}
