import type { ImageSource } from 'expo-image';

import type { ApiClient, PhotoSize } from '@/api';

export type PhotoFailure = 'removed' | 'offline' | 'failed';

export interface PhotoRequest {
  photoKey: string;
  size: PhotoSize;
}

const getPath = (photoKey: string) => `/media/${photoKey}`;

/** The cache key holds no token, so a cached photo survives a token refresh. */
export async function getRemoteSource(
  apiClient: ApiClient,
  { photoKey, size }: PhotoRequest,
): Promise<ImageSource | null> {
  const { data: tokens } = await apiClient.getTokens();
  if (!tokens) return null;
  return {
    uri: apiClient.getUrl(getPath(photoKey), { size }),
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
    cacheKey: `${photoKey}-${size}`,
  };
}

/**
 * The image loader reports no status, so this repeats its request through the API client, which
 * also refreshes an expired token. Resolves with null when the photo can be loaded now.
 */
export async function diagnoseFailure(
  apiClient: ApiClient,
  { photoKey, size }: PhotoRequest,
): Promise<PhotoFailure | null> {
  const controller = new AbortController();
  const { error } = await apiClient.fetchRaw({
    url: getPath(photoKey),
    params: { size },
    signal: controller.signal,
  });
  controller.abort();
  if (!error) return null;
  if (error.code === 'photo_removed') return 'removed';
  return error.code === 'network_error' ? 'offline' : 'failed';
}
