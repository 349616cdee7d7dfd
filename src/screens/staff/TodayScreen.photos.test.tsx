import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, buildDailyTask, buildUser, replyError } from '@/test';
import { buildTaskRoutes, getCheckbox, renderToday } from '@/test/checklist';
import { renderApp } from '@/test/renderApp';

const requiredTask = buildDailyTask({ title: 'Mop floors', photoRequired: true });
const optionalTask = buildDailyTask({ title: 'Refill soap' });
const tasks = [requiredTask, optionalTask];

async function press(element) {
  fireEvent.press(element);
  await advanceTime();
}
const tickRequiredTask = () => press(getCheckbox('Mop floors'));
const pressButton = (name) => press(screen.getByRole('button', { name }));
const getCompletions = (app) => app.network.getRequests('POST /tasks/:id/complete');
const neverResolve = () => new Promise(() => undefined);

describe('a photo-required task', () => {
  it('stays pending when the camera is cancelled', async () => {
    const app = await renderToday(tasks);
    app.services.photoPicker.pick.mockResolvedValue(null);

    await tickRequiredTask();

    expect(app.services.photoPicker.pick).toHaveBeenCalledWith('camera');
    expect(getCheckbox('Mop floors')).not.toBeChecked();
  });

  it('is completed with the uploaded photo', async () => {
    const app = await renderToday(tasks);

    await tickRequiredTask();

    const [upload] = app.network.getRequests('POST /media');
    expect(getCompletions(app)[0].body.photoKey).toBe(upload.body.clientId);
    expect(getCheckbox('Mop floors')).toBeChecked();
  });

  it('is also completed from its camera icon', async () => {
    await renderToday(tasks);

    await pressButton('Take the required photo: Mop floors');

    expect(getCheckbox('Mop floors')).toBeChecked();
  });

  it('needs no new photo after an undo', async () => {
    const app = await renderToday(tasks);
    await tickRequiredTask();
    fireEvent(getCheckbox('Mop floors'), 'longPress');
    await advanceTime();

    await tickRequiredTask();

    expect(getCheckbox('Mop floors')).toBeChecked();
    expect(app.services.photoPicker.pick).toHaveBeenCalledTimes(1);
  });

  it('opens the camera once for a double tap', async () => {
    const app = await renderToday(tasks);
    app.services.photoPicker.pick.mockImplementation(neverResolve);

    await tickRequiredTask();
    await tickRequiredTask();

    expect(app.services.photoPicker.pick).toHaveBeenCalledTimes(1);
  });

  it('shows the local photo offline, and keeps it on screen through the upload', async () => {
    const app = await renderToday(tasks);
    await app.setOnline(false);
    await tickRequiredTask();
    const image = screen.getByTestId('photo-thumbnail');
    const { source } = image.props;

    await app.setOnline(true);

    expect(source).toEqual([{ uri: expect.stringMatching(/^file:/) }]);
    expect(screen.queryByText('Pending sync')).not.toBeOnTheScreen();
    expect(image).toBeOnTheScreen();
    expect(image.props.source).toEqual(source);
  });
});

it('attaches a photo to another task without completing it', async () => {
  const app = await renderToday(tasks);

  await pressButton('Add photo: Refill soap');

  expect(app.network.getRequests('PUT /tasks/:id/photo')).toHaveLength(1);
  expect(getCheckbox('Refill soap')).not.toBeChecked();
});

describe('camera permission', () => {
  async function denyCamera() {
    const app = await renderToday(tasks);
    app.services.photoPicker.requestCameraPermission.mockResolvedValue(false);
    await tickRequiredTask();
    return app;
  }

  it('is not requested at start', async () => {
    const app = await renderToday(tasks);

    expect(app.services.photoPicker.requestCameraPermission).not.toHaveBeenCalled();
  });

  it('when denied, offers the library and records that source', async () => {
    const app = await denyCamera();
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

    await pressButton('Choose from library');

    expect(app.network.getRequests('POST /media')[0].body.photoSource).toBe('library');
    expect(getCheckbox('Mop floors')).toBeChecked();
  });

  it('when denied, opens the settings and leaves the task pending', async () => {
    const app = await denyCamera();

    await pressButton('Open settings');

    expect(app.services.photoPicker.openSettings).toHaveBeenCalled();
    expect(getCheckbox('Mop floors')).not.toBeChecked();
  });
});

