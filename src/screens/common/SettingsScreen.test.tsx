import { screen } from '@testing-library/react-native';

import { enqueueCompletion, selectUnsentCount } from '@/features/outbox';
import { languageChosen, selectChosenLanguage } from '@/features/preferences';
import { selectUser } from '@/features/session';
import { buildDailyTask, buildManager, renderScreen, replyError } from '@/test';
import { pressControl } from '@/test/formActions';

import { SettingsScreen } from './SettingsScreen';
import { SyncScreen } from './SyncScreen';

const task = buildDailyTask();
const completeRoute = 'POST /tasks/:id/complete';

async function renderWithUnsentTick(reply = replyError(503, 'unavailable')) {
  const app = await renderScreen(SettingsScreen, {
    routes: { [completeRoute]: reply },
    screens: { Sync: SyncScreen },
  });
  await app.dispatch(enqueueCompletion(task));
  return app;
}

it('shows the profile', async () => {
  await renderScreen(SettingsScreen);

  expect(screen.getByText('Asha Nair')).toBeOnTheScreen();
  expect(screen.getByText('Staff · Harbour Point')).toBeOnTheScreen();
  expect(screen.getByText('asha@northwind.example')).toBeOnTheScreen();
});

it('has a back button for a manager, who opens it from More', async () => {
  await renderScreen(SettingsScreen, { user: buildManager() });

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

it('counts the changes that wait to be sent', async () => {
  await renderWithUnsentTick();

  expect(screen.getByRole('button', { name: 'Sync, 1 change waiting to send' })).toBeOnTheScreen();
});

it("returns to the phone's language", async () => {
  const app = await renderScreen(SettingsScreen);
  await app.dispatch(languageChosen('en'));

  await pressControl('Language, English');
  await pressControl(/Follow the phone/, 'radio');

  expect(app.select(selectChosenLanguage)).toBeNull();
});

it('signs out after a confirmation', async () => {
  const app = await renderScreen(SettingsScreen);

  await pressControl('Sign out');
  expect(app.select(selectUser)).not.toBeNull();
  await pressControl('Sign out');

  expect(app.select(selectUser)).toBeNull();
});

it('sends unsent changes before signing out', async () => {
  const app = await renderWithUnsentTick();
  await pressControl('Sign out');
  expect(screen.getByText('1 change is not sent yet')).toBeOnTheScreen();
  app.network.on(completeRoute, { ...task, status: 'done', version: 2 });

  await pressControl('Send now');

  expect(screen.getByRole('heading', { name: 'Everything is sent' })).toBeOnTheScreen();
});

it('says so when Send now fails', async () => {
  await renderWithUnsentTick();
  await pressControl('Sign out');

  await pressControl('Send now');

  expect(screen.getByText("Couldn't send yet. Check your connection.")).toBeOnTheScreen();
});

it('keeps unsent changes for the next sign-in', async () => {
  const app = await renderWithUnsentTick();
  const user = app.select(selectUser);

  await pressControl('Sign out');
  await pressControl('Sign out anyway');
  expect(app.select(selectUser)).toBeNull();
  await app.signIn(user);

  expect(app.select(selectUnsentCount)).toBe(1);
});

it('leads to Sync when only rejected changes remain', async () => {
  const app = await renderWithUnsentTick(replyError(403, 'forbidden'));

  await pressControl('Sign out');
  await pressControl('Review changes');

  expect(app.navigation.getCurrentRoute().name).toBe('Sync');
});
