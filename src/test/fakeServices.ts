import { FakePushGateway } from '../../dev/FakePushGateway';

function createFakeStorage() {
  const values = new Map();
  return {
    values,
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: jest.fn(async (key) => void values.delete(key)),
  };
}

function createFakeTokenStore() {
  let tokens = null;
  return {
    read: jest.fn(async () => tokens),
    write: jest.fn(async (nextTokens) => void (tokens = nextTokens)),
    clear: jest.fn(async () => void (tokens = null)),
  };
}

function createFakePhotoStore() {
  /** By photoKey. */
  const files = new Map();
  return {
    files,
    save: jest.fn(async (photoKey) => void files.set(photoKey, { savedAtMs: Date.now() })),
    getUri: jest.fn(async (photoKey) => (files.has(photoKey) ? `file:///${photoKey}.jpg` : null)),
    read: jest.fn(async (photoKey) => (files.has(photoKey) ? new Blob([photoKey]) : null)),
    remove: jest.fn(async (photoKey) => void files.delete(photoKey)),
    list: jest.fn(async () => [...files].map(([photoKey, file]) => ({ photoKey, ...file }))),
  };
}

function createFakePhotoPicker() {
  return {
    requestCameraPermission: jest.fn(async () => true),
    pick: jest.fn(async () => 'file:///cache/picked.jpg'),
    getPendingUri: jest.fn(async () => null),
    compress: jest.fn(async () => ({ uri: 'file:///cache/compressed.jpg' })),
    hasFile: jest.fn(async () => true),
    deleteFile: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
  };
}

function createFakeFileSharer() {
  const files = [];
  return {
    files,
    createCsvFile: jest.fn((name) => {
      const file = {
        name,
        append: jest.fn(),
        share: jest.fn(async () => undefined),
        discard: jest.fn(),
      };
      files.push(file);
      return file;
    }),
    discardAll: jest.fn(),
  };
}

function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

function createFakeDeviceEvents() {
  const foreground = createEmitter();
  const connection = createEmitter();
  return {
    onForegroundChange: foreground.addListener,
    onNetworkChange: connection.addListener,
    emitForegroundChange: foreground.emit,
    emitNetworkChange: connection.emit,
  };
}

export function createFakeServices(network) {
  const pushGateway = new FakePushGateway();
  return {
    pushGateway,
    notificationTray: pushGateway,
    fetch: network.fetch,
    clearImageCache: jest.fn(async () => undefined),
    deviceEvents: createFakeDeviceEvents(),
    fileSharer: createFakeFileSharer(),
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    photoPicker: createFakePhotoPicker(),
    photoStore: createFakePhotoStore(),
  };
}
