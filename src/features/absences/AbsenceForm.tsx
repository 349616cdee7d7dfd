import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type AbsenceKind, getWriteErrorMessage, type LocalDate } from '@/api';
import { DateField } from '@/components/form/DateField';
import type { DateRange } from '@/components/form/DateRangeSheet';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/components/ui/showToast';
import { addDaysToDate } from '@/i18n/format';

import { countDays, formatAbsenceDates, maxAbsenceDayCount } from './absenceDates';
import type { AbsenceSubject } from './absencePages';
import { useSaveAbsence } from './useSaveAbsence';

interface AbsenceFormProps {
  kind: AbsenceKind;
  subject: AbsenceSubject;
  today: LocalDate;
  onSaved: () => void;
}

export function AbsenceForm({ kind, subject, today, onSaved }: AbsenceFormProps) {
  const { t } = useTranslation('absences');
  const saveAbsence = useSaveAbsence();
  const form = useForm<DateRange>({ defaultValues: { startDate: today, endDate: today } });
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  const range = { startDate, endDate };

  /** The end date follows the start date while the range is one day or would be invalid. */
  function changeStartDate(date: LocalDate) {
    const dayCount = countDays({ startDate: date, endDate });
    const keepsEndDate = countDays(range) > 1 && dayCount >= 1 && dayCount <= maxAbsenceDayCount;
    form.setValue('startDate', date);
    if (!keepsEndDate) form.setValue('endDate', date);
  }

  const submission = useFormSubmit(form, async (values) => {
    const { error } = await saveAbsence({ ...subject, ...values });
    if (error) return getWriteErrorMessage(error);
    showToast('success', t(`${kind}.saved`, { dates: formatAbsenceDates(values, today) }));
    onSaved();
    return null;
  });

  return (
    <>
      <Row gap="sm" align="flex-start">
        <DateField
          fill
          label={t('firstDay')}
          today={today}
          value={startDate}
          onChange={changeStartDate}
        />
        <DateField
          fill
          label={t('lastDay')}
          today={today}
          minDate={startDate}
          maxDate={addDaysToDate(startDate, maxAbsenceDayCount - 1)}
          value={endDate}
          onChange={(date) => form.setValue('endDate', date)}
        />
      </Row>
      <SubmitButton
        label={t(`${kind}.submit`, { count: countDays(range) })}
        submission={submission}
      />
    </>
  );
}
