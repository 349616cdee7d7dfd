import { advanceTime, buildManager, startApp } from '@/test';
import { createCsvStream } from '@/test/createCsvStream';

import { exportRecords } from './exportRecords';

async function startExport(rowCount) {
  const stream = createCsvStream(rowCount);
  const app = await startApp({
    user: buildManager(),
    routes: { 'GET /reports/export': stream.reply },
  });
  const params = { recordType: 'service_requests', startDate: '2027-01-05', endDate: '2027-01-11' };
  const options = { controller: new AbortController(), onProgress: jest.fn() };
  const result = app.store.dispatch(exportRecords(params, options));
  await advanceTime();
  return { app, stream, result, file: app.services.fileSharer.files[0] };
}

async function expectDiscarded({ result, file }, status) {
  expect(await result).toEqual({ status });
  expect(file.discard).toHaveBeenCalledTimes(1);
  expect(file.share).not.toHaveBeenCalled();
}

it('shares the exact bytes, counting a quoted line break as part of its row', async () => {
  const { stream, result, file } = await startExport(2);
  const chunks = ['\uFEFFName\r\n"आशा ""A', '""\r\nNair"\r', '\nJosé\r\n'];

  chunks.forEach(stream.write);
  stream.close();

  expect(await result).toEqual({ status: 'shared' });
  expect(file.name).toBe('walkround-service-requests-2027-01-05-to-2027-01-11.csv');
  expect(Buffer.concat(file.append.mock.calls.flat()).toString()).toBe(chunks.join(''));
});

it('writes each chunk before the next one arrives', async () => {
  const { stream, file } = await startExport(2);

  stream.write('Name\r\n');
  await advanceTime();

  expect(file.append).toHaveBeenCalledTimes(1);
});

it.each(['Name\r\nAsha\r\n', 'Name\r\nAsha\r\nRav', 'Name\r\nAsha\r\n"Ravi\r\n'])(
  'discards the short body %j',
  async (body) => {
    const running = await startExport(2);

    running.stream.write(body);
    running.stream.close();

    await expectDiscarded(running, 'incomplete');
  },
);

it('discards the file when the connection drops', async () => {
  const running = await startExport(2);

  running.stream.fail();

  await expectDiscarded(running, 'incomplete');
});

it('gives up on a reply that stalls', async () => {
  const running = await startExport(2);

  await advanceTime(60_000);

  await expectDiscarded(running, 'incomplete');
});

it('ends the request when the phone is out of space', async () => {
  const running = await startExport(2);
  running.file.append.mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  running.stream.write('Name\r\n');

  await expectDiscarded(running, 'storageFailed');
  expect(running.app.network.getRequests('GET /reports/export')[0].signal.aborted).toBe(true);
});

it('creates no file when there are no rows', async () => {
  const { result, file } = await startExport(0);

  expect(await result).toEqual({ status: 'empty' });
  expect(file).toBeUndefined();
});

it('deletes leftover exports at start and at sign-out', async () => {
  const app = await startApp({ user: buildManager() });
  expect(app.services.fileSharer.discardAll).toHaveBeenCalledTimes(1);

  await app.signOut();

  expect(app.services.fileSharer.discardAll).toHaveBeenCalledTimes(2);
});
