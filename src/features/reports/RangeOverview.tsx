import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { DayProgress } from '@/api';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getCompletionPercent } from '@/features/tasks';
import { formatDate } from '@/i18n/format';
import { colors } from '@/theme';

import { getBarColor, getDateRange, getDayTone, type Week } from './dayBars';
import { TargetLine } from './TargetLine';

const height = 64;
/** A longer range has one bar for each week. */
const maxWeekCountWithDailyBars = 9;

interface RangeOverviewProps {
  weeks: Week[];
  selectedIndex: number;
  onSelect: (weekIndex: number) => void;
  threshold: number | null;
  today: string;
}

function sumWeek({ days, startDate }: Week): DayProgress {
  const doneCount = days.reduce((sum, day) => sum + day.doneCount, 0);
  const totalCount = days.reduce((sum, day) => sum + day.totalCount, 0);
  const completionPercent = totalCount > 0 ? getCompletionPercent(doneCount, totalCount) : null;
  return { date: startDate, doneCount, totalCount, completionPercent };
}

/** The whole range as thin bars, with the selected week highlighted. A tap selects a week. */
export function RangeOverview({
  weeks,
  selectedIndex,
  onSelect,
  threshold,
  today,
}: RangeOverviewProps) {
  const { t } = useTranslation('reports');
  const width = useRef(1);
  const pressX = useRef(0);
  const { startDate, endDate } = getDateRange(weeks.flatMap(({ days }) => days));
  const bars = weeks.flatMap((week, weekIndex) =>
    (weeks.length > maxWeekCountWithDailyBars ? [sumWeek(week)] : week.days).map((day) => ({
      day,
      weekIndex,
    })),
  );
  const slotPercent = 100 / bars.length;
  const dateStyle = startDate.slice(0, 4) === endDate.slice(0, 4) ? 'short' : 'withYear';

  function selectPressedWeek() {
    const bar = bars[Math.floor((pressX.current / width.current) * bars.length)];
    if (bar) onSelect(bar.weekIndex);
  }

  return (
    <View>
      <Pressable
        label={t('chart.overview')}
        onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
        onPressIn={({ nativeEvent }) => (pressX.current = nativeEvent.locationX)}
        onPress={selectPressedWeek}
      >
        <View style={styles.drawing}>
          <Svg width="100%" height={height}>
            <TargetLine threshold={threshold} />
            {bars.map(({ day, weekIndex }, index) => {
              const barHeight = Math.max((height * (day.completionPercent ?? 0)) / 100, 2);
              const tone = getDayTone(day, threshold, today);
              return (
                <Rect
                  key={day.date}
                  x={`${(index + 0.15) * slotPercent}%`}
                  y={height - barHeight}
                  width={`${0.7 * slotPercent}%`}
                  height={barHeight}
                  rx={2}
                  fill={day.completionPercent === null ? colors.fieldBorder : getBarColor(tone)}
                  opacity={weekIndex === selectedIndex ? 1 : 0.55}
                />
              );
            })}
          </Svg>
        </View>
      </Pressable>
      <Row justify="space-between">
        {[startDate, endDate].map((date) => (
          <Text key={date} variant="caption" color="muted">
            {formatDate(date, dateStyle)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

// locationX is relative to the touched view, which must be the Pressable and not a bar.
const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
