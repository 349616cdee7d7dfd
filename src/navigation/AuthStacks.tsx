import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { SetPasswordScreen } from '@/screens/auth/SetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';

import { screenOptions, Stack } from './navigators';

export function SignInStack() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </Stack.Navigator>
  );
}

export function SetPasswordStack() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
    </Stack.Navigator>
  );
}
