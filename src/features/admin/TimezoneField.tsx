import { useMemo, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, type TimezoneList } from '@/api';
import { OptionSheet } from '@/components/form/OptionSheet';
import { SelectField } from '@/components/form/SelectField';
import { getQueryData, type QueryResult } from '@/features/connection';

import type { CentreValues } from './centreValues';
import { findTimezone, formatUtcOffset, getTimezoneCity, toTimezoneOption } from './timezones';

interface TimezoneFieldProps {
  control: Control<CentreValues>;
  query: QueryResult<TimezoneList>;
  hint: string;
}

export function TimezoneField({ control, query, hint }: TimezoneFieldProps) {
  const { t } = useTranslation(['admin', 'common']);
  const { field, fieldState } = useController({
    control,
    name: 'timezone',
    rules: { required: t('centre.timezoneRequired') },
  });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const timezones = getQueryData(query)?.items;
  const options = useMemo(() => timezones?.map(toTimezoneOption) ?? [], [timezones]);
  const timezone = findTimezone(timezones ?? [], field.value);
  const city = getTimezoneCity(field.value);

  function openSheet() {
    if (query.error) void query.refetch();
    setIsSheetVisible(true);
  }

  return (
    <>
      <SelectField
        label={t('centre.timezone')}
        hint={hint}
        error={fieldState.error?.message}
        text={timezone ? `${city} (${formatUtcOffset(timezone.utcOffsetMinutes)})` : city}
        placeholder={t('common:form.choose')}
        onPress={openSheet}
      />
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('centre.timezone')}
        options={options}
        emptyText={query.error ? getErrorMessage(query.error) : t('common:loading')}
        value={timezone?.name}
        onChange={field.onChange}
      />
    </>
  );
}
