import { useTranslation } from 'react-i18next';

import type { User } from '@/api';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { describeMembership } from '@/features/settings/describeMembership';

interface PersonRowProps {
  user: User;
  /** Includes a change that the server has not confirmed yet. */
  active: boolean;
  onActiveChange: (active: boolean) => void;
  onPress: () => void;
}

export function PersonRow({ user, active, onActiveChange, onPress }: PersonRowProps) {
  const { t } = useTranslation(['admin', 'common']);
  const name = user.displayName;
  const details = active
    ? describeMembership(user)
    : `${t(`common:roles.${user.role}`)} · ${t('people.accessRemoved')}`;
  const invitedText = active && user.invited ? t('people.invited') : undefined;

  return (
    <ListRow
      title={name}
      titleColor={active ? 'default' : 'muted'}
      label={[name, details, invitedText].filter(Boolean).join(', ')}
      leading={<Avatar name={name} tone={active ? undefined : 'neutral'} />}
      onPress={onPress}
      trailingAction={
        <Switch label={t('people.access', { name })} value={active} onChange={onActiveChange} />
      }
    >
      <Text variant="caption" color="muted">
        {details}
        {invitedText && ' · '}
        {invitedText && (
          <Text variant="caption" color="info">
            {invitedText}
          </Text>
        )}
      </Text>
    </ListRow>
  );
}
