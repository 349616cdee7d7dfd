import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListMyDeletionRequestsQuery } from '@/api';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { findOpenRequest } from '@/features/account/findOpenRequest';
import { getQueryData } from '@/features/connection';
import { useCurrentUser } from '@/features/session';
import { LanguageSheet } from '@/features/settings/LanguageSheet';
import { Profile } from '@/features/settings/Profile';
import { SignOutSheet } from '@/features/settings/SignOutSheet';
import { SyncRow } from '@/features/settings/SyncRow';

/** A tab for staff, and a stack screen for managers. */
export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'navigation', 'auth', 'account']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  const deletionRequest = findOpenRequest(getQueryData(useListMyDeletionRequestsQuery()));
  const [openSheet, setOpenSheet] = useState<'language' | 'signOut' | null>(null);
  const isTab = user.role === 'staff';
  const closeSheet = () => setOpenSheet(null);

  function openSync() {
    closeSheet();
    navigation.navigate('Sync');
  }

  return (
    <Screen
      title={isTab ? undefined : t('navigation:settings')}
      leading={isTab ? undefined : 'back'}
      headerContent={<Profile user={user} compact={!isTab} />}
    >
      <ScrollBody>
        <Group>
          <SyncRow onPress={openSync} />
          <ListRow
            title={t('language.title')}
            subtitle={t('language.name')}
            leading={<IconTile icon="translate-2" tone="info" />}
            chevron
            onPress={() => setOpenSheet('language')}
          />
          <ListRow
            title={t('auth:changePassword.title')}
            leading={<IconTile icon="lock-password-line" tone="violet" />}
            chevron
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </Group>
        <Group>
          <ListRow
            title={t('signOut.action')}
            leading={<IconTile icon="logout-box-r-line" tone="neutral" />}
            onPress={() => setOpenSheet('signOut')}
          />
          <ListRow
            title={t('account:request')}
            titleColor="danger"
            subtitle={deletionRequest && t('account:open.title')}
            leading={<IconTile icon="delete-bin-line" tone="danger" />}
            onPress={() => navigation.navigate('DataDeletion')}
          />
        </Group>
        <Text variant="caption" color="muted" align="center">
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollBody>
      <LanguageSheet visible={openSheet === 'language'} onClose={closeSheet} />
      <SignOutSheet visible={openSheet === 'signOut'} onClose={closeSheet} onReview={openSync} />
    </Screen>
  );
}
