import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/i18n/format';
import { colors, spacing } from '@/theme';

import { getBarColor, getDayTone, type DayBarsProps } from './dayBars';
import { TargetLine } from './TargetLine';

const plotHeight = 132;
const barWidth = 34;
const minBarHeight = 4;
/** A shorter bar has its value above it. */
const minHeightForValue = 32;

/** Up to a week of days as columns. */
export function DayColumns({ days, threshold, today, onDayPress }: DayBarsProps) {
  const { t } = useTranslation(['progress', 'common']);
  return (
    <View>
      <View aria-hidden style={styles.target}>
        <Svg width="100%" height={plotHeight}>
          <TargetLine threshold={threshold} />
        </Svg>
      </View>
      <View style={styles.columns}>
        {days.map((day) => {
          const { date, completionPercent: percent } = day;
          const height = Math.max((plotHeight * (percent ?? 0)) / 100, minBarHeight);
          const isValueInside = height >= minHeightForValue;
          const fill =
            percent === null ? colors.track : getBarColor(getDayTone(day, threshold, today));
          return (
            <Pressable
              key={date}
              label={`${formatDate(date)}, ${percent === null ? t('noTasks') : `${percent}%`}`}
              onPress={() => onDayPress(date)}
              style={styles.column}
            >
              <View style={styles.plot}>
                <Svg width={barWidth} height={height}>
                  <Rect width={barWidth} height={height} rx={Math.min(8, height / 2)} fill={fill} />
                </Svg>
                <Text
                  variant="captionStrong"
                  align="center"
                  color={isValueInside ? 'onButton' : 'muted'}
                  allowFontScaling={false}
                  style={[
                    styles.value,
                    isValueInside
                      ? { bottom: spacing.sm, backgroundColor: fill }
                      : { bottom: height + 2 },
                  ]}
                >
                  {percent ?? '–'}
                </Text>
              </View>
              <Text variant="caption" color={date === today ? 'default' : 'muted'} align="center">
                {date === today ? t('common:time.today') : formatDate(date, 'weekday')}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, left: 0, right: 0 },
  // Seven 48 dp targets need part of the card's padding.
  columns: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -spacing.sm },
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  plot: { width: barWidth, height: plotHeight, justifyContent: 'flex-end' },
  value: { position: 'absolute', left: 0, right: 0 },
});
