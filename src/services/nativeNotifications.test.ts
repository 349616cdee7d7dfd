import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotificationTray } from './nativeNotificationTray';
import { nativePushGateway } from './nativePushGateway';

// The mock has no push token function, so a call to one fails the test.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const alert = { id: 'alert-1', title: 'Issue resolved', body: 'Leaking tap' };
const buildResponse = (identifier) => ({ notification: { request: { identifier } } });

beforeEach(() => jest.resetAllMocks());

it('asks for permission and yields no token', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await nativePushGateway.register()).toBeNull();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('neither asks again nor displays once permission is denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await nativePushGateway.register();
  await nativePushGateway.show(alert);

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('displays an alert at once, also in the foreground', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await nativePushGateway.register();
  await nativePushGateway.show(alert);

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'alert-1',
    content: { title: 'Issue resolved', body: 'Leaking tap' },
    trigger: { ios: null, android: { channelId: 'alerts' } }[Platform.OS],
  });
});

it('reports the press that launched the app, and later presses', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('alert-1'));
  const listener = jest.fn();

  nativeNotificationTray.onPress(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse('alert-2'));

  expect(listener.mock.calls).toEqual([['alert-1'], ['alert-2']]);
});
