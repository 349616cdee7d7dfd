import type { DateRange } from '@/components/form/DateRangeSheet';
import { addDaysToDate } from '@/i18n/format';

export const maxReportDayCount = 366;

const dayCountsByPreset = { week: 7, month: 30 } as const;

/** A preset ends today, and moves with it. */
export type ReportPeriod = keyof typeof dayCountsByPreset | DateRange;

export function getPeriodRange(period: ReportPeriod, today: string): DateRange {
  if (typeof period !== 'string') return period;
  return { startDate: addDaysToDate(today, 1 - dayCountsByPreset[period]), endDate: today };
}
