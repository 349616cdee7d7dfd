import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { formatWeekday, isoWeekdays } from '@/i18n/format';

import { Field, type FieldProps } from './Field';

interface WeekdayPickerProps extends FieldProps {
  /** ISO weekdays: 1 is Monday and 7 is Sunday. */
  value: readonly number[];
  /** Receives the weekdays in ascending order. */
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange, ...fieldProps }: WeekdayPickerProps) {
  function toggleWeekday(toggledDay: number) {
    onChange(
      isoWeekdays.filter((day) =>
        day === toggledDay ? !value.includes(day) : value.includes(day),
      ),
    );
  }

  return (
    <Field {...fieldProps}>
      <Row style={styles.row}>
        {isoWeekdays.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={formatWeekday(day, 'long')}
            text={formatWeekday(day, 'narrow')}
            selected={value.includes(day)}
            maxFontSizeMultiplier={1.3}
            onPress={() => toggleWeekday(day)}
            style={styles.day}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3 },
  day: { flex: 1, minWidth: 0, paddingHorizontal: 0 },
});
