import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { api } from '@/api';
import {
  advanceTime,
  buildAdmin,
  buildCentre,
  buildPage,
  buildUser,
  renderScreen,
  replyError,
  replyLost,
} from '@/test';
import { fillFields, pressControl } from '@/test/formActions';

import { UserFormScreen } from './UserFormScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const asha = buildUser();
const temporaryPassword = 'hmtk-wprz-4827';
const issuedPassword = { user: asha, temporaryPassword, organisationCode: 'NW', emailQueued: true };
const inviteRoute = 'POST /admin/users';
const updateRoute = 'PATCH /admin/users/:id';

async function openForm({ routes, params, user = buildAdmin() } = {}) {
  const app = await renderScreen(() => null, {
    user,
    screens: { UserForm: UserFormScreen },
    routes: {
      'GET /task-sets': buildPage([{ id: 'set-1', name: 'Pantry service', taskCount: 7 }]),
      'GET /admin/users/:id': asha,
      [inviteRoute]: issuedPassword,
      [updateRoute]: asha,
      'POST /admin/users/:id/password-reset': issuedPassword,
      ...routes,
    },
  });
  act(() => app.navigation.navigate('UserForm', params));
  await advanceTime();
  return app;
}

const getLastBody = (app, route) => app.network.getRequests(route).at(-1).body;

describe('invite', () => {
  async function openFilledForm(options) {
    const app = await openForm({ user: buildAdmin({ centres: [buildCentre()] }), ...options });
    await fillFields({ Name: ' Asha Nair ', Email: `${asha.email} ` });
    return app;
  }

  async function invitePerson(options) {
    const app = await openFilledForm(options);
    await pressControl('Create login');
    return app;
  }

  it('invites a staff member to the only centre, with task sets and working days', async () => {
    const app = await openFilledForm();

    await pressControl(/^Task sets/);
    await pressControl(/^Pantry service/, 'checkbox');
    await pressControl('Done');
    await pressControl('Sunday', 'checkbox');
    await pressControl('Create login');

    expect(getLastBody(app, inviteRoute)).toEqual({
      clientId: expect.any(String),
      displayName: 'Asha Nair',
      email: asha.email,
      role: 'staff',
      centreIds: ['centre-1'],
      taskSetIds: ['set-1'],
      weekdays: [1, 2, 3, 4, 5, 6],
    });
  });

  it('invites a manager to several centres', async () => {
    const app = await openFilledForm({ user: buildAdmin() });

    await pressControl('Manager', 'radio');
    await pressControl(/^Centres/);
    await pressControl('Harbour Point', 'checkbox');
    await pressControl('Lakeside Tower', 'checkbox');
    await pressControl('Done');
    await pressControl('Create login');

    expect(getLastBody(app, inviteRoute).centreIds).toEqual(['centre-1', 'centre-2']);
  });

  it('requires a centre for staff', async () => {
    await invitePerson({ user: buildAdmin() });

    expect(screen.getByText('Choose the one centre where they work.')).toBeOnTheScreen();
  });

  it('requires no centre for an admin', async () => {
    const app = await invitePerson({ user: buildAdmin() });

    await pressControl('Administrator', 'radio');
    await pressControl('Create login');

    expect(getLastBody(app, inviteRoute)).toMatchObject({ role: 'admin', centreIds: [] });
  });

  it('offers to add a centre when there is none', async () => {
    await openForm({ user: buildAdmin({ centres: [] }) });

    expect(screen.getByRole('button', { name: 'Add a centre first' })).toBeOnTheScreen();
  });

  it('names a duplicate email beside its field', async () => {
    const reply = replyError(422, 'invalid_input', { email: 'taken' });
    await invitePerson({ routes: { [inviteRoute]: reply } });

    expect(screen.getByLabelText('Email')).toHaveProp(
      'accessibilityHint',
      'Someone in your organisation already has this email.',
    );
  });

  it('repeats the clientId after a lost reply', async () => {
    const app = await invitePerson({ routes: { [inviteRoute]: replyLost } });

    await pressControl('Create login');

    const [first, second] = app.network.getRequests(inviteRoute);
    expect(second.body.clientId).toBe(first.body.clientId);
  });

  it('applies an email corrected after a lost reply, and then replaces the password', async () => {
    const app = await invitePerson({ routes: { [inviteRoute]: replyLost } });
    app.network.once(inviteRoute, issuedPassword);
    app.network.on(inviteRoute, { ...issuedPassword, temporaryPassword: 'next-pass-2345' });

    await fillFields({ Email: 'nair@northwind.example' });
    await pressControl('Create login');

    expect(getLastBody(app, updateRoute)).toEqual({
      clientId: expect.any(String),
      email: 'nair@northwind.example',
    });
    expect(screen.getByText('next-pass-2345')).toBeOnTheScreen();
  });

  it('sends no update when the reply differs only in the case of the email', async () => {
    const app = await openFilledForm();

    await fillFields({ Email: asha.email.toUpperCase() });
    await pressControl('Create login');

    expect(app.network.getRequests(updateRoute)).toEqual([]);
  });

  it('asks for a check of task sets that were changed after a lost reply', async () => {
    const app = await invitePerson({ routes: { [inviteRoute]: replyLost } });
    app.network.on(inviteRoute, issuedPassword);

    await pressControl(/^Task sets/);
    await pressControl(/^Pantry service/, 'checkbox');
    await pressControl('Done');
    await pressControl('Create login');

    expect(screen.getByText(/Check in Task sets/)).toBeOnTheScreen();
  });

  it('shows the temporary password, and keeps it out of the store', async () => {
    const app = await invitePerson();

    expect(screen.getByText(temporaryPassword)).toBeOnTheScreen();
    expect(JSON.stringify(app.store.getState())).not.toContain(temporaryPassword);
  });

  it('copies the temporary password', async () => {
    await invitePerson();

    await pressControl('Copy');

    expect(setStringAsync).toHaveBeenCalledWith(temporaryPassword);
  });

  it('shares the whole login', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await invitePerson();

    await pressControl('Share');

    expect(share.mock.calls[0][0].message).toContain(
      `Organisation code: NW\nEmail: ${asha.email}\nTemporary password: ${temporaryPassword}`,
    );
  });

  it('says when no email was sent', async () => {
    await invitePerson({ routes: { [inviteRoute]: { ...issuedPassword, emailQueued: false } } });

    expect(screen.getByText(/No email was sent/)).toBeOnTheScreen();
  });

  it('gives the next invite its own clientId', async () => {
    const app = await invitePerson();

    await pressControl('Invite another person');
    await fillFields({ Name: 'Imran Khan', Email: 'imran@northwind.example' });
    await pressControl('Create login');

    const [first, second] = app.network.getRequests(inviteRoute);
    expect(second.body.clientId).not.toBe(first.body.clientId);
  });
});

