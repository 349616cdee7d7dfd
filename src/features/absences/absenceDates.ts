import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '@/api';
import type { DateRange } from '@/components/form/DateRangeSheet';
import { i18n } from '@/i18n';
import { formatDayLabel } from '@/i18n/format';

export const maxAbsenceDayCount = 366;

export function countDays({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/** "Today to Wed 13 Jan", or "Today" for a single day. */
export function formatAbsenceDates({ startDate, endDate }: DateRange, today: LocalDate): string {
  const start = formatDayLabel(startDate, today);
  if (startDate === endDate) return start;
  return i18n.t('time.range', { start, end: formatDayLabel(endDate, today) });
}
