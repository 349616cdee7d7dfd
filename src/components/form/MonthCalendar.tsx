import { StyleSheet } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';

import { addDaysToDate } from '@/i18n/format';
import { colors, spacing } from '@/theme';

import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

const theme = { calendarBackground: colors.surface, weekVerticalMargin: 1 };

export interface DateLimits {
  /** The centre-local date, which is outlined. */
  today?: string;
  minDate?: string;
  maxDate?: string;
}

interface MonthCalendarProps extends DateLimits {
  startDate?: string | null;
  endDate?: string | null;
  onDayPress: (date: string) => void;
}

function buildMarkedDates({ today, startDate, endDate }: Omit<MonthCalendarProps, 'onDayPress'>) {
  const markedDates: NonNullable<CalendarProps['markedDates']> = today
    ? { [today]: { today: true } }
    : {};
  if (!startDate) return markedDates;

  const lastDate = endDate ?? startDate;
  for (let date = startDate; date < lastDate; date = addDaysToDate(date, 1)) {
    markedDates[date] = { marked: true };
  }
  return { ...markedDates, [startDate]: { selected: true }, [lastDate]: { selected: true } };
}

export function MonthCalendar({
  today,
  minDate,
  maxDate,
  startDate,
  endDate,
  onDayPress,
}: MonthCalendarProps) {
  return (
    <Calendar
      current={endDate ?? startDate ?? (minDate && today && minDate > today ? minDate : today)}
      minDate={minDate}
      maxDate={maxDate}
      firstDay={1}
      hideExtraDays
      markedDates={buildMarkedDates({ today, startDate, endDate })}
      onDayPress={({ dateString }) => onDayPress(dateString)}
      customHeader={CalendarHeader}
      dayComponent={CalendarDay}
      theme={theme}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  // The height of six weeks keeps the month buttons in place between months.
  calendar: { minHeight: 376, marginHorizontal: -spacing.sm, paddingLeft: 0, paddingRight: 0 },
});
