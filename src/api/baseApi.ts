import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiClient } from './apiClient';
import type { RequestError } from './requestError';
import type { ApiRequest } from './transport';

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = (request, { extra, signal }) =>
  (extra as { apiClient: ApiClient }).apiClient.fetchJson({ ...request, signal });

export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
