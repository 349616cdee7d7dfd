import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { PickerField } from '@/components/form/PickerField';
import { maxLengths } from '@/components/form/rules';
import { FormBody } from '@/components/layout/FormBody';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { CentreField, useCentreFilter } from '@/features/centres';
import { useQueuedForm } from '@/features/drafts/useQueuedForm';
import { enqueueServiceRequest, type ServiceRequestFields } from '@/features/outbox';
import { categories, categoryAppearances } from '@/features/serviceRequests/categories';

const hasInput = ({ requester, description }: ServiceRequestFields) =>
  (requester + description).trim() !== '';

export function AddServiceRequestScreen() {
  const { t } = useTranslation('serviceRequests');
  const { defaultCentre } = useCentreFilter();
  const { form, discardSheet, submitForm } = useQueuedForm<ServiceRequestFields>({
    draftKey: 'addServiceRequest',
    defaultValues: { centreId: defaultCentre?.id ?? '', requester: '', description: '' },
    hasInput,
    enqueue: enqueueServiceRequest,
  });
  const { control, setFocus } = form;
  const category = useController({
    control,
    name: 'category',
    rules: { required: t('form.categoryRequired') },
  });

  return (
    <Screen
      title={t('add')}
      leading="close"
      footer={<Button icon="check-line" label={t('form.submit')} onPress={submitForm} />}
    >
      <FormBody>
        <CentreField control={control} name="centreId" />
        <PickerField
          label={t('form.category')}
          options={categories.map((value) => ({
            value,
            label: t(`categories.${value}`),
            ...categoryAppearances[value],
          }))}
          value={category.field.value}
          onChange={category.field.onChange}
          error={category.fieldState.error?.message}
        />
        <FormTextField
          control={control}
          name="requester"
          label={t('form.requester')}
          placeholder={t('form.requesterPlaceholder')}
          required={t('form.requesterRequired')}
          maxLength={maxLengths.title}
          hideCounter
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('description')}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('form.description')}
          placeholder={t('form.descriptionPlaceholder')}
          required={t('form.descriptionRequired')}
          maxLength={maxLengths.note}
          multiline
        />
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
