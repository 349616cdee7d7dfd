export type { DeviceEvents } from './DeviceEvents';
export type { FileSharer, ShareableFile } from './FileSharer';
export type { PhotoPicker } from './PhotoPicker';
export type { NotificationTray } from './NotificationTray';
export type { LocalPhoto, PhotoStore, StoredPhoto } from './PhotoStore';
export type { LocalizedAlert, PushGateway } from './PushGateway';
export type { KeyValueStorage, Services } from './Services';
export { ServicesContext, useServices } from './ServicesContext';
export type { Tokens, TokenStore } from './TokenStore';
