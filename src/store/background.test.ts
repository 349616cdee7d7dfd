import { saveDraft } from '@/features/drafts';
import { enqueueCompletion } from '@/features/outbox';
import { buildDailyTask } from '@/test';
import { startOutboxApp } from '@/test/startOutboxApp';

/** Settles pending promises and runs no timer, as Android does in the background. */
async function settleWithoutTimers() {
  await new Promise(jest.requireActual('node:timers').setImmediate);
}

it('stores a tick that is queued in the background', async () => {
  const app = await startOutboxApp();
  const task = buildDailyTask();
  await app.setForeground(false);

  app.store.dispatch(enqueueCompletion(task, app.addPhoto()));
  await settleWithoutTimers();

  expect(app.services.storage.values.get('persist:outbox')).toContain(task.id);
});

it('stores a draft that changes in the background', async () => {
  const app = await startOutboxApp();
  const photo = app.addPhoto();
  await app.setForeground(false);

  app.store.dispatch(saveDraft('raiseIssue', { photo }));
  await settleWithoutTimers();

  expect(app.services.storage.values.get('persist:drafts')).toContain(photo.photoKey);
});

it('does not flush again in response to its own flush', async () => {
  const app = await startOutboxApp();
  await app.setForeground(false);
  const onAction = jest.fn();
  app.store.subscribe(onAction);

  await app.runtime.flushStorage();

  expect(onAction).toHaveBeenCalledTimes(1);
});

it('sends a completion whose upload finishes in the background', async () => {
  const app = await startOutboxApp();
  const photo = app.addPhoto();
  let finishUpload;
  app.network.on('POST /media', () => new Promise((resolve) => (finishUpload = resolve)));
  await app.dispatch(enqueueCompletion(buildDailyTask(), photo));
  await app.setForeground(false);

  finishUpload({ photoKey: photo.photoKey });
  await settleWithoutTimers();

  expect(app.network.getRequests('POST /tasks/:id/complete')).toHaveLength(1);
});
