import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { nativeDeviceEvents } from './nativeDeviceEvents';
import { nativeFileSharer } from './nativeFileSharer';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeNotificationTray } from './nativeNotificationTray';
import { nativePhotoStore } from './nativePhotoStore';
import { nativePushGateway } from './nativePushGateway';
import { nativeTokenStore } from './nativeTokenStore';
import type { Services } from './Services';

export const nativeServices: Services = {
  fetch: (url, init) => fetch(url, init),
  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
  deviceEvents: nativeDeviceEvents,
  fileSharer: nativeFileSharer,
  storage: AsyncStorage,
  tokenStore: nativeTokenStore,
  photoPicker: nativePhotoPicker,
  photoStore: nativePhotoStore,
  pushGateway: nativePushGateway,
  notificationTray: nativeNotificationTray,
};
