import { Directory, File, Paths } from 'expo-file-system';

import { nativePhotoStore } from './nativePhotoStore';

async function savePhoto(photoKey) {
  const capture = new File(Paths.cache, 'capture.jpg');
  capture.create({ intermediates: true });
  capture.write(`bytes of ${photoKey}`);
  await nativePhotoStore.save(photoKey, capture.uri);
}

afterEach(() => {
  jest.restoreAllMocks();
  const directory = new Directory(Paths.document, 'photos');
  if (directory.exists) directory.delete();
});

it('keeps a photo when the cache directory is purged', async () => {
  await savePhoto('photo-1');

  Paths.cache.list().forEach((entry) => entry.delete());

  expect(await (await nativePhotoStore.read('photo-1')).text()).toBe('bytes of photo-1');
});

it('finds a photo after the path of the document directory changes', async () => {
  await savePhoto('photo-1');
  const movedDirectory = new Directory(Paths.document.parentDirectory, 'new-container');
  movedDirectory.create({ intermediates: true });
  await new Directory(Paths.document, 'photos').move(movedDirectory);

  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  expect(await nativePhotoStore.getUri('photo-1')).toMatch(/new-container\/photos\/photo-1\.jpg$/);
});

it('reads a File, the form part that native fetch accepts', async () => {
  await savePhoto('photo-1');

  expect(await nativePhotoStore.read('photo-1')).toBeInstanceOf(File);
});

it('reads null for a file that does not exist', async () => {
  expect(await nativePhotoStore.read('photo-1')).toBeNull();
  expect(await nativePhotoStore.getUri('photo-1')).toBeNull();
});

it('lists nothing before the first photo', async () => {
  expect(await nativePhotoStore.list()).toEqual([]);
});

it('lists the photos that were not removed', async () => {
  await savePhoto('photo-1');
  await savePhoto('photo-2');

  await nativePhotoStore.remove('photo-1');

  expect(await nativePhotoStore.list()).toEqual([
    { photoKey: 'photo-2', savedAtMs: expect.any(Number) },
  ]);
});
