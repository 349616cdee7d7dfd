import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime, buildManager, buildPage } from '@/test';
import { pressControl } from '@/test/formActions';
import { buildCentreProgress, buildDashboard, buildEmployee } from '@/test/progressFactories';
import { renderApp } from '@/test/renderApp';

const buildList = (employees, overrides = {}) =>
  buildPage(employees, { workingCount: 16, ...overrides });

async function renderTeam(reply = buildList([buildEmployee()]), options = {}) {
  const app = await renderApp({
    user: buildManager(),
    routes: { 'GET /dashboard': buildDashboard([buildCentreProgress()]), 'GET /employees': reply },
    ...options,
  });
  await pressControl('Team', 'tab');
  await advanceTime(2000);
  return Object.assign(app, {
    getLastQuery: () => app.network.getRequests('GET /employees').at(-1).query,
  });
}

it("shows each person's centre, percentage and counts", async () => {
  await renderTeam();

  expect(screen.getByText('16 people working today')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Asha Nair, 70%, Harbour Point, 7 done, 3 pending' }),
  ).toBeVisible();
});

it.each([
  [null, 'Asha Nair, Harbour Point, No tasks today'],
  ['away', 'Asha Nair, Away, Harbour Point'],
])('shows no percentage for a person with no tasks and absence %s', async (absenceKind, name) => {
  await renderTeam(buildList([buildEmployee({ doneCount: 0, totalCount: 0, absenceKind })]));

  expect(screen.getByRole('button', { name })).toBeVisible();
});

it('requests the chosen order', async () => {
  const app = await renderTeam();

  await pressControl('Sort by, Lowest first');
  await pressControl('Most pending', 'radio');

  expect(app.getLastQuery()).toEqual({ sort: 'pending', order: 'desc' });
});

it('searches once after typing stops', async () => {
  const app = await renderTeam(({ query }) => buildList(query.search ? [] : [buildEmployee()]));

  await userEvent.type(screen.getByLabelText('Search by name'), ' zed ');

  expect(await screen.findByText('Nobody has that name')).toBeVisible();
  const searches = app.network
    .getRequests('GET /employees')
    .flatMap(({ query }) => query.search ?? []);
  expect(searches).toEqual(['zed']);
});

it('shows a past date from the calendar', async () => {
  const app = await renderTeam();

  await pressControl('Choose a date');
  await pressControl('Friday 8 January 2027');

  expect(await screen.findByText('16 people had tasks on 8 Jan')).toBeVisible();
  expect(app.getLastQuery().date).toBe('2027-01-08');
});

it("does not call yesterday's saved list today", async () => {
  const app = await renderTeam(undefined, { now: Date.parse('2027-01-11T23:59:00+05:30') });

  await app.setOnline(false);
  await advanceTime(120_000);

  expect(screen.getByText('16 people had tasks on 11 Jan')).toBeVisible();
});

it('loads the next page when the end is reached during a live refetch', async () => {
  const firstPage = buildList([buildEmployee()], { nextCursor: 'next' });
  const app = await renderTeam(buildList([buildEmployee()]));
  let finishRefetch;
  app.network.once('GET /employees', () => new Promise((resolve) => (finishRefetch = resolve)));
  app.network.on(
    'GET /employees',
    buildList([buildEmployee({ id: 'user-2', displayName: 'Ravi' })]),
  );
  app.events.emit('progress');
  await advanceTime();

  fireEvent(screen.UNSAFE_getAllByType(FlashList).at(-1), 'endReached');
  finishRefetch(firstPage);

  expect(await screen.findByText('Ravi')).toBeVisible();
  expect(app.getLastQuery().cursor).toBe('next');
});

it('refetches on return, and not while another tab is selected', async () => {
  const app = await renderTeam();
  await pressControl('Dashboard', 'tab');
  await advanceTime(2000);
  const initialCount = app.network.getRequests('GET /employees').length;

  app.events.emit('progress');
  await advanceTime(2000);
  expect(app.network.getRequests('GET /employees')).toHaveLength(initialCount);

  await pressControl('Team', 'tab');
  await advanceTime();
  expect(app.network.getRequests('GET /employees')).toHaveLength(initialCount + 1);
});