describe('edit', () => {
  const params = { userId: asha.id };

  it('sends only the changed fields, and closes', async () => {
    const app = await openForm({ params });

    await fillFields({ Name: 'Asha Menon' });
    await pressControl('Save changes');

    expect(getLastBody(app, updateRoute)).toEqual({
      clientId: expect.any(String),
      displayName: 'Asha Menon',
    });
    expect(app.navigation.getCurrentRoute().name).toBe('Subject');
  });

  it("keeps an edit when another admin's change arrives", async () => {
    const app = await openForm({ params });
    await fillFields({ Name: 'Asha Menon' });

    app.network.on('GET /admin/users/:id', { ...asha, email: 'new@northwind.example' });
    await app.dispatch(api.util.invalidateTags(['users']));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha Menon');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('new@northwind.example');
    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('explains why the last admin keeps the role', async () => {
    await openForm({ params, routes: { [updateRoute]: replyError(409, 'last_admin') } });

    await pressControl('Manager', 'radio');
    await pressControl('Save changes');

    expect(screen.getByRole('alert')).toHaveTextContent(/at least one active administrator/);
  });

  it('shows a reset password, and then returns to the unsaved edits', async () => {
    await openForm({ params });
    await fillFields({ Name: 'Asha Menon' });

    await pressControl('Reset password');
    await pressControl('Create temporary password');
    expect(screen.getByText(temporaryPassword)).toBeOnTheScreen();
    await pressControl('Done');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha Menon');
  });

  it("offers no reset of the admin's own password", async () => {
    const admin = buildAdmin();
    await openForm({ params: { userId: admin.id }, routes: { 'GET /admin/users/:id': admin } });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anita Rao');
    expect(screen.queryByRole('button', { name: 'Reset password' })).not.toBeOnTheScreen();
  });
});
