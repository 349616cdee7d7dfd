import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';

import { ApiClientContext } from '@/api';
import { ErrorFallback } from '@/components/layout/ErrorFallback';
import { UiProvider } from '@/components/layout/UiProvider';
import { TestLoginsContext, type TestLogin } from '@/features/session';
import { ServicesContext } from '@/services';
import { useAppSelector } from '@/store';
import type { AppRuntime } from '@/store/createAppRuntime';
import { selectIsStoreReady } from '@/store/storageSlice';
import { useAppFonts } from '@/theme/useAppFonts';

const noTestLogins: TestLogin[] = [];

interface AppProvidersProps extends PropsWithChildren {
  runtime: AppRuntime;
  testLogins?: readonly TestLogin[];
}

export function AppProviders({ runtime, testLogins = noTestLogins, children }: AppProvidersProps) {
  return (
    <Provider store={runtime.store}>
      <ServicesContext value={runtime.services}>
        <ApiClientContext value={runtime.apiClient}>
          <TestLoginsContext value={testLogins}>
            <SplashGate>
              {/* The store is outside the boundary, so a render error does not stop the outbox. */}
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => (
                  <ErrorFallback onRetry={() => resetErrorBoundary()} />
                )}
              >
                <UiProvider>{children}</UiProvider>
              </ErrorBoundary>
            </SplashGate>
          </TestLoginsContext>
        </ApiClientContext>
      </ServicesContext>
    </Provider>
  );
}

/** Keeps the splash screen until the fonts and the stored state are loaded. */
function SplashGate({ children }: PropsWithChildren) {
  const areFontsReady = useAppFonts();
  const isReady = useAppSelector(selectIsStoreReady) && areFontsReady;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
