import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { maxLengths } from '@/components/form/rules';
import { FormBody } from '@/components/layout/FormBody';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { CentreField, useCentreFilter } from '@/features/centres';
import { useQueuedForm } from '@/features/drafts/useQueuedForm';
import { enqueueVisitor, type VisitorFields } from '@/features/outbox';

const hasInput = ({ name, company, host, purpose }: VisitorFields) =>
  (name + company + host + purpose).trim() !== '';

export function AddVisitorScreen() {
  const { t } = useTranslation('visitors');
  const { defaultCentre } = useCentreFilter();
  const { form, discardSheet, submitForm } = useQueuedForm<VisitorFields>({
    draftKey: 'addVisitor',
    defaultValues: {
      centreId: defaultCentre?.id ?? '',
      name: '',
      company: '',
      host: '',
      purpose: '',
    },
    hasInput,
    enqueue: enqueueVisitor,
  });
  const { control, setFocus } = form;
  // The names are other people's, so the phone must not offer its owner's details.
  const fieldProps = {
    control,
    maxLength: maxLengths.title,
    hideCounter: true,
    autoComplete: 'off',
  } as const;
  const nameProps = {
    ...fieldProps,
    autoCapitalize: 'words',
    autoCorrect: false,
    returnKeyType: 'next',
  } as const;

  return (
    <Screen
      title={t('add')}
      subtitle={t('form.subtitle')}
      leading="close"
      footer={<Button icon="check-line" label={t('form.submit')} onPress={submitForm} />}
    >
      <FormBody>
        <CentreField control={control} name="centreId" />
        <FormTextField
          {...nameProps}
          name="name"
          label={t('form.name')}
          required={t('form.nameRequired')}
          autoFocus
          onSubmitEditing={() => setFocus('company')}
        />
        <FormTextField
          {...nameProps}
          name="company"
          label={t('form.company')}
          optional
          onSubmitEditing={() => setFocus('host')}
        />
        <FormTextField
          {...nameProps}
          name="host"
          label={t('form.host')}
          placeholder={t('form.hostPlaceholder')}
          optional
          onSubmitEditing={() => setFocus('purpose')}
        />
        <FormTextField
          {...fieldProps}
          name="purpose"
          label={t('form.purpose')}
          placeholder={t('form.purposePlaceholder')}
          optional
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
