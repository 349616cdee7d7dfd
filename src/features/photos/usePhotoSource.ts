import type { ImageSource } from 'expo-image';
import { useEffect, useRef, useState } from 'react';

import { useApiClient, type PhotoSize } from '@/api';
import { observeReconnect } from '@/features/connection/observeReconnect';
import { useServices } from '@/services';
import { useAppStore } from '@/store';

import { diagnoseFailure, getRemoteSource, type PhotoFailure } from './loadPhotoSource';

/** Both fields are absent while the source is being looked up. */
interface PhotoState {
  source?: ImageSource;
  failure?: PhotoFailure;
}

/**
 * Returns the local file if there is one, or else the server's copy. The source changes only after
 * `onError`, so neither a finished upload nor a token refresh reloads a photo that is on screen.
 * The arguments must not change while mounted.
 */
export function usePhotoSource(photoKey: string, size: PhotoSize) {
  const apiClient = useApiClient();
  const { photoStore, deviceEvents } = useServices();
  const store = useAppStore();
  const [{ source, failure }, setState] = useState<PhotoState>({});
  const hasRetried = useRef(false);
  const isLookingUp = !source && !failure;

  useEffect(() => {
    async function lookUpSource() {
      const uri = await photoStore.getUri(photoKey).catch(() => null);
      const found = uri ? { uri } : await getRemoteSource(apiClient, { photoKey, size });
      setState(found ? { source: found } : { failure: 'failed' });
    }
    if (isLookingUp) void lookUpSource();
  }, [apiClient, isLookingUp, photoKey, photoStore, size]);

  useEffect(() => {
    if (!failure || failure === 'removed') return undefined;
    function retry() {
      hasRetried.current = false;
      setState({});
    }
    const controller = new AbortController();
    observeReconnect({ store, signal: controller.signal }, retry);
    const removeListener = deviceEvents.onForegroundChange((isActive) => isActive && retry());
    return () => {
      controller.abort();
      removeListener();
    };
  }, [deviceEvents, failure, store]);

  async function handleError() {
    const request = { photoKey, size };
    const cause = hasRetried.current ? 'failed' : await diagnoseFailure(apiClient, request);
    hasRetried.current = true;
    const nextSource = cause ? null : await getRemoteSource(apiClient, request);
    setState(nextSource ? { source: nextSource } : { failure: cause ?? 'failed' });
  }

  return { source, failure, onError: () => void handleError() };
}
