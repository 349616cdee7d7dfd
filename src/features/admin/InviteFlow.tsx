import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IssuedPassword } from '@/api';
import { Button } from '@/components/ui/Button';

import { InviteForm } from './InviteForm';
import { IssuedPasswordView } from './IssuedPasswordView';
import type { InviteValues } from './userValues';

/** Alternates between the invite form and the login that it created. */
export function InviteFlow() {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const [issuedPassword, setIssuedPassword] = useState<IssuedPassword>();
  const [previousValues, setPreviousValues] = useState<InviteValues>();

  function showLogin(newIssuedPassword: IssuedPassword, values: InviteValues) {
    setIssuedPassword(newIssuedPassword);
    setPreviousValues(values);
  }

  if (!issuedPassword) return <InviteForm previousValues={previousValues} onInvited={showLogin} />;
  return (
    <IssuedPasswordView
      title={t('issued.invitedTitle')}
      issuedPassword={issuedPassword}
      onDone={() => navigation.goBack()}
    >
      <Button
        variant="text"
        icon="user-add-line"
        label={t('issued.inviteAnother')}
        onPress={() => setIssuedPassword(undefined)}
      />
    </IssuedPasswordView>
  );
}
