import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createClientId, type IssuedPassword, type User } from '@/api';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ConfirmWriteSheet } from '@/features/connection/ConfirmWriteSheet';
import { useAppDispatch } from '@/store';

import { resetUserPassword } from './passwordRequests';

interface ResetPasswordRowProps {
  user: User;
  onReset: (issuedPassword: IssuedPassword) => void;
}

export function ResetPasswordRow({ user, onReset }: ResetPasswordRowProps) {
  const { t } = useTranslation('admin');
  const dispatch = useAppDispatch();
  const [clientId] = useState(createClientId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Group>
        <ListRow
          title={t('reset.action')}
          subtitle={user.mustChangePassword ? t('reset.stillTemporary') : undefined}
          leading={<IconTile icon="key-2-line" tone="violet" />}
          chevron
          onPress={() => setIsSheetVisible(true)}
        />
      </Group>
      <ConfirmWriteSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}

        icon="key-2-line"
        title={t('reset.title')}
        body={t('reset.body', { name: user.displayName })}
        confirmLabel={t('reset.submit')}
        write={() => dispatch(resetUserPassword(user.id, clientId))}
        onSuccess={onReset}
      />
    </>
  );
}
