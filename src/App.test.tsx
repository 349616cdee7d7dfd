import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { advanceTime, buildChecklist, buildDailyTask, createTestApp, renderScreen } from '@/test';
import { testBaseUrl } from '@/test/fakeNetwork';

import { createApp } from './App';

it('keeps the splash screen until the stored session is loaded, then shows its tabs', async () => {
  const { services } = createTestApp();
  const { getItem, values } = services.storage;
  getItem.mockImplementation(
    (key) => new Promise((resolve) => setTimeout(resolve, 1000, values.get(key) ?? null)),
  );
  const App = createApp({ services, apiBaseUrl: testBaseUrl });
  render(<App />);
  await advanceTime(500);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await advanceTime(2000);

  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.getByRole('tab', { name: /Today/ })).toBeOnTheScreen();
});

it('keeps an unstored tick when Android recreates the activity', async () => {
  // The second task keeps the area open: a complete area is collapsed when the screen mounts.
  const checklist = buildChecklist([buildDailyTask({ title: 'Mop floors' }), buildDailyTask()]);
  const { services, network } = createTestApp({ routes: { 'GET /tasks/today': checklist } });
  const App = createApp({ services, apiBaseUrl: testBaseUrl });
  const { unmount } = render(<App />);
  await advanceTime(500);
  const checkbox = await screen.findByRole('checkbox', { name: 'Mop floors' });
  network.isOffline = true;
  fireEvent.press(checkbox);

  unmount();
  render(<App />);

  expect(await screen.findByRole('checkbox', { name: 'Mop floors' })).toBeChecked();
});

it('offers a retry when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await renderScreen(() => {
    throw new Error('Render failed');
  });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
