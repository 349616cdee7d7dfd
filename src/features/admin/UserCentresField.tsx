import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CentreSummary } from '@/api';
import { Field } from '@/components/form/Field';
import { OptionSheet } from '@/components/form/OptionSheet';
import { SelectField } from '@/components/form/SelectField';
import { Banner } from '@/components/ui/Banner';
import { describeCentres } from '@/features/settings/describeMembership';

import { getCentreIdsError, type UserValues } from './userValues';

interface UserCentresFieldProps {
  centres: CentreSummary[];
  multiple: boolean;
}

export function UserCentresField({ centres, multiple }: UserCentresFieldProps) {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const { control } = useFormContext<UserValues>();
  const { field, fieldState } = useController({
    control,
    name: 'centreIds',
    rules: { validate: (centreIds, { role }) => getCentreIdsError(centreIds, role) },
  });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(multiple ? 'user.centres' : 'user.centre');
  const error = fieldState.error?.message;

  if (centres.length === 0) {
    return (
      <Field label={label} error={error}>
        <Banner
          tone="info"
          icon="building-line"
          text={t('user.addCentreFirst')}
          onPress={() => navigation.navigate('CentreForm')}
        />
      </Field>
    );
  }

  const chosenCentres = centres.filter(({ id }) => field.value.includes(id));
  const sheetProps = {
    visible: isSheetVisible,
    onClose: () => setIsSheetVisible(false),
    title: label,
    options: centres.map(({ id, name }) => ({ value: id, label: name })),
  };

  return (
    <>
      <SelectField
        label={label}
        error={error}
        text={chosenCentres.length > 0 ? describeCentres(chosenCentres) : undefined}
        placeholder={t('common:form.choose')}
        onPress={() => setIsSheetVisible(true)}
      />
      {multiple ? (
        <OptionSheet {...sheetProps} multiple value={field.value} onChange={field.onChange} />
      ) : (
        <OptionSheet
          {...sheetProps}
          value={field.value.length === 1 ? field.value[0] : null}
          onChange={(centreId) => field.onChange([centreId])}
        />
      )}
    </>
  );
}
