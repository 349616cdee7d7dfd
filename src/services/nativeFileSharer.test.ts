import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFileSharer } from './nativeFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createExport(...chunks) {
  const file = nativeFileSharer.createCsvFile('tasks.csv');
  chunks.forEach((chunk) => file.append(new TextEncoder().encode(chunk)));
  return file;
}

function countExports() {
  const directory = new Directory(Paths.cache, 'exports');
  return directory.exists ? directory.list().length : 0;
}

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockReset();
  nativeFileSharer.discardAll();
});

it('shares the appended bytes as a named CSV file', async () => {
  let sharedText;
  shareAsync.mockImplementation(async (uri) => (sharedText = await new File(uri).text()));

  await createExport('Task\r\n', 'पोछा\r\n').share();

  expect(sharedText).toBe('Task\r\nपोछा\r\n');
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/tasks\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it('deletes a shared file, on Android only after the receiving app could read it', async () => {
  await createExport('Task').share();
  expect(countExports()).toBe(Platform.OS === 'android' ? 1 : 0);

  jest.advanceTimersByTime(10 * 60_000);

  expect(countExports()).toBe(0);
});

it('keeps a newer file of the same name when an earlier one is deleted', async () => {
  await createExport('Earlier').share();
  createExport('Newer');

  jest.advanceTimersByTime(10 * 60_000);

  expect(countExports()).toBe(1);
});

it('deletes the file when the share sheet fails', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));

  await expect(createExport('Task').share()).rejects.toThrow('No activity');

  expect(countExports()).toBe(0);
});

it('deletes a discarded file', () => {
  createExport('Task').discard();

  expect(countExports()).toBe(0);
});

it('deletes the files that an earlier run left', () => {
  createExport('Task');

  nativeFileSharer.discardAll();

  expect(countExports()).toBe(0);
});
