import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetModal } from '@/components/layout/SheetModal';
import { Button } from '@/components/ui/Button';
import { addDaysToDate, formatDateRange } from '@/i18n/format';

import { type DateLimits, MonthCalendar } from './MonthCalendar';

/** Inclusive YYYY-MM-DD dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

interface DateRangeSheetProps extends DateLimits {
  visible: boolean;
  onClose: () => void;
  title: string;
  value: DateRange | null;
  onChange: (range: DateRange) => void;
  maxDayCount?: number;
}

/** The first press sets the start and the second the end. Done alone selects a single day. */
export function DateRangeSheet({
  visible,
  onClose,
  title,
  value,
  onChange,
  maxDayCount,
  maxDate,
  ...limits
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<{ startDate: string; endDate?: string } | null>(null);
  const selection = draft ?? value;
  const openStartDate = draft && !draft.endDate ? draft.startDate : undefined;
  const lastAllowedDate =
    openStartDate && maxDayCount ? addDaysToDate(openStartDate, maxDayCount - 1) : undefined;

  function selectDate(date: string) {
    setDraft(
      openStartDate && date >= openStartDate
        ? { startDate: openStartDate, endDate: date }
        : { startDate: date },
    );
  }

  function confirmRange() {
    if (!selection) return;
    onChange({ startDate: selection.startDate, endDate: selection.endDate ?? selection.startDate });
    onClose();
  }

  function getSubtitle() {
    if (!selection) return t('calendar.chooseStart');
    return selection.endDate
      ? formatDateRange(selection.startDate, selection.endDate)
      : t('calendar.chooseEnd');
  }

  return (
    <SheetModal
      visible={visible}
      onClose={onClose}
      onHidden={() => setDraft(null)}
      title={title}
      subtitle={getSubtitle()}
    >
      <MonthCalendar
        {...limits}
        {...selection}
        maxDate={[maxDate, lastAllowedDate].filter(Boolean).sort()[0]}
        onDayPress={selectDate}
      />
      <Button label={t('actions.done')} disabled={!selection} onPress={confirmRange} />
    </SheetModal>
  );
}
