import { generatedApi } from './generated';

/** A summary of 366 days across all centres outlasts the default timeout. */
const reportTimeoutMs = 120_000;

/** Cache tags are the OpenAPI tags, and each live EventType is one of them. */
export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ['users', 'centres'] },
    getReportSummary: {
      query: (params) => ({ url: '/reports/summary', params, timeoutMs: reportTimeoutMs }),
    },
  },
});
