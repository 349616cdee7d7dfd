import { fireEvent, screen } from '@testing-library/react-native';

import { selectUser } from '@/features/session';
import { advanceTime, buildUser, replyError, replyNever } from '@/test';
import { fillFields, pressControl } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

const user = buildUser();
const login = { 'Organisation code': 'NORTHWIND', Email: user.email, Password: 'a long secret' };

const renderSignedOut = (options) =>
  renderApp({ user: null, prepare: (app) => app.accounts.setUser(user), ...options });

async function renderAfterSignOut() {
  const app = await renderSignedOut();
  await app.signIn(user);
  await app.signOut();
  return app;
}

it('trims the code and email, and sends the password exactly as typed', async () => {
  const app = await renderSignedOut();

  await fillFields({
    'Organisation code': ' northwind ',
    Email: `${user.email} `,
    Password: ' secret ',
  });
  await pressControl('Sign in');

  expect(app.network.getRequests('POST /auth/login')[0].body).toEqual({
    organisationCode: 'northwind',
    email: user.email,
    password: ' secret ',
  });
  expect(app.select(selectUser)).toEqual(user);
});

it('names each empty field and sends nothing', async () => {
  const app = await renderSignedOut();

  await pressControl('Sign in');

  expect(screen.getByText('Enter your organisation code.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(app.network.getRequests('POST /auth/login')).toEqual([]);
});

it.each([
  [401, 'invalid_credentials', 'The organisation code, email or password is wrong.'],
  [403, 'access_removed', 'Your access has been removed. Contact your administrator.'],
  [429, 'too_many_attempts', 'Too many attempts. Try again in 15 minutes.'],
  [401, 'temporary_password_expired', /Your temporary password has expired/],
])('explains a %i %s reply', async (status, code, expectedMessage) => {
  await renderSignedOut({ routes: { 'POST /auth/login': replyError(status, code) } });

  await fillFields(login);
  await pressControl('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('keeps what was typed when the server is unreachable', async () => {
  const app = await renderSignedOut();
  await app.setOnline(false);

  await fillFields(login);
  await pressControl('Sign in');

  expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(login.Password);
});

it('sends one request when the return key is pressed twice', async () => {
  const app = await renderSignedOut({ routes: { 'POST /auth/login': replyNever } });
  await fillFields(login);

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime();

  expect(app.network.getRequests('POST /auth/login')).toHaveLength(1);
});

it('stores no password', async () => {
  const app = await renderSignedOut();

  await fillFields(login);
  await pressControl('Sign in');
  await advanceTime(1000);

  expect([...app.services.storage.values.values()].join()).not.toContain(login.Password);
});

it('says that the session expired, and fills in the email', async () => {
  const app = await renderSignedOut();
  await app.signIn(user);
  app.accounts.expireAccessTokens();
  app.accounts.expireRefreshTokens();

  await app.restart();

  expect(screen.getByText('Your session has expired. Sign in again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
});

it('says that access was removed when a disabled user opens the app', async () => {
  const app = await renderApp({ user });
  app.accounts.setUser({ ...user, active: false });

  await app.restart();

  expect(
    screen.getByText('Your access has been removed. Contact your administrator.'),
  ).toBeOnTheScreen();
});

it('remembers the organisation code', async () => {
  await renderAfterSignOut();

  expect(screen.getByLabelText('Organisation code')).toHaveDisplayValue('NORTHWIND');
});

it('fills in a recent email', async () => {
  await renderAfterSignOut();

  await pressControl(`Use ${user.email}`);

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
});

it('removes a recent email', async () => {
  await renderAfterSignOut();

  await pressControl(`Remove ${user.email} from this phone`);

  expect(screen.queryByText(user.email)).not.toBeOnTheScreen();
});

it('marks the fields for password managers', async () => {
  await renderSignedOut();

  expect(screen.getByLabelText('Email')).toHaveProp('autoComplete', 'username');
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
});

it('signs in with one press on a test login', async () => {
  const testLogin = { role: 'staff', organisationCode: 'N', email: user.email, password: 'test' };
  const app = await renderSignedOut({ testLogins: [testLogin] });

  await pressControl(`Staff, ${user.email}`);

  expect(app.select(selectUser)).toEqual(user);
});

it('offers no test login unless the entry point hands one in', async () => {
  await renderSignedOut();

  expect(screen.queryByText('Test logins')).not.toBeOnTheScreen();
});

it('switches the language', async () => {
  await renderSignedOut();

  await pressControl('Language, English');
  await pressControl('हिन्दी', 'radio');

  expect(screen.getByText('Walkround में साइन इन')).toBeOnTheScreen();
});
