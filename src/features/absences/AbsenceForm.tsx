import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type AbsenceKind,
  getWriteErrorMessage,
  type LocalDate,
  useCreateAbsenceMutation,
} from '@/api';
import { useClientId } from '@/api/useClientId';
import { DateField } from '@/components/form/DateField';
import type { DateRange } from '@/components/form/DateRangeSheet';
import { FormError } from '@/components/form/FormError';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/components/ui/showToast';
import { addDaysToDate } from '@/i18n/format';

import { countDays, formatAbsenceDates, maxAbsenceDayCount } from './absenceDates';
import type { AbsenceSubject } from './absencePages';

interface AbsenceFormProps {
  kind: AbsenceKind;
  subject: AbsenceSubject;
  today: LocalDate;
  onSaved: () => void;
}

export function AbsenceForm({ kind, subject, today, onSaved }: AbsenceFormProps) {
  const { t } = useTranslation('absences');
  const getClientId = useClientId();
  const [createAbsence, { isLoading, error }] = useCreateAbsenceMutation();
  const [range, setRange] = useState<DateRange>({ startDate: today, endDate: today });

  /** The end date follows the start date while the range is one day or would be invalid. */
  function changeStartDate(startDate: LocalDate) {
    const dayCount = countDays({ ...range, startDate });
    const keepsEndDate = countDays(range) > 1 && dayCount >= 1 && dayCount <= maxAbsenceDayCount;
    setRange({ startDate, endDate: keepsEndDate ? range.endDate : startDate });
  }

  async function saveAbsence() {
    const body = { ...subject, ...range };
    const { data } = await createAbsence({
      absenceInput: { ...body, clientId: getClientId(body) },
    });
    if (!data) return;
    showToast('success', t(`${kind}.saved`, { dates: formatAbsenceDates(data, today) }));
    onSaved();
  }

  return (
    <>
      <Row gap="sm" align="flex-start">
        <DateField
          fill
          label={t('firstDay')}
          today={today}
          value={range.startDate}
          onChange={changeStartDate}
        />
        <DateField
          fill
          label={t('lastDay')}
          today={today}
          minDate={range.startDate}
          maxDate={addDaysToDate(range.startDate, maxAbsenceDayCount - 1)}
          value={range.endDate}
          onChange={(endDate) => setRange({ ...range, endDate })}
        />
      </Row>
      <FormError message={error && getWriteErrorMessage(error)} />
      <Button
        label={t(`${kind}.submit`, { count: countDays(range) })}
        loading={isLoading}
        onPress={() => void saveAbsence()}
      />
    </>
  );
}
