import type { ExpoConfig } from 'expo/config';

const applicationId = 'app.walkround';
const backgroundColor = '#121212';

/** Everything except the API address. `assetDirectory` is relative to the Expo root. */
export function createBaseConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Walkround',
    slug: 'walkround',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor,
    icon: `${assetDirectory}/icon.png`,
    locales: { hi: `${assetDirectory}/permissions.hi.json` },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: {
      package: applicationId,
      versionCode: 1,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: '#00332D',
      },
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        // expo-notifications merges these in for scheduled notifications, push and install tracking.
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ],
    },
    plugins: [
      ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Walkround uses the camera for the photos you attach to tasks and issues.',
          photosPermission:
            'Walkround uses only the photos you choose to attach to tasks and issues.',
          microphonePermission: false,
        },
      ],
      ['expo-localization', { supportedLocales: ['en', 'hi'] }],
      ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png`, color: '#00BFA5' }],
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: `${assetDirectory}/splash-icon.png`, imageWidth: 120, backgroundColor },
      ],
    ],
  };
}

export default function createReleaseConfig(): ExpoConfig {
  const apiBaseUrl = (process.env.API_BASE_URL ?? '').trim().replace(/\/+$/, '');
  if (!URL.canParse(apiBaseUrl) || new URL(apiBaseUrl).protocol !== 'https:') {
    throw new Error(`API_BASE_URL must be the server's https:// address, but is "${apiBaseUrl}".`);
  }
  return { ...createBaseConfig('./assets'), extra: { apiBaseUrl } };
}
