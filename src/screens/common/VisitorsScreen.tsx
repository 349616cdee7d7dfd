import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Stack } from '@/components/ui/Stack';
import { AlertsBell } from '@/features/alerts/AlertsBell';
import { useCentreFilter } from '@/features/centres';
import {
  PartialListFooter,
  QueryFallback,
  SyncBanner,
  usePaging,
  useRefresh,
} from '@/features/connection';
import { useCurrentUser } from '@/features/session';
import { groupVisitors, type VisitorListItem } from '@/features/visitors/groupVisitors';
import { useCheckOut } from '@/features/visitors/useCheckOut';
import { useVisitorList } from '@/features/visitors/useVisitorList';
import { VisitorCard } from '@/features/visitors/VisitorCard';
import { VisitorFilters } from '@/features/visitors/VisitorFilters';

/** A tab for staff. For managers it is a stack screen with centre and date filters. */
export function VisitorsScreen() {
  const { t } = useTranslation('visitors');
  const navigation = useNavigation();
  const isStaff = useCurrentUser().role === 'staff';
  const { centreId, defaultCentre } = useCentreFilter();
  const [date, setDate] = useState<string>();
  const { query, visitors, counts, isListed, getToday } = useVisitorList({ centreId, date });
  const { pinnedVisitors, startCheckOut, timeOutSheet } = useCheckOut(getToday);
  const listedVisitors = visitors.filter(
    (visitor) => isListed(visitor) || pinnedVisitors.has(visitor.id),
  );
  const hasOnlyLocalVisitors = listedVisitors.length > 0 && !counts;

  function getSubtitle() {
    if (!counts) return defaultCentre?.name;
    return date ? t('dayCount', { count: counts.dayCount }) : t('todayCounts', counts);
  }

  function addVisitor() {
    setDate(undefined);
    navigation.navigate('AddVisitor');
  }

  function renderItem({ item: { visitor, section } }: { item: VisitorListItem }) {
    return (
      <Stack>
        {section && <SectionHeading title={t(`sections.${section}`)} />}
        <VisitorCard
          visitor={visitor}
          today={getToday(visitor)}
          showsCentre={!defaultCentre}
          isPinned={pinnedVisitors.has(visitor.id)}
          onCheckOut={() => startCheckOut(visitor)}
        />
      </Stack>
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={getSubtitle()}
      leading={isStaff ? undefined : 'back'}
      action={isStaff && <AlertsBell />}
      headerContent={!isStaff && <VisitorFilters date={date} onDateChange={setDate} />}
      banner={<SyncBanner query={query} />}
      floatingButton={<FloatingButton icon="add-line" label={t('add')} onPress={addVisitor} />}
    >
      <List
        data={groupVisitors(listedVisitors, pinnedVisitors)}
        keyExtractor={({ visitor }) => visitor.id}
        renderItem={renderItem}
        footer={hasOnlyLocalVisitors && <PartialListFooter query={query} />}
        empty={
          <QueryFallback query={query}>
            <EmptyState
              icon="id-card-line"
              title={t(date ? 'empty.earlierTitle' : 'empty.title')}
              body={t(date ? 'empty.earlierBody' : 'empty.body')}
            />
          </QueryFallback>
        }
        {...usePaging(query)}
        {...useRefresh(query)}
      />
      {timeOutSheet}
    </Screen>
  );
}
