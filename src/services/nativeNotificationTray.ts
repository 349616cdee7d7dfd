import * as Notifications from 'expo-notifications';

import type { NotificationTray } from './NotificationTray';

export const nativeNotificationTray: NotificationTray = {
  onPress(listener) {
    function reportPress(response: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportPress(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportPress);
    return () => subscription.remove();
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
};
