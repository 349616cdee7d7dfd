import { screen } from '@testing-library/react-native';

import { api } from '@/api';
import { buildDailyTask, buildManager, replyError } from '@/test';
import { renderToday } from '@/test/checklist';
import { pressControl } from '@/test/formActions';
import { renderScreen } from '@/test/renderScreen';

import { TaskDetailScreen } from './TaskDetailScreen';

const pendingTask = buildDailyTask({ title: 'Refill soap', instructions: 'Use the big bottle.' });
const doneTask = buildDailyTask({
  title: 'Wipe mirrors',
  status: 'done',
  completedAt: '2027-01-11T08:12:00+05:30',
  receivedAt: '2027-01-11T08:22:00+05:30',
  photoKey: 'photo-1',
  photoSource: 'camera',
  photoAttachedAt: '2027-01-11T08:12:00+05:30',
});

describe('for the owner', () => {
  it('opens and completes a task offline', async () => {
    const app = await renderToday([pendingTask]);
    await app.setOnline(false);

    await pressControl('Refill soap');
    expect(screen.getByText('Use the big bottle.')).toBeOnTheScreen();
    await pressControl('Mark done');

    expect(screen.getByText('Done by Asha Nair')).toBeOnTheScreen();
  });

  it('keeps the photo after an undo', async () => {
    await renderToday([doneTask, pendingTask]);
    await pressControl('Wipe mirrors, Done 08:12');

    await pressControl('Undo');

    expect(screen.getByText('Not done')).toBeOnTheScreen();
    expect(screen.getByTestId('photo-full')).toBeOnTheScreen();
  });

  it('replaces the photo and keeps the completion', async () => {
    const app = await renderToday([doneTask, pendingTask]);
    await pressControl('Wipe mirrors, Done 08:12');

    await pressControl('Replace photo');

    const [{ body }] = app.network.getRequests('PUT /tasks/:id/photo');
    expect(screen.getByTestId('photo-full').props.source[0].uri).toContain(body.photoKey);
    expect(screen.getByText('Today at 08:12')).toBeOnTheScreen();
  });

  it('shows who added the photo and when in the viewer', async () => {
    await renderToday([doneTask, pendingTask]);

    await pressControl('View photo: Wipe mirrors');

    expect(screen.getByText('Asha Nair · Today at 08:12')).toBeOnTheScreen();
  });
});

describe('for a manager', () => {
  const renderTask = (reply) =>
    renderScreen(TaskDetailScreen, {
      user: buildManager(),
      params: { taskId: doneTask.id },
      routes: { 'GET /tasks/:id': reply },
    });

  it('offers no change', async () => {
    await renderTask(doneTask);

    expect(screen.getByText('Done by Asha Nair')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Undo|Replace|library/ })).not.toBeOnTheScreen();
  });

  it.each([
    [{}, 'Today at 08:12'],
    [{ receivedAt: '2027-01-11T08:22:01+05:30' }, 'Today at 08:12 · synced 08:22'],
    [{ receivedAt: '2027-01-12T07:00:00+05:30' }, 'Today at 08:12 · synced 07:00 on 12 Jan'],
    [{ photoSource: 'library' }, 'Today at 08:12 · From library'],
  ])('describes %j as "%s"', async (fields, expectedText) => {
    await renderTask({ ...doneTask, ...fields });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows "Photo removed" without loading the photo', async () => {
    await renderTask({ ...doneTask, photoRemoved: true });

    expect(screen.getByText('Photo removed')).toBeOnTheScreen();
    expect(screen.queryByTestId('photo-thumbnail')).not.toBeOnTheScreen();
  });

  it('opens offline from a loaded employee list', async () => {
    const app = await renderScreen(() => null, {
      user: buildManager(),
      screens: { TaskDetail: TaskDetailScreen },
      routes: { 'GET /employees/:id/tasks': { tasks: [doneTask] } },
    });
    await app.dispatch(api.endpoints.getEmployeeTasks.initiate({ id: 'user-1' }));
    await app.setOnline(false);

    await app.dispatch(() => app.navigation.navigate('TaskDetail', { taskId: doneTask.id }));

    expect(await screen.findByText('Done by Asha Nair')).toBeOnTheScreen();
  });

  it('explains a task that is out of scope', async () => {
    await renderTask(replyError(404, 'not_found'));

    expect(screen.getByText('This is no longer available to you.')).toBeOnTheScreen();
  });
});
