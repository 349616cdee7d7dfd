import { screen, userEvent } from '@testing-library/react-native';

import { createClientId } from '@/api';
import { enqueueCompletion, enqueueIssue, enqueueIssueUpdate } from '@/features/outbox';
import { advanceTime, buildDailyTask, buildIssue, renderScreen, replyError } from '@/test';
import { createFakeRecords } from '@/test/fakeRecords';

import { SyncScreen } from './SyncScreen';

const task = buildDailyTask({ title: 'Wipe desks and doors' });
const issueFields = { centreId: 'centre-1', area: 'pantry', title: 'Broken tap', note: 'It drips' };

async function renderWithFailedIssue() {
  const app = await renderScreen(SyncScreen, {
    routes: { 'POST /issues': replyError(403, 'forbidden') },
  });
  const issueId = createClientId();
  await app.dispatch(enqueueIssue(issueId, issueFields));
  return { app, issueId };
}

it('says that everything is sent when the outbox is empty', async () => {
  await renderScreen(SyncScreen);

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

it('lists a waiting change and counts down to its next try', async () => {
  const app = await renderScreen(SyncScreen);
  await app.setOnline(false);
  await app.dispatch(enqueueCompletion(task));

  await advanceTime(15_000);

  expect(screen.getByText('Wipe desks and doors')).toBeOnTheScreen();
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  expect(screen.getByText('Saved on this phone. Next try in 20 seconds.')).toBeOnTheScreen();
});

it('sends without waiting for the backoff when Send now is pressed', async () => {
  const app = await renderScreen(SyncScreen, { routes: { 'POST /tasks/:id/complete': task } });
  app.network.once('POST /tasks/:id/complete', replyError(503, 'unavailable'));
  await app.dispatch(enqueueCompletion(task));

  await userEvent.press(screen.getByRole('button', { name: 'Send now' }));
  await advanceTime();

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

it('shows a failed change with its reason and text', async () => {
  await renderWithFailedIssue();

  expect(screen.getByText("You don't have permission to do this.")).toBeOnTheScreen();
  expect(screen.getByText('Broken tap')).toBeOnTheScreen();
  expect(screen.getByText('It drips')).toBeOnTheScreen();
});

it('sends a failed change again when Retry is pressed', async () => {
  const { app, issueId } = await renderWithFailedIssue();
  app.network.on('POST /issues', buildIssue({ id: issueId }));

  await userEvent.press(screen.getByRole('button', { name: 'Retry: Broken tap' }));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('discards a failed change and its dependants after a confirmation that counts them', async () => {
  const { app, issueId } = await renderWithFailedIssue();
  const issue = { ...issueFields, id: issueId };
  await app.dispatch(enqueueIssueUpdate(createClientId(), issue, { note: 'Worse now' }));

  await userEvent.press(screen.getByRole('button', { name: 'Discard: Broken tap' }));
  expect(screen.getByText(/and 1 later change to it won't be sent/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

describe('when a photo is too large', () => {
  async function renderWithRejectedPhoto(enqueue) {
    const app = await renderScreen(SyncScreen);
    const { appliedWrites } = createFakeRecords(app.network);
    app.network.once('POST /media', replyError(413, 'photo_too_large'));
    const photo = app.addPhoto();
    await app.dispatch(enqueue(photo));
    return { appliedWrites, photo };
  }

  it('shows the reason and the photo', async () => {
    await renderWithRejectedPhoto((photo) => enqueueCompletion(task, photo));

    expect(screen.getByText('Photo too large')).toBeOnTheScreen();
    expect(await screen.findByTestId('photo-thumbnail')).toBeOnTheScreen();
  });

  it('completes the task with a retaken photo', async () => {
    const { appliedWrites, photo } = await renderWithRejectedPhoto((rejectedPhoto) =>
      enqueueCompletion(task, rejectedPhoto),
    );

    await userEvent.press(screen.getByRole('button', { name: /^Retake photo/ }));
    await screen.findByText('Everything is sent');

    expect(appliedWrites).toMatchObject([{ recordId: task.id, photoKey: expect.any(String) }]);
    expect(appliedWrites[0].photoKey).not.toBe(photo.photoKey);
  });

  it('sends an issue without the photo', async () => {
    const { appliedWrites } = await renderWithRejectedPhoto((photo) =>
      enqueueIssue(createClientId(), { ...issueFields, photo }),
    );

    await userEvent.press(screen.getByRole('button', { name: /^Send without the photo/ }));
    await screen.findByText('Everything is sent');

    expect(appliedWrites).toMatchObject([issueFields]);
    expect(appliedWrites[0]).not.toHaveProperty('photoKey');
  });
});
