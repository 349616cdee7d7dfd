import { randomUUID } from 'node:crypto';

import { act } from '@testing-library/react-native';

import { signIn, signOut } from '@/features/session';
import { createAppRuntime } from '@/store/createAppRuntime';

import { buildUser, testNow } from './factories';
import { createFakeAccounts } from './fakeAccounts';
import { createFakeEvents } from './fakeEvents';
import { createFakeNetwork, testBaseUrl } from './fakeNetwork';
import { createFakeServices } from './fakeServices';

/** Long enough for the chained zero-delay timers of sending, persisting and rendering. */
const settleMs = 50;

const controllers = new Set();

afterEach(() => {
  controllers.forEach((controller) => controller.abort());
  controllers.clear();
});

/** Runs the fake clock forward, with every timer and promise that falls due. */
export async function advanceTime(durationMs = settleMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function runAndSettle(action) {
  let result;
  await act(async () => {
    result = action();
    await jest.advanceTimersByTimeAsync(settleMs);
  });
  return result;
}

function storeSession({ storage, tokenStore }, { user, accessToken, refreshToken }) {
  const session = { user: JSON.stringify(user), _persist: JSON.stringify({ version: 1 }) };
  storage.values.set('persist:session', JSON.stringify(session));
  void tokenStore.write({ userId: user.id, accessToken, refreshToken });
}

/**
 * Creates a phone and its server, on fake timers. `user` is signed in already, unless it is null.
 * Nothing runs until `start`.
 */
export function createTestApp({
  user = buildUser(),
  routes = {},
  services = {},
  now = testNow,
} = {}) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });
  const network = createFakeNetwork();
  const accounts = createFakeAccounts(network);
  const events = createFakeEvents(network);
  network.on('POST /media', ({ body }) => ({ photoKey: body.clientId }));
  Object.entries(routes).forEach(([route, handler]) => network.on(route, handler));
  let controller;

  const app = {
    network,
    accounts,
    events,
    services: { ...createFakeServices(network), ...services },
    runtime: undefined,
    get store() {
      return app.runtime.store;
    },

    async start() {
      controller = new AbortController();
      controllers.add(controller);
      app.runtime = createAppRuntime(bindToProcess(app.services, controller.signal), testBaseUrl);
      await runAndSettle(() => void app.runtime.start(controller.signal));
      return app;
    },
    /** Ends the process. Writes that are not stored yet are lost. */
    stop: () => controller.abort(),
    async restart() {
      await advanceTime(500);
      app.stop();
      return app.start();
    },

    select: (selector, ...args) => selector(app.store.getState(), ...args),
    /** Dispatches, lets the consequences run, and resolves with the action's result. */
    dispatch: (action) => runAndSettle(() => app.store.dispatch(action)),
    /** Cuts or restores the network, with the device's event. */
    setOnline: (isOnline) =>
      runAndSettle(() => {
        network.isOffline = !isOnline;
        app.services.deviceEvents.emitNetworkChange(isOnline);
      }),
    setForeground: (isForeground) =>
      runAndSettle(() => app.services.deviceEvents.emitForegroundChange(isForeground)),
    signOut: () => app.dispatch(signOut()),
    signIn(nextUser) {
      accounts.setUser(nextUser);
      const { email } = nextUser;
      return app.dispatch(signIn({ organisationCode: 'NORTHWIND', email, password: 'password' }));
    },
    /** Puts a file in the PhotoStore, as a capture does. */
    addPhoto() {
      const photoKey = randomUUID();
      void app.services.photoStore.save(photoKey, 'file:///capture.jpg');
      return { photoKey, photoSource: 'camera' };
    },
  };

  if (user) {
    accounts.setUser(user);
    storeSession(app.services, accounts.createSession(user));
  }
  return app;
}

/** Returns services whose I/O never completes once `signal` aborts, as in an ended process. */
function bindToProcess(services, signal) {
  const never = new Promise(() => undefined);
  const bind =
    (target, name) =>
    (...args) =>
      signal.aborted
        ? never
        : target[name](...args).finally(() => (signal.aborted ? never : undefined));
  const bindAll = (target, names) => ({
    ...target,
    ...Object.fromEntries(names.map((name) => [name, bind(target, name)])),
  });
  return {
    ...bindAll(services, ['fetch']),
    storage: bindAll(services.storage, ['getItem', 'setItem', 'removeItem']),
    tokenStore: bindAll(services.tokenStore, ['read', 'write', 'clear']),
  };
}

/** Starts the real store, with no UI. */
export const startApp = (options) => createTestApp(options).start();
