import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { findCheckbox, getCheckbox, getRingPercent, renderToday } from '@/test/checklist';
import {
  advanceTime,
  buildChecklist,
  buildDailyTask,
  buildTaskDay,
  replyError,
  replyNever,
} from '@/test';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

const soapTask = buildDailyTask({ title: 'Refill soap' });
const cupsTask = buildDailyTask({ title: 'Restock cups', area: 'pantry' });
const doneTask = buildDailyTask({
  title: 'Wipe mirrors',
  status: 'done',
  completedAt: '2027-01-11T08:12:00+05:30',
});

describe('ticking', () => {
  it('shows the tick and the new percentage before any request is sent', async () => {
    const app = await renderToday([soapTask, cupsTask]);

    fireEvent.press(getCheckbox('Refill soap'));

    expect(getCheckbox('Refill soap')).toBeChecked();
    expect(screen.getByText('Done 11:24')).toBeOnTheScreen();
    expect(getRingPercent()).toBe(50);
    expect(app.network.getRequests('POST /tasks/:id/complete')).toHaveLength(0);
    await advanceTime();
  });

  it('confirms a tick with a haptic and an announcement', async () => {
    await renderToday([soapTask]);
    jest.mocked(Haptics.impactAsync).mockClear();

    fireEvent.press(getCheckbox('Refill soap'));
    await advanceTime();

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Done: Refill soap');
  });

  it('shows a spinner on a slow call, and then "Pending sync"', async () => {
    await renderToday([soapTask], { routes: { 'POST /tasks/:id/complete': replyNever } });

    fireEvent.press(getCheckbox('Refill soap'));
    await advanceTime(1500);
    expect(screen.getByText('Sending')).toBeOnTheScreen();

    await advanceTime(15_000);
    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
    expect(getCheckbox('Refill soap')).toBeChecked();
  });

  it('does not count a rejected tick as done', async () => {
    await renderToday([soapTask], {
      routes: { 'POST /tasks/:id/complete': replyError(422, 'outside_task_date') },
    });

    fireEvent.press(getCheckbox('Refill soap'));
    await advanceTime();

    expect(getCheckbox('Refill soap')).not.toBeChecked();
    expect(getRingPercent()).toBe(0);
    expect(screen.getByText('A task can only be changed on its own day.')).toBeOnTheScreen();
  });

  it('says "All done!" after the last tick', async () => {
    await renderToday([doneTask, soapTask]);

    fireEvent.press(getCheckbox('Refill soap'));
    await advanceTime();

    expect(screen.getByText('All done!')).toBeOnTheScreen();
  });

  it('does not say "All done!" at a rounded 100%', async () => {
    const doneTasks = Array.from({ length: 199 }, (_, index) => ({ ...doneTask, id: `${index}` }));

    await renderToday([...doneTasks, cupsTask]);

    expect(getRingPercent()).toBe(100);
    expect(screen.getByText('1 to go')).toBeOnTheScreen();
  });
});

describe('undoing', () => {
  it('explains the long press when a ticked box is tapped', async () => {
    await renderToday([doneTask, soapTask]);

    fireEvent.press(getCheckbox('Wipe mirrors'));

    expect(await screen.findByText('Press and hold to undo.')).toBeOnTheScreen();
    expect(getCheckbox('Wipe mirrors')).toBeChecked();
  });

  it('undoes on a long press', async () => {
    const app = await renderToday([doneTask, soapTask]);

    fireEvent(getCheckbox('Wipe mirrors'), 'longPress');
    await advanceTime();

    expect(getCheckbox('Wipe mirrors')).not.toBeChecked();
    expect(app.network.getRequests('POST /tasks/:id/undo')).toHaveLength(1);
  });

  it('offers undo as an accessibility action', async () => {
    await renderToday([doneTask, soapTask]);

    fireEvent(getCheckbox('Wipe mirrors'), 'accessibilityAction', {
      nativeEvent: { actionName: 'undo' },
    });
    await advanceTime();

    expect(getCheckbox('Wipe mirrors')).not.toBeChecked();
  });
});

describe('areas', () => {
  it('opens with a complete area collapsed, and expands it on a tap', async () => {
    await renderToday([doneTask, cupsTask]);
    expect(screen.queryByText('Wipe mirrors')).not.toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Washrooms, 1 of 1 done' }));

    expect(await findCheckbox('Wipe mirrors')).toBeChecked();
  });

  it('keeps an area open when its last task is ticked', async () => {
    await renderToday([soapTask, cupsTask]);

    fireEvent.press(getCheckbox('Refill soap'));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Washrooms, 1 of 1 done' })).toBeExpanded();
  });
});

describe('without tasks', () => {
  const renderChecklist = (checklist) =>
    renderToday([], { routes: { 'GET /tasks/today': checklist } });

  it('shows a skeleton while loading', async () => {
    await renderChecklist(replyNever);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('retries a failed load', async () => {
    const app = await renderChecklist(replyError(500, 'internal_error'));
    app.network.on('GET /tasks/today', buildChecklist([soapTask]));

    fireEvent.press(screen.getByRole('button', { name: /retry|try again/i }));

    expect(await findCheckbox('Refill soap')).toBeOnTheScreen();
  });

  it('says that no checklist is assigned, with no percentage', async () => {
    await renderChecklist(buildChecklist([], { hasAssignments: false }));

    expect(screen.getByText('No checklist assigned. Ask your manager.')).toBeOnTheScreen();
    expect(screen.getByText('No tasks today')).toBeOnTheScreen();
    expect(screen.queryByText('0%')).not.toBeOnTheScreen();
  });

  it.each([
    [null, 'Nothing on your checklist today'],
    ['away', "You're marked as away today"],
    ['closed', 'Your centre is closed today'],
  ])('names the next working day when absenceKind is %s', async (absenceKind, expectedTitle) => {
    const nextDay = buildTaskDay({
      date: '2027-01-13',
      startsAt: '2027-01-13T00:00:00+05:30',
      endsAt: '2027-01-14T00:00:00+05:30',
      tasks: [soapTask],
    });

    await renderChecklist(buildChecklist([], { days: [buildTaskDay({ absenceKind }), nextDay] }));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText('Your next working day is Wed 13 Jan.')).toBeOnTheScreen();
  });
});
