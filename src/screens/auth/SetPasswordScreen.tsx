import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, applyFormError, useChangePasswordMutation } from '@/api';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { FormBody } from '@/components/layout/FormBody';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { emptyNewPassword, NewPasswordFields } from '@/features/auth/NewPasswordFields';
import { signOut, useCurrentUser } from '@/features/session';
import { LanguageButton } from '@/features/settings/LanguageButton';
import { useAppDispatch } from '@/store';

export function SetPasswordScreen() {
  const { t } = useTranslation(['auth', 'settings']);
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({ defaultValues: emptyNewPassword });

  const submission = useFormSubmit(form, async ({ newPassword }) => {
    const { error } = await changePassword({ passwordChangeInput: { newPassword } });
    if (!error) return null;
    // After a lost reply the password is already set, and the refetched user ends this screen.
    dispatch(api.util.invalidateTags(['users']));
    return applyFormError(form, error);
  });

  return (
    <Screen
      title={t('setPassword.title')}
      subtitle={user.email}
      footer={<SubmitButton label={t('setPassword.submit')} submission={submission} />}
    >
      <FormBody>
        <Text color="muted">{t('setPassword.body')}</Text>
        <FormProvider {...form}>
          <NewPasswordFields onSubmit={submission.submit} />
        </FormProvider>
        <Row justify="space-between" wrap>
          <Button
            variant="text"
            compact
            icon="logout-box-r-line"
            label={t('settings:signOut.action')}
            onPress={() => dispatch(signOut())}
          />
          <LanguageButton />
        </Row>
      </FormBody>
    </Screen>
  );
}
