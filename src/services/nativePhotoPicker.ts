import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PhotoPicker } from './PhotoPicker';

const maxEdgePixels = 1600;
const jpegQuality = 0.7;

// Quality 1 skips the picker's own encoding, so the photo is compressed only once.
const pickerOptions: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

/** Reads the size from the decoded image: the picker's own can ignore the EXIF orientation. */
async function loadScaledImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) <= maxEdgePixels) return image;
    image.release();
    const size = width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels };
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
  }
}

export const nativePhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  async pick(source) {
    const { assets } = await (source === 'camera'
      ? ImagePicker.launchCameraAsync(pickerOptions)
      : ImagePicker.launchImageLibraryAsync(pickerOptions));
    return assets?.[0]?.uri ?? null;
  },
  async getPendingUri() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
  async compress(uri) {
    const image = await loadScaledImage(uri).catch(() => null);
    if (!image) return { error: 'unreadable' };
    try {
      const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
      return { uri: file.uri };
    } catch {
      return { error: 'storage_full' };
    } finally {
      image.release();
    }
  },
  hasFile: async (uri) => new File(uri).exists,
  async deleteFile(uri) {
    // Only the picker's copy in the cache belongs to the app.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  },
  openSettings: () => Linking.openSettings(),
};
