import { api } from '@/api';
import {
  advanceTime,
  buildDailyTask,
  buildUser,
  replyError,
  replyForeign,
  replyLost,
  replyNever,
} from '@/test';
import { startOutboxApp } from '@/test/startOutboxApp';

import {
  backoffSkipped,
  enqueueCompletion,
  enqueueUndo,
  selectFailedItems,
  selectOutboxItems,
  selectSyncState,
} from '.';

const completeRoute = 'POST /tasks/:id/complete';
const unavailable = replyError(503, 'unavailable');

it('sends a completion with its time at the centre offset', async () => {
  const app = await startOutboxApp();

  const [task] = await app.completeTasks(1);

  expect(app.appliedWrites).toEqual([
    expect.objectContaining({ recordId: task.id, completedAt: '2027-01-11T11:24:00.050+05:30' }),
  ]);
  expect(app.select(selectOutboxItems)).toEqual([]);
});

it('corrects the action time by the server clock', async () => {
  const app = await startOutboxApp();
  app.network.clockSkewMs = -2 * 60 * 60 * 1000;
  await app.setForeground(true);

  await app.completeTasks(1);

  expect(app.appliedWrites[0].completedAt).toMatch(/^2027-01-11T09:24:00/);
});

it('dates an action after the previous one when the clock has moved back', async () => {
  const app = await startOutboxApp();
  const task = buildDailyTask({ lastActionAt: '2027-01-11T12:00:00+05:30' });

  await app.dispatch((dispatch) => [enqueueCompletion(task), enqueueUndo(task)].forEach(dispatch));

  expect(app.appliedWrites).toMatchObject([
    { completedAt: '2027-01-11T12:00:00.001+05:30' },
    { undoneAt: '2027-01-11T12:00:00.002+05:30' },
  ]);
});

it('retries after 5 s, 30 s, 2 min and then every 10 min', async () => {
  const app = await startOutboxApp();
  const requestTimesMs = [];
  app.network.on(completeRoute, () => requestTimesMs.push(Date.now()) && unavailable);

  await app.completeTasks(1);
  await advanceTime(1_400_000);

  const delaysInSeconds = requestTimesMs
    .slice(1)
    .map((timeMs, index) => Math.round((timeMs - requestTimesMs[index]) / 1000));
  expect(delaysInSeconds).toEqual([5, 30, 120, 600, 600]);
});

it.each([
  ['a reconnect', (app) => app.setOnline(true)],
  ['a return to the foreground', (app) => app.setForeground(true)],
  ['Send now', (app) => app.dispatch(backoffSkipped())],
])('skips the backoff on %s', async (_name, trigger) => {
  const app = await startOutboxApp();
  app.network.once(completeRoute, unavailable);
  await app.completeTasks(1);

  await trigger(app);

  expect(app.appliedWrites).toHaveLength(1);
});

it('sends within 30 s of the server returning when the device reports nothing', async () => {
  const app = await startOutboxApp();
  app.network.isOffline = true;
  await app.completeTasks(2);
  await advanceTime(200_000);

  app.network.isOffline = false;
  await advanceTime(29_000);

  expect(app.appliedWrites).toHaveLength(2);
});

it('retries at once when the backoff was skipped during a request that then times out', async () => {
  const app = await startOutboxApp();
  app.network.once(completeRoute, replyNever);
  await app.completeTasks(1);

  await app.dispatch(backoffSkipped());
  await advanceTime(15_000);

  expect(app.appliedWrites).toHaveLength(1);
});

it('does not loop when one route always gets a proxy error and the others succeed', async () => {
  const app = await startOutboxApp();
  app.network.on(completeRoute, replyForeign(502));

  await app.completeTasks(1);
  await advanceTime(60_000);

  expect(app.network.getRequests(completeRoute).length).toBeLessThan(20);
});

