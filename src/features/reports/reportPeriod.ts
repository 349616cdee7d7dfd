import type { DateRange } from '@/components/form/DateRangeSheet';
import { i18n } from '@/i18n';
import { addDaysToDate, formatDate, formatDateRange } from '@/i18n/format';

export const maxReportDayCount = 366;

/** A date further back than this is ambiguous without its year. */
const maxAgeDaysWithoutYear = 180;

const dayCountsByPreset = { week: 7, month: 30 } as const;

/** A preset ends today, and moves with it. */
export type ReportPeriod = keyof typeof dayCountsByPreset | DateRange;

export function getPeriodRange(period: ReportPeriod, today: string): DateRange {
  if (typeof period !== 'string') return period;
  return { startDate: addDaysToDate(today, 1 - dayCountsByPreset[period]), endDate: today };
}

export function formatReportRange({ startDate, endDate }: DateRange, today: string): string {
  if (startDate >= addDaysToDate(today, -maxAgeDaysWithoutYear)) {
    return formatDateRange(startDate, endDate);
  }
  const start = formatDate(startDate, 'withYear');
  if (startDate === endDate) return start;
  return i18n.t('time.range', { start, end: formatDate(endDate, 'withYear') });
}
