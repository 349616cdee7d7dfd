import { Pressable } from '@/components/ui/Pressable';

import { Field, type FieldProps } from './Field';
import { fieldStyles } from './fieldStyles';
import { SelectValue, type SelectValueProps } from './SelectValue';

interface SelectFieldProps extends FieldProps, SelectValueProps {
  onPress: () => void;
  disabled?: boolean;
}

/** A button dressed as a field, which opens a sheet. */
export function SelectField({
  text,
  placeholder,
  icon,
  tone,
  hideChevron,
  onPress,
  disabled,
  ...fieldProps
}: SelectFieldProps) {
  return (
    <Field {...fieldProps}>
      <Pressable
        label={[fieldProps.label, text || placeholder].filter(Boolean).join(', ')}
        accessibilityHint={fieldProps.error}
        disabled={disabled}
        onPress={onPress}
        style={[fieldStyles.box, Boolean(fieldProps.error) && fieldStyles.invalid]}
      >
        <SelectValue
          text={text}
          placeholder={placeholder}
          icon={icon}
          tone={tone}
          hideChevron={hideChevron}
        />
      </Pressable>
    </Field>
  );
}
