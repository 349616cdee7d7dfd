import type { PhotoSource } from '@/api';

export type CompressionResult =
  { uri: string; error?: undefined } | { uri?: undefined; error: 'unreadable' | 'storage_full' };

/** The camera and the photo library. Every URI is a temporary file that the system may purge. */
export interface PhotoPicker {
  /** Prompts at the first call, and resolves with whether access is granted. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves with null when the user cancels. Rejects when the picker cannot open. */
  pick(source: PhotoSource): Promise<string | null>;
  /** Resolves with the photo of an interrupted `pick` that began at device time `sinceMs`, if any. */
  getPendingUri(sinceMs: number): Promise<string | null>;
  /** Writes an upright JPEG with a long edge of at most 1600 px and no EXIF location. */
  compress(uri: string): Promise<CompressionResult>;
  hasFile(uri: string): Promise<boolean>;
  deleteFile(uri: string): Promise<void>;
  openSettings(): Promise<void>;
}
