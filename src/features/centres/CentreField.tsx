import { useEffect, useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/form/OptionSheet';
import { SelectField } from '@/components/form/SelectField';

import { useCentres } from './useCentres';

interface CentreFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The path of a centre id. An empty string means none. */
  name: Path<Values>;
}

/** A required centre. With only one to choose from, it selects that one and renders nothing. */
export function CentreField<Values extends FieldValues>({
  control,
  name,
}: CentreFieldProps<Values>) {
  const { t } = useTranslation('sync');
  const centres = useCentres();
  const [isSheetVisible, setSheetVisible] = useState(false);
  // A restored draft can name a centre that the user no longer has.
  const findCentre = (centreId: string) => centres.find(({ id }) => id === centreId);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (centreId) => Boolean(findCentre(centreId)) || t('centre.placeholder') },
  });
  const { value, onChange } = field;
  const onlyCentreId = centres.length === 1 ? centres[0]?.id : undefined;

  useEffect(() => {
    if (onlyCentreId && value !== onlyCentreId) onChange(onlyCentreId);
  }, [onChange, onlyCentreId, value]);

  if (onlyCentreId) return null;
  return (
    <>
      <SelectField
        label={t('centre.label')}
        text={findCentre(value)?.name}
        placeholder={t('centre.placeholder')}
        icon="building-line"
        error={fieldState.error?.message}
        onPress={() => setSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        title={t('centre.label')}
        options={centres.map((centre) => ({ value: centre.id, label: centre.name }))}
        value={value as string}
        onChange={onChange}
      />
    </>
  );
}
