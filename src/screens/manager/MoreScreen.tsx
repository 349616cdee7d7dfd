import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { AlertsBell } from '@/features/alerts/AlertsBell';
import { SyncBanner } from '@/features/connection';
import { useCurrentUser } from '@/features/session';
import { describeMembership } from '@/features/settings/describeMembership';
import type { TabScreenProps } from '@/navigation/routes';

const destinations = {
  Visitors: { key: 'visitors', icon: 'id-card-line', tone: 'info' },
  ServiceRequests: { key: 'serviceRequests', icon: 'service-line', tone: 'orange' },
  Reports: { key: 'reports', icon: 'bar-chart-2-line', tone: 'success' },
  Admin: { key: 'admin', icon: 'shield-user-line', tone: 'violet' },
  Settings: { key: 'settings', icon: 'settings-4-line', tone: 'primary' },
} as const;

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const { t } = useTranslation(['settings', 'navigation']);
  const user = useCurrentUser();

  function renderRow(routeName: keyof typeof destinations) {
    const { key, icon, tone } = destinations[routeName];
    return (
      <ListRow
        title={t(`more.${key}.title`)}
        subtitle={t(`more.${key}.subtitle`)}
        leading={<IconTile icon={icon} tone={tone} />}
        chevron
        onPress={() => navigation.getParent()?.navigate(routeName)}
      />
    );
  }

  return (
    <Screen
      title={t('navigation:more')}
      subtitle={describeMembership(user)}
      action={<AlertsBell />}
      banner={<SyncBanner />}
    >
      <ScrollBody>
        <Group>
          {renderRow('Visitors')}
          {renderRow('ServiceRequests')}
          {renderRow('Reports')}
        </Group>
        <Group>
          {user.role === 'admin' && renderRow('Admin')}
          {renderRow('Settings')}
        </Group>
      </ScrollBody>
    </Screen>
  );
}
