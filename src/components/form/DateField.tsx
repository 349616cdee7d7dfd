import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayLabel } from '@/i18n/format';

import { CalendarSheet } from './CalendarSheet';
import type { FieldProps } from './Field';
import type { DateLimits } from './MonthCalendar';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps, DateLimits {
  today: string;
  /** YYYY-MM-DD */
  value: string | null;
  onChange: (date: string) => void;
  /** Adds a button, labelled with `placeholder`, that removes the date. */
  onClear?: () => void;
  placeholder?: string;
  disabled?: boolean;
}

export function DateField({
  value,
  onChange,
  onClear,
  today,
  minDate,
  maxDate,
  ...props
}: DateFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function clearDate() {
    onClear?.();
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        {...props}
        hideChevron
        text={value ? formatDayLabel(value, today) : undefined}
        onPress={() => setIsOpen(true)}
      />
      <CalendarSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={props.label}
        value={value}
        onChange={onChange}
        today={today}
        minDate={minDate}
        maxDate={maxDate}
        action={onClear && { label: props.placeholder ?? t('actions.clear'), onPress: clearDate }}
      />
    </>
  );
}
