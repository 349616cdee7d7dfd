import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderSelect } from '@/components/form/HeaderSelect';
import { OptionSheet } from '@/components/form/OptionSheet';

import { useCentreFilter } from './useCentres';

const allCentresValue = 'all';

/** The header control of the shared centre filter. Renders nothing when there is no choice. */
export function CentreFilter({ fill }: { fill?: boolean }) {
  const { t } = useTranslation(['sync', 'common']);
  const { centres, centre, setCentreId } = useCentreFilter();
  const [isSheetVisible, setSheetVisible] = useState(false);
  if (centres.length < 2) return null;

  const options = [
    { value: allCentresValue, label: t('common:allCentres') },
    ...centres.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <HeaderSelect
        label={t('centre.label')}
        text={centre?.name ?? t('common:allCentres')}
        icon="building-line"
        fill={fill}
        onPress={() => setSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        title={t('centre.label')}
        options={options}
        value={centre?.id ?? allCentresValue}
        onChange={(value) => setCentreId(value === allCentresValue ? undefined : value)}
      />
    </>
  );
}
