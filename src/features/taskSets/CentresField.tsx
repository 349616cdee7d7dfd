import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Centre } from '@/api';
import { OptionSheet } from '@/components/form/OptionSheet';
import { SelectField } from '@/components/form/SelectField';

import type { AssignmentValues } from './assignmentValues';

const allCentresValue = 'all';

interface CentresFieldProps {
  control: Control<AssignmentValues>;
  centres: Centre[];
}

export function CentresField({ control, centres }: CentresFieldProps) {
  const { t } = useTranslation(['taskSets', 'common']);
  const [isSheetVisible, setSheetVisible] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'centreIds',
    rules: {
      validate: (centreIds, { target }) =>
        target !== 'centres' || centreIds.length > 0 || t('assign.centresRequired'),
    },
  });
  const selectedCentres = centres.filter(({ id }) => field.value.includes(id));
  const isAllSelected = selectedCentres.length === centres.length;

  function selectValues(values: string[]) {
    const isAllToggled = values.includes(allCentresValue) !== isAllSelected;
    if (isAllToggled) field.onChange(isAllSelected ? [] : centres.map(({ id }) => id));
    else field.onChange(values.filter((value) => value !== allCentresValue));
  }

  return (
    <>
      <SelectField
        label={t('assign.centres')}
        text={
          selectedCentres.length > 1
            ? t('centreCount', { count: selectedCentres.length })
            : selectedCentres[0]?.name
        }
        placeholder={t('assign.chooseCentres')}
        icon="building-line"
        error={fieldState.error?.message}
        onPress={() => setSheetVisible(true)}
      />
      <OptionSheet
        multiple
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        title={t('assign.centres')}
        options={[
          { value: allCentresValue, label: t('common:allCentres') },
          ...centres.map(({ id, name, staffCount }) => ({
            value: id,
            label: name,
            subtitle: t('personCount', { count: staffCount }),
          })),
        ]}
        value={isAllSelected ? [allCentresValue, ...field.value] : field.value}
        onChange={selectValues}
      />
    </>
  );
}
