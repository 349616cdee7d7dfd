import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import type { PushGateway } from './PushGateway';

const channelId = 'alerts';

/**
 * Displays local notifications only. No remote push service is bound: it never requests a push
 * token, because that call contacts Apple or Google.
 */
export const nativePushGateway: PushGateway = {
  async register() {
    // Without a handler, a notification is not displayed while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    // Android 13 shows the permission prompt only once a channel exists. iOS ignores the call.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t('alerts:title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    return null;
  },

  onReceive: () => () => undefined,

  async show({ id, title, body }) {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
  },
};
