import type { PhotoPicker } from '@/services';
import { nativePhotoPicker } from '@/services/nativePhotoPicker';

/** Picking and compressing work in a browser, where a picked file is an object URL. */
export const browserPhotoPicker: PhotoPicker = {
  ...nativePhotoPicker,
  getPendingUri: async () => null,
  hasFile: async () => true,
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
  openSettings: async () => undefined,
};
