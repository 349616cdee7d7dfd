import { useState } from 'react';
import { Controller, useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useListTaskSetsQuery } from '@/api';
import { OptionSheet } from '@/components/form/OptionSheet';
import { SelectField } from '@/components/form/SelectField';
import { WeekdayPicker } from '@/components/form/WeekdayPicker';
import { getQueryData } from '@/features/connection';

import type { InviteValues } from './userValues';

/** The task sets and working days of an invited staff member. */
export function ChecklistFields() {
  const { t } = useTranslation(['admin', 'common']);
  const { control } = useFormContext<InviteValues>();
  const { field, fieldState } = useController({ control, name: 'taskSetIds' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const query = useListTaskSetsQuery();
  const taskSets = getQueryData(query)?.items;
  const options = (taskSets ?? []).map(({ id, name, taskCount }) => ({
    value: id,
    label: name,
    subtitle: t('user.taskCount', { count: taskCount }),
  }));
  const chosenOptions = options.filter(({ value }) => field.value.includes(value));
  const chosenIds = chosenOptions.map(({ value }) => value);

  function getEmptyText(): string {
    if (taskSets) return t('user.noTaskSets');
    return query.error ? getErrorMessage(query.error) : t('common:loading');
  }

  function openSheet() {
    if (query.isError) void query.refetch();
    setIsSheetVisible(true);
  }

  return (
    <>
      <SelectField
        label={t('user.taskSets')}
        optional
        error={fieldState.error?.message}
        text={
          chosenOptions.length > 1
            ? t('common:form.selectedCount', { count: chosenOptions.length })
            : chosenOptions[0]?.label
        }
        placeholder={t('common:form.choose')}
        onPress={openSheet}
      />
      {field.value.length > 0 && (
        <Controller
          control={control}
          name="weekdays"
          rules={{ validate: (weekdays) => weekdays.length > 0 || t('user.weekdaysRequired') }}
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <WeekdayPicker
              label={t('user.weekdays')}
              error={error?.message}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
      <OptionSheet
        multiple
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('user.taskSets')}
        options={options}
        emptyText={getEmptyText()}
        value={chosenIds}
        onChange={field.onChange}
      />
    </>
  );
}
