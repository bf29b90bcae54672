import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './device-services';

const TOKEN_KEY = 'session-token';

/** Readable while the phone is locked, and left out of backups that restore to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  // Android's keystore can fail to decrypt for good. Signing in again writes a readable token.
  read: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS).catch(() => null),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
