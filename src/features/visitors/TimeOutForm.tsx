import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Visitor } from '@/api';
import { DateField } from '@/components/form/DateField';
import { FormTextField } from '@/components/form/FormTextField';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useNow } from '@/features/connection';
import { formatTime } from '@/i18n/format';

import { parseTimeOfDay } from './parseTimeOfDay';

interface TimeOutValues {
  date: string;
  time: string;
}

interface TimeOutFormProps {
  visitor: Visitor;
  today: string;
  /** Without `timeOutMs`, the visitor is leaving now. */
  onSubmit: (timeOutMs?: number) => void;
}

/** Asks when a visitor from an earlier day left. */
export function TimeOutForm({ visitor, today, onSubmit }: TimeOutFormProps) {
  const { t } = useTranslation('visitors');
  const nowMs = useNow();
  const { control, handleSubmit } = useForm<TimeOutValues>({
    defaultValues: { date: visitor.date, time: '' },
  });
  const { field: dateField } = useController({ control, name: 'date', rules: { deps: 'time' } });

  function getTimeOutMs({ date, time }: TimeOutValues): number {
    const utcOffset = /(Z|[+-]\d\d:\d\d)$/.exec(visitor.timeIn)?.[0];
    return Date.parse(`${date}T${parseTimeOfDay(time)}:00${utcOffset}`);
  }

  function validateTime(text: string, values: TimeOutValues): string | undefined {
    const time = parseTimeOfDay(text);
    const timeIn = formatTime(visitor.timeIn);
    if (!time) return t('timeOut.invalid');
    if (values.date === visitor.date && time < timeIn) return t('timeOut.tooEarly', { timeIn });
    return getTimeOutMs(values) > nowMs ? t('timeOut.inFuture') : undefined;
  }

  const submitForm = () => void handleSubmit((values) => onSubmit(getTimeOutMs(values)))();

  return (
    <>
      <Row align="flex-start">
        <DateField
          fill
          label={t('timeOut.date')}
          value={dateField.value}
          onChange={dateField.onChange}
          today={today}
          minDate={visitor.date}
          maxDate={today}
        />
        <FormTextField
          fill
          control={control}
          name="time"
          label={t('timeOut.time')}
          placeholder="HH:MM"
          inputMode="decimal"
          returnKeyType="done"
          validate={validateTime}
          onSubmitEditing={submitForm}
        />
      </Row>
      <Button label={t('checkOut')} onPress={submitForm} />
      <Button variant="tonal" label={t('timeOut.now')} onPress={() => onSubmit()} />
    </>
  );
}
