import * as SecureStore from 'expo-secure-store';

import type { Tokens, TokenStore } from './TokenStore';

const storageKey = 'tokens';

// The default accessibility makes the value unreadable while the screen is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStore: TokenStore = {
  async read() {
    const json = await SecureStore.getItemAsync(storageKey, options);
    return json === null ? null : (JSON.parse(json) as Tokens);
  },
  write: (tokens) => SecureStore.setItemAsync(storageKey, JSON.stringify(tokens), options),
  clear: () => SecureStore.deleteItemAsync(storageKey, options),
};
