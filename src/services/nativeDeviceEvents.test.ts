import { addNetworkStateListener } from 'expo-network';

import { nativeDeviceEvents } from './nativeDeviceEvents';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const wifi = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const none = { type: 'NONE', isConnected: false, isInternetReachable: false };

it.each([
  ['a repeated state once', [wifi, wifi, wifi], [true]],
  ['a reconnection', [wifi, none, wifi], [true, false, true]],
  ['a change of network type', [wifi, { ...wifi, type: 'CELLULAR' }], [true, true]],
  ['a restored uplink', [{ ...wifi, isInternetReachable: false }, wifi], [true, true]],
])('reports %s', (_, states, expectedValues) => {
  const listener = jest.fn();
  nativeDeviceEvents.onNetworkChange(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  states.forEach((state) => emitState({ ...state }));

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});
