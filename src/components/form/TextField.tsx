import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { Field, type FieldProps } from './Field';
import { countCodePoints } from './rules';
import { TextBox, type TextBoxProps } from './TextBox';

const passwordProps = { autoCapitalize: 'none', autoCorrect: false } as const;
const emailProps = { ...passwordProps, inputMode: 'email', autoComplete: 'email' } as const;

export interface TextFieldProps extends FieldProps, Omit<TextBoxProps, 'invalid' | 'trailing'> {
  value: string;
  /** Shows a counter of code points. Longer input is kept, for validation to reject. */
  maxLength?: number;
  /** Shows the counter only once `maxLength` is exceeded. */
  hideCounter?: boolean;
  /** Masks the text and adds a reveal button. */
  password?: boolean;
  /** Selects the email keyboard. */
  email?: boolean;
}

export function TextField({
  label,
  hint,
  optional,
  error,
  fill,
  maxLength,
  hideCounter,
  password,
  email,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const length = countCodePoints(props.value.trim());
  const hasCounter = maxLength !== undefined && (!hideCounter || length > maxLength);

  return (
    <Field
      label={label}
      hint={hint}
      optional={optional}
      error={error}
      fill={fill}
      counter={hasCounter ? { length, maxLength } : undefined}
    >
      <TextBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        secureTextEntry={password && !isRevealed}
        trailing={
          password && (
            <IconButton
              icon={isRevealed ? 'eye-off-line' : 'eye-line'}
              label={t(isRevealed ? 'form.hidePassword' : 'form.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...(password && passwordProps)}
        {...(email && emailProps)}
        {...props}
      />
    </Field>
  );
}
