import type { Services } from '@/services';
import { nativeServices } from '@/services/nativeServices';

import { browserFileSharer } from './browserFileSharer';
import { browserPhotoPicker } from './browserPhotoPicker';
import { FakePushGateway } from '../FakePushGateway';
import { createBrowserPhotoStore } from './browserPhotoStore';
import { browserTokenStore } from './browserTokenStore';

/** Replaces the services that have no browser implementation. */
export function createBrowserServices(): Services {
  const pushGateway = new FakePushGateway();
  return {
    ...nativeServices,
    pushGateway,
    notificationTray: pushGateway,
    fileSharer: browserFileSharer,
    tokenStore: browserTokenStore,
    photoPicker: browserPhotoPicker,
    photoStore: createBrowserPhotoStore(),
  };
}
