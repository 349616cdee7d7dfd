import { useNavigation } from '@react-navigation/native';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  applyFormError,
  type Centre,
  createClientId,
  useCreateCentreMutation,
  useListTimezonesQuery,
  useUpdateCentreMutation,
} from '@/api';
import { FormTextField } from '@/components/form/FormTextField';
import { maxLengths } from '@/components/form/rules';
import { SubmitButton } from '@/components/form/SubmitButton';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { FormBody } from '@/components/layout/FormBody';
import { Screen } from '@/components/layout/Screen';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/showToast';
import { getQueryData } from '@/features/connection';

import {
  type CentreFields,
  type CentreValues,
  parseThreshold,
  toCentreFields,
  toCentreValues,
} from './centreValues';
import { getChangedFields } from './getChangedFields';
import { TimezoneField } from './TimezoneField';
import { findTimezone } from './timezones';
import { useRecordForm } from './useRecordForm';

/** Edits `centre`, or creates a centre without it. */
export function CentreForm({ centre }: { centre?: Centre }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const [clientId] = useState(createClientId);
  const [createCentre] = useCreateCentreMutation();
  const [updateCentre] = useUpdateCentreMutation();
  const timezonesQuery = useListTimezonesQuery();
  const [deviceTimezoneName] = useState(() => getCalendars()[0].timeZone);
  const deviceTimezone = findTimezone(
    getQueryData(timezonesQuery)?.items ?? [],
    deviceTimezoneName,
  );
  const savedValues = toCentreValues(centre, deviceTimezone?.name ?? '');
  const { form, isDirty } = useRecordForm(savedValues);
  const { discardSheet, allowLeave } = useDiscardGuard(isDirty);

  function sendChanges(id: string, changes: Partial<CentreFields>) {
    return updateCentre({ id, centreUpdateInput: { clientId: createClientId(), ...changes } });
  }

  async function saveCentre(values: CentreValues) {
    const fields = toCentreFields(values);
    if (centre)
      return sendChanges(centre.id, getChangedFields(toCentreFields(savedValues), fields));

    const { name, timezone, onTrackThreshold } = fields;
    const result = await createCentre({
      centreInput: { clientId, name, timezone, onTrackThreshold },
    });
    if (!result.data) return result;
    // After a lost reply, the server answers with the earlier attempt, which lacks later edits.
    const changes = getChangedFields<CentreFields>(result.data, fields);
    return Object.keys(changes).length > 0 ? sendChanges(result.data.id, changes) : result;
  }

  const submission = useFormSubmit(form, async (values) => {
    const { data, error } = await saveCentre(values);
    if (!data) return applyFormError(form, error);
    showToast('success', centre ? t('saved') : t('centre.added', { name: data.name }));
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
    return null;
  });

  return (
    <Screen
      title={t(centre ? 'centre.editTitle' : 'centres.add')}
      leading="close"
      footer={
        <SubmitButton label={t(centre ? 'saveChanges' : 'centre.submit')} submission={submission} />
      }
    >
      <FormBody>
        <FormTextField
          control={form.control}
          name="name"
          label={t('centre.name')}
          required={t('centre.nameRequired')}
          maxLength={maxLengths.title}
          hideCounter
          autoCapitalize="words"
          returnKeyType="done"
        />
        <TimezoneField
          control={form.control}
          query={timezonesQuery}
          hint={t(centre ? 'centre.timezoneEditHint' : 'centre.timezoneHint')}
        />
        <FormTextField
          control={form.control}
          name="onTrackThreshold"
          label={t('centre.threshold')}
          hint={t('centre.thresholdHint')}
          validate={(text) =>
            parseThreshold(text) === undefined ? t('centre.thresholdInvalid') : undefined
          }
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
        />
        {centre && (
          <Group>
            <Controller
              control={form.control}
              name="active"
              render={({ field: { value, onChange } }) => (
                <SwitchRow
                  title={t('centre.active')}
                  subtitle={t('centres.staffCount', { count: centre.staffCount })}
                  leading={<IconTile icon="building-line" tone={value ? 'primary' : 'neutral'} />}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
            <ListRow
              title={t('centre.closedDates')}
              subtitle={t('centre.closedDatesHint')}
              leading={<IconTile icon="calendar-close-line" tone="orange" />}
              chevron
              onPress={() =>
                navigation.navigate('Absences', { centreId: centre.id, name: centre.name })
              }
            />
          </Group>
        )}
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
