import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  applyFormError,
  getErrorCode,
  getErrorMessage,
  useConfirmPasswordResetMutation,
} from '@/api';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { FormBody } from '@/components/layout/FormBody';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/components/ui/showToast';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { signIn } from '@/features/session';
import { normaliseDigits } from '@/i18n/normaliseDigits';
import { useAppDispatch } from '@/store';

import type { Login } from './loginFieldProps';
import { emptyNewPassword, NewPasswordFields } from './NewPasswordFields';
import { NoInboxCard } from './NoInboxCard';
import { ResendCodeButton } from './ResendCodeButton';

const codeLength = 6;

/** Drops the spaces, hyphens and other text that are typed or pasted with a code. */
const parseCode = (text: string) => normaliseDigits(text).replace(/\D/g, '');

interface ConfirmResetFormProps {
  login: Login;
  onChangeLogin: () => void;
}

export function ConfirmResetForm({ login, onChangeLogin }: ConfirmResetFormProps) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [confirmReset] = useConfirmPasswordResetMutation();
  const form = useForm({ defaultValues: { code: '', ...emptyNewPassword } });
  const { discardSheet, allowLeave } = useDiscardGuard(form.formState.isDirty);

  /** The code is used up by now, so a failure leads back to Sign in. */
  async function signInWith(password: string) {
    allowLeave();
    const { error } = await dispatch(signIn({ ...login, password }));
    showToast('success', t(error ? 'reset.doneSignIn' : 'changePassword.done'));
    if (error && navigation.isFocused()) navigation.goBack();
  }

  const submission = useFormSubmit(form, async ({ code, newPassword }) => {
    const { error } = await confirmReset({
      passwordResetConfirmationInput: { ...login, code: parseCode(code), newPassword },
    });
    if (getErrorCode(error) === 'invalid_reset_code') {
      form.setError('code', { message: getErrorMessage(error) }, { shouldFocus: true });
      return null;
    }
    if (error) return applyFormError(form, error);
    await signInWith(newPassword);
    return null;
  });

  return (
    <Screen
      title={t('reset.title')}
      leading="back"
      footer={<SubmitButton label={t('reset.submit')} submission={submission} />}
    >
      <FormBody>
        <Text color="muted">{t('reset.confirmBody', { email: login.email, codeLength })}</Text>
        <Stack gap="none">
          <FormTextField
            control={form.control}
            name="code"
            label={t('reset.code')}
            validate={(text) =>
              parseCode(text).length === codeLength
                ? undefined
                : t('reset.codeRequired', { codeLength })
            }
            inputMode="numeric"
            autoComplete="one-time-code"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <Row justify="space-between" gap="none" wrap>
            <ResendCodeButton login={login} />
            <Button variant="text" compact label={t('reset.changeEmail')} onPress={onChangeLogin} />
          </Row>
        </Stack>
        <FormProvider {...form}>
          <NewPasswordFields onSubmit={submission.submit} />
        </FormProvider>
        <NoInboxCard />
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
