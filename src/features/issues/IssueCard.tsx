import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Issue } from '@/api';
import { AreaTile } from '@/components/ui/AreaTile';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RecordSyncLabel, useSyncState } from '@/features/outbox';
import { PhotoThumbnail } from '@/features/photos';
import { useCurrentUser } from '@/features/session';
import { formatRelativeTime } from '@/i18n/format';
import { formatUserName } from '@/i18n/formatUserName';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

import { isQueued } from './statuses';
import { useStatusPill } from './useStatusPill';

export const IssueCard = memo(function IssueCard({
  issue,
  nowMs,
}: {
  issue: Issue;
  nowMs: number;
}) {
  const { t } = useTranslation(['issues', 'common']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  const syncStatus = useSyncState(issue.id).status;
  const statusPill = useStatusPill(issue);
  const isWindowNarrow = useIsWindowNarrow();
  const thumbnailSize = isWindowNarrow ? 56 : 72;

  // Staff have one centre, so they see the raiser instead.
  const origin = user.role === 'staff' ? formatUserName(issue.raisedByName) : issue.centreName;
  const subtitle = `${t(`common:areas.${issue.area}`)} · ${origin}`;
  const assignment = issue.assigneeId === user.id ? t('list.assignedToYou') : null;
  const age = formatRelativeTime(issue.raisedAt, nowMs);
  const syncText =
    syncStatus === 'synced' || isQueued(issue) ? null : t(`common:syncStatus.${syncStatus}`);
  const label = [issue.title, statusPill.label, subtitle, assignment, age, syncText]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      dense
      label={label}
      onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
    >
      <Row align="flex-start">
        {issue.photoKey && !issue.photoRemoved ? (
          <PhotoThumbnail photoKey={issue.photoKey} size={thumbnailSize} />
        ) : (
          <AreaTile area={issue.area} size={thumbnailSize} />
        )}
        <Stack gap="xs" fill>
          <Stack gap="none">
            <Text variant="bodyMedium">{issue.title}</Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
            {assignment && (
              <Text variant="caption" color="primary">
                {assignment}
              </Text>
            )}
          </Stack>
          <Row gap="xs" justify="space-between" wrap>
            <Pill {...statusPill} />
            {syncText ? (
              <RecordSyncLabel recordId={issue.id} />
            ) : (
              <Text variant="caption" color="muted">
                {age}
              </Text>
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
});
