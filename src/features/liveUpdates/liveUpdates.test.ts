import { api } from '@/api';
import { advanceTime, buildManager, startApp } from '@/test';

import { selectLiveStatus } from './useLiveStatus';

async function startDashboardApp() {
  const totals = { doneCount: 3, totalCount: 10 };
  const app = await startApp({
    user: buildManager(),
    routes: { 'GET /dashboard': () => totals },
  });
  void app.store.dispatch(api.endpoints.getDashboard.initiate({}));
  await advanceTime(20_000);
  const initialFetchCount = app.network.getRequests('GET /dashboard').length;
  return {
    app,
    totals,
    countRefetches: () => app.network.getRequests('GET /dashboard').length - initialFetchCount,
    getDoneCount: () => app.select(api.endpoints.getDashboard.select({})).data.doneCount,
  };
}

it('refetches the queries that an event names, at once', async () => {
  const { app, totals, getDoneCount } = await startDashboardApp();
  totals.doneCount = 4;

  app.events.emit('progress');
  await advanceTime();

  expect(getDoneCount()).toBe(4);
  expect(app.select(selectLiveStatus)).toBe('live');
});

it('reads an event that is split across chunks', async () => {
  const { app, countRefetches } = await startDashboardApp();

  app.events.write('data: {"type":"pro');
  app.events.write('gress"}\n\n');
  await advanceTime();

  expect(countRefetches()).toBe(1);
});

it('ignores events of other and unknown types, and does not poll while live', async () => {
  const { app, countRefetches } = await startDashboardApp();

  app.events.emit('visitors');
  app.events.emit('type_of_a_newer_server');
  await advanceTime(120_000);

  expect(countRefetches()).toBe(0);
});

it('keeps an unused cached query without refetching it', async () => {
  const { app, countRefetches } = await startDashboardApp();
  const filter = { centreId: 'centre-2' };
  await app.dispatch(api.endpoints.getDashboard.initiate(filter, { subscribe: false }));

  app.events.emit('progress');
  await advanceTime();

  expect(countRefetches()).toBe(2);
  expect(app.select(api.endpoints.getDashboard.select(filter)).data).toBeDefined();
});

it('refetches at most once a second in a burst of 1,000 events, the last included', async () => {
  const { app, totals, countRefetches, getDoneCount } = await startDashboardApp();

  for (let batchIndex = 0; batchIndex < 25; batchIndex += 1) {
    totals.doneCount = batchIndex;
    Array.from({ length: 40 }).forEach(() => app.events.emit('progress'));
    await advanceTime(100);
  }
  await advanceTime(5000);

  expect(countRefetches()).toBe(4);
  expect(getDoneCount()).toBe(24);
});

it('catches up on one stream after a server restart', async () => {
  const { app, totals, getDoneCount } = await startDashboardApp();
  app.network.isOffline = true;
  app.events.close();
  await advanceTime(60_000);
  expect(app.select(selectLiveStatus)).toBe('offline');

  totals.doneCount = 5;
  app.network.isOffline = false;
  await advanceTime(30_000);

  expect(getDoneCount()).toBe(5);
  expect(app.events.countStreams()).toBe(1);
  expect(app.select(selectLiveStatus)).toBe('live');
});

it('polls every 30 seconds while the stream is unavailable', async () => {
  const { app, countRefetches } = await startDashboardApp();

  app.events.isUnavailable = true;
  app.events.close();
  await advanceTime(95_000);

  expect(countRefetches()).toBe(3);
  expect(app.select(selectLiveStatus)).toBe('polling');
});

it('reconnects with a refreshed token and refetches when the token expires', async () => {
  const { app, countRefetches } = await startDashboardApp();

  app.accounts.expireAccessTokens();
  app.events.close();
  await advanceTime(2000);

  expect(app.network.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(app.events.countStreams()).toBe(1);
  expect(countRefetches()).toBe(1);
});

it('replaces a stream whose heartbeats stop', async () => {
  const { app } = await startDashboardApp();

  app.events.isSilent = true;
  await advanceTime(37_000);

  expect(app.network.getRequests('GET /events')).toHaveLength(2);
  expect(app.events.countStreams()).toBe(1);
});

it('neither streams nor polls in the background, and reopens in the foreground', async () => {
  const { app, countRefetches } = await startDashboardApp();

  await app.setForeground(false);
  await advanceTime(120_000);
  expect([app.events.countStreams(), countRefetches()]).toEqual([0, 0]);

  await app.setForeground(true);
  expect(app.events.countStreams()).toBe(1);
});

it('closes the stream at sign-out', async () => {
  const { app } = await startDashboardApp();

  await app.signOut();
  await advanceTime(60_000);

  expect(app.events.countStreams()).toBe(0);
});
