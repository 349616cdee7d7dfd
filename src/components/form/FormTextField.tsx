import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { getTextError, type TextRules } from './rules';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues>
  extends TextRules, Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Runs after the shared rules, and returns an error message for invalid text. */
  validate?: (text: string, values: Values) => string | undefined;
}

/** A TextField bound to react-hook-form. The submitted value is not trimmed. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  required,
  validate,
  ...props
}: FormTextFieldProps<Values>) {
  const rules = { required, maxLength: props.maxLength, email: props.email };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: {
      validate: (text, values) => getTextError(text ?? '', rules) ?? validate?.(text ?? '', values),
    },
  });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      submitBehavior={props.returnKeyType === 'next' ? 'submit' : undefined}
      {...props}
    />
  );
}
