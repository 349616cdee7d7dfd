import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAdmin,
  buildPage,
  buildUser,
  renderScreen,
  replyError,
  replyNever,
} from '@/test';
import { buildDeletionRequest } from '@/test/accountFactories';
import { fillFields, pressControl } from '@/test/formActions';

import { AdminScreen } from './AdminScreen';
import { UserFormScreen } from './UserFormScreen';

const admin = buildAdmin();
const asha = buildUser();
const imran = buildUser({ id: 'user-2', displayName: 'Imran Khan', email: 'ik@northwind.example' });
const updateRoute = 'PATCH /admin/users/:id';
const searchLabel = 'Search by name or email';

function renderAdmin(routes, params) {
  return renderScreen(AdminScreen, {
    user: admin,
    params,
    screens: { UserForm: UserFormScreen },
    routes: {
      'GET /admin/users': buildPage([admin, asha, imran]),
      'GET /admin/deletion-requests': buildPage(),
      ...routes,
    },
  });
}

const getAccessSwitch = (name) => screen.getByRole('switch', { name: `Access for ${name}` });
const pressAccessSwitch = (name) => pressControl(`Access for ${name}`, 'switch');

describe('people', () => {
  it('shows who is invited and whose access is removed', async () => {
    const users = [
      { ...asha, invited: true },
      { ...imran, active: false },
    ];
    await renderAdmin({ 'GET /admin/users': buildPage(users) });

    expect(screen.getByText('Staff · Harbour Point · Invited')).toBeOnTheScreen();
    expect(screen.getByText('Staff · Access removed')).toBeOnTheScreen();
  });

  it('searches the saved list while offline', async () => {
    const app = await renderAdmin();
    await app.setOnline(false);

    await fillFields({ [searchLabel]: ' IK@ ' });

    expect(screen.getByText('Imran Khan')).toBeOnTheScreen();
    expect(screen.queryByText('Asha Nair')).not.toBeOnTheScreen();
  });

  it('searches on the server while pages remain', async () => {
    await renderAdmin({
      'GET /admin/users': ({ query }) => {
        if (query.cursor) return replyNever();
        return query.search ? buildPage([imran]) : buildPage([asha], { nextCursor: 'page-2' });
      },
    });

    await fillFields({ [searchLabel]: 'imran' });

    expect(await screen.findByText('Imran Khan')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await renderAdmin({
      'GET /admin/users': ({ query }) =>
        query.cursor ? buildPage([imran]) : buildPage([asha], { nextCursor: 'page-2' }),
    });

    act(() => screen.UNSAFE_getByProps({ variant: 'grouped' }).props.onEndReached());

    expect(await screen.findByText('Imran Khan')).toBeOnTheScreen();
  });

  it('turns the switch off before the server answers', async () => {
    await renderAdmin({ [updateRoute]: replyNever });

    await pressAccessSwitch('Asha Nair');

    expect(getAccessSwitch('Asha Nair')).not.toBeChecked();
  });

  it('keeps a confirmed change while the list reloads', async () => {
    const app = await renderAdmin({ [updateRoute]: { ...asha, active: false } });
    app.network.on('GET /admin/users', replyNever);

    await pressAccessSwitch('Asha Nair');

    expect(getAccessSwitch('Asha Nair')).not.toBeChecked();
  });

  it('holds a second change until the first is answered', async () => {
    const app = await renderAdmin({ [updateRoute]: replyNever });

    await pressAccessSwitch('Asha Nair');
    await pressAccessSwitch('Asha Nair');

    expect(getAccessSwitch('Asha Nair')).toBeChecked();
    expect(app.network.getRequests(updateRoute)).toHaveLength(1);
  });

  it('reverts the switch with the reason when offline', async () => {
    const app = await renderAdmin();
    await app.setOnline(false);

    await pressAccessSwitch('Asha Nair');

    expect(getAccessSwitch('Asha Nair')).toBeChecked();
    expect(screen.getByText(/wasn't changed. This needs a connection/)).toBeOnTheScreen();
  });

  it('explains why staff of an inactive centre cannot be enabled', async () => {
    await renderAdmin({
      'GET /admin/users': buildPage([{ ...asha, active: false }]),
      [updateRoute]: replyError(422, 'invalid_input', { centreIds: 'invalid' }),
    });

    await pressAccessSwitch('Asha Nair');

    expect(screen.getByText(/Move them to an active centre first/)).toBeOnTheScreen();
  });

  it('explains why the last admin keeps access', async () => {
    await renderAdmin({ [updateRoute]: replyError(409, 'last_admin') });

    await pressAccessSwitch('Anita Rao');
    await pressControl('Remove my access');

    expect(screen.getByText(/needs at least one active administrator/)).toBeOnTheScreen();
    expect(getAccessSwitch('Anita Rao')).toBeChecked();
  });

  it('opens the edit form before its request returns', async () => {
    await renderAdmin({ 'GET /admin/users/:id': replyNever });

    await pressControl(/^Asha Nair/);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(asha.email);
  });
});

it('lists the centres with their staff, target and time zone', async () => {
  await renderAdmin();

  await pressControl('Centres', 'radio');

  expect(screen.getByLabelText('Harbour Point, 4 staff · Target 80% · Kolkata')).toBeOnTheScreen();
});

describe('deletion requests', () => {
  const request = buildDeletionRequest();
  const listRoute = 'GET /admin/deletion-requests';
  const completeRoute = 'POST /admin/deletion-requests/:id/complete';

  async function reviewRequest(reply) {
    const app = await renderAdmin(
      { [listRoute]: buildPage([request]), [completeRoute]: reply },
      { section: 'deletionRequests' },
    );
    await pressControl('Review the request from Asha Nair');
    return app;
  }

  it('counts the open requests on the chip', async () => {
    await renderAdmin({ [listRoute]: buildPage([request]) });

    expect(screen.getByRole('radio', { name: 'Deletion requests 1' })).toBeOnTheScreen();
  });

  it('lists what is erased before anything is sent', async () => {
    const app = await reviewRequest();

    expect(screen.getByText('Name, email and password')).toBeOnTheScreen();
    expect(app.network.getRequests(completeRoute)).toEqual([]);
  });

  it('removes a completed request from the list', async () => {
    const app = await reviewRequest({ ...request, status: 'done' });
    app.network.on(listRoute, replyNever);

    await pressControl('Erase data');
    await advanceTime();

    expect(screen.getByText('No deletion requests')).toBeOnTheScreen();
  });

  it('shows a refusal in the sheet', async () => {
    await reviewRequest(replyError(409, 'last_admin'));

    await pressControl('Erase data');

    expect(screen.getByRole('alert')).toHaveTextContent(/at least one active administrator/);
  });
});
