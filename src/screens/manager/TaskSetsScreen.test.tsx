import { screen } from '@testing-library/react-native';

import { buildCentre, buildManager, buildPage, renderScreen, replyLost } from '@/test';
import { pressControl } from '@/test/formActions';
import { buildTaskSetSummary } from '@/test/taskSetFactories';

import { TaskSetsScreen } from './TaskSetsScreen';

const assignRoute = 'POST /task-sets/:id/assignments';

function renderList(summary = buildTaskSetSummary()) {
  return renderScreen(TaskSetsScreen, {
    user: buildManager(),
    routes: {
      'GET /task-sets': buildPage([summary]),
      'GET /centres': buildPage([
        buildCentre({ id: 'centre-1', name: 'Harbour Point', staffCount: 1 }),
        buildCentre({ id: 'centre-2', name: 'Lakeside Tower', staffCount: 3 }),
      ]),
      'GET /centres/:id/members': ({ params }) =>
        buildPage([
          { id: `staff-of-${params.id}`, displayName: 'Asha Nair', role: 'staff' },
          { id: 'manager', displayName: 'Meera Shah', role: 'manager' },
        ]),
      [assignRoute]: buildPage([]),
    },
  });
}

async function openAssignSheet() {
  const app = await renderList();
  await pressControl('Assign Morning round');
  return app;
}

it('summarises whom a set is assigned to', async () => {
  await renderList(buildTaskSetSummary({ wholeCentreCount: 3, weekdays: [1, 2, 3, 4, 5, 6] }));

  expect(await screen.findByText('3 centres · Mon to Sat')).toBeOnTheScreen();
});

it('offers only staff as assignees', async () => {
  await openAssignSheet();

  await screen.findByRole('checkbox', { name: 'Asha Nair' });

  expect(screen.queryByText('Meera Shah')).toBeNull();
});

it('requires a person', async () => {
  await openAssignSheet();
  await screen.findByText('Asha Nair');

  await pressControl('Assign');

  expect(await screen.findByText('Choose at least one person.')).toBeOnTheScreen();
});

it('assigns the chosen people on the chosen weekdays', async () => {
  const app = await openAssignSheet();
  await pressControl('Asha Nair', 'checkbox');
  await pressControl('Sunday', 'checkbox');

  await pressControl('Assign to 1 person');

  expect(app.network.getRequests(assignRoute)[0].body).toEqual({
    clientId: expect.any(String),
    centreId: 'centre-1',
    userIds: ['staff-of-centre-1'],
    weekdays: [1, 2, 3, 4, 5, 6],
  });
});

it('says that each person at several centres gets every task', async () => {
  await openAssignSheet();
  await pressControl('Whole centre', 'radio');
  await pressControl('Centres, Harbour Point');
  await pressControl('All centres', 'checkbox');

  await pressControl('Done');

  expect(await screen.findByText(/Each of 4 people gets all 10 tasks/)).toBeOnTheScreen();
});

it('clears the chosen people when the centre changes', async () => {
  await openAssignSheet();
  await pressControl('Asha Nair', 'checkbox');
  await pressControl('Centre, Harbour Point');

  await pressControl('Lakeside Tower', 'radio');

  expect(await screen.findByRole('button', { name: 'Assign' })).toBeOnTheScreen();
});

it('retries a lost reply with the same clientId', async () => {
  const app = await openAssignSheet();
  app.network.once(assignRoute, replyLost);
  await pressControl('Asha Nair', 'checkbox');
  await pressControl('Assign to 1 person');
  await screen.findByText(/needs a connection/);

  await pressControl('Assign to 1 person');

  const [first, second] = app.network.getRequests(assignRoute);
  expect(second.body).toEqual(first.body);
});

it('applies an edit made after a lost reply, and says that the first choice may be saved', async () => {
  const app = await openAssignSheet();
  app.network.once(assignRoute, replyLost);
  await pressControl('Asha Nair', 'checkbox');
  await pressControl('Assign to 1 person');
  await pressControl('Sunday', 'checkbox');

  await pressControl('Assign to 1 person');

  const [lostAttempt, retry] = app.network.getRequests(assignRoute);
  expect(retry.body.clientId).not.toBe(lostAttempt.body.clientId);
  expect(screen.getByText(/first choice may be saved too/)).toBeOnTheScreen();
});
