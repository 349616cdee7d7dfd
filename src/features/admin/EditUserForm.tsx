import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createClientId, type IssuedPassword, type User, useUpdateUserMutation } from '@/api';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { FormBody } from '@/components/layout/FormBody';
import { Screen } from '@/components/layout/Screen';
import { Banner } from '@/components/ui/Banner';
import { showToast } from '@/components/ui/showToast';
import { useCentres } from '@/features/centres';
import { useCurrentUser } from '@/features/session';
import { useAppDispatch } from '@/store';

import { getChangedFields } from './getChangedFields';
import { IssuedPasswordView } from './IssuedPasswordView';
import { ResetPasswordRow } from './ResetPasswordRow';
import { useRecordForm } from './useRecordForm';
import { UserFields } from './UserFields';
import { applyUserFormError, toUserFields } from './userValues';
import { cacheUser } from './userQueries';

export function EditUserForm({ user }: { user: User }) {
  const { t } = useTranslation('admin');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOwnRecord = useCurrentUser().id === user.id;
  const activeCentres = useCentres();
  const inactiveCentres = user.centres.filter(
    ({ id }) => !activeCentres.some((centre) => centre.id === id),
  );
  const [updateUser] = useUpdateUserMutation();
  const [issuedPassword, setIssuedPassword] = useState<IssuedPassword>();
  const savedFields = toUserFields(user);
  const { form, isDirty } = useRecordForm(savedFields);
  const { discardSheet, allowLeave } = useDiscardGuard(isDirty);

  const submission = useFormSubmit(form, async (values) => {
    const changes = getChangedFields(savedFields, toUserFields(values));
    const { data, error } = await updateUser({
      id: user.id,
      userUpdateInput: { clientId: createClientId(), ...changes },
    });
    if (!data) return applyUserFormError(form, error);
    dispatch(cacheUser(data));
    showToast('success', t('saved'));
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
    return null;
  });

  if (issuedPassword) {
    return (
      <IssuedPasswordView
        title={t('issued.resetTitle')}
        issuedPassword={issuedPassword}
        onDone={() => setIssuedPassword(undefined)}
      >
        {discardSheet}
      </IssuedPasswordView>
    );
  }

  return (
    <Screen
      title={t('user.editTitle')}
      leading="close"
      footer={<SubmitButton label={t('saveChanges')} submission={submission} />}
    >
      <FormBody>
        {!user.active && <Banner icon="forbid-line" text={t('user.accessRemoved')} />}
        <FormProvider {...form}>
          <UserFields centres={[...activeCentres, ...inactiveCentres]} />
        </FormProvider>
        {/* A reset ends the user's sessions, so an admin would never see their own new password. */}
        {user.active && !isOwnRecord && (
          <ResetPasswordRow user={user} onReset={setIssuedPassword} />
        )}
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