describe('a photo that cannot be used', () => {
  it.each([
    ['Photo too large', ({ photoStore }) => photoStore.read.mockResolvedValue({ size: 5_242_881 })],
    [
      /can't be read/,
      ({ photoPicker }) => photoPicker.compress.mockResolvedValue({ error: 'unreadable' }),
    ],
    [
      /no longer on this phone/,
      ({ photoPicker }) => {
        photoPicker.compress.mockResolvedValue({ error: 'unreadable' });
        photoPicker.hasFile.mockResolvedValue(false);
      },
    ],
    [/no room/, ({ photoStore }) => photoStore.save.mockRejectedValue(new Error('ENOSPC'))],
    [
      /camera didn't open/,
      ({ photoPicker }) => photoPicker.pick.mockRejectedValue(new Error('busy')),
    ],
  ])('shows %s and completes nothing', async (expectedText, injectFailure) => {
    const app = await renderToday(tasks);
    injectFailure(app.services);

    await tickRequiredTask();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getCompletions(app)).toHaveLength(0);
  });

  it('shows "Photo too large" on the pending task after a 413', async () => {
    await renderToday(tasks, { routes: { 'POST /media': replyError(413, 'photo_too_large') } });

    await tickRequiredTask();

    expect(screen.getByText('Photo too large')).toBeOnTheScreen();
    expect(getCheckbox('Mop floors')).not.toBeChecked();
  });

  it('asks for a new photo when the queued file is gone, and keeps the completion time', async () => {
    const app = await renderToday(tasks);
    await app.setOnline(false);
    await tickRequiredTask();
    app.services.photoStore.files.clear();
    await advanceTime(120_000);
    await app.setOnline(true);
    expect(screen.getByText(/Take a new one/)).toBeOnTheScreen();

    await tickRequiredTask();

    expect(getCompletions(app)[0].body.completedAt).toMatch(/^2027-01-11T11:24/);
  });
});

it('keeps a photo that arrives after the session ended for the next sign-in', async () => {
  const app = await renderApp({ routes: buildTaskRoutes(tasks) });
  let resolvePick;
  app.services.photoPicker.pick.mockReturnValue(new Promise((resolve) => (resolvePick = resolve)));
  await tickRequiredTask();
  await app.signOut();
  resolvePick('file:///cache/late.jpg');
  await advanceTime();

  await app.signIn(buildUser());
  await advanceTime();

  expect(getCheckbox('Mop floors')).toBeChecked();
});

describe('when Android ends the process behind the camera', () => {
  async function endProcessDuringCapture() {
    const app = await renderApp({ routes: buildTaskRoutes(tasks) });
    app.services.photoPicker.pick.mockImplementationOnce(() => {
      setTimeout(app.stop);
      return neverResolve();
    });
    await tickRequiredTask();
    return app;
  }

  it('completes the task with the recovered photo', async () => {
    const app = await endProcessDuringCapture();
    app.services.photoPicker.getPendingUri.mockResolvedValue('file:///cache/recovered.jpg');

    await app.start();
    await advanceTime();

    expect(app.services.photoPicker.compress).toHaveBeenCalledWith('file:///cache/recovered.jpg');
    expect(getCheckbox('Mop floors')).toBeChecked();
  });

  it('says so when there is no photo, and lets the user try again', async () => {
    const app = await endProcessDuringCapture();

    await app.start();
    expect(await screen.findByText(/closed before the photo was saved/)).toBeOnTheScreen();

    await tickRequiredTask();
    expect(getCheckbox('Mop floors')).toBeChecked();
  });
});

it('gives nothing to the next user when the session changes behind the camera', async () => {
  const app = await renderApp({ routes: buildTaskRoutes(tasks) });
  let returnPhoto;
  app.services.photoPicker.pick.mockReturnValue(new Promise((resolve) => (returnPhoto = resolve)));
  await tickRequiredTask();
  await app.signOut();
  await app.signIn(buildUser({ id: 'user-2', email: 'ravi@northwind.example' }));

  returnPhoto('file:///cache/picked.jpg');
  await advanceTime();

  expect(app.network.getRequests('POST /media')).toHaveLength(0);
});
