import { screen } from '@testing-library/react-native';

import { requestTimeoutMs } from '@/api';
import { advanceTime, buildManager, buildPage } from '@/test';
import { createCsvStream } from '@/test/createCsvStream';
import { pressControl } from '@/test/formActions';
import { buildReportSummary } from '@/test/progressFactories';
import { renderApp } from '@/test/renderApp';
import { renderScreen } from '@/test/renderScreen';

import { ReportsScreen } from './ReportsScreen';

const renderReports = (overrides = {}) =>
  renderScreen(ReportsScreen, {
    user: buildManager(),

    routes: { 'GET /reports/summary': ({ query }) => buildReportSummary(query, overrides) },
  });

const getLastQuery = (app) => app.network.getRequests('GET /reports/summary').at(-1).query;

async function startTaskExport(app, rowCount) {
  const stream = createCsvStream(rowCount);
  app.network.once('GET /reports/export', stream.reply);
  await pressControl('Export as CSV');
  await pressControl('Tasks');
  return stream;
}

it('summarises the last 7 days', async () => {
  const missedTask = {
    templateId: 't',
    title: 'Mop',
    area: 'pantry',
    missedCount: 31,
    totalCount: 112,
  };
  const app = await renderReports({ medianResolutionMinutes: 210, mostMissedTasks: [missedTask] });

  expect(await screen.findByText('3.5 h')).toBeVisible();
  expect(screen.getByText('Missed 31 of 112 times')).toBeVisible();
  expect(getLastQuery(app)).toEqual({ startDate: '2027-01-05', endDate: '2027-01-11' });
});

it("returns to the report from a pressed day's team", async () => {
  const app = await renderApp({
    user: buildManager(),
    routes: {
      'GET /reports/summary': ({ query }) => buildReportSummary(query),
      'GET /employees': buildPage([], { workingCount: 0 }),
    },
  });
  await pressControl('More', 'tab');
  await pressControl(/^Reports/);

  await pressControl('Fri 8 Jan, 90%');
  await pressControl('Back');

  expect(app.network.getRequests('GET /employees')[0].query.date).toBe('2027-01-08');
  expect(screen.getByText('Completion by day')).toBeVisible();
});

it('waits for a summary that outlasts the default timeout', async () => {
  const app = await renderReports();
  app.network.on('GET /reports/summary', async ({ query }) => {
    await new Promise((resolve) => setTimeout(resolve, 2 * requestTimeoutMs));
    return buildReportSummary(query, { medianResolutionMinutes: 45 });
  });
  await pressControl('Dates, Last 7 days');
  await pressControl('Last 30 days', 'radio');

  await advanceTime(2 * requestTimeoutMs);

  expect(screen.getByText('45 min')).toBeVisible();
});

it('pages through 30 days by week', async () => {
  const app = await renderReports();
  await pressControl('Dates, Last 7 days');
  await pressControl('Last 30 days', 'radio');

  await pressControl('Previous week');

  expect(getLastQuery(app).startDate).toBe('2026-12-13');
  expect(screen.getByText('29 Dec to 4 Jan')).toBeVisible();
});

it('requests a custom range', async () => {
  const app = await renderReports();
  await pressControl('Dates, Last 7 days');
  await pressControl('Choose dates', 'radio');

  await pressControl('Monday 4 January 2027');
  await pressControl('Wednesday 6 January 2027');
  await pressControl('Done');

  expect(getLastQuery(app)).toEqual({ startDate: '2027-01-04', endDate: '2027-01-06' });
});

it('explains a range with no tasks', async () => {
  await renderReports({ doneCount: 0, totalCount: 0, completionPercent: null });

  expect(await screen.findByText('No tasks on these dates')).toBeVisible();
});

it('shows the progress of an export', async () => {
  const stream = await startTaskExport(await renderReports(), 1200);

  stream.write('Task\r\nMop\r\nDust\r\n');

  expect(await screen.findByText('2 of 1,200 rows')).toBeVisible();
});

it('reports an export that fails midway, and retries it', async () => {
  const app = await renderReports();
  (await startTaskExport(app, 1)).fail();
  await advanceTime();
  const retryStream = createCsvStream(1);
  app.network.once('GET /reports/export', retryStream.reply);

  await pressControl(/^The export stopped before the end/);
  retryStream.write('Task\r\nMop\r\n');
  retryStream.close();
  await advanceTime();

  expect(app.services.fileSharer.files.map(({ share }) => share.mock.calls.length)).toEqual([0, 1]);
});

it('deletes the file and shows no failure when an export is cancelled', async () => {
  const app = await renderReports();
  await startTaskExport(app, 5);

  await pressControl('Cancel');
  await advanceTime();

  expect(app.services.fileSharer.files[0].discard).toHaveBeenCalled();
  expect(screen.queryByText(/^The export stopped/)).toBeNull();
});

it('says that exporting needs a connection', async () => {
  const app = await renderReports();
  await app.setOnline(false);

  await startTaskExport(app, 1);

  expect(await screen.findByText('Exporting needs a connection.')).toBeVisible();
});
