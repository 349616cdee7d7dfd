import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { SheetModal } from '@/components/layout/SheetModal';
import { Button } from '@/components/ui/Button';
import { colors, typography } from '@/theme';

import { Field, type FieldProps } from './Field';
import { fieldStyles } from './fieldStyles';
import type { Option } from './option';
import { SelectField } from './SelectField';
import { SelectValue } from './SelectValue';

interface PickerFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** The platform's picker dressed as a field: a wheel in a sheet on iOS, a dialog on Android. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: PickerFieldProps<Value>) {
  const { t } = useTranslation();
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const valueProps = {
    text: selectedOption?.label,
    icon: selectedOption?.icon,
    tone: selectedOption?.tone,
    placeholder,
  };
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker<Value | ''>
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={selectedOption?.value ?? ''}
      onValueChange={(nextValue) => {
        if (nextValue !== '') onChange(nextValue);
      }}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.overlay}
    >
      {!selectedOption && <Picker.Item value="" label={placeholder ?? t('form.choose')} />}
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (isWheel) {
    return (
      <>
        <SelectField {...fieldProps} {...valueProps} onPress={() => setIsWheelVisible(true)} />
        <SheetModal
          visible={isWheelVisible}
          onClose={() => setIsWheelVisible(false)}
          title={fieldProps.label}
          dragByHandleOnly
        >
          {picker}
          <Button label={t('actions.done')} onPress={() => setIsWheelVisible(false)} />
        </SheetModal>
      </>
    );
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View
          aria-hidden
          style={[fieldStyles.box, Boolean(fieldProps.error) && fieldStyles.invalid]}
        >
          <SelectValue {...valueProps} />
        </View>
        <View style={StyleSheet.absoluteFill}>{picker}</View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The picker takes the touches over the drawn box. TalkBack skips a view whose opacity is 0.
  overlay: { width: '100%', height: '100%', opacity: 0.01 },
  wheelItem: { color: colors.text, fontFamily: typography.body.fontFamily },
});
