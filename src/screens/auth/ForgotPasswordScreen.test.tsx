import { screen } from '@testing-library/react-native';

import { selectUser } from '@/features/session';
import { advanceTime, buildUser, replyError, replyLost } from '@/test';
import { fillFields, pressControl } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

const user = buildUser();
const login = { organisationCode: 'NORTHWIND', email: user.email };
const newPassword = 'three plain words';

async function openForgotPassword(routes) {
  const app = await renderApp({
    user: null,
    routes: {
      'POST /auth/password-reset': () => undefined,
      'POST /auth/password-reset/confirm': () => undefined,
      ...routes,
    },
  });
  app.accounts.setUser(user);
  await fillFields({ 'Organisation code': login.organisationCode, Email: login.email });
  await pressControl('Forgot password?');
  return app;
}

async function requestCode(routes) {
  const app = await openForgotPassword(routes);
  await pressControl('Send code');
  return app;
}

async function submitCode(code) {
  await fillFields({
    'Code from the email': code,
    'New password': newPassword,
    'Repeat new password': newPassword,
  });
  await pressControl('Save and sign in');
}

it('requests a code for the login that was typed on Sign in', async () => {
  const app = await requestCode();

  expect(app.network.getRequests('POST /auth/password-reset')[0].body).toEqual(login);
});

it('says what to do without an inbox', async () => {
  await openForgotPassword();

  expect(screen.getByText(/Ask your administrator to reset your password/)).toBeOnTheScreen();
});

it('says that requesting a code needs a connection', async () => {
  const app = await openForgotPassword();
  await app.setOnline(false);

  await pressControl('Send code');

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});

it('signs in with the new password', async () => {
  const app = await requestCode();

  await submitCode('123456');

  expect(app.network.getRequests('POST /auth/login')[0].body.password).toBe(newPassword);
  expect(app.select(selectUser)).toEqual(user);
});

it.each(['123 456', 'Code: 123456', '१२३४५६'])('reads "%s" as a code', async (text) => {
  const app = await requestCode();

  await submitCode(text);

  const [request] = app.network.getRequests('POST /auth/password-reset/confirm');
  expect(request.body).toEqual({ ...login, code: '123456', newPassword });
});

it('keeps the new password when the code is wrong', async () => {
  await requestCode({ 'POST /auth/password-reset/confirm': replyError(400, 'invalid_reset_code') });

  await submitCode('000000');

  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(newPassword);
});

it('returns to Sign in when the password changed but signing in failed', async () => {
  await requestCode({ 'POST /auth/login': replyLost });

  await submitCode('123456');

  expect(screen.getByText('Password changed. Sign in with the new one.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('offers another code only after the cooldown', async () => {
  const app = await requestCode();
  expect(screen.queryByRole('button', { name: /Resend/ })).not.toBeOnTheScreen();

  await advanceTime(31_000);
  await pressControl('Resend code');

  expect(app.network.getRequests('POST /auth/password-reset')).toHaveLength(2);
});
