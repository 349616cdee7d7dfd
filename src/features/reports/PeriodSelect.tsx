import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeSheet } from '@/components/form/DateRangeSheet';
import { HeaderSelect } from '@/components/form/HeaderSelect';
import { OptionSheet } from '@/components/form/OptionSheet';

import { maxReportDayCount, type ReportPeriod } from './reportPeriod';

const choices = ['week', 'month', 'custom'] as const;

interface PeriodSelectProps {
  period: ReportPeriod;
  today: string;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodSelect({ period, today, onChange }: PeriodSelectProps) {
  const { t } = useTranslation('reports');
  const [areOptionsVisible, setOptionsVisible] = useState(false);
  const [isCalendarVisible, setCalendarVisible] = useState(false);
  const isPreset = typeof period === 'string';

  return (
    <>
      <HeaderSelect
        fill
        label={t('period.label')}
        text={t(isPreset ? `period.${period}` : 'period.chosen')}
        icon="calendar-line"
        onPress={() => setOptionsVisible(true)}
      />
      <OptionSheet
        visible={areOptionsVisible}
        onClose={() => setOptionsVisible(false)}
        title={t('period.label')}
        options={choices.map((value) => ({ value, label: t(`period.${value}`) }))}
        value={isPreset ? period : 'custom'}
        onChange={(choice) => (choice === 'custom' ? setCalendarVisible(true) : onChange(choice))}
      />
      <DateRangeSheet
        visible={isCalendarVisible}
        onClose={() => setCalendarVisible(false)}
        title={t('period.custom')}
        value={isPreset ? null : period}
        onChange={onChange}
        today={today}
        maxDate={today}
        maxDayCount={maxReportDayCount}
      />
    </>
  );
}
