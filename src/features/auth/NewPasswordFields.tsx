import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';

import { getNewPasswordError, minPasswordLength } from './passwordRules';

export interface NewPasswordValues {
  newPassword: string;
  repeatedPassword: string;
}

export const emptyNewPassword: NewPasswordValues = { newPassword: '', repeatedPassword: '' };

const newPasswordProps = {
  password: true,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${minPasswordLength};`,
} as const;

/** The last two fields of a FormProvider whose values include NewPasswordValues. */
export function NewPasswordFields({ onSubmit }: { onSubmit: () => void }) {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<NewPasswordValues>();

  return (
    <>
      <FormTextField
        control={control}
        name="newPassword"
        label={t('password.new')}
        hint={t('password.hint', { minLength: minPasswordLength })}
        validate={getNewPasswordError}
        {...newPasswordProps}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <FormTextField
        control={control}
        name="repeatedPassword"
        label={t('password.repeat')}
        validate={(text, { newPassword }) =>
          text === newPassword ? undefined : t('password.mismatch')
        }
        {...newPasswordProps}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
