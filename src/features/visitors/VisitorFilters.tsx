import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSheet } from '@/components/form/CalendarSheet';
import { HeaderSelect } from '@/components/form/HeaderSelect';
import { Row } from '@/components/ui/Row';
import { CentreFilter, toCentreDate, useCentreFilter } from '@/features/centres';
import { useNow } from '@/features/connection';
import { formatDayLabel } from '@/i18n/format';

interface VisitorFiltersProps {
  /** Undefined means each centre's current date. */
  date: string | undefined;
  onDateChange: (date: string | undefined) => void;
}

/** A manager's centre and date controls. */
export function VisitorFilters({ date, onDateChange }: VisitorFiltersProps) {
  const { t } = useTranslation('visitors');
  const { centres, centre = centres[0] } = useCentreFilter();
  const today = toCentreDate(useNow(), centre?.utcOffsetMinutes ?? 0);
  const [isCalendarVisible, setCalendarVisible] = useState(false);

  return (
    <Row gap="sm">
      <CentreFilter fill />
      <HeaderSelect
        fill
        label={t('date')}
        text={formatDayLabel(date ?? today, today)}
        icon="calendar-line"
        onPress={() => setCalendarVisible(true)}
      />
      <CalendarSheet
        visible={isCalendarVisible}
        onClose={() => setCalendarVisible(false)}
        title={t('date')}
        value={date ?? today}
        onChange={(chosenDate) => onDateChange(chosenDate === today ? undefined : chosenDate)}
        today={today}
        maxDate={today}
      />
    </Row>
  );
}
