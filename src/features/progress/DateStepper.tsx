import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CalendarSheet } from '@/components/form/CalendarSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { addDaysToDate, formatDate, formatDayLabel } from '@/i18n/format';
import { colors, radii } from '@/theme';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

interface DateStepperProps {
  date: string;
  /** The latest date that can be chosen. */
  today: string;
  onChange: (date: string) => void;
}

/** A header control: arrows for the adjacent days, and a calendar behind the date. */
export function DateStepper({ date, today, onChange }: DateStepperProps) {
  const { t } = useTranslation('progress');
  const isWindowNarrow = useIsWindowNarrow();
  const [isCalendarVisible, setCalendarVisible] = useState(false);
  const dayLabel = formatDayLabel(date, today);
  const text =
    date === today && !isWindowNarrow ? `${dayLabel}, ${formatDate(date, 'short')}` : dayLabel;

  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon="arrow-left-s-line"
        color="primary"
        label={t('date.previous')}
        onPress={() => onChange(addDaysToDate(date, -1))}
      />
      <Pressable
        label={`${t('date.choose')}, ${text}`}
        onPress={() => setCalendarVisible(true)}
        style={styles.date}
      >
        <Text variant="bodyMedium" align="center">
          {text}
        </Text>
      </Pressable>
      <IconButton
        icon="arrow-right-s-line"
        color="primary"
        label={t('date.next')}
        disabled={date >= today}
        onPress={() => onChange(addDaysToDate(date, 1))}
      />
      <CalendarSheet
        visible={isCalendarVisible}
        onClose={() => setCalendarVisible(false)}
        title={t('date.choose')}
        value={date}
        today={today}
        maxDate={today}
        onChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radii.control, backgroundColor: colors.headerControl },
  date: { flex: 1, justifyContent: 'center' },
});
