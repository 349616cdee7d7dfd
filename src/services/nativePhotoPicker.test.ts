import { reloadAppAsync } from 'expo';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { nativePhotoPicker } from './nativePhotoPicker';

const mockDeletedUris = [];
const mockCachedFiles = new Set();

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  Directory: jest.fn(() => ({ exists: true, list: () => [...mockCachedFiles] })),
  File: class {
    constructor(uri) {
      this.uri = uri;
    }
    delete() {
      mockDeletedUris.push(this.uri);
    }
    move(directory) {
      mockCachedFiles.delete(this);
      this.uri = directory.uri + this.uri.split('/').at(-1);
    }
  },
}));

const pickedResult = { canceled: false, assets: [{ uri: 'file:///cache/picked.heic' }] };

function mockImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/saved.jpg' })),
  };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  const source = { release: jest.fn() };
  Image.loadAsync.mockResolvedValue(source);
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context, source };
}

function addCachedFile(properties) {
  mockCachedFiles.add(Object.assign(new File('file:///cache/ImagePicker/shot.jpg'), properties));
}

afterEach(() => mockCachedFiles.clear());

describe('picking', () => {
  it.each([true, false])('reports granted = %s', async (granted) => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });

    expect(await nativePhotoPicker.requestCameraPermission()).toBe(granted);
  });

  it.each([
    ['camera', 'launchCameraAsync'],
    ['library', 'launchImageLibraryAsync'],
  ])('picks from the %s with %s', async (source, functionName) => {
    jest.mocked(ImagePicker)[functionName].mockResolvedValueOnce(pickedResult);

    expect(await nativePhotoPicker.pick(source)).toBe('file:///cache/picked.heic');
  });

  it('returns null when the user cancels', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await nativePhotoPicker.pick('camera')).toBeNull();
  });

  it.each([
    [pickedResult, 'file:///cache/picked.heic'],
    [{ code: 'ERR_FAILED', message: 'failed' }, null],
    [null, null],
  ])('maps the pending result %j to %s', async (result, expectedUri) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await nativePhotoPicker.getPendingUri(0)).toBe(expectedUri);
  });

  it('deletes only files in the cache', async () => {
    await nativePhotoPicker.deleteFile('content://media/external/images/7');
    await nativePhotoPicker.deleteFile('file:///cache/picked.heic');

    expect(mockDeletedUris).toEqual(['file:///cache/picked.heic']);
  });
});

describe('recovering without a pending result', () => {
  beforeEach(() => ImagePicker.getPendingResultAsync.mockResolvedValue(null));

  it('returns the file that the camera wrote, once', async () => {
    addCachedFile({ size: 900, lastModified: 2000 });

    expect(await nativePhotoPicker.getPendingUri(1000)).toBe('file:///cache/shot.jpg');
    expect(await nativePhotoPicker.getPendingUri(1000)).toBeNull();
  });

  it.each([
    ['the empty file of a cancelled capture', { size: 0, lastModified: 2000 }],
    ['a file from an earlier capture', { size: 900, lastModified: 500 }],
  ])('ignores %s', async (_, properties) => {
    addCachedFile(properties);

    expect(await nativePhotoPicker.getPendingUri(1000)).toBeNull();
  });

  it('reloads, on Android only, while a launch is unsettled', async () => {
    let settleLaunch;
    ImagePicker.launchCameraAsync.mockReturnValueOnce(
      new Promise((resolve) => (settleLaunch = resolve)),
    );
    const launch = nativePhotoPicker.pick('camera');

    void nativePhotoPicker.getPendingUri(1000);

    expect(reloadAppAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    settleLaunch(pickedResult);
    await launch;
  });
});

describe('compressing', () => {
  it('decodes the file at no more than 1600 px', async () => {
    const { source } = mockImage(1600, 1200);

    await nativePhotoPicker.compress('file:///a');

    expect(Image.loadAsync).toHaveBeenCalledWith('file:///a', { maxWidth: 1600, maxHeight: 1600 });
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(source);
  });

  it.each([
    [4000, 3000, [[{ width: 1600 }]]],
    [3000, 4000, [[{ height: 1600 }]]],
    [1600, 1200, []],
    [800, 600, []],
  ])('saves %i x %i as JPEG 0.7 after the resizes %j', async (width, height, expectedCalls) => {
    const { image, context } = mockImage(width, height);

    expect(await nativePhotoPicker.compress('file:///a')).toEqual({
      uri: 'file:///cache/saved.jpg',
    });

    expect(context.resize.mock.calls).toEqual(expectedCalls);
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  });

  it('releases the context and every bitmap', async () => {
    const { image, context, source } = mockImage(4000, 3000);

    await nativePhotoPicker.compress('file:///a');

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(source.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(2);
  });

  it('reports a file that does not decode as unreadable', async () => {
    mockImage(1, 1).context.renderAsync.mockRejectedValue(new Error('decode failed'));

    expect(await nativePhotoPicker.compress('file:///a')).toEqual({ error: 'unreadable' });
  });

  it('reports a failed write as full storage', async () => {
    mockImage(1, 1).image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    expect(await nativePhotoPicker.compress('file:///a')).toEqual({ error: 'storage_full' });
  });
});
