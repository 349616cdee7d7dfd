import type { Tokens, TokenStore } from '@/services';

const storageKey = 'tokens';

export const browserTokenStore: TokenStore = {
  read: async () => JSON.parse(localStorage.getItem(storageKey) ?? 'null') as Tokens | null,
  write: async (tokens) => localStorage.setItem(storageKey, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(storageKey),
};
