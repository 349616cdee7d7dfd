import { saveDraft, selectDraft } from '@/features/drafts';
import { selectOutboxItems } from '@/features/outbox';
import { advanceTime, createTestApp } from '@/test';
import { createFakeRecords } from '@/test/fakeRecords';
import { startOutboxApp } from '@/test/startOutboxApp';

import storedOutbox from './outboxVersion1.fixture.json';
import { selectStorageFailure } from './storageSlice';

/** Makes reads of `keys` reject. Returns a function that repairs them. */
function breakReads({ services: { storage } }, ...keys) {
  const getItem = storage.getItem.getMockImplementation();
  storage.getItem.mockImplementation((key) =>
    keys.includes(key) ? Promise.reject(new Error('Row too big')) : getItem(key),
  );
  return () => storage.getItem.mockImplementation(getItem);
}

async function startOfflineWithTicks(count) {
  const app = await startOutboxApp();
  await app.setOnline(false);
  await app.completeTasks(count);
  return app;
}

it('sends queued ticks after an update that resets the cached lists', async () => {
  const app = await startOfflineWithTicks(3);
  await advanceTime(500);
  app.services.storage.values.delete('persist:savedQueries');
  await app.restart();

  await app.setOnline(true);

  expect(app.appliedWrites).toHaveLength(3);
});

it('keeps the outbox when the cache is too large to read', async () => {
  const app = await startOfflineWithTicks(50);
  breakReads(app, 'persist:savedQueries');

  await app.restart();

  expect(app.select(selectOutboxItems)).toHaveLength(50);
});

it('keeps the outbox when its read fails once', async () => {
  const app = await startOfflineWithTicks(50);
  const { getItem, values } = app.services.storage;
  let hasFailed = false;
  getItem.mockImplementation(async (key) => {
    if (key !== 'persist:outbox' || hasFailed) return values.get(key) ?? null;
    hasFailed = true;
    throw new Error('Database is locked');
  });

  await app.restart();

  expect(app.select(selectOutboxItems)).toHaveLength(50);
});

it('waits for a slow read instead of starting with an empty outbox', async () => {
  const app = await startOfflineWithTicks(2);
  const { getItem, values } = app.services.storage;
  getItem.mockImplementation(
    (key) => new Promise((resolve) => setTimeout(resolve, 20_000, values.get(key) ?? null)),
  );

  await app.restart();
  await advanceTime(60_000);

  expect(app.select(selectOutboxItems)).toHaveLength(2);
});

it('keeps both stored and new items through restarts with an unreadable outbox', async () => {
  const app = await startOfflineWithTicks(50);
  const repairReads = breakReads(app, 'persist:outbox');
  await app.restart();
  await app.completeTasks(2);
  await app.restart();
  expect(app.select(selectOutboxItems)).toHaveLength(2);
  expect(app.select(selectStorageFailure)).toBe('read');

  repairReads();
  await app.restart();

  expect(app.select(selectOutboxItems)).toHaveLength(52);
});

it('merges the stored items in when a later read succeeds, and stores them once', async () => {
  const app = await startOfflineWithTicks(3);
  const repairReads = breakReads(app, 'persist:outbox', 'persist:outbox-fallback');
  await app.restart();
  await app.completeTasks(2);

  repairReads();
  await advanceTime(5000);
  await app.setOnline(true);
  await app.restart();

  expect(app.appliedWrites).toHaveLength(5);
  expect(app.select(selectOutboxItems)).toEqual([]);
  expect(app.select(selectStorageFailure)).toBeNull();
});

it.each([
  ['bad JSON', '{"items":'],
  ['the wrong shape', JSON.stringify({ items: '7', _persist: '{"version":1}' })],
  ['a newer version', JSON.stringify({ items: '[]', _persist: '{"version":99}' })],
])('never overwrites an outbox that holds %s', async (_name, storedValue) => {
  const app = await startOfflineWithTicks(0);
  app.services.storage.values.set('persist:outbox', storedValue);
  await app.restart();

  await app.completeTasks(1);

  expect(app.services.storage.values.get('persist:outbox')).toBe(storedValue);
});

it('keeps a draft that could not be read while another was saved', async () => {
  const app = await startOfflineWithTicks(0);
  await app.dispatch(saveDraft('first', { title: 'First' }));
  const repairReads = breakReads(app, 'persist:drafts');
  await app.restart();
  await app.dispatch(saveDraft('second', { title: 'Second' }));

  repairReads();
  await app.restart();

  expect(['first', 'second'].map((key) => app.select(selectDraft, key).values.title)).toEqual([
    'First',
    'Second',
  ]);
});

it('reports a full disk, and stores the item once there is space', async () => {
  const app = await startOfflineWithTicks(0);
  const { setItem } = app.services.storage;
  const writeItem = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('Disk full'));
  await app.completeTasks(1);
  await advanceTime(40_000);
  expect(app.select(selectStorageFailure)).toBe('write');

  setItem.mockImplementation(writeItem);
  await advanceTime(5000);

  expect(app.select(selectStorageFailure)).toBeNull();
  expect((await app.restart()).select(selectOutboxItems)).toHaveLength(1);
});

it('writes only the outbox key for a tick', async () => {
  const app = await startOfflineWithTicks(0);
  await advanceTime(1000);
  app.services.storage.setItem.mockClear();

  await app.completeTasks(1);
  await advanceTime(1000);

  const keys = app.services.storage.setItem.mock.calls.map(([key]) => key);
  expect(new Set(keys)).toEqual(new Set(['persist:outbox']));
});

it('sends every kind of item from an outbox stored by version 1', async () => {
  const app = createTestApp();
  const { appliedWrites } = createFakeRecords(app.network);
  const items = JSON.stringify(storedOutbox.map(({ item }) => item));
  app.services.storage.values.set(
    'persist:outbox',
    JSON.stringify({ items, _persist: '{"version":1}' }),
  );

  await app.start();

  expect(appliedWrites).toEqual(storedOutbox.map(({ expectedWrite }) => expectedWrite));
});
