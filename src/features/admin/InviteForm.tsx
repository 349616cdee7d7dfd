import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { IssuedPassword } from '@/api';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { FormBody } from '@/components/layout/FormBody';
import { Screen } from '@/components/layout/Screen';
import { useCentres } from '@/features/centres';
import { isoWeekdays } from '@/i18n/format';

import { ChecklistFields } from './ChecklistFields';
import { useInvite } from './useInvite';
import { useRecordForm } from './useRecordForm';
import { UserFields } from './UserFields';
import { applyUserFormError, type InviteValues } from './userValues';

export interface Invite {
  issuedPassword: IssuedPassword;
  values: InviteValues;
  /** Whether the person may have the task sets of an earlier attempt. */
  isChecklistUncertain: boolean;
}

interface InviteFormProps {
  /** The previous invite of a series. All but its name and email carry over. */
  previousValues?: InviteValues;
  onInvited: (invite: Invite) => void;
}

export function InviteForm({ previousValues, onInvited }: InviteFormProps) {
  const { t } = useTranslation('admin');

  const centres = useCentres();
  const invitePerson = useInvite();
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
    const { data, error, isChecklistUncertain } = await invitePerson(values);
    if (!data) return applyUserFormError(form, error);
    onInvited({ issuedPassword: data, values, isChecklistUncertain });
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
