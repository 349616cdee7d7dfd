import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, type LoginInput } from '@/api';
import { FormError } from '@/components/form/FormError';
import { FormTextField } from '@/components/form/FormTextField';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { selectOrganisationCode, selectRecentEmails } from '@/features/preferences';
import { selectSignOutReason, signIn, signOutReasonDismissed } from '@/features/session';
import { useAppDispatch, useAppSelector } from '@/store';

import { getEmailProps, getOrganisationCodeProps, type Login } from './loginFieldProps';
import { RecentEmails } from './RecentEmails';
import { TestLoginButtons } from './TestLoginButtons';

export function SignInForm({ onForgotPassword }: { onForgotPassword: (login: Login) => void }) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const organisationCode = useAppSelector(selectOrganisationCode);
  const [lastEmail = ''] = useAppSelector(selectRecentEmails);
  const signOutReason = useAppSelector(selectSignOutReason);
  const isSessionExpired = signOutReason === 'unauthenticated';
  const form = useForm<LoginInput>({
    defaultValues: { organisationCode, email: isSessionExpired ? lastEmail : '', password: '' },
  });
  const { control, getValues, setFocus, setValue } = form;
  const email = useWatch({ control, name: 'email' });

  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    dispatch(signOutReasonDismissed());
    const { error } = await dispatch(signIn(values));
    return error ? getErrorMessage(error) : null;
  });

  function selectEmail(recentEmail: string) {
    setValue('email', recentEmail, { shouldValidate: true });
    setFocus('password');
  }

  function submitLogin(login: LoginInput) {
    setValue('organisationCode', login.organisationCode);
    setValue('email', login.email);
    setValue('password', login.password);
    submit();
  }

  function openForgotPassword() {
    const values = getValues();
    onForgotPassword({ organisationCode: values.organisationCode, email: values.email });
  }

  return (
    <Stack gap="lg">
      {signOutReason && (
        <Banner
          tone={isSessionExpired ? 'warning' : 'danger'}
          icon={isSessionExpired ? 'time-line' : 'forbid-line'}
          text={getErrorMessage({ code: signOutReason })}
        />
      )}
      <FormTextField
        control={control}
        name="organisationCode"
        {...getOrganisationCodeProps(t)}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        {...getEmailProps(t)}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      {email === '' && <RecentEmails onSelect={selectEmail} />}
      <Stack gap="xs">
        <FormTextField
          control={control}
          name="password"
          label={t('signIn.password')}
          validate={(password) => (password === '' ? t('signIn.passwordRequired') : undefined)}
          password
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <FormError message={errorMessage} />
        <Row justify="flex-end">
          <Button variant="text" compact label={t('signIn.forgot')} onPress={openForgotPassword} />
        </Row>
        <Button label={t('signIn.submit')} loading={isSubmitting} onPress={submit} />
      </Stack>
      <TestLoginButtons disabled={isSubmitting} onSelect={submitLogin} />
    </Stack>
  );
}
