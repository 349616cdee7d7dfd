import { createClientId } from '@/api';
import {
  advanceTime,
  buildDailyTask,
  buildIssue,
  buildServiceRequest,
  buildVisitor,
  replyError,
} from '@/test';
import { startOutboxApp } from '@/test/startOutboxApp';

import {
  enqueueCheckOut,
  enqueueCompletion,
  enqueueIssueUpdate,
  enqueueRequestStatus,
  selectFailedItems,
  selectOutboxItems,
  selectRecord,
  selectRecordList,
  selectRecords,
} from '.';

const task = buildDailyTask();

it('shows a tick as done in every state from the tap to the reply', async () => {
  const app = await startOutboxApp();
  const statuses = new Set();
  app.store.subscribe(() => statuses.add(app.select(selectRecord, task.id, task).status));

  await app.dispatch(enqueueCompletion(task));

  expect(app.select(selectOutboxItems)).toEqual([]);
  expect([...statuses]).toEqual(['done']);
});

it('sends no other request for a tick', async () => {
  const app = await startOutboxApp();
  app.network.requests.length = 0;

  await app.dispatch(enqueueCompletion(task));

  expect(app.network.requests).toHaveLength(1);
});

it('keeps an acknowledged tick over an older fetch after a restart', async () => {
  const app = await startOutboxApp();
  await app.dispatch(enqueueCompletion(task));

  await app.restart();

  expect(app.select(selectRecord, task.id, task).status).toBe('done');
});

it('prefers a newer fetch to an acknowledged reply', async () => {
  const app = await startOutboxApp();
  await app.dispatch(enqueueCompletion(task));
  const newerTask = { ...task, version: 3 };

  expect(app.select(selectRecord, task.id, newerTask)).toBe(newerTask);
});

it('keeps the references of the other tasks when one is ticked', async () => {
  const app = await startOutboxApp();
  await app.setOnline(false);
  const tasks = [...(await app.completeTasks(1)), buildDailyTask(), task];
  const previousTasks = app.select(selectRecords, tasks);

  await app.dispatch(enqueueCompletion(task));

  const currentTasks = app.select(selectRecords, tasks);
  expect(currentTasks.map((record, index) => record === previousTasks[index])).toEqual([
    true,
    true,
    false,
  ]);
});

it('replaces a failed tick with a new one', async () => {
  const app = await startOutboxApp();
  app.network.once('POST /tasks/:id/complete', replyError(422, 'outside_task_date'));
  await app.dispatch(enqueueCompletion(task));

  await app.dispatch(enqueueCompletion(task));

  expect(app.select(selectOutboxItems)).toEqual([]);
  expect(app.appliedWrites).toHaveLength(1);
});

it('keeps the text of a failed issue update when another is posted', async () => {
  const app = await startOutboxApp();
  const issue = buildIssue({ events: [] });
  app.network.once('POST /issues/:id/updates', replyError(403, 'forbidden'));

  await app.dispatch(enqueueIssueUpdate(createClientId(), issue, { note: 'First' }));
  await app.dispatch(enqueueIssueUpdate(createClientId(), issue, { note: 'Second' }));

  const { events } = app.select(selectRecord, issue.id, issue);
  expect(events.map(({ note }) => note)).toEqual(['First', 'Second']);
  expect(app.select(selectFailedItems)).toHaveLength(1);
});

it('lists and checks out a visitor who is still queued', async () => {
  const app = await startOutboxApp();
  await app.setOnline(false);
  await app.logVisitor(' Ada ');

  await app.dispatch(enqueueCheckOut(app.select(selectRecordList, 'visitor')[0]));

  expect(app.select(selectRecordList, 'visitor')).toMatchObject([
    { name: 'Ada', centreName: 'Harbour Point', date: '2027-01-11', timeOut: expect.any(String) },
  ]);
});

it('adds an acknowledged record only to lists that were requested before the reply', async () => {
  const app = await startOutboxApp();
  const earlierMs = Date.now();
  const id = await app.logVisitor('Ada');
  await advanceTime(1000);

  expect(app.select(selectRecordList, 'visitor', [], earlierMs)).toMatchObject([{ id }]);
  expect(app.select(selectRecordList, 'visitor', [], Date.now())).toEqual([]);
});

it('lists a record once when the fetch includes it', async () => {
  const app = await startOutboxApp();
  const id = await app.logVisitor('Ada');

  expect(app.select(selectRecordList, 'visitor', [buildVisitor({ id })])).toHaveLength(1);
});

it('adds a request that was marked done offline to a list that lacks it', async () => {
  const app = await startOutboxApp();
  await app.setOnline(false);
  const request = buildServiceRequest();

  await app.dispatch(enqueueRequestStatus(request, 'done'));

  expect(app.select(selectRecordList, 'serviceRequest', [])).toMatchObject([
    { id: request.id, status: 'done' },
  ]);
});

it('ignores a repeated submit that follows the reply', async () => {
  const app = await startOutboxApp();
  const clientId = await app.logVisitor('Ada');

  await app.logVisitor('Ada', clientId);

  expect(app.network.getRequests('POST /visitors')).toHaveLength(1);
});
