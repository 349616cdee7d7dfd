import type { Tokens, TokenStore } from '@/services';

import type { LoginInput, Session, User } from './generated';
import type { RequestError, RequestResult } from './requestError';
import { createTokenCache } from './tokenCache';
import {
  buildUrl,
  createTransport,
  type ApiRequest,
  type ResponseType,
  type TransportOptions,
} from './transport';

export type SignOutReason = 'access_removed' | 'unauthenticated';

export interface ApiClientOptions extends TransportOptions {
  tokenStore: TokenStore;
  getUserId(): string | undefined;
  onUserReceived(user: User): void;
  onPasswordChangeRequired(): void;
  onSessionEnded(reason: SignOutReason): void;
}

export type ApiClient = ReturnType<typeof createApiClient>;

const sessionChanged = { error: { code: 'session_changed' } } as const;

function toTokens({ user, accessToken, refreshToken }: Session): Tokens {
  return { userId: user.id, accessToken, refreshToken };
}

export function createApiClient(options: ApiClientOptions) {
  const send = createTransport(options);
  const tokenCache = createTokenCache(options.tokenStore);
  /** Increases at sign-in and sign-out. Work begun under an earlier value is dropped. */
  let generation = 0;
  let pendingRefresh: Promise<RequestResult<Tokens>> | null = null;

  const post = <Data>(url: string, body: unknown) =>
    send({ url, method: 'POST', body }, 'json') as Promise<RequestResult<Data>>;

  function replaceSession(tokens: Tokens | null): Promise<void> {
    generation += 1;
    pendingRefresh = null;
    return tokenCache.set(tokens);
  }

  function endSession(reason: SignOutReason): { error: RequestError } {
    void replaceSession(null);
    options.onSessionEnded(reason);
    return { error: { code: reason } };
  }

  async function getTokens(): Promise<RequestResult<Tokens>> {
    const startGeneration = generation;
    const userId = options.getUserId();
    if (!userId) return sessionChanged;
    const tokens = await tokenCache.get().catch(() => undefined);
    if (generation !== startGeneration) return sessionChanged;
    if (tokens === undefined) return { error: { code: 'storage_unreadable' } };
    return tokens?.userId === userId ? { data: tokens } : endSession('unauthenticated');
  }

  async function rotateTokens({ refreshToken }: Tokens): Promise<RequestResult<Tokens>> {
    const startGeneration = generation;
    const { data, error } = await post<Session>('/auth/refresh', { refreshToken });
    if (generation !== startGeneration) return sessionChanged;
    pendingRefresh = null;
    if (error?.code === 'access_removed') return endSession('access_removed');
    if (error?.status === 401) return endSession('unauthenticated');
    // The status is left out: it does not describe the request that needed the refresh.
    if (error) return { error: { code: error.code } };
    const tokens = toTokens(data);
    void tokenCache.set(tokens);
    options.onUserReceived(data.user);
    return { data: tokens };
  }

  /** Replaces `rejectedAccessToken`. Concurrent callers share one request. */
  async function refreshTokens(rejectedAccessToken: string): Promise<RequestResult<Tokens>> {
    const tokens = tokenCache.peek();
    if (!tokens) return sessionChanged;
    if (tokens.accessToken !== rejectedAccessToken) return { data: tokens };
    return (pendingRefresh ??= rotateTokens(tokens));
  }

  async function sendAuthorised(request: ApiRequest, responseType: ResponseType) {
    const startGeneration = generation;

    async function sendWith({ accessToken }: Tokens): Promise<RequestResult<unknown>> {
      if (generation !== startGeneration) return sessionChanged;
      const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
      const reply = await send({ ...request, headers }, responseType);
      return generation === startGeneration ? reply : sessionChanged;
    }

    const tokens = await getTokens();
    if (tokens.error) return tokens;
    let result = await sendWith(tokens.data);
    if (result.error?.code === 'unauthenticated') {
      const refreshed = await refreshTokens(tokens.data.accessToken);
      result = refreshed.error ? refreshed : await sendWith(refreshed.data);
    }
    if (generation !== startGeneration) return result.error ? result : sessionChanged;
    if (result.error?.code === 'access_removed') return endSession('access_removed');
    if (result.error?.code === 'password_change_required') options.onPasswordChangeRequired();
    return result;
  }

  return {
    getTokens,
    refreshTokens,

    /** Returns the access token in memory, which is null until the first request. */
    getAccessToken: () => tokenCache.peek()?.accessToken ?? null,

    getUrl: (url: string, params?: ApiRequest['params']) =>
      buildUrl(options.baseUrl, { url, params }),

    /** Sends a request and parses its JSON reply. Paths under /auth/ are sent with no token. */
    fetchJson<Data>(request: ApiRequest) {
      const sendRequest = request.url.startsWith('/auth/') ? send : sendAuthorised;
      return sendRequest(request, 'json') as Promise<RequestResult<Data>>;
    },

    /** Yields a 2xx Response with its body unread. `request.signal` also aborts the body. */
    fetchRaw: (request: ApiRequest) =>
      sendAuthorised(request, 'raw') as Promise<RequestResult<Response>>,

    async logIn(input: LoginInput): Promise<RequestResult<User>> {
      const { data, error } = await post<Session>('/auth/login', input);
      if (error) return { error };
      await replaceSession(toTokens(data));
      return { data: data.user };
    },

    /** Drops the tokens at once, then revokes them if the server is reachable. */
    async logOut(): Promise<void> {
      const tokens = tokenCache.peek();
      await replaceSession(null);
      if (tokens) await post('/auth/logout', { refreshToken: tokens.refreshToken });
    },
  };
}