it.each([
  ['a 408', replyError(408, 'invalid_input')],
  ['a 500', replyError(500, 'internal_error')],
  ['a Wi-Fi sign-in page', replyForeign(200)],
  ['JSON from a Wi-Fi sign-in page', replyForeign(200, '{}')],
  ["a proxy's 404", replyForeign(404)],
  ['a lost reply', replyLost],
])('retries after %s', async (_name, reply) => {
  const app = await startOutboxApp();
  app.network.once(completeRoute, reply);
  await app.completeTasks(1);
  expect(app.select(selectOutboxItems)).toMatchObject([{ attempts: 1, lastError: null }]);

  await advanceTime(5000);

  expect(app.appliedWrites).toHaveLength(1);
});

it('fails one issue, retries a second and syncs a third when they get 422, 503 and 201', async () => {
  const app = await startOutboxApp();
  const photo = app.addPhoto();
  app.network.once('POST /issues', replyError(422, 'invalid_input'));
  app.network.once('POST /issues', unavailable);

  await app.raiseIssue({ title: 'First', note: 'Typed note', photo });
  await app.raiseIssue({ title: 'Second' });
  await app.raiseIssue({ title: 'Third' });
  await advanceTime(5000);

  expect(app.appliedWrites.map(({ title }) => title)).toEqual(['Third', 'Second']);
  expect(app.select(selectFailedItems)).toMatchObject([
    { lastError: 'invalid_input', payload: { title: 'First', note: 'Typed note' }, photo },
  ]);
});

it('stores each visitor once when a reply is lost and the token expires before the retry', async () => {
  const app = await startOutboxApp();
  await app.setOnline(false);
  for (const name of ['Ada', 'Ben', 'Chen']) await app.logVisitor(name);
  app.network.once('POST /visitors', (request) => {
    app.handlers['POST /visitors'](request);
    app.accounts.expireAccessTokens();
    return replyLost();
  });

  await app.setOnline(true);
  await advanceTime(30_000);

  expect(app.appliedWrites.map(({ name }) => name).sort()).toEqual(['Ada', 'Ben', 'Chen']);
  expect(app.network.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(app.select(selectOutboxItems)).toEqual([]);
});

it('holds an undo until the completion before it is accepted', async () => {
  const app = await startOutboxApp();
  app.network.once(completeRoute, unavailable);
  const [task] = await app.completeTasks(1);

  await app.dispatch(enqueueUndo(task));
  await advanceTime(5000);

  expect(app.appliedWrites.map(({ route }) => route)).toEqual([
    completeRoute,
    'POST /tasks/:id/undo',
  ]);
});

it('has at most four writes in flight', async () => {
  const app = await startOutboxApp();
  app.network.on(completeRoute, replyNever);

  await app.completeTasks(10);

  expect(app.network.getRequests(completeRoute)).toHaveLength(4);
});

it('pauses until a required password change is made', async () => {
  const app = await startOutboxApp({ routes: { 'PUT /me/password': buildUser() } });
  app.network.once(completeRoute, replyError(403, 'password_change_required'));
  await app.completeTasks(1);
  await advanceTime(60_000);
  expect(app.appliedWrites).toEqual([]);

  const passwordChangeInput = { newPassword: 'a new password' };
  await app.dispatch(api.endpoints.changePassword.initiate({ passwordChangeInput }));

  expect(app.appliedWrites).toHaveLength(1);
});

it("keeps one user's ticks from the next user, and sends them when the first returns", async () => {
  const app = await startOutboxApp();
  await app.setOnline(false);
  await app.completeTasks(2);
  await app.signOut();
  await app.setOnline(true);

  await app.signIn(buildUser({ id: 'user-2', email: 'ravi@northwind.example' }));
  await advanceTime(60_000);
  expect(app.select(selectOutboxItems)).toEqual([]);
  expect(app.appliedWrites).toEqual([]);

  await app.signOut();
  await app.signIn(buildUser());
  expect(app.appliedWrites.map(({ userId }) => userId)).toEqual(['user-1', 'user-1']);
});

it('shows no state, then a spinner, then pending during a slow call', async () => {
  const app = await startOutboxApp();
  app.network.on(completeRoute, replyNever);
  const [task] = await app.completeTasks(1);
  const statuses = [];

  for (const durationMs of [0, 1000, 4000]) {
    await advanceTime(durationMs);
    statuses.push(app.select(selectSyncState, task.id).status);
  }

  expect(statuses).toEqual(['synced', 'sending', 'pending']);
});
