import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyFormError, useRequestPasswordResetMutation } from '@/api';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { FormBody } from '@/components/layout/FormBody';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/ui/Text';

import { getEmailProps, getOrganisationCodeProps, type Login } from './loginFieldProps';
import { NoInboxCard } from './NoInboxCard';

interface RequestResetFormProps {
  login: Login;
  onRequested: (login: Login) => void;
}

export function RequestResetForm({ login, onRequested }: RequestResetFormProps) {
  const { t } = useTranslation('auth');
  const [requestReset] = useRequestPasswordResetMutation();
  const form = useForm({ defaultValues: login });

  const submission = useFormSubmit(form, async ({ organisationCode, email }) => {
    const passwordResetInput = { organisationCode: organisationCode.trim(), email: email.trim() };
    const { error } = await requestReset({ passwordResetInput });
    if (error) return applyFormError(form, error);
    onRequested(passwordResetInput);
    return null;
  });

  return (
    <Screen
      title={t('reset.title')}
      leading="back"
      footer={<SubmitButton label={t('reset.sendCode')} submission={submission} />}
    >
      <FormBody>
        <Text color="muted">{t('reset.requestBody')}</Text>
        <FormTextField
          control={form.control}
          name="organisationCode"
          {...getOrganisationCodeProps(t)}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormTextField
          control={form.control}
          name="email"
          {...getEmailProps(t)}
          returnKeyType="send"
          onSubmitEditing={submission.submit}
        />
        <NoInboxCard />
      </FormBody>
    </Screen>
  );
}
