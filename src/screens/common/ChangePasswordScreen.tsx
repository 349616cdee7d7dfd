import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyFormError, useChangePasswordMutation } from '@/api';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { FormBody } from '@/components/layout/FormBody';
import { Screen } from '@/components/layout/Screen';
import { Banner } from '@/components/ui/Banner';
import { showToast } from '@/components/ui/showToast';
import { emptyNewPassword, NewPasswordFields } from '@/features/auth/NewPasswordFields';
import type { RootScreenProps } from '@/navigation/routes';

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>) {
  const { t } = useTranslation('auth');
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({ defaultValues: { currentPassword: '', ...emptyNewPassword } });
  const { discardSheet, allowLeave } = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmit(form, async ({ currentPassword, newPassword }) => {
    const { error } = await changePassword({
      passwordChangeInput: { currentPassword, newPassword },
    });
    if (error) return applyFormError(form, error);
    showToast('success', t('changePassword.done'));
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
    return null;
  });

  return (
    <Screen
      title={t('changePassword.title')}
      leading="close"
      footer={<SubmitButton label={t('changePassword.submit')} submission={submission} />}
    >
      <FormBody>
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={t('changePassword.current')}
          validate={(text) => (text === '' ? t('changePassword.currentRequired') : undefined)}
          password
          autoComplete="current-password"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormProvider {...form}>
          <NewPasswordFields onSubmit={submission.submit} />
        </FormProvider>
        <Banner tone="info" text={t('changePassword.otherPhones')} />
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
