import '@/i18n';

import * as SplashScreen from 'expo-splash-screen';

import type { TestLogin } from '@/features/session';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services';
import { createAppRuntime } from '@/store/createAppRuntime';

import { AppProviders } from './AppProviders';

void SplashScreen.preventAutoHideAsync();

interface AppOptions {
  services: Services;
  apiBaseUrl: string;
  testLogins?: readonly TestLogin[];
}

/**
 * Starts the store and returns the root component. Android remounts that component whenever it
 * recreates the activity, and a second store would overwrite the stored outbox of the first.
 */
export function createApp({ services, apiBaseUrl, testLogins }: AppOptions) {
  const runtime = createAppRuntime(services, apiBaseUrl);
  void runtime.start(new AbortController().signal);

  return function App() {
    return (
      <AppProviders runtime={runtime} testLogins={testLogins}>
        <RootNavigator />
      </AppProviders>
    );
  };
}
