import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createClientId, getWriteErrorMessage, type IssuedPassword, type User } from '@/api';
import { FormError } from '@/components/form/FormError';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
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
  const [isResetting, setIsResetting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function resetPassword() {
    setErrorMessage(undefined);
    setIsResetting(true);
    const { data, error } = await dispatch(resetUserPassword(user.id, clientId));
    setIsResetting(false);
    if (data) onReset(data);
    else setErrorMessage(getWriteErrorMessage(error));
  }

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
      <ConfirmSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onHidden={() => setErrorMessage(undefined)}
        icon="key-2-line"
        title={t('reset.title')}
        body={t('reset.body', { name: user.displayName })}
        confirmLabel={t('reset.submit')}
        loading={isResetting}
        onConfirm={() => void resetPassword()}
      >
        <FormError message={errorMessage} />
      </ConfirmSheet>
    </>
  );
}
