import { createContext, use } from 'react';

import type { ApiClient } from './apiClient';

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  const apiClient = use(ApiClientContext);
  if (!apiClient) throw new Error('useApiClient must be called inside ApiClientContext');
  return apiClient;
}
