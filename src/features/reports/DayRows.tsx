import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarRow } from '@/features/progress';
import { formatDate } from '@/i18n/format';

import { getDayTone, type DayBarsProps } from './dayBars';

/** Up to a week of days as rows, for windows and font scales where columns do not fit. */
export function DayRows({ days, threshold, today, onDayPress }: DayBarsProps) {
  const { t } = useTranslation(['progress', 'common']);
  return (
    <View>
      {days.map((day) => (
        <BarRow
          key={day.date}
          name={day.date === today ? t('common:time.today') : formatDate(day.date)}
          status={day.completionPercent === null ? t('noTasks') : undefined}
          percent={day.completionPercent}
          threshold={threshold}
          tone={getDayTone(day, threshold, today)}
          onPress={() => onDayPress(day.date)}
        />
      ))}
    </View>
  );
}
