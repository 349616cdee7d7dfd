import { screen } from '@testing-library/react-native';

import { selectUser } from '@/features/session';
import { buildUser, replyLost } from '@/test';
import { fillFields, pressControl } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

const invitedUser = buildUser({ mustChangePassword: true, invited: true });
const newPassword = 'three plain words';

async function submitPasswords(password, repeatedPassword = password) {
  await fillFields({ 'New password': password, 'Repeat new password': repeatedPassword });
  await pressControl('Save and continue');
}

it('replaces the temporary password and opens the app', async () => {
  const app = await renderApp({ user: invitedUser });
  app.network.on('PUT /me/password', () => {
    app.accounts.setUser(buildUser());
    return buildUser();
  });

  await submitPasswords(newPassword);

  expect(app.network.getRequests('PUT /me/password')[0].body).toEqual({ newPassword });
  expect(screen.getByRole('tab', { name: /Today/ })).toBeOnTheScreen();
});

it('opens the app when the password was set but the reply was lost', async () => {
  const app = await renderApp({ user: invitedUser });
  app.network.on('PUT /me/password', () => {
    app.accounts.setUser(buildUser());
    return replyLost();
  });

  await submitPasswords(newPassword);

  expect(screen.getByRole('tab', { name: /Today/ })).toBeOnTheScreen();
});

it('rejects a short password', async () => {
  await renderApp({ user: invitedUser });

  await submitPasswords('short');

  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
});

it('rejects a repeated password that differs', async () => {
  await renderApp({ user: invitedUser });

  await submitPasswords(newPassword, `${newPassword}!`);

  expect(screen.getByText("The two passwords don't match.")).toBeOnTheScreen();
});

it('lets the user sign out instead', async () => {
  const app = await renderApp({ user: invitedUser });

  await pressControl('Sign out');

  expect(app.select(selectUser)).toBeNull();
});
