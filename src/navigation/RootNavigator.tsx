import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';

import { SheetProvider } from '@/components/layout/SheetProvider';
import { AlertDelivery } from '@/features/alerts/AlertDelivery';
import { selectUser } from '@/features/session';
import { useAppSelector } from '@/store';
import { colors } from '@/theme';

import { SetPasswordStack, SignInStack } from './AuthStacks';
import { MainStack } from './MainStack';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.button, background: colors.background },
};

export function RootNavigator() {
  const user = useAppSelector(selectUser);

  // The key discards the navigation state and open sheets of the previous user or role.
  return (
    <NavigationContainer
      key={user ? `${user.id}:${user.role}:${user.mustChangePassword}` : 'signedOut'}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <SheetProvider>
        {!user ? (
          <SignInStack />
        ) : user.mustChangePassword ? (
          <SetPasswordStack />
        ) : (
          <>
            <MainStack role={user.role} />
            <AlertDelivery />
          </>
        )}
      </SheetProvider>
    </NavigationContainer>
  );
}
