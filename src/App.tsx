import '@/i18n';

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { TestLogin } from '@/features/session';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services';
import { createAppRuntime } from '@/store/createAppRuntime';

import { AppProviders } from './AppProviders';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  apiBaseUrl: string;
  testLogins?: readonly TestLogin[];
}

export function App({ services, apiBaseUrl, testLogins }: AppProps) {
  const [runtime] = useState(() => createAppRuntime(services, apiBaseUrl));

  useEffect(() => {
    const controller = new AbortController();
    void runtime.start(controller.signal);
    return () => controller.abort();
  }, [runtime]);

  return (
    <AppProviders runtime={runtime} testLogins={testLogins}>
      <RootNavigator />
    </AppProviders>
  );
}
