import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

import { type Invite, InviteForm } from './InviteForm';
import { IssuedPasswordView } from './IssuedPasswordView';
import type { InviteValues } from './userValues';

/** Alternates between the invite form and the login that it created. */
export function InviteFlow() {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const [invite, setInvite] = useState<Invite>();
  const [previousValues, setPreviousValues] = useState<InviteValues>();

  if (!invite) return <InviteForm previousValues={previousValues} onInvited={setInvite} />;

  function inviteAnother() {
    setPreviousValues(invite?.values);
    setInvite(undefined);
  }

  return (
    <IssuedPasswordView
      title={t('issued.invitedTitle')}
      issuedPassword={invite.issuedPassword}
      banner={invite.isChecklistUncertain && <Banner text={t('issued.checkTaskSets')} />}
      onDone={() => navigation.goBack()}
    >
      <Button
        variant="text"
        icon="user-add-line"
        label={t('issued.inviteAnother')}
        onPress={inviteAnother}
      />
    </IssuedPasswordView>
  );
}
