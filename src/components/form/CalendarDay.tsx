import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/i18n/format';
import { colors, radii, tones } from '@/theme';

interface CalendarDayProps {
  date?: DateData;
  /** `selected` is an end of the selection, and `marked` is a day between its ends. */
  marking?: { selected?: boolean; marked?: boolean; today?: boolean };
  state?: string;
  onPress?: (date?: DateData) => void;
}

export function CalendarDay({ date, marking = {}, state, onPress }: CalendarDayProps) {
  if (!date) return null;
  const { selected = false, marked = false, today } = marking;
  return (
    <Pressable
      label={formatDate(date.dateString, 'long')}
      aria-selected={selected || marked}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        today && styles.today,
        marked && styles.inRange,
        selected && styles.selected,
      ]}
    >
      <Text
        variant={selected ? 'bodyStrong' : 'body'}
        color={selected ? 'onButton' : 'default'}
        maxFontSizeMultiplier={1.5}
      >
        {date.day}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { borderWidth: 1, borderColor: colors.button },
  inRange: { backgroundColor: tones.primary.background },
  selected: { backgroundColor: colors.button },
});
