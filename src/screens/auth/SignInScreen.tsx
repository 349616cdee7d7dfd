import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormBody } from '@/components/layout/FormBody';
import { Screen } from '@/components/layout/Screen';
import { Logo } from '@/components/ui/Logo';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SignInForm } from '@/features/auth/SignInForm';
import { LanguageButton } from '@/features/settings/LanguageButton';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');

  return (
    <Screen>
      <FormBody>
        <Stack gap="lg" style={styles.heading}>
          <Logo />
          <Stack gap="none">
            <Text variant="display" role="heading">
              {t('signIn.title')}
            </Text>
            <Text color="muted">{t('signIn.subtitle')}</Text>
          </Stack>
        </Stack>
        <SignInForm onForgotPassword={(login) => navigation.navigate('ForgotPassword', login)} />
        <Stack align="center" style={styles.language}>
          <LanguageButton />
        </Stack>
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg },
  language: { marginTop: 'auto' },
});
