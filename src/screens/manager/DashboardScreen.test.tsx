import { screen } from '@testing-library/react-native';

import { advanceTime, buildAdmin, buildManager, buildPage, replyError } from '@/test';
import { pressControl } from '@/test/formActions';
import { buildCentreProgress, buildDashboard } from '@/test/progressFactories';
import { renderApp } from '@/test/renderApp';

const harbourPoint = buildCentreProgress();
const lakeside = buildCentreProgress({ id: 'centre-2', name: 'Lakeside Tower', doneCount: 4 });
const pantry = { area: 'pantry', doneCount: 1, totalCount: 4, completionPercent: 25 };

const replyByCentre = ({ query }) =>
  query.centreId
    ? buildDashboard([lakeside], { areas: [pantry] })
    : buildDashboard([lakeside, harbourPoint], { openIssueCount: 4 });

const renderDashboard = (reply = replyByCentre, options = {}) =>
  renderApp({
    user: buildManager(),
    routes: { 'GET /dashboard': reply, 'GET /employees': buildPage([], { workingCount: 0 }) },
    ...options,
  });

const buildSetupDashboard = (setup) =>
  buildDashboard([], {
    setup: { hasCentre: false, hasStaff: false, hasAssignment: false, ...setup },
  });

it('shows the totals and a bar for each centre', async () => {
  await renderDashboard();

  expect(await screen.findByText('13 of 20 tasks done')).toBeVisible();
  expect(screen.getByText('1 of 2')).toBeVisible();
  expect(screen.getByText('Target 80%')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Lakeside Tower, 40%, Below target' })).toBeVisible();
});

it("states each centre's own target when they differ", async () => {
  const lenientCentre = buildCentreProgress({
    id: 'centre-2',
    name: 'Annexe',
    onTrackThreshold: 60,
  });
  await renderDashboard(buildDashboard([lenientCentre, harbourPoint]));

  expect(await screen.findByText('Meets 60% target')).toBeVisible();
  expect(screen.queryByText(/^Target/)).toBeNull();
});

it('shows "No tasks today" instead of 0%', async () => {
  await renderDashboard(
    buildDashboard([buildCentreProgress({ doneCount: 0, totalCount: 0, closed: true })]),
  );

  expect(await screen.findByText('No tasks today')).toBeVisible();
  expect(screen.queryByText('0%')).toBeNull();
});

it('shows completion by area after a press on a bar', async () => {
  await renderDashboard();

  await pressControl(/^Lakeside Tower, 40%/);

  expect(await screen.findByText('Pantry')).toBeVisible();
  expect(screen.getByText('4 of 10 tasks done')).toBeVisible();
});

it("leads from a centre to that centre's people", async () => {
  const app = await renderDashboard();
  await pressControl(/^Lakeside Tower, 40%/);

  await pressControl("See this centre's people");

  expect(app.network.getRequests('GET /employees').at(-1).query.centreId).toBe('centre-2');
});

it('leads to the open issues, whichever status the board showed last', async () => {
  await renderDashboard();
  await pressControl('Issues', 'tab');
  await pressControl(/^Resolved/, 'radio');
  await pressControl('Dashboard', 'tab');

  await pressControl('4 open issues');

  expect(screen.getByRole('radio', { name: /^Open/ })).toBeChecked();
});

it('says when it is polling instead of live', async () => {
  const app = await renderDashboard();
  await screen.findByText('Live');

  app.events.isUnavailable = true;
  app.events.close();

  expect(await screen.findByText('Updates every 30 s')).toBeVisible();
});

it('shows ticks made while the server restarted, untouched and on one stream', async () => {
  const buildTotals = (doneCount) => buildDashboard([buildCentreProgress({ doneCount })]);
  const app = await renderDashboard(buildTotals(3));
  await screen.findByText('3 of 10 tasks done');
  app.events.isUnavailable = true;
  app.events.close();
  await advanceTime(5000);

  app.network.on('GET /dashboard', buildTotals(5));
  app.events.isUnavailable = false;
  await advanceTime(25_000);

  expect(screen.getByText('5 of 10 tasks done')).toBeVisible();
  expect(app.events.countStreams()).toBe(1);
});

it('keeps the saved totals and their own date when offline on the next day', async () => {
  const app = await renderDashboard(replyByCentre, {
    now: Date.parse('2027-01-11T23:59:00+05:30'),
  });
  await screen.findByText('13 of 20 tasks done');

  await app.setOnline(false);
  await advanceTime(120_000);

  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('Mon 11 Jan')).toBeVisible();
});

it('loads the new day at centre midnight', async () => {
  const app = await renderDashboard(replyByCentre, {
    now: Date.parse('2027-01-11T23:59:00+05:30'),
  });
  await advanceTime(30_000);
  app.network.on('GET /dashboard', buildDashboard([buildCentreProgress({ date: '2027-01-12' })]));

  await advanceTime(31_000);

  expect(await screen.findByText('Tue 12 Jan')).toBeVisible();
});

it('loads on retry after a failure', async () => {
  const app = await renderDashboard(replyError(500, 'internal_error'));
  await advanceTime(5000);
  app.network.on('GET /dashboard', replyByCentre);

  await pressControl(/Try again|Retry/);

  expect(await screen.findByText('13 of 20 tasks done')).toBeVisible();
});

it.each([
  [{}, 'Add centre'],
  [{ hasCentre: true }, 'Invite a person'],
  [{ hasCentre: true, hasStaff: true }, 'Open task sets'],
])('offers an admin with setup %j the step "%s"', async (setup, expectedAction) => {
  await renderDashboard(buildSetupDashboard(setup), { user: buildAdmin() });

  expect(await screen.findByRole('button', { name: expectedAction })).toBeVisible();
});

it('tells a manager with no staff to ask the administrator', async () => {
  await renderDashboard(buildSetupDashboard({ hasCentre: true }));

  expect(await screen.findByText(/^Ask your administrator/)).toBeVisible();
});
