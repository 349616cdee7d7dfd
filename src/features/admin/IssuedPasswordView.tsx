import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { IssuedPassword } from '@/api';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/components/ui/showToast';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface IssuedPasswordViewProps {
  title: string;
  issuedPassword: IssuedPassword;
  onDone: () => void;
  banner?: ReactNode;
  children?: ReactNode;
}

/** Shows a temporary password. It exists only in the caller's component state. */
export function IssuedPasswordView({
  title,
  issuedPassword,
  onDone,
  banner,
  children,
}: IssuedPasswordViewProps) {
  const { t } = useTranslation(['admin', 'auth', 'common']);
  const { user, organisationCode, temporaryPassword, emailQueued } = issuedPassword;

  async function copyPassword(password: string) {
    const isCopied = await setStringAsync(password).catch(() => false);
    if (isCopied) showToast('success', t('issued.copied'));
    else showToast('error', t('issued.copyFailed'));
  }

  function shareLogin(password: string) {
    const message = t('issued.message', { organisationCode, email: user.email, password });
    Share.share({ message }).catch(() => showToast('error', t('issued.shareFailed')));
  }

  return (
    <Screen
      title={title}
      subtitle={user.displayName}
      footer={<Button label={t('common:actions.done')} onPress={onDone} />}
    >
      <ScrollBody>
        {banner}
        {temporaryPassword === null ? (
          <Banner tone="info" text={t('issued.alreadySet')} />
        ) : (
          <>
            <Card>
              <Stack gap="none">
                <Text color="muted">{t('issued.password')}</Text>
                <Text variant="display" color="primary" selectable testID="temporary-password">
                  {temporaryPassword}
                </Text>
              </Stack>
              <Row gap="sm" wrap>
                <Button
                  variant="tonal"
                  compact
                  fill
                  icon="file-copy-line"
                  label={t('issued.copy')}
                  onPress={() => void copyPassword(temporaryPassword)}
                />
                <Button
                  variant="tonal"
                  compact
                  fill
                  icon="share-line"
                  label={t('issued.share')}
                  onPress={() => shareLogin(temporaryPassword)}
                />
              </Row>
            </Card>
            <Banner icon="eye-off-line" text={t('issued.shownOnce')} />
          </>
        )}
        <Card>
          <LoginDetail label={t('auth:signIn.organisationCode')} value={organisationCode} />
          <LoginDetail label={t('auth:signIn.email')} value={user.email} />
        </Card>
        {temporaryPassword !== null && (
          <Text color="muted">{t(emailQueued ? 'issued.emailed' : 'issued.notEmailed')}</Text>
        )}
        {children}
      </ScrollBody>
    </Screen>
  );
}

function LoginDetail({ label, value }: { label: string; value: string }) {
  return (
    <Stack gap="none">
      <Text color="muted">{label}</Text>
      <Text variant="bodyStrong" selectable>
        {value}
      </Text>
    </Stack>
  );
}
