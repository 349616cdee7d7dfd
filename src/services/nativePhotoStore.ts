import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from './PhotoStore';

const extension = '.jpg';

// The iOS container path changes on update, so paths are resolved on every call.
const getDirectory = () => new Directory(Paths.document, 'photos');
const getFile = (photoKey: string) => new File(getDirectory(), photoKey + extension);

function findFile(photoKey: string): File | null {
  const file = getFile(photoKey);
  return file.exists ? file : null;
}

export const nativePhotoStore: PhotoStore = {
  async save(photoKey, sourceUri) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).move(getFile(photoKey));
  },
  getUri: async (photoKey) => findFile(photoKey)?.uri ?? null,
  read: async (photoKey) => findFile(photoKey),
  remove: async (photoKey) => findFile(photoKey)?.delete(),
  async list() {
    const directory = getDirectory();
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        photoKey: file.name.replace(extension, ''),
        savedAtMs: file.lastModified ?? Date.now(),
      }));
  },
};
