import type { Services } from '@/services';
import { nativeServices } from '@/services/nativeServices';

import { browserPhotoPicker } from './browserPhotoPicker';
import { createBrowserPhotoStore } from './browserPhotoStore';
import { browserTokenStore } from './browserTokenStore';

/** Replaces the services that have no browser implementation. */
export function createBrowserServices(): Services {
  return {
    ...nativeServices,
    tokenStore: browserTokenStore,
    photoPicker: browserPhotoPicker,
    photoStore: createBrowserPhotoStore(),
  };
}
