import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime, buildManager, buildPage, renderScreen, replyError, replyLost } from '@/test';
import { buildTaskSet } from '@/test/taskSetFactories';

import { TaskSetAssignmentsScreen } from './TaskSetAssignmentsScreen';
import { TaskSetEditorScreen } from './TaskSetEditorScreen';

const taskSet = buildTaskSet(['Mop', 'Wipe']);

async function openEditor(app, params?: object) {
  act(() => app.navigation.navigate('TaskSetEditor', params));
  await advanceTime();
}

async function renderEditor(params?: object, loadedSet = taskSet) {
  const app = await renderScreen(() => null, {
    user: buildManager(),
    screens: { TaskSetEditor: TaskSetEditorScreen, TaskSetAssignments: TaskSetAssignmentsScreen },
    routes: {
      'GET /task-sets/:id': loadedSet,
      'GET /task-sets/:id/assignments': buildPage([]),
      'POST /task-sets': ({ body }) => ({ ...taskSet, ...body, id: body.clientId }),
      'PUT /task-sets/:id': ({ body }) => ({ ...taskSet, ...body, version: body.version + 1 }),
    },
  });
  await openEditor(app, params);
  return app;
}

const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

const getLastBody = (app, route: string) => app.network.getRequests(route).at(-1).body;

const getTitles = ({ templates }) => templates.map(({ title }) => title);

describe('a new set', () => {
  it('names what is missing', async () => {
    await renderEditor();

    await press('Create task set');

    expect(screen.getByText('Give the task set a name.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one task.')).toBeOnTheScreen();
  });

  it('saves a typed task with trimmed text', async () => {
    const app = await renderEditor();
    typeText('Name', ' Lobby ');
    await press('Add task to Pantry');
    typeText('Title', ' Descale ');
    await press('Add task');

    await press('Create task set');

    expect(getLastBody(app, 'POST /task-sets')).toMatchObject({
      name: 'Lobby',
      templates: [{ area: 'pantry', title: 'Descale', photoRequired: false }],
    });
  });

  it('starts from an example', async () => {
    const app = await renderEditor();
    await press('Start from an example');
    await press('Pantry service, 6 tasks');

    await press('Create task set');

    expect(getTitles(getLastBody(app, 'POST /task-sets'))).toContain('Clean the coffee machine');
    expect(await screen.findByText('Not assigned yet')).toBeOnTheScreen();
  });

  it('saves the edits made after a lost reply', async () => {
    const app = await renderEditor({ duplicatedTaskSetId: 'set-1' });
    app.network.once('POST /task-sets', replyLost);
    await press('Create task set');
    await screen.findByText(/needs a connection/);
    app.network.on('POST /task-sets', taskSet);
    typeText('Name', 'Evening round');

    await press('Create task set');

    expect(getLastBody(app, 'PUT /task-sets/:id').name).toBe('Evening round');
  });

  it('does not overwrite an earlier attempt that was edited since', async () => {
    const app = await renderEditor({ duplicatedTaskSetId: 'set-1' });
    app.network.once('POST /task-sets', { ...taskSet, version: 2 });

    await press('Create task set');

    const [first, second] = app.network.getRequests('POST /task-sets');
    expect(second.body.clientId).not.toBe(first.body.clientId);
    expect(app.network.getRequests('PUT /task-sets/:id')).toHaveLength(0);
  });
});

describe('a saved set', () => {
  it('reorders with the move buttons', async () => {
    const app = await renderEditor({ taskSetId: 'set-1' });
    await press('Mop');
    await press('Move down');
    await press('Done');

    await press('Save changes');

    expect(getTitles(getLastBody(app, 'PUT /task-sets/:id'))).toEqual(['Wipe', 'Mop']);
  });

  it('reorders with a screen reader action', async () => {
    const app = await renderEditor({ taskSetId: 'set-1' });
    fireEvent(screen.getByRole('button', { name: 'Wipe' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    await press('Save changes');

    expect(getTitles(getLastBody(app, 'PUT /task-sets/:id'))).toEqual(['Wipe', 'Mop']);
  });

  it('restores unsaved edits after a restart', async () => {
    const app = await renderEditor({ taskSetId: 'set-1' });
    typeText('Name', 'Evening round');
    await advanceTime(2000);

    await app.restart();
    await openEditor(app, { taskSetId: 'set-1' });

    expect(await screen.findByDisplayValue('Evening round')).toBeOnTheScreen();
  });

  it('combines the draft with the newer version after a conflict', async () => {
    const app = await renderEditor({ taskSetId: 'set-1' });
    typeText('Name', 'Evening round');
    app.network.on('GET /task-sets/:id', buildTaskSet(['Mop', 'Wipe', 'Dust'], { version: 2 }));
    app.network.once('PUT /task-sets/:id', replyError(409, 'version_conflict'));
    await press('Save changes');
    await press('Combine changes');

    await press('Save changes');

    const body = getLastBody(app, 'PUT /task-sets/:id');
    expect(body).toMatchObject({ name: 'Evening round', version: 2 });
    expect(getTitles(body)).toEqual(['Mop', 'Wipe', 'Dust']);
  });

  it('saves the draft as a new set when the set was deleted', async () => {
    const app = await renderEditor({ taskSetId: 'set-1' });
    typeText('Name', 'Evening round');
    app.network.on('GET /task-sets/:id', replyError(404, 'not_found'));
    app.network.on('PUT /task-sets/:id', replyError(404, 'not_found'));
    await press('Save changes');

    await press('Save as a new task set');

    expect(getLastBody(app, 'POST /task-sets').name).toBe('Evening round');
  });

  it('offers a duplicate when the manager cannot edit it', async () => {
    await renderEditor({ taskSetId: 'set-1' }, { ...taskSet, canEdit: false });

    await press('Duplicate');

    expect(await screen.findByDisplayValue('Morning round (copy)')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const app = await renderEditor({ taskSetId: 'set-1' });
    app.network.on('DELETE /task-sets/:id', () => undefined);
    await press('More actions');
    await press('Delete task set');
    await screen.findByText('Delete Morning round?');
    expect(app.network.getRequests('DELETE /task-sets/:id')).toHaveLength(0);

    await press('Delete task set');

    expect(app.network.getRequests('DELETE /task-sets/:id')).toHaveLength(1);
  });
});
