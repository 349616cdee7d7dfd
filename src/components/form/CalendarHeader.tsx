import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatDate, formatWeekday, isoWeekdays } from '@/i18n/format';
import { spacing } from '@/theme';

interface CalendarHeaderProps {
  /** The XDate of the visible month, from react-native-calendars. */
  month: { toString: (pattern: string) => string };
  addMonth: (monthCount: number) => void;
}

export function CalendarHeader({ month, addMonth }: CalendarHeaderProps) {
  const { t } = useTranslation();
  return (
    <View>
      <Row justify="space-between">
        <IconButton
          icon="arrow-left-s-line"
          color="primary"
          label={t('calendar.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text variant="heading">{formatDate(month.toString('yyyy-MM-dd'), 'month')}</Text>
        <IconButton
          icon="arrow-right-s-line"
          color="primary"
          label={t('calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {isoWeekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ weekday: { flex: 1, paddingVertical: spacing.xs } });
