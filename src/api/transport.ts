import type { Services } from '@/services';

import { isRequestError, type RequestResult } from './requestError';

export const requestTimeoutMs = 15_000;

export interface ApiRequest {
  /** The path, starting with a slash. */
  url: string;
  method?: string;
  params?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  /** A FormData is sent as multipart, and any other value as JSON. */
  body?: unknown;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** `json` parses the body within the timeout. `raw` yields the Response once its headers arrive. */
export type ResponseType = 'json' | 'raw';

export interface ClockSample {
  serverTimeMs: number;
  sentAtMs: number;
  receivedAtMs: number;
}

export interface TransportOptions {
  baseUrl: string;
  fetch: Services['fetch'];
  onReachabilityChange(isReachable: boolean): void;
  onClockSample(sample: ClockSample): void;
}

const networkFailure = { error: { code: 'network_error' } } as const;

export function buildUrl(baseUrl: string, { url, params = {} }: ApiRequest): string {
  const query = Object.entries(params)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return baseUrl.replace(/\/+$/, '') + url + (query && `?${query}`);
}

function buildInit({ method = 'GET', headers, body }: ApiRequest): RequestInit {
  if (body === undefined || body instanceof FormData) return { method, headers, body };
  return {
    method,
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
}

/** Returns a function that sends one request. It resolves with an error instead of rejecting. */
export function createTransport(options: TransportOptions) {
  async function exchange(
    request: ApiRequest,
    responseType: ResponseType,
    signal: AbortSignal,
  ): Promise<RequestResult<unknown>> {
    const sentAtMs = Date.now();
    const url = buildUrl(options.baseUrl, request);
    const response = await options.fetch(url, { ...buildInit(request), signal });
    const { status } = response;

    // A proxy can enforce the size limit itself, so 413 counts without an API body.
    if (status === 413) {
      const code = request.body instanceof FormData ? 'photo_too_large' : 'body_too_large';
      return { error: { code, status } };
    }
    // Only the API sends this header. A Wi-Fi sign-in page or a proxy error page lacks it.
    const serverTimeMs = Number(response.headers.get('X-Server-Time'));
    if (!serverTimeMs || status === 408) return networkFailure;
    // A raw response can come from the HTTP cache, so its time is not sampled.
    if (response.ok && responseType === 'raw') return { data: response };
    options.onClockSample({ serverTimeMs, sentAtMs, receivedAtMs: Date.now() });

    const body: unknown = status === 204 ? null : JSON.parse(await response.text());
    if (response.ok) return { data: body };
    if (!isRequestError(body)) return networkFailure;
    return { error: { code: body.code, status, fields: body.fields } };
  }

  return async function send(
    request: ApiRequest,
    responseType: ResponseType,
  ): Promise<RequestResult<unknown>> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    if (request.signal?.aborted) abort();
    request.signal?.addEventListener('abort', abort, { once: true });
    const timer = setTimeout(abort, request.timeoutMs ?? requestTimeoutMs);

    const result = await exchange(request, responseType, controller.signal).catch(
      () => networkFailure,
    );
    clearTimeout(timer);

    if (request.signal?.aborted) return { error: { code: 'cancelled' } };
    options.onReachabilityChange(result.error?.code !== 'network_error');
    return result;
  };
}
