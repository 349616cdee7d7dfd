import type { Tokens, TokenStore } from '@/services';

/** Holds the tokens in memory, and applies changes to `tokenStore` in call order. */
export function createTokenCache(tokenStore: TokenStore) {
  /** Undefined until the first successful read or the first change. */
  let tokens: Tokens | null | undefined;
  let hasFailedWrite = false;
  let lastWrite = Promise.resolve();

  function set(nextTokens: Tokens | null): Promise<void> {
    tokens = nextTokens;
    hasFailedWrite = false;
    lastWrite = lastWrite
      .then(() => (nextTokens ? tokenStore.write(nextTokens) : tokenStore.clear()))
      .catch(() => {
        hasFailedWrite = true;
      });
    return lastWrite;
  }

  /** Rejects when `tokenStore` cannot be read. Also retries a failed write. */
  async function get(): Promise<Tokens | null> {
    if (tokens === undefined) {
      const storedTokens = await tokenStore.read();
      // A call to set() during the read takes precedence.
      if (tokens === undefined) tokens = storedTokens;
    }
    if (hasFailedWrite) void set(tokens);
    return tokens;
  }

  return { get, set, peek: () => tokens ?? null };
}
