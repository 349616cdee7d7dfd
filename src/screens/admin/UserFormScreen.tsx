import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { useGetUserQuery } from '@/api';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { EditUserForm } from '@/features/admin/EditUserForm';
import { InviteFlow } from '@/features/admin/InviteFlow';
import { getQueryData, QueryFallback } from '@/features/connection';
import type { RootScreenProps } from '@/navigation/routes';

export function UserFormScreen({ route }: RootScreenProps<'UserForm'>) {
  const { t } = useTranslation('admin');
  const userId = route.params?.userId;
  const query = useGetUserQuery(userId ? { id: userId } : skipToken);
  const user = getQueryData(query);

  if (!userId) return <InviteFlow />;
  if (user) return <EditUserForm key={user.id} user={user} />;
  return (
    <Screen title={t('user.editTitle')} leading="close">
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}
