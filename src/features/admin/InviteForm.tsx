import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createClientId, type IssuedPassword } from '@/api';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { FormBody } from '@/components/layout/FormBody';
import { Screen } from '@/components/layout/Screen';
import { useCentres } from '@/features/centres';
import { isoWeekdays } from '@/i18n/format';
import { useAppDispatch } from '@/store';

import { ChecklistFields } from './ChecklistFields';
import { inviteUser } from './passwordRequests';
import { useRecordForm } from './useRecordForm';
import { UserFields } from './UserFields';
import { applyUserFormError, type InviteValues, toUserFields } from './userValues';

interface InviteFormProps {
  /** The previous invite of a series. All but its name and email carry over. */
  previousValues?: InviteValues;
  onInvited: (issuedPassword: IssuedPassword, values: InviteValues) => void;
}

export function InviteForm({ previousValues, onInvited }: InviteFormProps) {
  const { t } = useTranslation('admin');
  const dispatch = useAppDispatch();
  const centres = useCentres();
  const [clientId] = useState(createClientId);
  const { form, isDirty } = useRecordForm<InviteValues>({
    role: 'staff',
    centreIds: centres.length === 1 ? centres.map(({ id }) => id) : [],
    taskSetIds: [],
    weekdays: [...isoWeekdays],
    ...previousValues,
    displayName: '',
    email: '',
  });
  const { discardSheet } = useDiscardGuard(isDirty);
  const role = useWatch({ control: form.control, name: 'role' });

  const submission = useFormSubmit(form, async (values) => {
    const { taskSetIds, weekdays } = values;
    const hasChecklist = values.role === 'staff' && taskSetIds.length > 0;
    const { data, error } = await dispatch(
      inviteUser({
        clientId,
        ...toUserFields(values),
        ...(hasChecklist && { taskSetIds, weekdays }),
      }),
    );
    if (!data) return applyUserFormError(form, error);
    onInvited(data, values);
    return null;
  });

  return (
    <Screen
      title={t('people.invite')}
      leading="close"
      footer={<SubmitButton label={t('user.submitInvite')} submission={submission} />}
    >
      <FormBody>
        <FormProvider {...form}>
          <UserFields centres={centres} />
          {role === 'staff' && <ChecklistFields />}
        </FormProvider>
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
