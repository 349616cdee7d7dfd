import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { advanceTime, createTestApp, renderScreen } from '@/test';
import { testBaseUrl } from '@/test/fakeNetwork';

import { App } from './App';

it('keeps the splash screen until the stored session is loaded, then shows its tabs', async () => {
  const { services } = createTestApp();
  const { getItem, values } = services.storage;
  getItem.mockImplementation(
    (key) => new Promise((resolve) => setTimeout(resolve, 1000, values.get(key) ?? null)),
  );
  render(<App services={services} apiBaseUrl={testBaseUrl} />);
  await advanceTime(500);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await advanceTime(2000);

  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.getByRole('tab', { name: /Today/ })).toBeOnTheScreen();
});

it('offers a retry when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await renderScreen(() => {
    throw new Error('Render failed');
  });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
