import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildCentre,
  buildChecklist,
  buildDailyTask,
  buildTaskDay,
  buildUser,
  replyNever,
} from '@/test';
import { getCheckbox, renderToday } from '@/test/checklist';

const minuteMs = 60_000;

function buildDay(dayOfMonth, title, offset = '+05:30') {
  const date = `2027-01-${dayOfMonth}`;
  return buildTaskDay({
    date,
    startsAt: `${date}T00:00:00${offset}`,
    endsAt: `2027-01-${dayOfMonth + 1}T00:00:00${offset}`,
    tasks: [buildDailyTask({ date, title })],
  });
}

function renderDays(days, options) {
  return renderToday(
    days.flatMap((day) => day.tasks),
    { routes: { 'GET /tasks/today': buildChecklist([], { days }) }, ...options },
  );
}

async function restartOfflineAt(app, timestamp) {
  await advanceTime(500);
  await app.setOnline(false);
  app.stop();
  jest.setSystemTime(new Date(timestamp));
  await app.start();
}

it('shows the saved checklist at a cold start, before any reply', async () => {
  const app = await renderDays([buildDay(11, 'Monday task')]);
  app.network.on('GET /tasks/today', replyNever);
  app.network.on('GET /me', replyNever);

  await app.restart();

  expect(getCheckbox('Monday task')).toBeOnTheScreen();
});

it('accepts ticks on the first shift of a new day with no signal', async () => {
  const tuesday = buildDay(12, 'Tuesday task');
  const app = await renderDays([buildDay(11, 'Monday task'), tuesday]);
  await restartOfflineAt(app, '2027-01-12T06:30:00+05:30');

  expect(screen.getByText('Tue 12 Jan · Harbour Point')).toBeOnTheScreen();
  fireEvent.press(getCheckbox('Tuesday task'));
  await app.setOnline(true);

  const { params, body } = app.network.getRequests('POST /tasks/:id/complete').at(-1);
  expect(params.id).toBe(tuesday.tasks[0].id);
  expect(body.completedAt).toMatch(/^2027-01-12T06:30/);
});

it('shows a day off between two saved days', async () => {
  const app = await renderDays([buildDay(11, 'Monday task'), buildDay(14, 'Thursday task')]);

  await restartOfflineAt(app, '2027-01-12T06:30:00+05:30');

  expect(screen.getByText('No tasks today')).toBeOnTheScreen();
  expect(screen.getByText('Your next working day is Thu 14 Jan.')).toBeOnTheScreen();
});

it('never shows an earlier day as today', async () => {
  const app = await renderDays([buildDay(11, 'Monday task'), buildDay(12, 'Tuesday task')]);

  await restartOfflineAt(app, '2027-01-13T06:30:00+05:30');

  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  expect(screen.getByText('Wed 13 Jan · Harbour Point')).toBeOnTheScreen();
  expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
});

it('switches to the next day at midnight and loads it again', async () => {
  const app = await renderDays([buildDay(11, 'Monday task'), buildDay(12, 'Tuesday task')], {
    now: '2027-01-11T23:59:50+05:30',
  });
  app.network.on('GET /tasks/today', replyNever);
  const initialRequestCount = app.network.getRequests('GET /tasks/today').length;

  await advanceTime(10_000);
  await advanceTime();

  expect(getCheckbox('Tuesday task')).toBeOnTheScreen();
  expect(screen.queryByText('Monday task')).not.toBeOnTheScreen();
  expect(app.network.getRequests('GET /tasks/today').length).toBeGreaterThan(initialRequestCount);
});

it('dates a photo completion by its tap when the camera returns after midnight', async () => {
  const monday = buildDay(11, 'Monday task');
  monday.tasks[0].photoRequired = true;
  const app = await renderDays([monday, buildDay(12, 'Tuesday task')], {
    now: '2027-01-11T23:59:50+05:30',
  });
  app.services.photoPicker.pick.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 20_000, 'file:///cache/picked.jpg')),
  );

  fireEvent.press(getCheckbox('Monday task'));
  await advanceTime(21_000);

  const [{ body }] = app.network.getRequests('POST /tasks/:id/complete');
  expect(body.completedAt).toMatch(/^2027-01-11T23:59/);
});

describe('at a New York centre, ticked at 23:56', () => {
  async function tickAndOpenDetail() {
    const centre = buildCentre({ timezone: 'America/New_York', utcOffsetMinutes: -300 });
    const monday = buildDay(11, 'Lock up', '-05:00');
    const app = await renderDays([monday, buildDay(12, 'Open up', '-05:00')], {
      user: buildUser({ centres: [centre] }),
      now: '2027-01-11T23:56:00-05:00',
    });
    fireEvent.press(getCheckbox('Lock up'));
    await advanceTime();
    fireEvent.press(screen.getByRole('button', { name: 'Lock up, Done 23:56' }));
    await advanceTime();
    return app;
  }

  it('allows undo at 23:58', async () => {
    const app = await tickAndOpenDetail();
    await advanceTime(2 * minuteMs);

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    await advanceTime();

    const [{ body }] = app.network.getRequests('POST /tasks/:id/undo');
    expect(body.undoneAt).toMatch(/^2027-01-11T23:58.*-05:00$/);
  });

  it('offers no undo at 00:01', async () => {
    await tickAndOpenDetail();

    await advanceTime(5 * minuteMs);

    expect(screen.getByText('Yesterday at 23:56')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });
});
