import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSheet } from '@/components/form/CalendarSheet';
import { SearchField } from '@/components/form/SearchField';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { formatDate } from '@/i18n/format';

interface TeamFiltersProps {
  search: string;
  onSearchChange: (search: string) => void;
  /** Undefined means each centre's current date. */
  date: string | undefined;
  today: string;
  onDateChange: (date: string | undefined) => void;
}

export function TeamFilters({
  search,
  onSearchChange,
  date,
  today,
  onDateChange,
}: TeamFiltersProps) {
  const { t } = useTranslation(['progress', 'common']);
  const [isCalendarVisible, setCalendarVisible] = useState(false);

  return (
    <>
      <Row gap="sm">
        <Stack fill>
          <SearchField label={t('team.search')} value={search} onChangeText={onSearchChange} />
        </Stack>
        <IconButton
          large
          variant="tonal"
          icon="calendar-line"
          label={t('date.choose')}
          onPress={() => setCalendarVisible(true)}
        />
      </Row>
      {date !== undefined && (
        <Banner
          tone="info"
          icon="history-line"
          text={formatDate(date, 'long')}
          actionLabel={t('team.showToday')}
          onPress={() => onDateChange(undefined)}
        />
      )}
      <CalendarSheet
        visible={isCalendarVisible}
        onClose={() => setCalendarVisible(false)}
        title={t('date.choose')}
        value={date ?? today}
        today={today}
        maxDate={today}
        onChange={(chosenDate) => onDateChange(chosenDate === today ? undefined : chosenDate)}
      />
    </>
  );
}
