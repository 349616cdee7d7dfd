import { createClientId, type PhotoSource } from '@/api';
import type { LocalPhoto, Services } from '@/services';

const maxPhotoByteCount = 5 * 1024 * 1024;

export type PhotoError = 'missing' | 'unreadable' | 'too_large' | 'storage_full';

export type ImportResult =
  { photo: LocalPhoto; error?: undefined } | { photo?: undefined; error: PhotoError };

/** Compresses the picked file at `pickedUri` and moves the result to durable storage. */
export async function importPhoto(
  { photoPicker, photoStore }: Services,
  pickedUri: string,
  photoSource: PhotoSource,
): Promise<ImportResult> {
  const { uri, error } = await photoPicker.compress(pickedUri);
  if (error) {
    const hasFile = await photoPicker.hasFile(pickedUri).catch(() => false);
    return { error: hasFile ? error : 'missing' };
  }
  // The original is several times larger. If this fails, the system purges it later.
  await photoPicker.deleteFile(pickedUri).catch(() => undefined);

  const photoKey = createClientId();
  try {
    await photoStore.save(photoKey, uri);
    const file = await photoStore.read(photoKey);
    if (!file) return { error: 'missing' };
    // An encoder that runs out of space can leave an empty file without reporting it.
    if (file.size === 0) return { error: 'storage_full' };
    if (file.size > maxPhotoByteCount) return { error: 'too_large' };
  } catch {
    return { error: 'storage_full' };
  }
  return { photo: { photoKey, photoSource } };
}
