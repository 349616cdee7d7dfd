import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Walkround',
  slug: 'walkround',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#121212',
  platforms: ['ios', 'android'],
  extra: { apiBaseUrl: process.env.API_BASE_URL },
};

export default config;
