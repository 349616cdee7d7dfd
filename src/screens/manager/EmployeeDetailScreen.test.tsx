import { screen } from '@testing-library/react-native';

import { buildDailyTask, buildManager } from '@/test';
import { pressControl } from '@/test/formActions';
import { buildEmployee } from '@/test/progressFactories';
import { renderScreen } from '@/test/renderScreen';

import { EmployeeDetailScreen } from './EmployeeDetailScreen';

const pendingTask = buildDailyTask({ title: 'Water the plants', area: 'soft_services' });
const lateTask = buildDailyTask({
  title: 'Clean basins',
  status: 'done',
  completedAt: '2027-01-11T09:30:00+05:30',
  receivedAt: '2027-01-11T10:15:00+05:30',
  photoKey: 'photo-1',
  photoSource: 'library',
});
const latestTask = buildDailyTask({
  title: 'Vacuum',
  status: 'done',
  completedAt: '2027-01-11T10:42:00+05:30',
});

const renderDetail = (tasks = [pendingTask, lateTask, latestTask], employeeFields = {}) =>
  renderScreen(EmployeeDetailScreen, {
    user: buildManager(),
    params: { userId: 'user-1', displayName: 'Asha Nair' },
    screens: { TaskDetail: () => null, Absences: () => null },
    routes: {
      'GET /employees/:id/tasks': {
        employee: buildEmployee(employeeFields),
        today: '2027-01-11',
        tasks,
      },
    },
  });

it('lists Pending, then Done with the latest first', async () => {
  await renderDetail();

  const texts = await screen.findAllByText(
    /^(Pending 1|Done 2|Water the plants|Clean basins|Vacuum)$/,
  );

  expect(texts.map(({ props }) => [props.children].flat()[0])).toEqual([
    'Pending',
    'Water the plants',
    'Done',
    'Vacuum',
    'Clean basins',
  ]);
});

it('marks a late sync and a library photo', async () => {
  await renderDetail();

  expect(await screen.findByText('Done 09:30 · synced 10:15 · From library')).toBeVisible();
});

it('opens Task detail from a row', async () => {
  const app = await renderDetail();

  await pressControl(/^Water the plants/);

  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'TaskDetail',
    params: { taskId: pendingTask.id },
  });
});

it('steps back a day, and not past today', async () => {
  const app = await renderDetail();
  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();

  await pressControl('Previous day');

  expect(app.network.getRequests('GET /employees/:id/tasks').at(-1).query).toEqual({
    date: '2027-01-10',
  });
  expect(screen.getByRole('button', { name: 'Next day' })).toBeEnabled();
});

it('loads a date from the calendar', async () => {
  const app = await renderDetail();

  await pressControl(/^Choose a date/);
  await pressControl('Monday 4 January 2027');

  expect(app.network.getRequests('GET /employees/:id/tasks').at(-1).query).toEqual({
    date: '2027-01-04',
  });
});

it("opens the person's away dates", async () => {
  const app = await renderDetail();

  await pressControl('Mark away');

  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'Absences',
    params: { centreId: 'centre-1', userId: 'user-1', name: 'Asha Nair' },
  });
});

it('explains an away day', async () => {
  await renderDetail([], { doneCount: 0, totalCount: 0, absenceKind: 'away' });

  expect(
    await screen.findByText("This day's pending tasks are left out of all totals."),
  ).toBeVisible();
});
