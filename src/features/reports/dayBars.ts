import type { DayProgress } from '@/api';
import type { DateRange } from '@/components/form/DateRangeSheet';
import { getCompletionTone } from '@/features/progress';
import { colors, type Tone, tones } from '@/theme';

const daysPerPage = 7;

export interface DayBarsProps {
  days: DayProgress[];
  threshold: number | null;
  today: string;
  onDayPress: (date: string) => void;
}

/** `days` is not empty. */
export function getDateRange(days: DayProgress[]): DateRange {
  return { startDate: days[0]?.date ?? '', endDate: days[days.length - 1]?.date ?? '' };
}

export interface Week extends DateRange {
  days: DayProgress[];
}

/** Splits `days` into pages of 7, oldest first. The last page is full, and the first may be short. */
export function splitIntoWeeks(days: DayProgress[]): Week[] {
  const weeks: Week[] = [];
  for (let endIndex = days.length; endIndex > 0; endIndex -= daysPerPage) {
    const weekDays = days.slice(Math.max(endIndex - daysPerPage, 0), endIndex);
    weeks.unshift({ ...getDateRange(weekDays), days: weekDays });
  }
  return weeks;
}

/** Today is not over, so a bar below the threshold is not yet a shortfall. */
export function getDayTone(day: DayProgress, threshold: number | null, today: string): Tone {
  const tone = getCompletionTone(day.completionPercent ?? 0, threshold);
  return day.date === today && tone !== 'primary' ? 'neutral' : tone;
}

export function getBarColor(tone: Tone): string {
  return tone === 'primary' ? colors.button : tones[tone].foreground;
}
