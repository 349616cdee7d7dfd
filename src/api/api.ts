import { generatedApi } from './generated';

/** Cache tags are the OpenAPI tags, and each live EventType is one of them. */
export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ['users', 'centres'] },
  },
});
