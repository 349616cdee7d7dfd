import { api, cursorPagination, getPageItems, getPageParams } from '@/api';
import {
  advanceTime,
  buildChecklist,
  buildDailyTask,
  buildIssue,
  buildPage,
  buildUser,
  startApp,
} from '@/test';

import { maxSavedByteCount } from './savedQueriesSlice';

const { getChecklist, getIssue, listIssues, listUsers } = api.endpoints;
const { pagedIssues } = api.injectEndpoints({
  endpoints: (build) => ({
    pagedIssues: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: (page) => ({ url: '/issues', params: getPageParams(page) }),
    }),
  }),
}).endpoints;

const checklist = buildChecklist([buildDailyTask()]);
const routes = { 'GET /tasks/today': checklist, 'GET /issues': buildPage([buildIssue()]) };

const load = (app, endpoint, args) => app.dispatch(endpoint.initiate(args, { subscribe: false }));
const getData = (app, endpoint, args) => app.select(endpoint.select(args)).data;

it('has the saved checklist at a cold start with no network', async () => {
  const app = await startApp({ routes });
  await load(app, getChecklist);
  await app.setOnline(false);

  await app.restart();

  expect(getData(app, getChecklist)).toEqual(checklist);
});

it('restores the pages of an infinite query, and loads the next one', async () => {
  const getPage = ({ query: { cursor = '0' } }) =>
    buildPage([buildIssue({ id: cursor })], { nextCursor: String(Number(cursor) + 1) });
  const app = await startApp({ routes: { 'GET /issues': getPage } });
  const loadNextPage = () => app.dispatch(pagedIssues.initiate({}, { direction: 'forward' }));
  await load(app, pagedIssues, {});
  await loadNextPage();

  await app.restart();
  await loadNextPage();

  expect(getPageItems(getData(app, pagedIssues, {})).map(({ id }) => id)).toEqual(['0', '1', '2']);
});

it('keeps an unused list after it expires and its tag is invalidated', async () => {
  const app = await startApp({ routes });
  await load(app, listIssues, {});

  await app.dispatch(api.util.invalidateTags(['issues']));
  await advanceTime(600_000);

  expect(getData(app, listIssues, {}).items).toHaveLength(1);
});

it('does not store search results', async () => {
  const app = await startApp({ routes: { 'GET /admin/users': buildPage([]) } });
  await load(app, listUsers, { search: 'asha' });

  await app.restart();

  expect(getData(app, listUsers, { search: 'asha' })).toBeUndefined();
});

it('evicts the oldest records, and not the checklist or a list, when the cache is full', async () => {
  const note = 'ज'.repeat(50_000);
  const app = await startApp({ routes: { ...routes, 'GET /issues/:id': buildIssue({ note }) } });
  await load(app, getChecklist);
  await load(app, listIssues, {});

  for (let index = 0; index < 20; index++) await load(app, getIssue, { id: String(index) });
  await app.restart();

  const storedValue = app.services.storage.values.get('persist:savedQueries');
  expect(Buffer.byteLength(storedValue)).toBeLessThan(maxSavedByteCount);
  expect(getData(app, getChecklist)).toEqual(checklist);
  expect(getData(app, listIssues, {})).toBeDefined();
  expect(getData(app, getIssue, { id: '19' })).toBeDefined();
  expect(getData(app, getIssue, { id: '0' })).toBeUndefined();
});

it.each([
  ['a sign-out', (app) => app.signOut()],
  ['a role change', (app) => app.accounts.setUser(buildUser({ role: 'manager' }))],
  ['a centre change', (app) => app.accounts.setUser(buildUser({ centreIds: ['centre-2'] }))],
  ['the end of access', (app) => app.accounts.setUser(buildUser({ active: false }))],
])('clears cached lists and images after %s', async (_name, changeAccess) => {
  const app = await startApp({ routes });
  await load(app, getChecklist);
  app.services.clearImageCache.mockClear();

  await changeAccess(app);
  await app.setForeground(true);
  await advanceTime(500);

  expect(getData(app, getChecklist)).toBeUndefined();
  expect(app.services.storage.values.get('persist:savedQueries')).not.toContain('getChecklist');
  expect(app.services.clearImageCache).toHaveBeenCalledTimes(1);
});

it("ignores a stored cache that another user's session left behind", async () => {
  const app = await startApp({ routes });
  await load(app, getChecklist);
  await advanceTime(500);
  const { values } = app.services.storage;
  const firstUserCache = values.get('persist:savedQueries');
  await app.signOut();
  await app.signIn(buildUser({ id: 'user-2', email: 'ravi@northwind.example' }));
  app.stop();
  values.set('persist:savedQueries', firstUserCache);

  await app.start();

  expect(getData(app, getChecklist)).toBeUndefined();
});
