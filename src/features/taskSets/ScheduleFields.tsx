import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/api';
import { DateField } from '@/components/form/DateField';
import { WeekdayPicker } from '@/components/form/WeekdayPicker';
import { Row } from '@/components/ui/Row';

import type { AssignmentValues } from './assignmentValues';

interface ScheduleFieldsProps {
  control: Control<AssignmentValues>;
  today: LocalDate;
}

export function ScheduleFields({ control, today }: ScheduleFieldsProps) {
  const { t } = useTranslation('taskSets');
  const weekdays = useController({
    control,
    name: 'weekdays',
    rules: { validate: (value) => value.length > 0 || t('assign.weekdaysRequired') },
  });
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const end = useController({
    control,
    name: 'endDate',
    rules: {
      validate: (endDate, { startDate }) =>
        !endDate || endDate >= (startDate ?? today) || t('assign.endBeforeStart'),
    },
  });
  const startDate = start.field.value ?? today;

  return (
    <>
      <WeekdayPicker
        label={t('assign.weekdays')}
        value={weekdays.field.value}
        onChange={weekdays.field.onChange}
        error={weekdays.fieldState.error?.message}
      />
      <Row gap="sm" align="flex-start">
        <DateField
          fill
          label={t('assign.starts')}
          today={today}
          minDate={today}
          value={startDate}
          onChange={(date) => start.field.onChange(date === today ? null : date)}
          error={start.fieldState.error?.message}
        />
        <DateField
          fill
          label={t('assign.ends')}
          placeholder={t('assign.noEndDate')}
          today={today}
          minDate={startDate}
          value={end.field.value}
          onChange={end.field.onChange}
          onClear={() => end.field.onChange(null)}
          error={end.fieldState.error?.message}
        />
      </Row>
    </>
  );
}
