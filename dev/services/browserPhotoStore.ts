import { createStore, del, entries, get, set } from 'idb-keyval';

import type { PhotoStore } from '@/services';

interface PhotoRow {
  blob: Blob;
  savedAtMs: number;
}

export function createBrowserPhotoStore(): PhotoStore {
  const database = createStore('walkround', 'photos');
  const objectUrls = new Map<string, string>();

  const read = async (photoKey: string) => (await get<PhotoRow>(photoKey, database))?.blob ?? null;

  return {
    read,
    async save(photoKey, sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      await set(photoKey, { blob, savedAtMs: Date.now() } satisfies PhotoRow, database);
    },
    async getUri(photoKey) {
      const blob = await read(photoKey);
      if (!blob) return null;
      const objectUrl = objectUrls.get(photoKey) ?? URL.createObjectURL(blob);
      objectUrls.set(photoKey, objectUrl);
      return objectUrl;
    },
    remove: (photoKey) => del(photoKey, database),
    async list() {
      const rows = await entries<string, PhotoRow>(database);
      return rows.map(([photoKey, { savedAtMs }]) => ({ photoKey, savedAtMs }));
    },
  };
}
