import type { DeviceEvents } from './DeviceEvents';
import type { FileSharer } from './FileSharer';
import type { PhotoPicker } from './PhotoPicker';
import type { NotificationTray } from './NotificationTray';
import type { PhotoStore } from './PhotoStore';
import type { PushGateway } from './PushGateway';
import type { TokenStore } from './TokenStore';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The device capabilities that an entry point hands to the app. */
export interface Services {
  fetch(url: string, init: RequestInit): Promise<Response>;
  clearImageCache(): Promise<void>;
  deviceEvents: DeviceEvents;
  fileSharer: FileSharer;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  pushGateway: PushGateway;
  notificationTray: NotificationTray;
}
