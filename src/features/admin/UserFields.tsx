import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CentreSummary } from '@/api';
import { Field } from '@/components/form/Field';
import { FormTextField } from '@/components/form/FormTextField';
import { maxLengths } from '@/components/form/rules';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { UserCentresField } from './UserCentresField';
import type { UserValues } from './userValues';

const roles = ['staff', 'manager', 'admin'] as const;

/** The fields that an invite and an edit share, for a FormProvider of UserValues. */
export function UserFields({ centres }: { centres: CentreSummary[] }) {
  const { t } = useTranslation(['admin', 'common']);
  const { control, clearErrors, setFocus } = useFormContext<UserValues>();
  const { field: roleField } = useController({ control, name: 'role' });
  const role = roleField.value;

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('user.name')}
        required={t('user.nameRequired')}
        maxLength={maxLengths.title}
        hideCounter
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('user.email')}
        required={t('user.emailRequired')}
        maxLength={maxLengths.email}
        hideCounter
        email
        autoComplete="off"
        returnKeyType="done"
      />
      <Field label={t('user.role')} hint={t(`user.roleHints.${role}`)}>
        <SegmentedControl
          label={t('user.role')}
          options={roles.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
          value={role}
          onChange={(value) => {
            roleField.onChange(value);
            clearErrors('centreIds');
          }}
        />
      </Field>
      {role !== 'admin' && <UserCentresField centres={centres} multiple={role === 'manager'} />}
    </>
  );
}
