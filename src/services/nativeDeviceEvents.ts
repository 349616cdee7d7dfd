import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { DeviceEvents } from './DeviceEvents';

export const nativeDeviceEvents: DeviceEvents = {
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS is `inactive` under a system dialog, where the app keeps running.
      if (status !== 'inactive') listener(status === 'active');
    });
    return () => subscription.remove();
  },
  onNetworkChange(listener) {
    let previousState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state at each change of signal strength or estimated bandwidth.
      if (shallowEqual(state, previousState)) return;
      previousState = state;
      listener(state.isConnected !== false);
    });
    return () => subscription.remove();
  },
};
