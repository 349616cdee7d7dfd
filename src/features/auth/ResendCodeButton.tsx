import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getWriteErrorMessage, useRequestPasswordResetMutation } from '@/api';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/showToast';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/features/connection';

import type { Login } from './loginFieldProps';

/** A new code replaces the previous one, whose email may still be in transit. */
const cooldownSeconds = 30;

/** Mounts when a code has just been requested. */
export function ResendCodeButton({ login }: { login: Login }) {
  const { t } = useTranslation('auth');
  const [requestReset, { isLoading }] = useRequestPasswordResetMutation();
  const nowMs = useNow(1000);
  const [requestedAtMs, setRequestedAtMs] = useState(nowMs);
  const remainingSeconds = Math.ceil(cooldownSeconds - (nowMs - requestedAtMs) / 1000);

  async function resendCode() {
    const { error } = await requestReset({ passwordResetInput: login });
    if (error) return showToast('error', getWriteErrorMessage(error));
    setRequestedAtMs(nowMs);
    showToast('success', t('reset.resent'));
  }

  if (remainingSeconds > 0) {
    return <Text color="muted">{t('reset.resendIn', { remainingSeconds })}</Text>;
  }
  return (
    <Button
      variant="text"
      compact
      label={t('reset.resend')}
      loading={isLoading}
      onPress={() => void resendCode()}
    />
  );
}
