import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IssueEvent } from '@/api';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { SyncStatusLabel } from '@/components/ui/SyncStatusLabel';
import { Text } from '@/components/ui/Text';
import { useItemSyncState } from '@/features/outbox';
import { formatShortDateTime } from '@/i18n/format';
import { formatUserName } from '@/i18n/formatUserName';
import { colors, spacing } from '@/theme';

import { IssuePhoto } from './IssuePhoto';
import { actionAppearances, statusAppearances, type Appearance } from './statuses';

function describeEvent(event: IssueEvent, t: TFunction<'issues'>): Appearance & { title: string } {
  if (event.type === 'update') {
    return { icon: 'chat-3-line', tone: 'primary', title: t('timeline.update') };
  }
  if (event.type === 'assigned') {
    return event.assigneeName
      ? {
          icon: 'user-follow-line',
          tone: 'violet',
          title: t('timeline.assigned', { name: formatUserName(event.assigneeName) }),
        }
      : { icon: 'user-unfollow-line', tone: 'neutral', title: t('timeline.unassigned') };
  }
  return event.fromStatus === 'resolved'
    ? { ...actionAppearances.reopen, title: t('timeline.reopened') }
    : { ...statusAppearances[event.toStatus], title: t(`statuses.${event.toStatus}`) };
}

interface TimelineEventProps {
  event: IssueEvent;
  issueTitle: string;
  nowMs: number;
  isLast: boolean;
}

export function TimelineEvent({ event, issueTitle, nowMs, isLast }: TimelineEventProps) {
  const { t } = useTranslation('issues');
  const { status } = useItemSyncState(event.id);
  const { icon, tone, title } = describeEvent(event, t);
  // The note and photo of the first event are at the top of the screen.
  const hasOwnContent = event.type !== 'raised';

  return (
    <Row role="listitem" align="stretch">
      <View style={styles.rail}>
        <IconTile icon={icon} tone={tone} size={32} round />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Stack gap="xs" fill style={!isLast && styles.spaced}>
        <View>
          <Row gap="none" align="baseline" justify="space-between" wrap style={styles.heading}>
            <Text variant="bodyMedium" style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="muted">
              {formatShortDateTime(event.at, nowMs)}
            </Text>
          </Row>
          <SyncStatusLabel
            prefix={formatUserName(event.byUserName)}
            status={status === 'synced' ? null : status}
          />
        </View>
        {hasOwnContent && event.note ? <Text selectable>{event.note}</Text> : null}
        {hasOwnContent && (
          <IssuePhoto
            record={event}
            title={issueTitle}
            authorName={event.byUserName}
            addedAt={event.at}
          />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.track },
  spaced: { paddingBottom: spacing.lg },
  heading: { columnGap: spacing.sm },
  title: { flexShrink: 1 },
});
