import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useAppSelector } from '@/store';

import { selectUnreadAlertCount } from './alertsApi';

/** The header button that opens Alerts. AlertDelivery keeps its count current. */
export function AlertsBell() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const unreadCount = useAppSelector(selectUnreadAlertCount);

  return (
    <IconButton
      variant="header"
      icon="notification-3-line"
      label={unreadCount > 0 ? t('bellUnread', { count: unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
