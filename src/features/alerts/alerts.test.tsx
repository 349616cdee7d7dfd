import { randomUUID } from 'node:crypto';

import { act, screen, userEvent } from '@testing-library/react-native';

import { advanceTime, buildAdmin, buildPage, buildServiceRequest, replyNever } from '@/test';
import { pressControl } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

import { FakePushGateway } from '../../../dev/FakePushGateway';

const buildAlert = (overrides = {}) => ({
  id: randomUUID(),
  userId: 'user-1',
  type: 'issue_resolved',
  targetType: 'issue',
  targetId: 'issue-1',
  createdAt: '2027-01-11T11:20:00+05:30',
  read: false,
  subject: 'Leaking tap',
  note: null,
  issueStatus: 'resolved',
  date: null,
  doneCount: null,
  totalCount: null,
  ...overrides,
});

const buildOverdueAlert = (date) =>
  buildAlert({
    type: 'checklist_overdue',
    targetType: 'checklist',
    createdAt: `${date}T15:00:00+05:30`,
    subject: null,
    date,
    doneCount: 4,
    totalCount: 10,
  });

async function renderWithAlerts(initialAlerts, { gatewayOptions, routes, ...options } = {}) {
  const alerts = [...initialAlerts];
  const gateway = new FakePushGateway(gatewayOptions);
  const countUnread = () => alerts.filter(({ read }) => !read).length;
  const app = await renderApp({
    ...options,
    services: { pushGateway: gateway, notificationTray: gateway },
    routes: {
      'GET /alerts': () => buildPage(alerts, { unreadCount: countUnread() }),
      'POST /alerts/read': ({ body }) => {
        for (const alert of alerts) alert.read ||= body.alertIds?.includes(alert.id) ?? true;
        return { unreadCount: countUnread() };
      },
      ...routes,
    },
  });
  async function addAlerts(...newAlerts) {
    alerts.unshift(...newAlerts);
    app.events.emit('alerts');
    await advanceTime(1500);
  }
  const listShownBodies = () => gateway.shownAlerts.map(({ body }) => body);
  return { app, gateway, addAlerts, listShownBodies };
}

describe('notifications', () => {
  it('shows none of the alerts that are older than the sign-in', async () => {
    const { listShownBodies } = await renderWithAlerts([buildAlert(), buildAlert()]);

    expect(listShownBodies()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Alerts, 2 unread' })).toBeOnTheScreen();
  });

  it('shows a new alert once, whether pushed, listed or loaded after a restart', async () => {
    const { app, gateway, addAlerts, listShownBodies } = await renderWithAlerts([]);
    const alert = buildAlert({ note: 'Replaced the washer' });

    await act(async () => gateway.emitAlerts(alert));
    await addAlerts(alert);
    await app.restart();

    expect(listShownBodies()).toEqual(['Leaking tap: Replaced the washer']);
  });

  it('shows only the newest three of many new alerts', async () => {
    const { addAlerts, listShownBodies } = await renderWithAlerts([]);

    await addAlerts(...['E', 'D', 'C', 'B', 'A'].map((subject) => buildAlert({ subject })));

    expect(listShownBodies()).toEqual(['C', 'D', 'E']);
  });

  it('lists alerts in the app when permission is denied', async () => {
    const gatewayOptions = { isPermissionDenied: true };
    const { app, addAlerts } = await renderWithAlerts([], { gatewayOptions });

    await addAlerts(buildAlert());
    await pressControl('Alerts, 1 unread');

    expect(screen.getByText('Leaking tap')).toBeOnTheScreen();
    expect(app.network.getRequests('PUT /me/push-tokens')).toEqual([]);
  });

  it('sends the push token that the gateway yields', async () => {
    const { app } = await renderWithAlerts([], {
      gatewayOptions: { token: 'token-1' },
      routes: { 'PUT /me/push-tokens': () => undefined },
    });

    const requests = app.network.getRequests('PUT /me/push-tokens');
    expect(requests.map(({ body }) => body)).toEqual([{ pushTokens: ['token-1'] }]);
  });

  it('opens the target of a pressed notification', async () => {
    const request = buildServiceRequest();
    const alert = buildAlert({ targetType: 'service_request', targetId: request.id });
    const routes = { 'GET /service-requests/:id': request };
    const { gateway } = await renderWithAlerts([alert], { routes });

    await act(async () => gateway.pressNotification(alert.id));
    await advanceTime();

    expect(await screen.findByText(request.description)).toBeOnTheScreen();
  });

  it('removes notifications at sign-out', async () => {
    const { app, addAlerts, listShownBodies } = await renderWithAlerts([]);
    await addAlerts(buildAlert());
    expect(listShownBodies()).toHaveLength(1);

    await app.signOut();

    expect(listShownBodies()).toEqual([]);
  });
});

describe('the Alerts screen', () => {
  it('groups alerts by day', async () => {
    await renderWithAlerts([buildAlert(), buildOverdueAlert('2027-01-10')]);

    await pressControl(/^Alerts/);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
    expect(screen.getByText('4 of 10 tasks were done by 15:00.')).toBeOnTheScreen();
  });

  it('lists an alert of a type that this version does not know', async () => {
    await renderWithAlerts([buildAlert({ type: 'type_of_a_newer_server' })]);

    await pressControl(/^Alerts/);

    expect(screen.getByText('New alert')).toBeOnTheScreen();
  });

  it('marks all as read before the server replies', async () => {
    const routes = { 'POST /alerts/read': replyNever };
    await renderWithAlerts([buildAlert(), buildAlert()], { routes });
    await pressControl(/^Alerts/);
    expect(screen.getAllByRole('button', { name: /^Unread/ })).toHaveLength(2);

    await pressControl('Mark all read');

    expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
  });

  it('restores the unread marks and says why when offline', async () => {
    const { app } = await renderWithAlerts([buildAlert()]);
    await pressControl(/^Alerts/);
    await app.setOnline(false);

    await pressControl('Mark all read');

    expect(screen.getByRole('button', { name: /^Unread/ })).toBeOnTheScreen();
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  it('marks a pressed alert as read and opens its issue', async () => {
    const alert = buildAlert();
    const { app } = await renderWithAlerts([alert]);
    await pressControl(/^Alerts/);

    await pressControl(/Issue resolved/);

    expect(app.network.getRequests('POST /alerts/read')[0].body.alertIds).toEqual([alert.id]);
    expect(app.network.getRequests('GET /issues/issue-1')).not.toEqual([]);
  });

  it('opens the deletion requests for an admin', async () => {
    const alert = buildAlert({ type: 'deletion_requested', targetType: 'deletion_request' });
    const { app } = await renderWithAlerts([alert], { user: buildAdmin() });
    await userEvent.press(screen.getByRole('tab', { name: 'Issues' }));
    await pressControl(/^Alerts/);

    await pressControl(/Data deletion requested/);

    expect(app.network.getRequests('GET /admin/deletion-requests')).not.toEqual([]);
  });

  it.each([
    ['a target that is gone', buildAlert({ subject: null }), /no longer have access/],
    ["an earlier day's checklist", buildOverdueAlert('2027-01-10'), /is now closed/],
  ])('explains %s', async (_name, alert, expectedMessage) => {
    await renderWithAlerts([alert]);
    await pressControl(/^Alerts/);

    await pressControl(/^Unread/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
