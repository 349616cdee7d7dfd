import type { Locale } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';

import { i18n } from '.';

// A "date" is YYYY-MM-DD. A "timestamp" is RFC 3339 with the centre's UTC offset, so its date and
// time fields are already centre-local and no time zone database is required.

const minuteMs = 60_000;

/** ISO weekday numbers: 1 is Monday and 7 is Sunday. */
export const isoWeekdays = [1, 2, 3, 4, 5, 6, 7] as const;

const weekdayPatterns = { narrow: 'EEEEEE', short: 'EEE', long: 'EEEE' } as const;

const datePatterns = {
  default: 'EEE d MMM',
  short: 'd MMM',
  withYear: 'd MMM yyyy',
  long: 'EEEE d MMMM yyyy',
  month: 'MMMM yyyy',
  weekday: 'EEE',
} as const;

const getLocale = (): Locale => (i18n.language === 'hi' ? hi : enUS);

function getOffsetMs(timestamp: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):(\d\d)$/.exec(timestamp) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * minuteMs;
}

/** Returns the centre-local date of `timestamp`. */
export function getDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** Returns the date at `nowMs` in the UTC offset of `timestamp`. */
export function getTodayAtOffset(timestamp: string, nowMs = Date.now()): string {
  return getDate(new Date(nowMs + getOffsetMs(timestamp)).toISOString());
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** "08:12" */
export function formatTime(timestamp: string): string {
  return timestamp.slice(11, 16);
}

/** "Mon 11 Jan" by default, "11 Jan" in the `short` style. */
export function formatDate(date: string, style: keyof typeof datePatterns = 'default'): string {
  return format(parseISO(date), datePatterns[style], { locale: getLocale() });
}

/** "Today", "Yesterday", "Fri 8 Jan", or "8 Jan 2026" for another year. */
export function formatDayLabel(date: string, today: string): string {
  if (date === today) return i18n.t('time.today');
  if (date === addDaysToDate(today, -1)) return i18n.t('time.yesterday');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'default' : 'withYear');
}

/** "4 Jan to 10 Jan", or "4 Jan" for a single day. */
export function formatDateRange(startDate: string, endDate: string): string {
  const start = formatDate(startDate, 'short');
  if (startDate === endDate) return start;
  return i18n.t('time.range', { start, end: formatDate(endDate, 'short') });
}

/** "Today at 08:12" */
export function formatDateTime(timestamp: string, nowMs = Date.now()): string {
  return i18n.t('time.dayAtTime', {
    day: formatDayLabel(getDate(timestamp), getTodayAtOffset(timestamp, nowMs)),
    time: formatTime(timestamp),
  });
}

/** "08:12" on the current date, otherwise "Yesterday at 08:12". */
export function formatShortDateTime(timestamp: string, nowMs: number): string {
  const isToday = getDate(timestamp) === getTodayAtOffset(timestamp, nowMs);
  return isToday ? formatTime(timestamp) : formatDateTime(timestamp, nowMs);
}

/** "Just now", "12 min ago", "2 h ago" on the same date, then the day label. */
export function formatRelativeTime(timestamp: string, nowMs = Date.now()): string {
  const elapsedMinutes = Math.floor((nowMs - parseISO(timestamp).getTime()) / minuteMs);
  if (elapsedMinutes < 1) return i18n.t('time.justNow');
  if (elapsedMinutes < 60) return i18n.t('time.minutesAgo', { count: elapsedMinutes });

  const today = getTodayAtOffset(timestamp, nowMs);
  if (getDate(timestamp) !== today) return formatDayLabel(getDate(timestamp), today);
  return i18n.t('time.hoursAgo', { count: Math.floor(elapsedMinutes / 60) });
}

/** "Mo", "Mon" or "Monday" for `isoWeekday` 1. */
export function formatWeekday(
  isoWeekday: number,
  style: keyof typeof weekdayPatterns = 'short',
): string {
  return format(setISODay(new Date(), isoWeekday), weekdayPatterns[style], { locale: getLocale() });
}

/** "every day", "Mon to Sat" for three or more consecutive days, otherwise "Mon, Wed". */
export function formatWeekdays(weekdays: readonly number[]): string {
  const sortedDays = isoWeekdays.filter((weekday) => weekdays.includes(weekday));
  if (sortedDays.length === isoWeekdays.length) return i18n.t('time.everyDay');

  const firstDay = Math.min(...sortedDays);
  const lastDay = Math.max(...sortedDays);
  if (sortedDays.length >= 3 && lastDay - firstDay + 1 === sortedDays.length) {
    return i18n.t('time.range', { start: formatWeekday(firstDay), end: formatWeekday(lastDay) });
  }
  return sortedDays.map((weekday) => formatWeekday(weekday)).join(', ');
}
