import './browserPatches';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/App';
import { nativeServices } from '@/services/nativeServices';

import logins from './accounts.json';
import { getApiBaseUrl } from './getApiBaseUrl';
import { createBrowserServices } from './services/browserServices';

const services = Platform.OS === 'web' ? createBrowserServices() : nativeServices;
const testLogins = logins.accounts.map((account) => ({
  ...account,
  organisationCode: logins.organisationCode,
}));

registerRootComponent(createApp({ services, apiBaseUrl: getApiBaseUrl(), testLogins }));
