import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPageItems, getWriteErrorMessage } from '@/api';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupItem } from '@/components/ui/GroupItem';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { showToast } from '@/components/ui/showToast';
import { AlertRow } from '@/features/alerts/AlertRow';
import { selectUnreadAlertCount, useAlertPagesInfiniteQuery } from '@/features/alerts/alertsApi';
import { markAlertsRead } from '@/features/alerts/alertThunks';
import { groupAlertsByDay, type AlertListItem } from '@/features/alerts/groupAlertsByDay';
import { useOpenAlert } from '@/features/alerts/useOpenAlert';
import {
  getQueryData,
  QueryFallback,
  SyncBanner,
  useNow,
  usePaging,
  useRefresh,
} from '@/features/connection';
import { formatDayLabel, getDate, getTodayAtOffset } from '@/i18n/format';
import { useAppDispatch, useAppSelector } from '@/store';
import { spacing } from '@/theme';

export function AlertsScreen() {
  const { t } = useTranslation('alerts');
  const dispatch = useAppDispatch();
  const query = useAlertPagesInfiniteQuery();
  const unreadCount = useAppSelector(selectUnreadAlertCount);
  const openAlert = useOpenAlert();
  const nowMs = useNow();

  async function markAllRead() {
    const error = await dispatch(markAlertsRead());
    if (error) showToast('error', getWriteErrorMessage(error));
  }

  function renderItem({ item, index }: { item: AlertListItem; index: number }) {
    const { alert, isFirstOfDay, isLastOfDay } = item;
    const { createdAt } = alert;
    return (
      <>
        {isFirstOfDay && (
          <SectionHeading
            muted
            title={formatDayLabel(getDate(createdAt), getTodayAtOffset(createdAt, nowMs))}
            style={[styles.heading, index > 0 && styles.laterHeading]}
          />
        )}
        <GroupItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
          <AlertRow alert={alert} onPress={() => openAlert(alert)} />
        </GroupItem>
      </>
    );
  }

  return (
    <Screen
      title={t('title')}
      leading="back"
      action={
        unreadCount > 0 && (
          <Button
            variant="text"
            compact
            label={t('markAllRead')}
            onPress={() => void markAllRead()}
          />
        )
      }
      banner={<SyncBanner query={query} />}
    >
      <List
        variant="plain"
        data={groupAlertsByDay(getPageItems(getQueryData(query)))}
        keyExtractor={({ alert }) => alert.id}
        renderItem={renderItem}
        empty={
          <QueryFallback query={query}>
            <EmptyState
              icon="notification-3-line"
              title={t('empty.title')}
              body={t('empty.body')}
            />
          </QueryFallback>
        }
        {...usePaging(query)}
        {...useRefresh(query)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.md },
  laterHeading: { paddingTop: spacing.lg },
});
