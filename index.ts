import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '@/App';
import { nativeServices } from '@/services/nativeServices';

const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
if (typeof apiBaseUrl !== 'string' || apiBaseUrl === '') {
  throw new Error('extra.apiBaseUrl is empty: set API_BASE_URL when building the app');
}

registerRootComponent(createApp({ services: nativeServices, apiBaseUrl }));
