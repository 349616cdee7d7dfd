import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare global {
  interface Window {
    /** Set by browser tests, so that one export works with any server. */
    WALKROUND_API_URL?: string;
  }
}

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8080';

/** Returns the address of the dev server, on the host that served the app. */
export function getApiBaseUrl(): string {
  if (Platform.OS === 'web') {
    return window.WALKROUND_API_URL ?? `http://${window.location.hostname}:${apiPort}`;
  }
  const hostname = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${hostname}:${apiPort}`;
}
