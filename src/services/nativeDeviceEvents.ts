import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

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
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};
