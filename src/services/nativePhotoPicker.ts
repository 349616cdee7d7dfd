import { reloadAppAsync } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import type { PhotoPicker } from './PhotoPicker';

const maxEdgePixels = 1600;
const jpegQuality = 0.7;

// Quality 1 skips the picker's own encoding, so the photo is compressed only once.
const pickerOptions: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

let isPickerOpen = false;

/** Reads the size from the decoded image: the picker's own can ignore the EXIF orientation. */
async function loadScaledImage(uri: string): Promise<ImageRef> {
  // The manipulator decodes a URI at full size, which takes 200 MB for 50 megapixels.
  const source = await Image.loadAsync(uri, { maxWidth: maxEdgePixels, maxHeight: maxEdgePixels });
  const context = ImageManipulator.manipulate(source);
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) <= maxEdgePixels) return image;
    image.release();
    const size = width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels };
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
    source.release();
  }
}

/**
 * Returns the photo that the camera app wrote to the picker's cache directory since `sinceMs`.
 * Moves it out of that directory, so that a file that crashes the decoder is tried only once.
 */
async function claimCachedPhoto(sinceMs: number): Promise<string | null> {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  const file = (directory.exists ? directory.list() : [])
    .filter((entry) => entry instanceof File)
    .find(({ size, lastModified }) => size > 0 && (lastModified ?? 0) >= sinceMs);
  if (!file) return null;
  await file.move(Paths.cache);
  return file.uri;
}

export const nativePhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  async pick(source) {
    isPickerOpen = true;
    try {
      const { assets } = await (source === 'camera'
        ? ImagePicker.launchCameraAsync(pickerOptions)
        : ImagePicker.launchImageLibraryAsync(pickerOptions));
      return assets?.[0]?.uri ?? null;
    } finally {
      isPickerOpen = false;
    }
  },
  async getPendingUri(sinceMs) {
    // Android destroyed the activity but kept the process. The native picker never settles that
    // launch and cancels every later one, until a reload. The capture is recovered after it.
    if (isPickerOpen && Platform.OS === 'android') {
      await reloadAppAsync('The activity was destroyed behind the image picker');
      return new Promise<never>(() => undefined);
    }
    // The picker saves its request only in onDestroy, which a killed process does not receive.
    const result = await ImagePicker.getPendingResultAsync();
    const uri = result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
    return uri ?? claimCachedPhoto(sinceMs);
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
