import { api, getErrorMessage } from '@/api';
import { selectOutboxItems } from '@/features/outbox';
import { selectOrganisationCode, selectRecentEmails } from '@/features/preferences';
import {
  advanceTime,
  buildChecklist,
  buildPage,
  buildUser,
  createTestApp,
  replyError,
  replyLost,
  startApp,
} from '@/test';
import { startOutboxApp } from '@/test/startOutboxApp';

import { selectSignOutReason, selectUser } from '.';

const refreshRoute = 'POST /auth/refresh';
const routes = { 'GET /issues': buildPage() };
const otherUser = buildUser({ id: 'user-2', email: 'ravi@northwind.example' });

const fetchIssues = (app) =>
  app.dispatch((_dispatch, _getState, { apiClient }) => apiClient.fetchJson({ url: '/issues' }));

it('keeps the session and remembers the login after a restart', async () => {
  const app = await startApp({ user: null });
  await app.signIn(buildUser());

  await app.restart();

  expect(app.select(selectUser)).toEqual(buildUser());
  expect(app.select(selectOrganisationCode)).toBe('NORTHWIND');
  expect(app.select(selectRecentEmails)).toEqual(['asha@northwind.example']);
});

it('stores no token outside the TokenStore', async () => {
  const app = await startApp({ user: null });

  await app.signIn(buildUser());
  await advanceTime(500);

  expect([...app.services.storage.values.values()].join()).not.toMatch(/(access|refresh)-\d/);
});

it("says that it can't reach the server when signing in offline", async () => {
  const app = await startApp({ user: null });
  await app.setOnline(false);

  const { error } = await app.signIn(buildUser());

  expect(getErrorMessage(error)).toBe("Can't reach the server");
  expect(app.select(selectRecentEmails)).toEqual([]);
});

it('signs out and drops the tokens while offline', async () => {
  const app = await startApp();
  await app.setOnline(false);

  await app.signOut();

  expect(app.select(selectUser)).toBeNull();
  expect(await app.services.tokenStore.read()).toBeNull();
});

it('revokes the refresh token at sign-out', async () => {
  const app = await startApp();

  await app.signOut();

  expect(app.network.getRequests('POST /auth/logout')).toMatchObject([
    { body: { refreshToken: 'refresh-1' } },
  ]);
});

it('refreshes once when three requests get 401 together', async () => {
  const app = await startApp({ routes });
  app.accounts.expireAccessTokens();

  const results = await app.dispatch((_dispatch, _getState, { apiClient }) =>
    Promise.all([1, 2, 3].map(() => apiClient.fetchJson({ url: '/issues' }))),
  );

  expect(results).toEqual(Array(3).fill({ data: buildPage() }));
  expect(app.network.getRequests(refreshRoute)).toHaveLength(1);
});

it.each([
  ['is lost', replyLost],
  ['is a 503', replyError(503, 'unavailable')],
])('keeps the session when a refresh reply %s', async (_name, reply) => {
  const app = await startApp({ routes });
  app.accounts.expireAccessTokens();
  app.network.once(refreshRoute, reply);
  await fetchIssues(app);

  expect(await fetchIssues(app)).toEqual({ data: buildPage() });
});

it('keeps the session when the TokenStore cannot be read', async () => {
  const app = createTestApp({ routes });
  app.services.tokenStore.read.mockRejectedValueOnce(new Error('Keychain is locked'));

  await app.start();

  expect(await fetchIssues(app)).toEqual({ data: buildPage() });
});

it('repeats a failed write of refreshed tokens', async () => {
  const app = await startApp({ routes });
  app.accounts.expireAccessTokens();
  app.services.tokenStore.write.mockRejectedValueOnce(new Error('Keychain is locked'));
  await fetchIssues(app);

  await fetchIssues(app);

  expect(await app.services.tokenStore.read()).toMatchObject({ refreshToken: 'refresh-2' });
});

it('returns to sign-in and keeps the outbox when the session has expired', async () => {
  const app = await startOutboxApp();
  app.accounts.expireAccessTokens();
  app.accounts.expireRefreshTokens();

  await app.completeTasks(1);
  expect(app.select(selectSignOutReason)).toBe('unauthenticated');
  await app.signIn(buildUser());

  expect(app.appliedWrites).toHaveLength(1);
  expect(app.select(selectOutboxItems)).toEqual([]);
});

it('gives the access-removed message when a disabled user opens the app', async () => {
  const app = createTestApp();
  app.accounts.setUser(buildUser({ active: false }));

  await app.start();

  expect(app.select(selectUser)).toBeNull();
  expect(getErrorMessage({ code: app.select(selectSignOutReason) })).toBe(
    'Your access has been removed. Contact your administrator.',
  );
});

it('refetches the user when the users tag is invalidated', async () => {
  const app = await startApp();
  app.accounts.setUser(buildUser({ displayName: 'Asha Menon' }));

  await app.dispatch(api.util.invalidateTags(['users']));

  expect(app.select(selectUser).displayName).toBe('Asha Menon');
});

it('keeps the user object when a refetch changes nothing', async () => {
  const app = await startApp();
  const user = app.select(selectUser);

  await app.setForeground(true);

  expect(app.select(selectUser)).toBe(user);
});

describe('when the user changes during a request', () => {
  async function replyAfterUserChange(route, reply, prepare) {
    const app = await startApp();
    let resolveReply;
    app.network.once(route, () => new Promise((resolve) => (resolveReply = resolve)));
    prepare?.(app);
    const result = app.runtime.apiClient.fetchJson({ url: '/tasks/today' });
    await advanceTime();
    await app.signOut();
    await app.signIn(otherUser);
    resolveReply(reply);
    await advanceTime();
    return { app, result: await result };
  }

  it('drops its data', async () => {
    const { result } = await replyAfterUserChange('GET /tasks/today', buildChecklist());

    expect(result).toEqual({ error: { code: 'session_changed' } });
  });

  it("does not repeat it with the new user's token", async () => {
    const { app } = await replyAfterUserChange(
      'GET /tasks/today',
      replyError(401, 'unauthenticated'),
    );

    expect(app.network.getRequests('GET /tasks/today')).toHaveLength(1);
  });

  it('does not sign the new user out', async () => {
    const { app } = await replyAfterUserChange(
      'GET /tasks/today',
      replyError(403, 'access_removed'),
    );

    expect(app.select(selectUser)).toEqual(otherUser);
  });

  it("does not store the first user's refreshed tokens", async () => {
    const session = { user: buildUser(), accessToken: 'late', refreshToken: 'late' };

    const { app } = await replyAfterUserChange(refreshRoute, session, ({ accounts }) =>
      accounts.expireAccessTokens(),
    );

    expect(await app.services.tokenStore.read()).toMatchObject({ userId: 'user-2' });
  });
});
