import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ChartHeading } from '@/features/progress';
import { formatDateRange } from '@/i18n/format';
import { spacing } from '@/theme';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

import { splitIntoWeeks, type DayBarsProps } from './dayBars';
import { DayColumns } from './DayColumns';
import { DayRows } from './DayRows';
import { RangeOverview } from './RangeOverview';

const minColumnCount = 4;

/** Completion by day. A longer range than a week gets an overview, and is read a week at a time. */
export function DayChart({ days, threshold, today, onDayPress }: DayBarsProps) {
  const { t } = useTranslation('reports');
  const isWindowNarrow = useIsWindowNarrow();
  const weeks = splitIntoWeeks(days);
  const [weekIndex, setWeekIndex] = useState(weeks.length - 1);
  const week = weeks[weekIndex];
  const DayBars = isWindowNarrow || days.length < minColumnCount ? DayRows : DayColumns;
  if (!week) return null;

  return (
    <Card style={styles.card}>
      <ChartHeading title={t('chart.title')} threshold={threshold} />
      {weeks.length > 1 && (
        <>
          <RangeOverview
            weeks={weeks}
            selectedIndex={weekIndex}
            onSelect={setWeekIndex}
            threshold={threshold}
            today={today}
          />
          <Row justify="space-between">
            <IconButton
              variant="tonal"
              icon="arrow-left-s-line"
              label={t('chart.previousWeek')}
              disabled={weekIndex === 0}
              onPress={() => setWeekIndex(weekIndex - 1)}
            />
            <Text variant="bodyMedium" align="center" aria-live="polite">
              {formatDateRange(week.startDate, week.endDate)}
            </Text>
            <IconButton
              variant="tonal"
              icon="arrow-right-s-line"
              label={t('chart.nextWeek')}
              disabled={weekIndex === weeks.length - 1}
              onPress={() => setWeekIndex(weekIndex + 1)}
            />
          </Row>
        </>
      )}
      <DayBars days={week.days} threshold={threshold} today={today} onDayPress={onDayPress} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
