import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormBody } from '@/components/layout/FormBody';
import { Screen } from '@/components/layout/Screen';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SignInForm } from '@/features/auth/SignInForm';
import { LanguageButton } from '@/features/settings/LanguageButton';
import type { RootScreenProps } from '@/navigation/routes';
import { sizes, spacing } from '@/theme';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');

  // A small phone needs the room to show the Sign in button without scrolling.
  const isWindowNarrow = useIsWindowNarrow();
  return (
    <Screen>
      <FormBody>
        <Stack gap="lg" style={!isWindowNarrow && styles.heading}>
          <Row align="flex-start" justify="space-between">
            <Logo size={isWindowNarrow ? sizes.target : undefined} />
            <LanguageButton />
          </Row>
          <Stack gap="none">
            <Text variant="display" role="heading">
              {t('signIn.title')}
            </Text>
            <Text color="muted">{t('signIn.subtitle')}</Text>
          </Stack>
        </Stack>
        <SignInForm onForgotPassword={(login) => navigation.navigate('ForgotPassword', login)} />
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.lg } });
