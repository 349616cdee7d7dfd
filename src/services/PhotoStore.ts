import type { PhotoSource } from '@/api';

/** A JPEG in the PhotoStore. `photoKey` is also the `clientId` of its upload. */
export interface LocalPhoto {
  photoKey: string;
  photoSource: PhotoSource;
}

export interface StoredPhoto {
  photoKey: string;
  savedAtMs: number;
}

/** Durable storage for captured photos. Callers keep only the `photoKey`, since paths change. */
export interface PhotoStore {
  /** Moves the JPEG at `sourceUri` into the store. */
  save(photoKey: string, sourceUri: string): Promise<void>;
  /** Resolves with a URI for display, or null when the file does not exist. */
  getUri(photoKey: string): Promise<string | null>;
  /** Resolves with a multipart form part, or null when the file does not exist. */
  read(photoKey: string): Promise<Blob | null>;
  remove(photoKey: string): Promise<void>;
  list(): Promise<StoredPhoto[]>;
}
