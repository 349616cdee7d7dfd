import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createClientId } from '@/api/clientId';

import type { FileSharer } from './FileSharer';

/** On Android the share sheet can return before the receiving app has read the file. */
const androidDeletionDelayMs = 10 * 60_000;

const getExportsDirectory = () => new Directory(Paths.cache, 'exports');

function deleteDirectory(directory: Directory): void {
  try {
    if (directory.exists) directory.delete();
  } catch {
    // The next start deletes it, and the operating system purges the cache directory.
  }
}

export const nativeFileSharer: FileSharer = {
  createCsvFile(fileName) {
    // A directory for each file keeps a delayed deletion from removing a newer file of that name.
    const directory = new Directory(getExportsDirectory(), createClientId());
    directory.create({ intermediates: true });
    const file = new File(directory, fileName);
    file.create();
    const handle = file.open(FileMode.WriteOnly);

    return {
      append: (bytes) => handle.writeBytes(bytes),
      async share() {
        let isBeingRead = false;
        try {
          handle.close();
          await shareAsync(file.uri, {
            mimeType: 'text/csv',
            UTI: 'public.comma-separated-values-text',
          });
          isBeingRead = Platform.OS === 'android';
        } finally {
          if (isBeingRead) setTimeout(() => deleteDirectory(directory), androidDeletionDelayMs);
          else deleteDirectory(directory);
        }
      },
      discard() {
        handle.close();
        deleteDirectory(directory);
      },
    };
  },
  discardAll: () => deleteDirectory(getExportsDirectory()),
};
