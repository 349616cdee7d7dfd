import { createClientId } from '@/api';
import { saveDraft } from '@/features/drafts';
import { advanceTime, buildDailyTask, replyError, replyForeign, replyNever } from '@/test';
import { startOutboxApp } from '@/test/startOutboxApp';

import {
  enqueueCompletion,
  enqueueTaskPhoto,
  selectFailedItems,
  selectOutboxItems,
  selectRecord,
} from '.';
import { needsNewPhoto } from './outboxItem';

const dayMs = 24 * 60 * 60 * 1000;
const task = buildDailyTask({ photoRequired: true });

it('uploads the photo before the completion that uses it', async () => {
  const app = await startOutboxApp();
  const photo = app.addPhoto();

  await app.dispatch(enqueueCompletion(task, photo));

  expect(app.network.requests.filter(({ method }) => method === 'POST')).toMatchObject([
    { path: '/media', body: { clientId: photo.photoKey, photoSource: 'camera' } },
    { path: `/tasks/${task.id}/complete`, body: { photoKey: photo.photoKey } },
  ]);
});

it('sends a tick while uploads are stalled', async () => {
  const app = await startOutboxApp({ routes: { 'POST /media': replyNever } });
  for (let index = 0; index < 6; index++) await app.raiseIssue({ photo: app.addPhoto() });

  const [tickedTask] = await app.completeTasks(1);

  expect(app.appliedWrites).toMatchObject([{ recordId: tickedTask.id }]);
});

it('stores one issue and one photo after three taps and two upload timeouts', async () => {
  const app = await startOutboxApp();
  app.network.once('POST /media', replyNever);
  app.network.once('POST /media', replyNever);
  const photo = app.addPhoto();
  const clientId = createClientId();

  for (let tap = 0; tap < 3; tap++) await app.raiseIssue({ photo }, clientId);
  await advanceTime(300_000);

  const uploadedKeys = app.network.getRequests('POST /media').map(({ body }) => body.clientId);
  expect(uploadedKeys).toEqual([photo.photoKey, photo.photoKey, photo.photoKey]);
  expect(app.network.getRequests('POST /issues')).toHaveLength(1);
});

it('uploads again when the server no longer has the photo', async () => {
  const app = await startOutboxApp();
  app.network.once('POST /tasks/:id/complete', replyError(422, 'photo_missing'));

  await app.dispatch(enqueueCompletion(task, app.addPhoto()));
  await advanceTime(5000);

  expect(app.network.getRequests('POST /media')).toHaveLength(2);
  expect(app.appliedWrites).toHaveLength(1);
});

it('asks for a new photo when the file is gone', async () => {
  const app = await startOutboxApp();
  await app.setOnline(false);
  await app.dispatch(enqueueCompletion(task, app.addPhoto()));
  app.services.photoStore.files.clear();

  await app.setOnline(true);

  expect(app.select(selectFailedItems).map(needsNewPhoto)).toEqual([true]);
});

it("leaves the task pending when a proxy's 413 rejects the photo", async () => {
  const app = await startOutboxApp({ routes: { 'POST /media': replyForeign(413) } });

  await app.dispatch(enqueueCompletion(task, app.addPhoto()));

  expect(app.select(selectFailedItems)).toMatchObject([{ lastError: 'photo_too_large' }]);
  expect(app.select(selectRecord, task.id, task).status).toBe('pending');
});

it('keeps completedAt when a new photo corrects a failed completion on a later day', async () => {
  const app = await startOutboxApp();
  app.network.once('POST /media', replyError(413, 'photo_too_large'));
  await app.dispatch(enqueueCompletion(task, app.addPhoto()));
  const [{ actionAt }] = app.select(selectOutboxItems);
  jest.setSystemTime(Date.now() + dayMs);
  const photo = app.addPhoto();

  await app.dispatch(enqueueTaskPhoto(task, photo));

  expect(app.appliedWrites).toMatchObject([{ completedAt: actionAt, photoKey: photo.photoKey }]);
});

describe('file cleanup', () => {
  it('deletes only the old files that no item or draft refers to', async () => {
    const app = await startOutboxApp();
    await app.setOnline(false);
    const [queuedPhoto, draftPhoto] = [app.addPhoto(), app.addPhoto(), app.addPhoto()];
    await app.raiseIssue({ photo: queuedPhoto });
    await app.dispatch(saveDraft('raiseIssue', { photo: draftPhoto }));
    jest.setSystemTime(Date.now() + 2 * dayMs);
    const newPhoto = app.addPhoto();

    await app.setForeground(true);

    expect([...app.services.photoStore.files.keys()]).toEqual(
      [queuedPhoto, draftPhoto, newPhoto].map(({ photoKey }) => photoKey),
    );
  });

  it('deletes sent photos at sign-out and keeps unsent ones', async () => {
    const app = await startOutboxApp();
    await app.raiseIssue({ photo: app.addPhoto() });
    await app.setOnline(false);
    const unsentPhoto = app.addPhoto();
    await app.raiseIssue({ photo: unsentPhoto });

    await app.signOut();

    expect([...app.services.photoStore.files.keys()]).toEqual([unsentPhoto.photoKey]);
  });

  it('deletes nothing while the outbox cannot be read', async () => {
    const app = await startOutboxApp();
    await app.setOnline(false);
    await app.raiseIssue({ photo: app.addPhoto() });
    app.services.storage.values.set('persist:outbox', '{"items":');
    jest.setSystemTime(Date.now() + 2 * dayMs);

    await app.restart();

    expect(app.services.photoStore.files.size).toBe(1);
  });
});
