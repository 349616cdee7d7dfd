import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alert, AlertType } from '@/api';
import type { IconName } from '@/components/ui/glyphs';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatTime } from '@/i18n/format';
import { radii, tones, type Tone } from '@/theme';

import { getAlertText } from './getAlertText';

const appearances: Record<AlertType, { icon: IconName; tone: Tone }> = {
  issue_assigned: { icon: 'user-follow-line', tone: 'info' },
  issue_raised: { icon: 'flag-line', tone: 'danger' },
  issue_resolved: { icon: 'check-line', tone: 'success' },
  issue_status_changed: { icon: 'tools-line', tone: 'info' },
  issue_updated: { icon: 'chat-3-line', tone: 'primary' },
  taskset_changed: { icon: 'task-line', tone: 'violet' },
  checklist_overdue: { icon: 'time-line', tone: 'warning' },
  service_request_created: { icon: 'service-line', tone: 'orange' },
  deletion_requested: { icon: 'delete-bin-line', tone: 'danger' },
};

const unknownTypeAppearance = { icon: 'notification-3-line', tone: 'neutral' } as const;

export function AlertRow({ alert, onPress }: { alert: Alert; onPress: () => void }) {
  const { t } = useTranslation('alerts');
  const { title, body } = getAlertText(alert);
  const time = formatTime(alert.createdAt);

  return (
    <ListRow
      title={title}
      titleVariant={alert.read ? 'bodyMedium' : 'bodyStrong'}
      label={[...(alert.read ? [] : [t('unread')]), title, body, time].join(', ')}
      leading={<IconTile {...(appearances[alert.type] ?? unknownTypeAppearance)} />}
      trailing={<View style={[styles.mark, !alert.read && styles.unreadMark]} />}
      onPress={onPress}
    >
      <Text color="muted" numberOfLines={4}>
        {body}
      </Text>
      <Text variant="caption" color="muted">
        {time}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // A read row keeps the mark's width, so that its text does not reflow.
  mark: { width: 10, height: 10, borderRadius: radii.round },
  unreadMark: { backgroundColor: tones.primary.foreground },
});
