import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Dashboard } from '@/api';
import { Row } from '@/components/ui/Row';
import { StatCard } from '@/components/ui/StatCard';

export function DashboardStats({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { onTrackCount, centreCount, openIssueCount } = dashboard;

  return (
    <Row align="stretch">
      <StatCard
        icon="building-line"
        value={centreCount > 0 ? t('fraction', { part: onTrackCount, whole: centreCount }) : '–'}
        label={t('dashboard.onTrack')}
      />
      <StatCard
        icon="error-warning-line"
        tone={openIssueCount > 0 ? 'danger' : 'neutral'}
        value={String(openIssueCount)}
        label={t('dashboard.openIssues', { count: openIssueCount })}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Issues', params: { status: 'open' } })
        }
      />
    </Row>
  );
}
